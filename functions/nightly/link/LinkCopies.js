import { ensure, range, sumOf, unique, uniqueBy } from '../../common/Lists.js';
import { invert } from '../../containers/Columns.js';
import { ALIGHT, DEPARTURE } from '../../network/CallFlags.js';
import { hasLiveBuses } from '../../network/Feeds.js';
import { mayShareDays, standsFor } from './SameBus.js';

/** A trip is compared with at most this many that leave or end with it, which keeps linking linear. */
const MOST_COMPARED = 64;

/** A daily copy may need an original for each day of the week, and one for holidays. */
const MOST_ORIGINALS = 8;

/** The trips in the order in which they are kept: those that offer most rides first, then those with live data. */
function keepingOrder(network) {
    const usesAt = call =>
        Number(Boolean(network.callFlags[call] & DEPARTURE)) + Number(Boolean(network.callFlags[call] & ALIGHT));
    const worth = Array.from(
        network.patternLine.keys(),
        pattern =>
            sumOf(network.callsOf(pattern), usesAt) * 2 + Number(hasLiveBuses(network.editionOfPattern(pattern).feed))
    );
    return (a, b) => worth[network.tripPattern[b]] - worth[network.tripPattern[a]] || a - b;
}

/** The groups of trips that are at one Stop in the same minute, at the call that `callOf(pattern)` picks. */
function* tripsThatMeet(network, callOf, time) {
    const { patternTripStarts, patternLine, stopLat } = network;
    const { starts, items } = invert(
        patternLine.map((_, pattern) => network.stopOfCall(callOf(pattern))),
        stopLat.length
    );
    for (let stop = 0; stop < stopLat.length; stop++) {
        const byMinute = new Map();
        for (const pattern of items.subarray(starts[stop], starts[stop + 1])) {
            for (const trip of range(patternTripStarts[pattern], patternTripStarts[pattern + 1])) {
                ensure(byMinute, network[time]({ trip, day: 0 }, callOf(pattern)), () => []).push(trip);
            }
        }
        yield* [...byMinute.values()].filter(trips => trips.length > 1);
    }
}

/** The candidates that stand for a trip. One that is already another bus of the trip's own operator cannot be this one too. */
function originalsAmong(network, candidates, trip, originals) {
    const operatorOf = each => network.lines[network.patternLine[network.tripPattern[each]]].operator;
    const areCopies = (a, b) => originals.get(a)?.includes(b) || originals.get(b)?.includes(a);
    const alike = candidates.filter(each => standsFor(network, each, trip));
    const otherBuses = candidates.filter(each => operatorOf(each) === operatorOf(trip) && !alike.includes(each));
    return alike.filter(each => !otherBuses.some(other => areCopies(each, other)));
}

/** A Map from each copy to the trips that stand for it. It may need several, where calendars only partly overlap. */
function findOriginals(network) {
    const { patternCallStarts, tripService, services } = network;
    const order = keepingOrder(network);
    const overlaps = new Map();
    const overlap = (a, b) => ensure(overlaps, a * services.length + b, () => mayShareDays(services[a], services[b]));
    const groups = [
        ...tripsThatMeet(network, pattern => patternCallStarts[pattern], 'departureMinute'),
        ...tripsThatMeet(network, pattern => patternCallStarts[pattern + 1] - 1, 'arrivalMinute')
    ];
    const originals = new Map();
    for (const group of groups) {
        const earlier = [];
        for (const trip of group.sort(order)) {
            const candidates = earlier.filter(each => overlap(tripService[each], tripService[trip]));
            const found = originalsAmong(network, candidates, trip, originals);
            if (found.length > 0) {
                originals.set(
                    trip,
                    unique([...(originals.get(trip) ?? []), ...found])
                        .sort(order)
                        .slice(0, MOST_ORIGINALS)
                );
            }
            const isNeverKept = found.some(each => tripService[each] === tripService[trip]);
            if (!isNeverKept && earlier.length < MOST_COMPARED) {
                earlier.push(trip);
            }
        }
    }
    return originals;
}

/** A rider who may stay aboard a copy may do so on the trip that stands for it. */
function throughRunsWith(originals, { throughFrom, throughTo }) {
    const standIns = trip => [trip, ...(originals.get(trip)?.slice(0, 1) ?? [])];
    const all = [...throughFrom].flatMap((trip, at) =>
        standIns(trip).flatMap(from => standIns(throughTo[at]).map(to => [from, to]))
    );
    const pairs = uniqueBy(all, String);
    return { throughFrom: Int32Array.from(pairs, ([from]) => from), throughTo: Int32Array.from(pairs, ([, to]) => to) };
}

/** Finds the buses that are published twice, and moves each copy to a service that rests while its original runs. */
export function linkCopies(network) {
    const originals = findOriginals(network);
    const services = [...network.services];
    const tripService = network.tripService.slice();
    const yielding = new Map();
    for (const [copy, trips] of originals) {
        const own = network.tripService[copy];
        const yieldsTo = unique(trips.map(trip => network.tripService[trip]));
        tripService[copy] = ensure(
            yielding,
            `${own} ${yieldsTo}`,
            () => services.push({ ...services[own], yieldsTo }) - 1
        );
    }
    return {
        services,
        tripService,
        copyTrip: Int32Array.from([...originals].flatMap(([copy, trips]) => trips.map(() => copy))),
        copyOriginal: Int32Array.from([...originals.values()].flat()),
        ...throughRunsWith(originals, network)
    };
}
