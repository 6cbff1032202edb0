import { byFrequency, groupBy, sortBy, sumOf, unique } from '../common/Lists.js';
import { hasLiveBuses } from '../feeds/FeedList.js';
import { fieldsAt } from '../network/TextColumn.js';
import { departureCallsAt, directionNameOf, directionOf } from './Directions.js';
import { stopIdOf } from './StopLookup.js';

const { compare } = new Intl.Collator('ja', { numeric: true });

const hasRealtime = (network, line) => hasLiveBuses(network.editionsOf(line)[0].feed);

export const linesOfCalls = (network, calls) => unique(calls.map(call => network.lineOfCall(call)));

export function presentLine(network, line) {
    const { id, shortName, longName, color, kind } = line;
    const operator = network.operators[line.operator];
    return {
        id,
        operatorId: operator.id,
        operatorName: operator.name,
        shortName,
        longName,
        color,
        kind,
        hasRealtime: hasRealtime(network, line)
    };
}

export const presentLinesOf = (network, calls) => linesOfCalls(network, calls).map(line => presentLine(network, line));

export function presentStop(network, stop) {
    const lines = linesOfCalls(network, network.callsAtStop(stop));
    const operators = byFrequency(lines.map(line => network.operators[line.operator]));
    const municipality = network.municipalities[network.stopMunicipality[stop]];
    return {
        id: stopIdOf(network, stop),
        name: network.stopName(stop),
        reading: fieldsAt(network.stopKeys, stop)[1] || null,
        lat: network.stopLat[stop],
        lon: network.stopLon[stop],
        municipality: municipality ? municipality.prefecture + municipality.name : null,
        operatorIds: operators.map(operator => operator.id),
        operatorNames: unique(operators.map(operator => operator.name)),
        hasRealtime: lines.some(line => hasRealtime(network, line))
    };
}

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
    const poles = network
        .polesOf(stop)
        .map(pole => ({ label: network.text(network.poleLabel[pole]), ...network.polePosition(pole) }));
    const byLine = groupBy(departureCallsAt(network, stop), call => network.lineOfCall(call));
    const lines = [...byLine]
        .map(([line, calls]) => presentLineAtStop(network, line, calls))
        .sort(
            (a, b) =>
                !a.shortName - !b.shortName || compare(a.shortName, b.shortName) || compare(a.longName, b.longName)
        );
    return { stop: { ...presentStop(network, stop), poles }, lines };
}
