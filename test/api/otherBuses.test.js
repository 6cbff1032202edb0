import assert from 'node:assert/strict';
import { test } from 'node:test';

import { OtherBusesAnswer } from '../../functions/common/schemas/Timetables.js';
import { hhmm, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

const ENDED = 'R1: A 8:00, B 8:05, C 8:10, D 8:15';

async function askAtThree(t, trips, changes = {}) {
    const api = await startBackend(t, [tinyFeed([ENDED, ...trips])], { now: '15:00' });
    const { stop, lines } = await api.detail('A');
    const query = { stopId: stop.id, directions: `${lines[0].id}.${lines[0].directions[0].id}`, ...changes };
    const { status, body } = await api.send('/timetable/others', { query, token: null });
    if (status !== 200) {
        return status;
    }
    const { to, isPartWay, buses } = OtherBusesAnswer.parse(body);
    return [to?.name, isPartWay, ...buses.map(bus => hhmm(bus.scheduledTime))];
}

test('when a line has ended, the buses of other lines that still go there are named', async t => {
    const trips = ['R2: A 14:50, D 15:00', 'R2: A 16:00, D 16:10, E 16:20', 'R3: A 15:10, B 15:15, C 15:20'];
    assert.deepEqual(await askAtThree(t, trips), ['D', false, '16:00']);
    assert.deepEqual(await askAtThree(t, trips, { date: '2026-06-03' }), ['D', false, '14:50', '16:00']);
});

test('a bus that goes most of the way says how far, and one that turns off early or only picks up is left out', async t => {
    assert.deepEqual(await askAtThree(t, ['R3: A 15:10, B 15:15, C 15:20']), ['C', true, '15:10']);
    const useless = ['R4: A 15:10, B 15:15, X 15:30', 'R5: A 15:20, D 15:30 up, X 15:50'];
    assert.deepEqual(await askAtThree(t, useless), [undefined, false]);
});

test("a malformed or unknown direction is refused, and so is a free rider's far date", async t => {
    const changes = [{ directions: 'line' }, { directions: 'no.such' }, { date: '2026-07-01' }];
    assert.deepEqual(await Promise.all(changes.map(change => askAtThree(t, [], change))), [400, 404, 403]);
});
