import assert from 'node:assert/strict';
import { test } from 'node:test';

import { positionAt } from '../../dev/demo/TownMap.js';
import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { hhmm, msAt, startBackend } from './TestBackend.js';
import { tinyFeed } from './TinyFeed.js';

export const STOPS = [...'ABCDEFGHI'];

/** A to I, 2 km and 5 minutes apart, from 8:00. */
export const LONG_LINE = [`R1: ${STOPS.map((stop, at) => `${stop} 8:${String(at * 5).padStart(2, '0')}`).join(', ')}`];
export const ALONG = Object.fromEntries(STOPS.map((stop, at) => [stop, [at * 2000, 0]]));

export const seconds = time => msAt(time) / 1000;
export const late = (stopSequence, delay) => ({ stopSequence, departure: { delay } });
export const leaves = (stopId, time) => ({ stopId, departure: { time: seconds(time) } });
export const skips = stopSequence => ({ stopSequence, scheduleRelationship: 'SKIPPED' });
export const update = (stopTimeUpdate, more) => ({ tripUpdate: { trip: { tripId: 't1' }, stopTimeUpdate, ...more } });
export const marked = (scheduleRelationship, trip, rows = [], more = {}) =>
    update(rows, { trip: { tripId: 't1', scheduleRelationship, ...trip }, ...more });
export const vehicle = fields => ({ vehicle: { trip: { tripId: 't1' }, ...fields } });
export const gps = (east, north = 0) => ({
    latitude: positionAt(east, north).lat,
    longitude: positionAt(east, north).lon
});

const describe = bus =>
    [
        bus.isExtra && 'extra',
        bus.status,
        hhmm(bus.realtimeTime ?? bus.scheduledTime),
        bus.approach?.stopsAway?.toString()
    ]
        .filter(Boolean)
        .join(' ');

/**
 * A backend with one live feed that holds `entities`. `at(stop)` gives a stop's buses of the next 12 hours as text.
 * `later(time, next)` moves the clock on, and changes the feed to other entities or to a function that gives its bytes.
 */
export async function withLive(t, { now, entities, trips = LONG_LINE, feed = tinyFeed(trips, { at: ALONG }) }) {
    let sent = entities;
    const live = nowMs => (Array.isArray(sent) ? encodeMessage(sent, nowMs) : sent());
    const api = await startBackend(t, [{ tables: feed, live }], { now });
    const isSoon = bus => Date.parse(bus.scheduledTime) - api.clock.now() < 12 * 3600_000;
    return {
        ...api,
        at: async stop => (await api.approach(stop)).buses.filter(isSoon).map(describe).join(', '),
        later(time, next = sent) {
            [api.clock.ms, sent] = [msAt(time), next];
        }
    };
}

/** A test of one snapshot: the buses `expected` at each stop. */
export function liveCase(name, { expected, ...setting }) {
    test(name, async t => {
        const api = await withLive(t, setting);
        for (const [stop, buses] of Object.entries(expected)) {
            assert.equal(await api.at(stop), buses, `at ${stop}`);
        }
    });
}
