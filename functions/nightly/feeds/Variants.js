import { metersApart } from '../../common/Geo.js';
import { ensure, minBy } from '../../common/Lists.js';
import { DAY_MINUTES } from '../../common/Time.js';
import { ALIGHT, BOARD, DEPARTURE } from '../../network/CallFlags.js';
import { splitHeadsign } from './names/Headsigns.js';

/** Some feeds sign a loop with each next stop, which tells a rider nothing. Its far end, then its last stop, do. */
function signsOf(trip, calls) {
    const namesNextStop = calls.length > 3 && calls.slice(1).every((call, at) => calls[at].headsign === call.pole.name);
    if (!namesNextStop) {
        return calls.map(call => call.headsign || trip.headsign);
    }
    const last = calls.at(-1).pole;
    const farEnd = minBy(
        calls.keys(),
        at => -Math.min(metersApart(calls[0].pole, calls[at].pole), metersApart(last, calls[at].pole))
    );
    return calls.map((_, at) => (at < farEnd ? `${calls[farEnd].pole.name} 方面` : last.name));
}

function describeCalls(trip, calls) {
    const signs = signsOf(trip, calls);
    const lastAlighting = calls.findLastIndex(call => call.flags & ALIGHT);
    return calls.map((call, at) => {
        const barred = (at === 0 ? ALIGHT : 0) | (at === calls.length - 1 ? BOARD : 0);
        const departs = call.flags & BOARD && at < lastAlighting ? DEPARTURE : 0;
        const { headsign, via } = splitHeadsign(signs[at]);
        return {
            pole: call.pole,
            flags: (call.flags & ~barred) | departs,
            headsign: headsign || calls.at(-1).pole.name,
            via,
            note: ''
        };
    });
}

/** A bus's times as a start minute and a profile of offsets, which buses with the same running times share. */
function timeBus(variant, calls, shiftSeconds) {
    const start = Math.floor((calls[0].departure + shiftSeconds) / 60);
    const arrivals = calls.map(call => Math.max(0, Math.ceil((call.arrival + shiftSeconds) / 60) - start));
    const departures = calls.map(call => Math.floor((call.departure + shiftSeconds) / 60) - start);
    return {
        start: start % DAY_MINUTES,
        dayShift: Math.floor(start / DAY_MINUTES),
        profile: ensure(variant.profiles, `${arrivals} ${departures}`, () => ({ arrivals, departures }))
    };
}

/** Groups trips into variants: the buses of one route that make the same calls under the same signs. */
export function groupIntoVariants(trips, callsOf) {
    const variants = new Map();
    const numberings = new Map();
    for (const trip of trips.values()) {
        const calls = trip && callsOf(trip);
        if (!calls) {
            continue;
        }
        trip.stopTimes = null;
        const signature = calls.map(call => `${call.pole.index} ${call.flags} ${call.headsign}`).join();
        const key = [trip.route.index, trip.shapeId, trip.headsign, JSON.stringify(trip.booking), signature].join('\n');
        const variant = ensure(variants, key, () => ({
            route: trip.route,
            shapeId: trip.shapeId,
            booking: trip.booking,
            calls: describeCalls(trip, calls),
            profiles: new Map(),
            buses: []
        }));
        const numbers = calls.map(call => call.sequence);
        const sequences = ensure(numberings, numbers.join(), () => numbers);
        for (const startSeconds of trip.starts ?? [calls[0].departure]) {
            variant.buses.push({ trip, sequences, ...timeBus(variant, calls, startSeconds - calls[0].departure) });
        }
    }
    return [...variants.values()];
}

function staysBehind(later, earlier, extraMinutes = 0) {
    const lead = later.start + extraMinutes - earlier.start;
    const holds = side => later.profile[side].every((offset, at) => offset + lead >= earlier.profile[side][at]);
    return later.profile === earlier.profile || (holds('arrivals') && holds('departures'));
}

/**
 * Splits a variant into patterns, in which no bus overtakes another, round the clock included.
 * That lets the router treat a pattern's buses on all days as one sorted sequence.
 */
export function splitIntoPatterns(variant) {
    const patterns = [];
    for (const bus of variant.buses.toSorted((a, b) => a.start - b.start)) {
        const fitting = patterns.find(
            ({ buses }) => staysBehind(bus, buses.at(-1)) && staysBehind(buses[0], bus, DAY_MINUTES)
        );
        if (fitting) {
            fitting.buses.push(bus);
        } else {
            patterns.push({ ...variant, buses: [bus] });
        }
    }
    return patterns;
}
