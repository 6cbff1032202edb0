import { hash } from 'node:crypto';

import { ensure } from '../../common/Lists.js';
import { DAY_MINUTES } from '../../common/Time.js';
import { ALIGHT, BOARD, BOOK_TO_BOARD, DEPARTURE } from '../../network/CallFlags.js';
import { checkLimit } from './FeedLimits.js';
import { signsOf } from './names/Signs.js';

/** A bus looks for its place among this many of its variant's patterns, so that splitting takes linear time. */
const PATTERNS_TRIED = 32;

/** On a sign this becomes the call's flag, which screens show in their own way. */
const BOOKING_NOTE = '要予約';

/** A variant's calls: `{pole, flags, headsign, via, note}`. */
function describeCalls(trip, calls) {
    const signs = signsOf(trip, calls);
    const lastAlighting = calls.findLastIndex(call => call.flags & ALIGHT);
    return calls.map((call, at) => {
        const barred = (at === 0 ? ALIGHT : 0) | (at === calls.length - 1 ? BOARD : 0);
        const departs = call.flags & BOARD && at < lastAlighting ? DEPARTURE : 0;
        const notes = signs[at].note.split('・');
        const books = departs && (trip.needsBooking || notes.includes(BOOKING_NOTE)) ? BOOK_TO_BOARD : 0;
        const note = notes.filter(each => each !== BOOKING_NOTE).join('・');
        return { pole: call.pole, flags: (call.flags & ~barred) | departs | books, ...signs[at], note };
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

const variantKey = (trip, calls) =>
    hash(
        'sha1',
        JSON.stringify([trip.route.index, trip.shapeId, trip.headsign, trip.needsBooking, trip.booking]) +
            calls.map(call => `${call.pole.index} ${call.flags} ${call.headsign}`).join('\n')
    );

/**
 * Groups trips into variants, `{route, shapeId, booking, calls, buses}`: the buses of one route that make the same calls
 * under the same signs. A bus is one departure of a row of trips.txt, which has several only by frequencies.txt:
 * `{trip, calls, sequences, start, dayShift, profile}`.
 */
export function groupIntoVariants(trips, callsOf, limits) {
    const variants = new Map();
    const numberings = new Map();
    const counts = { calls: 0, stopTimes: 0 };
    const count = (name, more) => checkLimit(limits, name, (counts[name] += more));
    for (const trip of trips.values()) {
        const calls = trip && callsOf(trip);
        if (!calls) {
            continue;
        }
        trip.stopTimes = null;
        const starts = trip.starts ?? [calls[0].departure];
        count('stopTimes', starts.length * calls.length);
        const variant = ensure(variants, variantKey(trip, calls), () => {
            count('calls', calls.length);
            const { route, shapeId, booking } = trip;
            return { route, shapeId, booking, calls: describeCalls(trip, calls), profiles: new Map(), buses: [] };
        });
        checkLimit(limits, 'patterns', variants.size);
        const numbers = calls.map(call => call.sequence);
        const sequences = ensure(numberings, numbers.join(), () => numbers);
        for (const startSeconds of starts) {
            const times = timeBus(variant, calls, startSeconds - calls[0].departure);
            variant.buses.push({ trip, calls: variant.calls, sequences, ...times });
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
        const fitting = patterns
            .slice(-PATTERNS_TRIED)
            .find(({ buses }) => staysBehind(bus, buses.at(-1)) && staysBehind(buses[0], bus, DAY_MINUTES));
        if (fitting) {
            fitting.buses.push(bus);
        } else {
            patterns.push({ ...variant, buses: [bus] });
        }
    }
    return patterns;
}
