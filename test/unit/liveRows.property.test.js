import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import protobuf from 'protobufjs';

import { readRows } from '../../functions/serving/live/feed/Rows.js';
import { enumOf, msOfField, TYPES } from '../../functions/serving/live/feed/Schema.js';
import { SEED } from '../support/Fuzzing.js';

const some = fields => fc.record(fields, { requiredKeys: [] });

const seconds = fc.oneof(fc.integer({ min: 0, max: 2 ** 33 }), fc.maxSafeInteger());
const event = some({ delay: fc.integer(), time: seconds, uncertainty: fc.integer(), scheduledTime: seconds });
const row = some({
    stopSequence: fc.nat(),
    arrival: event,
    departure: event,
    stopId: fc.string({ unit: 'grapheme', maxLength: 60, size: 'max' }),
    scheduleRelationship: fc.nat(3),
    stopTimeProperties: some({ stopHeadsign: fc.string(), pickupType: fc.nat(3) }),
    departureOccupancyStatus: fc.nat(8)
});
const update = some({ trip: some({ tripId: fc.string() }), stopTimeUpdate: fc.array(row), delay: fc.integer() });

const eventFacts = each => each && [each.delay, msOfField(each.time), each.uncertainty, msOfField(each.scheduledTime)];
const rowFacts = each => [
    each.stopSequence,
    eventFacts(each.arrival),
    eventFacts(each.departure),
    each.stopId,
    each.scheduleRelationship,
    each.stopTimeProperties,
    enumOf(each, 'departureOccupancyStatus')
];

const rowsIn = bytes => readRows(protobuf.Reader.create(bytes), bytes.length);

test("a trip update's rows read as the generated decoder reads them", () => {
    fc.assert(
        fc.property(update, fields => {
            const bytes = TYPES.TripUpdate.encode(fields).finish();
            assert.deepEqual(rowsIn(bytes).map(rowFacts), TYPES.TripUpdate.decode(bytes).stopTimeUpdate.map(rowFacts));
        }),
        { seed: SEED, numRuns: 200 }
    );
});

test('a row that is cut short is refused', () => {
    fc.assert(
        fc.property(row, fc.nat(), (fields, cut) => {
            const bytes = TYPES.TripUpdate.encode({ stopTimeUpdate: [fields] }).finish();
            assert.throws(() => rowsIn(bytes.subarray(0, 1 + (cut % (bytes.length - 1)))));
        }),
        { seed: SEED, numRuns: 200 }
    );
});
