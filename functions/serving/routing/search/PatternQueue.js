const NOT_QUEUED = -1;

/** The patterns that call at some poles, each with the first of those calls in a direction. */
export class PatternQueue {
    length = 0;

    constructor(network) {
        this.network = network;
        /** The first `length` of these are queued. */
        this.patterns = new Int32Array(network.patternLine.length);
        /** By pattern. */
        this.firstCall = new Int32Array(network.patternLine.length).fill(NOT_QUEUED);
    }

    /** Replaces what is queued with the patterns at these poles. */
    fill(poles, { sign }) {
        while (this.length > 0) {
            this.firstCall[this.patterns[--this.length]] = NOT_QUEUED;
        }
        for (const pole of poles) {
            this.#addCallsAt(pole, sign);
        }
    }

    #addCallsAt(pole, sign) {
        const { firstCall } = this;
        const { callPattern, poleCalls } = this.network;
        const { starts, items } = poleCalls;
        for (let at = starts[pole], end = starts[pole + 1]; at < end; at++) {
            const call = items[at];
            const pattern = callPattern[call];
            const first = firstCall[pattern];
            if (first === NOT_QUEUED) {
                this.patterns[this.length++] = pattern;
                firstCall[pattern] = call;
            } else if (sign > 0 ? call < first : call > first) {
                firstCall[pattern] = call;
            }
        }
    }
}
