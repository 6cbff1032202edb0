import { minBy } from '../../../common/Lists.js';
import { MINUTE_MS } from '../../../common/Time.js';
import { msOfField, ROW } from '../feed/Schema.js';

/** Snow can hold a coach for hours, but a time that is later than this has the wrong zone, unit or day. */
export const LATEST_MS = 5 * 60 * MINUTE_MS;

/** A bus may be this early, and a share of the time that it has been on the road more. */
const EARLIEST = { ms: 20 * MINUTE_MS, share: 0.1 };

/** A hop of at least `fromMs` takes at least this share of its timetabled time. Timetables pad a last hop heavily. */
const QUICKEST_HOP = { fromMs: 3 * MINUTE_MS, share: 0.1 };

const LONG_STRETCH_MS = 8 * MINUTE_MS;

/** No forecast can know that a bus will lose this much more than the hop's own time between two stops ahead. */
const LARGEST_JUMP_MS = 45 * MINUTE_MS;

/** With fewer of its rows in agreement than this, none of an update's times is believed. */
const AGREEING_SHARE = 2 / 3;

export const isBelievableDelay = (delayMs, onTheRoadMs = 0) =>
    delayMs <= LATEST_MS && delayMs >= -(EARLIEST.ms + EARLIEST.share * onTheRoadMs);

/** The time of an arrival or a departure in ms, or NaN. `time` beats `delay`. */
function timeOf(event, scheduledMs, startMs) {
    if (!event) {
        return NaN;
    }
    const ms = msOfField(event.time);
    if (isBelievableDelay(ms - scheduledMs, scheduledMs - startMs)) {
        return ms;
    }
    const delayMs = (event.delay ?? NaN) * 1000;
    return isBelievableDelay(delayMs, scheduledMs - startMs) ? scheduledMs + delayMs : NaN;
}

function readTimes(calls, at, row) {
    const arrival = timeOf(row.arrival, calls[at].arrival, calls[0].departure);
    const departure = timeOf(row.departure, calls[at].departure, calls[0].departure);
    if (departure < arrival - MINUTE_MS) {
        return at === 0 ? { at, arrival: NaN, departure } : { at, arrival, departure: NaN };
    }
    return { at, arrival, departure };
}

/** How much longer than its timetable a bus takes from one row to a later one. */
const timeLost = (calls, from, to) => timeBetween(from, to) - (calls[to.at].arrival - calls[from.at].departure);

const timeBetween = (from, to) => (to.arrival || to.departure) - (from.departure || from.arrival);

function canFollow(calls, from, to, updatedMs) {
    const scheduledMs = calls[to.at].arrival - calls[from.at].departure;
    // Feeds that round to the minute make a short hop seem to go back by one.
    const leastMs = scheduledMs >= QUICKEST_HOP.fromMs ? scheduledMs * QUICKEST_HOP.share : -MINUTE_MS;
    const isAhead = (from.departure || from.arrival) > updatedMs;
    const mostMs = 2 * (calls[to.at].departure - calls[from.at].arrival) + LARGEST_JUMP_MS;
    return timeBetween(from, to) >= leastMs && !(isAhead && timeBetween(from, to) > mostMs);
}

/** The most rows that one bus could keep to, and of those the ones whose delay changes least. */
function longestAgreeing(calls, rows, updatedMs) {
    const cost = chain => chain.changeMs / (2 * LATEST_MS) - chain.rows.length;
    const chains = [];
    for (const row of rows) {
        const longer = chains
            .filter(chain => canFollow(calls, chain.rows.at(-1), row, updatedMs))
            .map(chain => ({ ...chain, changeMs: chain.changeMs + Math.abs(timeLost(calls, chain.rows.at(-1), row)) }));
        const best = minBy(longer, cost) ?? { rows: [], changeMs: 0 };
        chains.push({ rows: [...best.rows, row], changeMs: best.changeMs });
    }
    return minBy(chains, cost).rows;
}

/** Whether the times stop advancing. Each short hop may take no time, but a long stretch of them cannot. */
function standsStill(calls, rows) {
    const last = rows.at(-1);
    return rows.some(row => {
        const scheduledMs = calls[last.at].arrival - calls[row.at].departure;
        return scheduledMs >= LONG_STRETCH_MS && timeBetween(row, last) < scheduledMs * QUICKEST_HOP.share;
    });
}

const hasTime = event => event && (msOfField(event.time) || Number.isFinite(event.delay));

const givesTime = row =>
    row.scheduleRelationship !== ROW.SKIPPED &&
    row.scheduleRelationship !== ROW.NO_DATA &&
    (hasTime(row.arrival) || hasTime(row.departure));

/** The times in an update's rows that can be true: `{at, arrival, departure}` in order, in ms, NaN where not given. */
export function believedTimes(calls, rows, updatedMs) {
    const given = [];
    for (let at = 0; at < calls.length; at++) {
        const row = rows.get(at);
        if (row && givesTime(row)) {
            given.push(readTimes(calls, at, row));
        }
    }
    const timed = given.filter(times => times.arrival || times.departure);
    const doAllAgree = timed.every((row, index) => index === 0 || canFollow(calls, timed[index - 1], row, updatedMs));
    const agreeing = doAllAgree ? timed : longestAgreeing(calls, timed, updatedMs);
    return agreeing.length >= given.length * AGREEING_SHARE && !standsStill(calls, agreeing) ? agreeing : [];
}
