/** A Map from each key to its items, in order of first appearance. */
export function groupBy(items, keyOf) {
    const groups = new Map();
    for (const item of items) {
        ensure(groups, keyOf(item), () => []).push(item);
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

export const uniqueBy = (items, keyOf) => [...groupBy(items, keyOf).values()].map(([first]) => first);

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

/** The distinct values, commonest first. */
export const byFrequency = values =>
    [...groupBy(values, value => value).values()].sort((a, b) => b.length - a.length).map(([value]) => value);

/** The integers from `start` up to but not including `end`. */
export function range(start, end) {
    const numbers = [];
    for (let number = start; number < end; number++) {
        numbers.push(number);
    }
    return numbers;
}
