/** Union-find over the integers below `size`. A set is named by its lowest member. */
export class DisjointSets {
    constructor(size) {
        this.parents = new Int32Array(size).map((_, index) => index);
    }

    find(item) {
        const { parents } = this;
        while (parents[item] !== item) {
            parents[item] = parents[parents[item]];
            item = parents[item];
        }
        return item;
    }

    join(a, b) {
        const rootA = this.find(a);
        const rootB = this.find(b);
        this.parents[Math.max(rootA, rootB)] = Math.min(rootA, rootB);
    }
}
