/** A Map from each key to its items, in order of first appearance. */
export function groupBy(items, keyOf) {
    const groups = new Map();
    for (const item of items) {
        const key = keyOf(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
}

/** The map's value for `key`, made and stored first if there is none. */
export function ensure(map, key, make) {
    let value = map.get(key);
    if (value === undefined) {
        value = make();
        map.set(key, value);
    }
    return value;
}

export const unique = items => [...new Set(items)];

export function uniqueBy(items, keyOf) {
    const seen = new Set();
    return [...items].filter(item => seen.size < seen.add(keyOf(item)).size);
}

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);

/** The first item with the lowest score, or undefined for no items. */
export function minBy(items, scoreOf) {
    let best;
    let lowest;
    for (const item of items) {
        const score = scoreOf(item);
        if (lowest === undefined || score < lowest) {
            best = item;
            lowest = score;
        }
    }
    return best;
}

/** A sorted copy, for which each item's score is worked out only once. */
export function sortBy(items, scoreOf) {
    const scores = items.map(item => scoreOf(item));
    // Most lists are short and already in order, and starting a sort costs more than seeing that.
    if (scores.every((score, at) => at === 0 || scores[at - 1] <= score)) {
        return items.slice();
    }
    return range(0, items.length)
        .sort((a, b) => scores[a] - scores[b])
        .map(at => items[at]);
}

/** The distinct values, commonest first. */
export const byFrequency = values =>
    sortBy([...groupBy(values, value => value).values()], alike => -alike.length).map(([value]) => value);

/** The integers from `start` up to but not including `end`. */
export function range(start, end) {
    const numbers = [];
    for (let number = start; number < end; number++) {
        numbers.push(number);
    }
    return numbers;
}
