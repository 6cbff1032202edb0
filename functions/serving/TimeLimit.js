/**
 * Settles as `promise` does, or rejects after `ms`. Every request passes through here, so unlike p-timeout it makes
 * its error, and that error's stack, only when the time is up.
 */
export const withTimeLimit = (promise, ms) =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new Error(`no answer within ${ms} ms`)), ms);
        promise.then(resolve, reject).then(() => clearTimeout(timer));
    });
