import { z } from 'zod';

import { ensure } from '../../common/Lists.js';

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
    constructor(code, message, headers = {}) {
        super(message);
        Object.assign(this, { code, status: STATUS[code], headers });
    }
}

const compiledSchemas = new Map();

/** The input as its schema reads it. */
export function checked(schema, input) {
    const { data, error } = ensure(compiledSchemas, schema, () => z.compile(schema)).safeParse(input);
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

/** What the caller is told of an error. The body's parser marks its own with a 4xx `status`. */
export function asRefusal(error) {
    if (error instanceof Refusal) {
        return error;
    }
    return error.status >= 400 && error.status < 500
        ? new Refusal('bad_request', error.message)
        : new Refusal('internal', 'Something went wrong on the server');
}
