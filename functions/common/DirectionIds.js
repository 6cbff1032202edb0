// A direction's id is the digest of the next Stop's name. Where two directions of a line share that Stop, each adds
// the digest of a later Stop that is its own. A direction whose buses leave for several next Stops takes its id from
// the busiest, and lists the other ids as `aliases`.

export const makeDirectionId = (next, later) => (later ? `${next}-${later}` : next);

/** Whether two ids name one direction. A revision may split a stored direction in two, or join two again. */
export const isSameDirection = (a, b) => a === b || a.startsWith(`${b}-`) || b.startsWith(`${a}-`);

/** Those of a line's `directions`, each `{id, aliases}`, that any of these ids stands for, however old it is. */
export function directionsWithIds(directions, ids) {
    const matching = test => directions.filter(({ id, aliases }) => test(id) || aliases.some(test));
    const found = ids.flatMap(wanted => {
        const exact = matching(id => id === wanted);
        return exact.length > 0 ? exact : matching(id => isSameDirection(id, wanted));
    });
    return directions.filter(direction => found.includes(direction));
}
