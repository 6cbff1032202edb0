// An endpoint of the backend is `{schema, requestOf}`: its answer's schema, and axios's request for some parameters.

/**
 * A parameter that the path names, as in `/stops/:stopId`, goes there and the rest into the query. `lat` and `lon`
 * go in a header, because the host logs every URL.
 */
export const get = (schema, path) => ({
    schema,
    requestOf({ lat, lon, ...params } = {}) {
        const url = path.replace(/:(\w+)/g, (_, name) => params[name]);
        const query = Object.entries(params).filter(([name]) => !path.split('/').includes(`:${name}`));
        const headers = lat === undefined ? {} : { 'x-position': `${lat},${lon}` };
        return { url, params: Object.fromEntries(query), headers };
    }
});

export const post = (schema, url) => ({ schema, requestOf: data => ({ url, method: 'post', data }) });
