/** Why a whole feed cannot be used, with the file and line where there are any. */
export class FeedError extends Error {
    constructor(cause, { file, line } = {}) {
        const where = [file, line].filter(Boolean).join(':');
        super(where ? `${where}: ${cause}` : cause);
        this.name = 'FeedError';
    }
}
