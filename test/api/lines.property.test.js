import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { localNetwork } from '../../bench/LocalNetwork.js';
import { zipFeed } from '../../dev/GtfsZip.js';
import { directionsWithIds } from '../../functions/common/DirectionIds.js';
import { departureCallsAt, directionOf } from '../../functions/serving/stops/Directions.js';
import { presentStopDetail } from '../../functions/serving/stops/StopDetail.js';
import { findListing, linesAt } from '../../functions/serving/stops/StopLines.js';
import { SEED } from '../support/Fuzzing.js';
import { tinyFeed } from '../support/TinyFeed.js';

const course = fc
    .array(fc.constantFrom('A_1', 'A_2', 'B', 'C', 'D', 'E'), { minLength: 2, maxLength: 7 })
    .filter(poles => poles.every((pole, at) => pole[0] !== poles[at - 1]?.[0]));

const trips = fc
    .array(fc.tuple(fc.constantFrom('1', '2', '1/2'), course), { minLength: 1, maxLength: 6 })
    .map(list =>
        list.map(
            ([line, poles], hour) => `${line}: ${poles.map((pole, at) => `${pole} ${hour + 8}:1${at}`).join(', ')}`
        )
    );

function checkStop(network, stop) {
    for (const { directions } of presentStopDetail(network, stop).lines) {
        assert.equal(new Set(directions.map(({ id }) => id)).size, directions.length, 'two directions with one id');
        assert.equal(new Set(directions.map(each => each.headsigns[0])).size, directions.length, 'twin headings');
    }
    for (const call of departureCallsAt(network, stop)) {
        const { directions } = findListing(network, stop, network.lineOfCall(call).id);
        for (const id of [directionOf(network, call), linesAt(network, stop).exits.get(call).id]) {
            assert(directionsWithIds(directions, [id]).some(({ calls }) => calls.includes(call)));
        }
    }
}

test("in any town no two directions look alike, and a bus's ids, new or old, lead to a timetable that has it", () =>
    fc.assert(
        fc.asyncProperty(trips, async texts => {
            const network = await localNetwork([await zipFeed(tinyFeed(texts, { at: { A_1: [0, 0], A_2: [40, 0] } }))]);
            network.stopLat.forEach((_, stop) => checkStop(network, stop));
        }),
        { seed: SEED, numRuns: 100 }
    ));
