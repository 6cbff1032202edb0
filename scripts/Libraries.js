import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(import.meta.dirname, '..');

const manifestOf = folder => JSON.parse(readFileSync(join(folder, 'package.json')));

/** The app's libraries, each with its licence and the copyright line of its licence file. */
export function describeLibraries() {
    return Object.keys(manifestOf(ROOT).dependencies).map(name => {
        const folder = join(ROOT, 'node_modules', name);
        const file = readdirSync(folder)
            .sort()
            .find(each => /^licen[cs]e/i.test(each));
        const copyright =
            file && /^\s*(Copyright (?:\(c\)|©|\d).*?)\s*$/im.exec(readFileSync(join(folder, file), 'utf8'))?.[1];
        return { name, licence: manifestOf(folder).license, copyright: copyright ?? null };
    });
}
