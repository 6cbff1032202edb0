import { ensure } from '../../common/Lists.js';

/** Counts what an import leaves out, and keeps the first example of each cause. */
export class Report {
    #causes = new Map();

    leaveOut(cause, { file, line = null }, example = '') {
        ensure(this.#causes, `${file} ${cause}`, () => ({ file, cause, count: 0, line, example: example.slice(0, 80) }))
            .count++;
    }

    /** `{file, cause, count, line, example}` for each cause. The line and the example are of its first case. */
    list() {
        return [...this.#causes.values()];
    }
}

export function describeOmission({ file, cause, count, line, example }) {
    const first = [line && `line ${line}`, example && `"${example}"`].filter(Boolean).join(', ');
    return `${file}: ${count} × ${cause}${first && ` (first: ${first})`}`;
}
