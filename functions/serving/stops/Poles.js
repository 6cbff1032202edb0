import { longitudeScale, metersApart } from '../../common/Geo.js';
import { groupBy, sortBy, sumOf, unique } from '../../common/Lists.js';
import { busiestFirst, commonestHeadsigns, runCountAt } from './Busiest.js';
import { departureCallsAt, nextStopOf } from './Courses.js';
import { perCall, perStop } from './PerStop.js';

/** How far apart two rows of one pole can be. A label that they share is better proof than their positions. */
const SAME_POLE_METERS = { labelled: 50, unlabelled: 15 };
const DESTINATIONS_NAMED = 3;

/** How far a pole's buses must agree on a bearing: 1 if all leave one way, and 0 if half leave the opposite way. */
const LEAST_AGREEMENT = 0.6;

/** The degrees clockwise from north in which a pole's buses leave, or null if they leave both ways. */
function bearingOf(network, position, calls) {
    const ways = busiestFirst(network, calls, call => nextStopOf(network, call)).map(([stop, members]) => {
        const { lat, lon } = network.stopPosition(stop);
        const radians = Math.atan2((lon - position.lon) * longitudeScale(lat), lat - position.lat);
        return { radians, weight: runCountAt(network, members) + 1 };
    });
    const total = part => sumOf(ways, ({ radians, weight }) => part(radians) * weight);
    const [east, north] = [total(Math.sin), total(Math.cos)];
    const isOneWay = Math.hypot(east, north) > total(() => LEAST_AGREEMENT);
    return isOneWay ? (Math.round((Math.atan2(east, north) * 180) / Math.PI) + 360) % 360 : null;
}

/** Each operator surveys a shared pole for itself, so one pole can be several rows a few metres apart. */
function joinCopies(network, stop) {
    const callsByPole = groupBy(departureCallsAt(network, stop), call => network.callPole[call]);
    const poles = [];
    for (const index of network.polesOf(stop)) {
        const calls = callsByPole.get(index) ?? [];
        const { lat, lon } = network.polePosition(index);
        const label = network.text(network.poleLabel[index]);
        const row = { index, copies: [index], calls, label, lat, lon, toward: [] };
        const nextStops = calls.map(call => nextStopOf(network, call));
        const leavesAlike = pole =>
            calls.length + pole.calls.length === 0 ||
            pole.calls.some(call => nextStops.includes(nextStopOf(network, call)));
        const reach = label ? SAME_POLE_METERS.labelled : SAME_POLE_METERS.unlabelled;
        const same = poles.find(pole => pole.label === label && metersApart(pole, row) <= reach && leavesAlike(pole));
        if (same) {
            same.copies.push(index);
            same.calls.push(...calls);
        } else {
            poles.push(row);
        }
    }
    return poles;
}

/**
 * A Stop's poles as a rider sees them. Each is `{index, copies, calls, label, lat, lon, toward}`: its number in the
 * network and those of all its copies, the calls that leave it, and where they go. No two poles share their first
 * `toward` if it can be helped.
 */
export const polesAt = perStop((network, stop) => {
    const poles = joinCopies(network, stop);
    const taken = new Set();
    for (const pole of sortBy(poles, ({ calls }) => -runCountAt(network, calls))) {
        const headsigns = commonestHeadsigns(network, pole.calls);
        const nextStops = pole.calls.map(call => network.stopName(nextStopOf(network, call)));
        const own = [...headsigns, ...nextStops].find(name => !taken.has(name));
        taken.add(own);
        pole.toward = unique(own ? [own, ...headsigns] : headsigns).slice(0, DESTINATIONS_NAMED);
    }
    return poles;
});

export const poleOfCall = (network, call) =>
    polesAt(network, network.stopOfCall(call)).find(pole => pole.copies.includes(network.callPole[call]));

const towardOf = perCall((network, call) => {
    const pole = poleOfCall(network, call);
    const hasOthers = polesAt(network, network.stopOfCall(call)).some(
        other => other !== pole && other.calls.length > 0
    );
    // Coaches to cities far apart share a pole, so another one's destination would send the rider away from it.
    const misleads =
        network.lineOfCall(call).kind !== 'local' && pole.toward[0] !== network.text(network.callHeadsign[call]);
    return (hasOthers && !misleads && pole.toward[0]) || '';
});

/** What tells a call's pole from the Stop's other poles, or null if buses leave from no other. */
export const poleTowardOf = (network, call) => towardOf(network, call) || null;

export const presentPole = (network, { label, lat, lon, toward, calls }) => ({
    label,
    lat,
    lon,
    toward,
    bearing: bearingOf(network, { lat, lon }, calls)
});
