/** Numbers distinct texts in order of first appearance. The empty text is always 0. */
export class Interner {
    values = [''];
    #indexes = new Map([['', 0]]);

    add(text) {
        let index = this.#indexes.get(text);
        if (index === undefined) {
            index = this.values.push(text) - 1;
            this.#indexes.set(text, index);
        }
        return index;
    }

    find(text) {
        return this.#indexes.get(text);
    }
}
