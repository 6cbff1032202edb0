/** A growing list in a typed array. Setting `length` to 0 empties it for reuse without allocating. */
export class NumberList {
    length = 0;

    constructor(Type = Int32Array) {
        this.items = new Type(1024);
    }

    push(value) {
        if (this.length === this.items.length) {
            const larger = new this.items.constructor(this.length * 2);
            larger.set(this.items);
            this.items = larger;
        }
        this.items[this.length++] = value;
    }

    get values() {
        return this.items.subarray(0, this.length);
    }
}
