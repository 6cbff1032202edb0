import { metersApart } from '../../../common/Geo.js';
import { WALK } from '../../../common/Limits.js';
import { minBy, range } from '../../../common/Lists.js';
import { transferRules } from '../../../network/TransferRules.js';
import { Reach } from '../../../streets/Reach.js';

// An End is the origin or the destination of a search:
//
//   points  where the rider is, or wants to be: one position, or all the poles of a Stop
//   reach   measures and draws walks from the nearest of those points
//   walks   by pole, for those within a walk: `{pole, meters, minutes, followsStreets, origin}`
//   allWalks  the same, before any search narrowed it to the nearer poles

/** For an end that is no Stop, poles this much farther than the nearest still count as its own. */
const NEARLY_AS_CLOSE_METERS = 160;

/** Walks from some points. Where the streets cannot be loaded, they are straight lines. */
export const reachFrom = (network, points, limit) =>
    network.streets.reachFrom(points, limit).catch(() => new Reach(points, null, limit));

function byPole(walks) {
    const map = new Map();
    walks.forEach(walk => map.set(walk.pole, walk));
    return map;
}

const withWalks = ({ points, reach, allWalks }, walks) => ({ points, reach, walks: byPole(walks), allWalks });

function within(end, meters) {
    const walks = [...end.walks.values()].filter(walk => walk.meters <= meters);
    return walks.length < end.walks.size ? withWalks(end, walks) : end;
}

const nearestMeters = end => minBy(end.walks.values(), walk => walk.meters)?.meters ?? 0;

/** The End at a `stop`, or else at a `place`. */
export async function createEnd(network, { stop, place }, pace) {
    const points = stop === undefined ? [place] : network.polesOf(stop).map(pole => network.polePosition(pole));
    const reach = await reachFrom(network, points);
    const spread = Math.max(...points.map(point => metersApart(points[0], point)));
    const walks = new Map();
    for (const { index: pole } of network.poleIndex.within(points[0], WALK.maxMeters + spread + 1)) {
        const walk = reach.walkTo(network.polePosition(pole));
        if (walk) {
            const { meters, followsStreets, origin } = walk;
            walks.set(pole, { pole, meters, minutes: pace.walkMinutes[meters], followsStreets, origin });
        }
    }
    return { points, reach, walks, allWalks: walks };
}

/** The End at one pole, from the walks that the network stores. It has no `reach`, so its walks cannot be drawn. */
export function endAtPole(network, from, pace) {
    const origin = network.polePosition(from);
    const walks = byPole(
        range(network.walkStarts[from], network.walkStarts[from + 1]).map(walk => ({
            pole: network.walkPole[walk],
            meters: network.walkMeters[walk],
            minutes: pace.walkMinutes[network.walkMeters[walk]],
            followsStreets: network.walkFollowsStreets[walk] === 1,
            origin
        }))
    );
    return { points: [origin], reach: null, walks, allWalks: walks };
}

/** The End for a rider who steps off a bus at the pole of `stop` nearest to `place`: each walk is a transfer. */
export async function createEndAfterBus(network, { stop, place }, pace) {
    const from = minBy(network.polesOf(stop), pole => metersApart(place, network.polePosition(pole)));
    const end = await createEnd(network, { place: network.polePosition(from) }, pace);
    const rules = network.derive(transferRules);
    const minutesOf = walk => Math.max(pace.transferMinutes[walk.meters], rules.minutesFor(from, walk.pole));
    return withWalks(
        end,
        Array.from(end.walks.values(), walk => ({ ...walk, minutes: minutesOf(walk) }))
    );
}

/** An end with only its own poles: a Stop's, or those nearest to a position. */
export function ownPolesOf(end) {
    const nearest = nearestMeters(end);
    return within(end, nearest > 0 ? nearest + NEARLY_AS_CLOSE_METERS : 0);
}

/** The walk that joins two ends without a bus, with its `destination`, or null. */
export function walkBetween(origin, destination) {
    let shortest = null;
    for (const point of destination.points) {
        const walk = origin.reach.walkTo(point);
        if (walk && !(shortest?.meters <= walk.meters)) {
            shortest = { destination: point, ...walk };
        }
    }
    return shortest;
}

/** How far it is to walk the whole way. Beyond the longest allowed walk, this is the straight line. */
export const metersOnFoot = ({ origin, destination }) =>
    walkBetween(origin, destination)?.meters ??
    Math.min(...origin.points.flatMap(from => destination.points.map(to => metersApart(from, to))));

/** Both ends without their farther poles, where walking to and from those would be no shorter than the whole way. */
export function endsWorthRiding({ origin, destination }) {
    const wholeMeters = metersOnFoot({ origin, destination });
    const spare = Math.max(0, wholeMeters - 1 - nearestMeters(origin) - nearestMeters(destination));
    const trim = end => within(end, nearestMeters(end) + spare / 2);
    return { origin: trim(origin), destination: trim(destination) };
}

export function callsAt({ poleCalls }, end) {
    const calls = [];
    for (const pole of end.walks.keys()) {
        for (let at = poleCalls.starts[pole]; at < poleCalls.starts[pole + 1]; at++) {
            calls.push(poleCalls.items[at]);
        }
    }
    return calls;
}
