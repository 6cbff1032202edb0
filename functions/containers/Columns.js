// The network is stored as columns of typed arrays. A one-to-many relation is a `starts` column:
// the children of item i are those from starts[i] up to starts[i + 1].

/** The `starts` column for items with these numbers of children. */
export function startsOf(counts) {
    const starts = new Int32Array(counts.length + 1);
    for (let at = 0; at < counts.length; at++) {
        starts[at + 1] = starts[at] + counts[at];
    }
    return starts;
}

/** For each child, the item that it belongs to. */
export function ownersOf(starts) {
    const owners = new Int32Array(starts.at(-1));
    for (let owner = 0; owner + 1 < starts.length; owner++) {
        owners.fill(owner, starts[owner], starts[owner + 1]);
    }
    return owners;
}

/** Turns a column of references round: `items[starts[t]…starts[t + 1]]` are the rows that refer to t. */
export function invert(references, targetCount) {
    const counts = new Int32Array(targetCount);
    for (let row = 0; row < references.length; row++) {
        counts[references[row]]++;
    }
    const starts = startsOf(counts);
    const next = starts.slice();
    const items = new Int32Array(references.length);
    for (let row = 0; row < references.length; row++) {
        items[next[references[row]]++] = row;
    }
    return { starts, items };
}

export function concatenate(Type, arrays) {
    const starts = startsOf(arrays.map(array => array.length));
    const joined = new Type(starts.at(-1));
    arrays.forEach((array, at) => joined.set(array, starts[at]));
    return joined;
}

/** The first index from `low` up to `high` whose value is at least `wanted`, in a sorted column. */
export function lowerBound(column, wanted, low = 0, high = column.length) {
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (column[middle] < wanted) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}
