const NONE = -1;

/** Some `patterns`, each with the `firstCall` of those added, taking its calls in the direction of `sign`. */
export class PatternQueue {
    length = 0;
    sign = 1;

    constructor(network) {
        this.network = network;
        this.patterns = new Int32Array(network.patternLine.length);
        this.firstCall = new Int32Array(network.patternLine.length).fill(NONE);
    }

    restart(sign) {
        this.sign = sign;
        while (this.length > 0) {
            this.firstCall[this.patterns[--this.length]] = NONE;
        }
    }

    add(call) {
        const pattern = this.network.callPattern[call];
        const first = this.firstCall[pattern];
        if (first === NONE) {
            this.patterns[this.length++] = pattern;
        }
        if (first === NONE || Math.imul(this.sign, call - first) < 0) {
            this.firstCall[pattern] = call;
        }
    }

    /** Adds the calls at a pole that have a flag. */
    addCallsAt(pole, flag) {
        const { callFlags } = this.network;
        const { starts, items } = this.network.poleCalls;
        for (let at = starts[pole], end = starts[pole + 1]; at < end; at++) {
            if (callFlags[items[at]] & flag) {
                this.add(items[at]);
            }
        }
    }
}
