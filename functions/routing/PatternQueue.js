const NONE = -1;

/** Some patterns, each with the stretch of its calls that is of interest: from `lowest` to `highest`. */
export class PatternQueue {
    length = 0;

    constructor(network) {
        const patternCount = network.patternLine.length;
        this.network = network;
        this.patterns = new Int32Array(patternCount);
        this.lowest = new Int32Array(patternCount);
        this.highest = new Int32Array(patternCount).fill(NONE);
    }

    add(call) {
        const pattern = this.network.callPattern[call];
        if (this.highest[pattern] === NONE) {
            this.lowest[pattern] = this.highest[pattern] = call;
            this.patterns[this.length++] = pattern;
        } else if (call < this.lowest[pattern]) {
            this.lowest[pattern] = call;
        } else if (call > this.highest[pattern]) {
            this.highest[pattern] = call;
        }
    }

    /** Adds the calls at a pole that have a flag. */
    addCallsAt(pole, flag) {
        const { callPattern, callFlags } = this.network;
        const { starts, items } = this.network.poleCalls;
        const { lowest, highest } = this;
        for (let at = starts[pole], end = starts[pole + 1]; at < end; at++) {
            const call = items[at];
            const pattern = callPattern[call];
            if ((call > highest[pattern] || call < lowest[pattern]) && callFlags[call] & flag) {
                this.add(call);
            }
        }
    }

    /** The call at which a pattern's stretch starts when it is taken with this sign. */
    firstCall(pattern, sign) {
        return sign > 0 ? this.lowest[pattern] : this.highest[pattern];
    }

    clear() {
        while (this.length > 0) {
            this.highest[this.patterns[--this.length]] = NONE;
        }
    }
}
