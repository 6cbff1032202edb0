import { isSameStop } from '../../functions/common/StopIds.js';

// A target is what a clip shows. Every one has the `stopId` and `stopName` where the rider boards, and then
// - for some lines: `directions` (direction ids by line id) and their `headsign` label
// - for a pair of Stops: `toStopId` and `toStopName`

export const isPair = target => target.toStopId !== undefined;

/** A pair's target as `{from, to}`. */
export const pairOf = target => ({
    from: { id: target.stopId, name: target.stopName },
    to: { id: target.toStopId, name: target.toStopName }
});

/** A pair's way there and its way back. */
export function bothWaysOf(target) {
    const { from, to } = pairOf(target);
    return [
        { from, to },
        { from: to, to: from }
    ];
}

export const targetOfPair = ({ from, to }) => ({
    stopId: from.id,
    stopName: from.name,
    toStopId: to.id,
    toStopName: to.name
});

const signature = directions =>
    Object.entries(directions)
        .flatMap(([lineId, ids]) => ids.map(id => lineId + id))
        .sort()
        .join();

export function isSameTarget(a, b) {
    if (isPair(a) !== isPair(b) || !isSameStop(a.stopId, b.stopId)) {
        return false;
    }
    return isPair(a) ? isSameStop(a.toStopId, b.toStopId) : signature(a.directions) === signature(b.directions);
}
