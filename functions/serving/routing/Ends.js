import { WALK, walkMinutes } from '../../common/Limits.js';
import { minBy } from '../../common/Lists.js';
import { metersApart } from '../../common/Geo.js';

/** One end of a journey: the poles within a walk of a Stop's own poles, or of a point. */
export async function createEnd(network, { stop, position }) {
    const points = stop === undefined ? [position] : network.polesOf(stop).map(pole => network.polePosition(pole));
    const reach = await network.streets.reachFrom(points);
    const spread = Math.max(...points.map(point => metersApart(points[0], point)));
    const walks = new Map();
    for (const { index: pole } of network.poleIndex.within(points[0], WALK.maxMeters + spread + 1)) {
        const walk = reach.walkTo(network.polePosition(pole));
        if (walk) {
            walks.set(pole, walk);
        }
    }
    const access = { poles: [...walks.keys()], minutes: [...walks.values()].map(walk => walkMinutes(walk.meters)) };
    return { points, reach, walks, access };
}

/** The walk that joins two ends without a bus, with its `destination`, or null. */
export function walkBetween(origin, destination) {
    const walks = destination.points.map(point => ({ ...origin.reach.walkTo(point), destination: point }));
    return (
        minBy(
            walks.filter(walk => walk.origin),
            walk => walk.meters
        ) ?? null
    );
}

/** An end's poles as a rider in no hurry feels them: each minute beyond the nearest pole counts double. */
export function unhurried({ poles, minutes }) {
    const nearest = Math.min(...minutes);
    return { poles, minutes: minutes.map(each => 2 * each - nearest) };
}

const NEARBY_MINUTES = 2;

/** Only the poles that are hardly farther than the nearest. */
export function nearestOnly({ poles, minutes }) {
    const limit = Math.min(...minutes) + NEARBY_MINUTES;
    return { poles: poles.filter((_, at) => minutes[at] <= limit), minutes: minutes.filter(each => each <= limit) };
}
