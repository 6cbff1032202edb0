import FlatQueue from 'flatqueue';

/** Keeps the `limit` matches with the highest scores, each row once. A match is `{row, quality}`. */
export class BestRows {
    #limit;
    #worstFirst = new FlatQueue();
    #taken = new Set();

    /** The score that a match must beat to be kept. */
    toBeat = -Infinity;

    constructor(limit) {
        this.#limit = limit;
    }

    has(row) {
        return this.#taken.has(row);
    }

    add(match, score) {
        this.#taken.add(match.row);
        this.#worstFirst.push(match, score);
        if (this.#worstFirst.length > this.#limit) {
            this.#worstFirst.pop();
        }
        if (this.#worstFirst.length === this.#limit) {
            this.toBeat = this.#worstFirst.peekValue();
        }
    }

    /** Takes out the matches, best first. */
    drain() {
        return Array.from({ length: this.#worstFirst.length }, () => this.#worstFirst.pop()).reverse();
    }
}
