const STATUS = {
    bad_request: 400,
    unauthenticated: 401,
    premium_required: 403,
    not_found: 404,
    rate_limited: 429,
    internal: 500,
    not_ready: 503,
    unavailable: 503
};

export class Refusal extends Error {
    constructor(code, message) {
        super(message);
        this.code = code;
    }
}

/** The input as its schema reads it. */
export function checked(schema, input) {
    const { data, error } = schema.safeParse(input);
    if (error) {
        const [{ path, message }] = error.issues;
        throw new Refusal('bad_request', `${path.join('.') || 'body'}: ${message}`);
    }
    return data;
}

export function found(value, what) {
    if (value === undefined) {
        throw new Refusal('not_found', `There is no such ${what}`);
    }
    return value;
}

export function ready(value, what) {
    if (!value) {
        throw new Refusal('not_ready', `${what} has not been built yet`);
    }
    return value;
}

/** Express's error handler. It logs the path alone, because a query can hold a rider's position. */
export const answerErrors = log => (error, request, response, _next) => {
    const isMalformed = error.status >= 400 && error.status < 500;
    const { code, message } =
        error instanceof Refusal
            ? error
            : isMalformed
              ? new Refusal('bad_request', error.message)
              : new Refusal('internal', 'Something went wrong on the server');
    if (code === 'internal') {
        log.error(`${request.method} ${request.path}: ${error.stack}`);
    }
    response.status(STATUS[code]).json({ error: { code, message } });
};
