// A direction's id is the digest of the next Stop's name. Where two directions of a line share that Stop, each adds
// the digest of the Stop at which it parts from the other.

export const makeDirectionId = (next, parting) => (parting ? `${next}-${parting}` : next);

/** Whether two ids name one direction. A revision may part a stored direction in two, or join two again. */
export const isSameDirection = (a, b) => a === b || a.startsWith(`${b}-`) || b.startsWith(`${a}-`);

export const isParted = id => id.includes('-');
