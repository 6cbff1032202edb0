import { LRUCache } from 'lru-cache';

import { metersApart } from '../common/Geo.js';
import { ensure, groupBy, minBy } from '../common/Lists.js';

// One bus can be published twice: by two operators that share a line, or by a feed that repeats a trip. Linking finds
// these copies. Each stays a trip of its own line, and on any day one of them, the kept copy, stands for the bus.

/** Two feeds may have different names for a pole. Poles this close are the same one to a bus that calls at both. */
const COPIED_CALL_METERS = 100;

/** Patterns that differ in more calls than this are no copies, and looking further would take quadratic time. */
const MOST_UNMATCHED = 8;

function indexCopies(network) {
    const { copyTrip, copyOriginal, tripPattern, patternLine } = network;
    const [originals, copies, lines] = [new Map(), new Map(), new Map()];
    copyTrip.forEach((copy, at) => {
        const original = copyOriginal[at];
        ensure(originals, copy, () => []).push(original);
        ensure(copies, original, () => []).push(copy);
        const [own, other] = [copy, original].map(trip => network.lines[patternLine[tripPattern[trip]]]);
        if (own !== other) {
            ensure(lines, own, () => new Set()).add(other);
            ensure(lines, other, () => new Set()).add(own);
        }
    });
    return { originals, copies, lines, trips: new Set([...originals.keys(), ...copies.keys()]) };
}

const isListed = (network, trip, day) => network.calendar.isListedOn(network.tripService[trip], day);

function keptTripOf(network, { trip, day }) {
    const original = network
        .derive(indexCopies)
        .originals.get(trip)
        ?.find(each => isListed(network, each, day));
    return original === undefined ? trip : keptTripOf(network, { trip: original, day });
}

/** All the runs that are the same bus as `run`, itself included, with the kept one first. */
export function copiesOf(network, run) {
    const { copies, trips } = network.derive(indexCopies);
    if (!trips.has(run.trip)) {
        return [run];
    }
    const found = new Set([keptTripOf(network, run)]);
    for (const trip of found) {
        copies.get(trip)?.forEach(copy => isListed(network, copy, run.day) && found.add(copy));
    }
    return [...found].map(trip => ({ trip, day: run.day }));
}

/** Every trip that may stand for `trip` on some day. */
export function originalsOf(network, trip) {
    const { originals } = network.derive(indexCopies);
    if (!originals.has(trip)) {
        return [];
    }
    const found = new Set(originals.get(trip));
    for (const original of found) {
        originals.get(original)?.forEach(each => found.add(each));
    }
    return [...found];
}

/** The other lines that publish some of a line's buses. */
export const linesSharingBuses = (network, line) => [...(network.derive(indexCopies).lines.get(line) ?? [])];

/** For each call of `pattern`, the call of `other` at the same Stop, or undefined. Copies end alike, so this goes backwards. */
function alignCalls(network, pattern, other) {
    const positionOf = call => network.polePosition(network.callPole[call]);
    const isSame = (a, b) =>
        network.stopOfCall(a) === network.stopOfCall(b) ||
        metersApart(positionOf(a), positionOf(b)) <= COPIED_CALL_METERS;
    const unused = network.callsOf(other);
    const calls = network.callsOf(pattern);
    const matches = Array(calls.length);
    for (let at = calls.length - 1, unmatched = 0; at >= 0 && unmatched <= MOST_UNMATCHED; at--) {
        const found = unused.findLastIndex(each => isSame(calls[at], each));
        if (found < 0) {
            unmatched++;
        } else {
            [matches[at]] = unused.splice(found);
        }
    }
    return matches;
}

const knownAlignments = () => new LRUCache({ max: 1000 });

/** The call of `trip` that is the same visit as `call`, which belongs to another copy of the bus. Undefined if it has none. */
export function matchingCall(network, call, trip) {
    const { patternCallStarts: starts } = network;
    const aligned = (short, long) =>
        ensure(network.derive(knownAlignments), short * starts.length + long, () => alignCalls(network, short, long));
    const [own, other] = [network.callPattern[call], network.tripPattern[trip]];
    if (own === other) {
        return call;
    }
    if (starts[own + 1] - starts[own] <= starts[other + 1] - starts[other]) {
        return aligned(own, other)[call - starts[own]];
    }
    const position = aligned(other, own).indexOf(call);
    return position < 0 ? undefined : starts[other] + position;
}

/** By pattern: one trip of each other pattern that publishes some of its buses. */
function indexPatternCopies({ copyTrip, copyOriginal, tripPattern }) {
    const others = new Map();
    const note = (trip, other) => ensure(others, tripPattern[trip], () => new Map()).set(tripPattern[other], other);
    copyTrip.forEach((copy, at) => {
        note(copy, copyOriginal[at]);
        note(copyOriginal[at], copy);
    });
    return others;
}

export const patternsSharingBuses = (network, pattern) => [
    ...(network.derive(indexPatternCopies).get(pattern)?.keys() ?? [])
];

/** A ride's `{boardCall, alightCall}` as the other copies of its buses have them. */
export function ridesOfCopies(network, { boardCall, alightCall }) {
    const trips = network.derive(indexPatternCopies).get(network.callPattern[boardCall])?.values() ?? [];
    return Array.from(trips, trip => ({
        boardCall: matchingCall(network, boardCall, trip),
        alightCall: matchingCall(network, alightCall, trip)
    })).filter(ride => ride.boardCall < ride.alightCall);
}

/** The departures `{trip, day, boardCall}` with each bus once: its kept copy if that is among them, or else the first. */
export function oncePerBus(network, departures) {
    const { trips } = network.derive(indexCopies);
    const shared = departures.filter(({ trip }) => trips.has(trip));
    if (shared.length < 2) {
        return departures;
    }
    const visitOf = departure => {
        const kept = keptTripOf(network, departure);
        return `${kept} ${departure.day} ${matchingCall(network, departure.boardCall, kept)}`;
    };
    const dropped = new Set(shared);
    for (const alike of groupBy(shared, visitOf).values()) {
        dropped.delete(minBy(alike, departure => Number(departure.trip !== keptTripOf(network, departure))));
    }
    return departures.filter(departure => !dropped.has(departure));
}
