import { download } from './Download.js';

// The public transport open data centre (ODPT) serves some feeds only with a key. The feed list writes such a URL
// with an empty `acl:consumerKey=`, and the key is filled in here alone, so that it is never stored or logged.

const EMPTY_KEY = /(?<=[?&]acl:consumerKey=)(?=&|$)/;

export const needsKey = url => EMPTY_KEY.test(url);

/** `download`, with the key that `readKey()` gives put into the URLs that need it. */
export const downloadWithKey = readKey => async (url, options) => {
    if (!needsKey(url)) {
        return download(url, options);
    }
    const key = encodeURIComponent(readKey() ?? '');
    if (!key) {
        throw new Error('it needs a key, and none is set');
    }
    function beforeRedirect(request) {
        if (new URL(request.href).origin !== new URL(url).origin) {
            request.path = request.path.replaceAll(key, '');
        }
    }
    return download(url.replace(EMPTY_KEY, key), { ...options, beforeRedirect }).catch(error =>
        Promise.reject(Object.assign(new Error(error.message.replaceAll(key, '')), error))
    );
};
