/** Compiling a schema takes zod longer than checking even the largest answer, and the rider would wait for it. */
export const UNCOMPILED = { jitless: true };

/** The value in a JSON text if it fits the schema, else undefined. */
export function parseJson(schema, text) {
    try {
        return schema.parse(JSON.parse(text), UNCOMPILED);
    } catch {
        return undefined;
    }
}
