import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { startDemoTown } from '../support/DemoTown.js';
import { damaged, SEED } from '../support/Fuzzing.js';
import { iso, msAt, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

test('no endpoint answers 500, whatever its input', async t => {
    const api = await startDemoTown(t, { now: '8:47' });
    const { stop, lines } = await api.detail('みなと駅前');
    const [from, to] = await Promise.all(['みなと駅前', '県立病院'].map(api.place));
    const { tripId, lineId, direction, headsign, scheduledTime } = (await api.approach('みなと駅前')).buses[0];
    const areaIds = (await api.send('/highway/areas')).body.areas.map(area => area.id);

    const odd = fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.constantFrom(
            '',
            '-1',
            '1e999',
            'NaN',
            '90',
            '__proto__',
            'a-b-c',
            '2000-01-01',
            '2099-12-31',
            '2099-12-31T23:59:59-23:00',
            '2000-01-01T00:00:00Z'
        )
    );
    const mostly = (...good) => fc.oneof({ weight: 12, arbitrary: fc.constantFrom(...good) }, odd);
    const ids = { stop: mostly(stop.id, to.stopId), line: mostly(...lines.map(line => line.id)), trip: mostly(tripId) };
    const query = fc.record(
        {
            q: mostly('み', '本町1-2'),
            lat: mostly(stop.lat),
            lon: mostly(stop.lon),
            stopId: ids.stop,
            fromStopId: ids.stop,
            toStopId: ids.stop,
            lineId: ids.line,
            lineIds: ids.line,
            from: mostly(0, 1, ...areaIds),
            to: mostly(2, 99, ...areaIds),
            tripId: ids.trip,
            date: mostly('2026-06-03'),
            dayType: mostly('holiday'),
            time: mostly(iso('8:47')),
            mode: mostly('arrival'),
            kind: mostly('address'),
            meters: mostly(500, 20_000),
            limit: mostly(3),
            count: mostly(12),
            directions: mostly(`${lineId}.${direction}`),
            headsign: mostly(headsign),
            departAt: mostly(scheduledTime)
        },
        {
            requiredKeys: [
                'q',
                'lat',
                'lon',
                'stopId',
                'fromStopId',
                'toStopId',
                'lineId',
                'lineIds',
                'from',
                'to',
                'meters',
                'directions',
                'headsign',
                'departAt'
            ]
        }
    );
    const withId = (id, toPath) => id.map(text => toPath(encodeURIComponent(text)));
    const fixedPaths = [
        '/stops/nearby',
        '/stops/search',
        '/timetable',
        '/timetable/week',
        '/approach',
        '/stoptostop',
        '/stops/around',
        '/timetable/others',
        '/stoptostop/week',
        '/stoptostop/destinations',
        '/rides/stops',
        '/departed',
        '/places/search',
        '/highway/areas',
        '/highway',
        '/operators',
        '/entitlement'
    ];
    const path = fc.oneof(
        ...fixedPaths.map(each => fc.constant(each)),
        withId(ids.stop, id => `/stops/${id}`),
        withId(ids.line, id => `/lines/${id}/stops`),
        withId(ids.trip, id => `/trips/${id}/path`)
    );
    const place = fc.record({
        kind: mostly('stop', 'home'),
        label: odd,
        lat: mostly(from.lat, to.lat, 90, -90),
        lon: mostly(from.lon, 180),
        stopId: ids.stop
    });
    const body = fc.oneof(fc.json(), {
        weight: 5,
        arbitrary: fc.record({
            from: place,
            to: place,
            time: mostly(iso('8:47')),
            mode: mostly('departure', 'arrival', 'first', 'last'),
            preferences: fc.record({ pace: mostly('slow', 'fast'), transferMinutes: mostly(3, 15) }),
            namesLast: fc.boolean(),
            afterBus: fc.boolean()
        })
    });
    const ride = fc.record({
        lineId: ids.line,
        headsign: mostly(headsign),
        fromStopId: ids.stop,
        departAt: mostly(scheduledTime),
        toStopId: ids.stop,
        stopCount: mostly(1, 9)
    });
    const request = fc.oneof(
        { weight: 3, arbitrary: fc.record({ path, query }) },
        fc.record({ path: fc.constant('/route'), body }),
        fc.record({
            path: fc.constant('/rides'),
            body: fc.record({ rides: fc.array(ride, { maxLength: 2 }), withPaths: fc.boolean() })
        })
    );

    await fc.assert(
        fc.asyncProperty(request, async ({ path: called, ...options }) => {
            const answer = await api.send(called, options);
            assert(
                answer.status === 200 || ([400, 404].includes(answer.status) && answer.body.error.message),
                api.logged.at(-1)
            );
        }),
        { seed: SEED, numRuns: 1200 }
    );
});

test('whatever a live feed holds, approach and routes are still answered', async t => {
    let bytes;
    const tables = tinyFeed(['R1 block=b: A 8:00, B 8:05, C 8:10, B 8:15, D 8:20', 'R2 block=b: D 8:22, E 8:30']);
    const api = await startBackend(t, [{ tables, live: () => bytes }]);
    const some = model => fc.record(model, { requiredKeys: [] });
    const time = fc.oneof(
        fc.integer({ min: -900, max: 900 }).map(offset => msAt('8:02') / 1000 + offset),
        fc.maxSafeNat()
    );
    const event = some({
        delay: fc.oneof(fc.integer({ min: -900, max: 900 }), fc.integer()),
        time,
        uncertainty: fc.constantFrom(0, 300)
    });
    const trip = fc.record(
        {
            tripId: fc.constantFrom('t1', 't2', 'x'),
            startDate: fc.constantFrom('20260602', 'soon'),
            scheduleRelationship: fc.nat(4)
        },
        { requiredKeys: ['tripId'] }
    );
    const stopId = fc.constantFrom(...'ABCDX');
    const row = some({
        stopSequence: fc.nat(6),
        stopId,
        arrival: event,
        departure: event,
        scheduleRelationship: fc.nat(3)
    });
    const position = fc.record({
        latitude: fc.oneof(fc.constant(tables.stops[1].stop_lat), fc.float()),
        longitude: fc.constant(tables.stops[1].stop_lon)
    });
    const entity = fc.oneof(
        fc.record({
            tripUpdate: fc.record(
                { trip, stopTimeUpdate: fc.array(row), timestamp: time, delay: fc.integer() },
                { requiredKeys: ['trip', 'stopTimeUpdate'] }
            )
        }),
        fc.record({
            vehicle: some({
                trip,
                position,
                stopId,
                currentStopSequence: fc.nat(6),
                currentStatus: fc.nat(2),
                timestamp: time
            })
        }),
        fc.record({
            alert: some({
                informedEntity: fc.array(some({ stopId, trip })),
                headerText: some({ translation: fc.array(fc.record({ text: fc.string() })) })
            })
        })
    );
    const message = fc.array(entity, { maxLength: 4 }).map(entities => encodeMessage(entities, msAt('8:02')));

    let turn = 0;
    await fc.assert(
        fc.asyncProperty(fc.oneof({ weight: 4, arbitrary: message }, message.chain(damaged)), async served => {
            bytes = served;
            api.clock.ms = msAt('8:02') + (turn++ % 2) * 20_000;
            await api.approach('B');
            await api.plan('B', 'E', '8:02');
            await api.plan('A', 'E', '9:00', { mode: 'arrival' });
        }),
        { seed: SEED, numRuns: 200 }
    );
    assert.deepEqual(
        api.logged.filter(line => /undefined|not a function|Invalid time/.test(line)),
        []
    );
});
