import { groupBy, sortBy, sumOf } from '../../common/Lists.js';
import { departureCallsAt, directionNameOf, directionOf } from './Directions.js';
import { polesAt, presentPole } from './Poles.js';
import { presentLine } from './PresentLines.js';
import { presentStop } from './PresentStop.js';

const { compare } = new Intl.Collator('ja', { numeric: true });

/** The ways in which these calls leave their Stop, busiest first, each with its commonest signs first. */
function presentDirections(network, calls) {
    const { patternTripStarts, callPattern } = network;
    const busesAt = call => patternTripStarts[callPattern[call] + 1] - patternTripStarts[callPattern[call]];
    const busiestFirst = (members, keyOf) =>
        sortBy([...groupBy(members, keyOf)], ([, alike]) => -sumOf(alike, busesAt));
    const commonest = (members, textOf) =>
        busiestFirst(members, textOf)
            .map(([text]) => network.text(text))
            .filter(Boolean);
    return busiestFirst(calls, call => directionOf(network, call)).map(([id, members]) => ({
        id,
        name: directionNameOf(network, members[0]),
        headsigns: commonest(members, call => network.callHeadsign[call]),
        poles: commonest(members, call => network.poleLabel[network.callPole[call]])
    }));
}

export const presentLineAtStop = (network, line, calls) => ({
    ...presentLine(network, line),
    directions: presentDirections(network, calls)
});

/** A Stop with its poles, and the lines that leave it in the order of their numbers. */
export function presentStopDetail(network, stop) {
    const poles = polesAt(network, stop).map(presentPole);
    const byLine = groupBy(departureCallsAt(network, stop), call => network.lineOfCall(call));
    const lines = [...byLine]
        .map(([line, calls]) => presentLineAtStop(network, line, calls))
        .sort(
            (a, b) =>
                !a.shortName - !b.shortName || compare(a.shortName, b.shortName) || compare(a.longName, b.longName)
        );
    return { stop: { ...presentStop(network, stop), poles }, lines };
}
