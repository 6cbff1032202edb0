import assert from 'node:assert/strict';
import { test } from 'node:test';

import { busAt, isStillToCome, withoutFigures } from '../../functions/common/Buses.js';
import { busStatuses, countdownLabel, spokenStatuses } from '../../includes/live/BusStatus.js';
import { createKnownBuses } from '../../includes/live/KnownBuses.js';
import { withLive } from '../../includes/live/LiveBuses.js';
import { cancelled, iso, late, msAt, scheduled } from '../support/LiveBuses.js';

/** Returns `launch()`, which opens the app on one phone's cache. */
function phoneAt(now) {
    let saved;
    const cache = {
        read: (_key, schema) => saved && { answer: schema.parse(JSON.parse(saved)) },
        write: (_key, answer) => (saved = JSON.stringify(answer))
    };
    return () => createKnownBuses({ cache, clock: { now: () => msAt(now) } });
}

const wordsOf = bus => spokenStatuses(busStatuses(bus));

test('a cancellation outlasts a relaunch and answers that know less, until a later feed withdraws it', () => {
    const launch = phoneAt('9:05');
    launch().learn([cancelled('9:00')]);
    for (const bus of [scheduled(), scheduled('8:58'), late('9:13', '8:59'), cancelled('9:04')]) {
        launch().learn([bus]);
        assert.equal(wordsOf(launch().bestOf(bus)), '運休（9:00確認）');
    }
    launch().learn([scheduled('9:05')]);
    assert.equal(wordsOf(launch().bestOf(scheduled('9:05'))), '予定');
    assert.equal(wordsOf(launch().bestOf(cancelled('9:00'))), '予定');
});

test('offline or stale, a bus loses its figures but stays called off or late', () => {
    for (const age of [withoutFigures, bus => busAt(bus, msAt('9:20'))]) {
        assert.equal(wordsOf(age(cancelled('9:00'))), '運休（9:00確認）');
        assert.equal(countdownLabel(age(cancelled('9:00')), msAt('9:05')), null);
        const bus = age({ ...late('9:27', '9:10'), crowding: 'full' });
        assert.deepEqual([wordsOf(bus), bus.approach], ['予定、遅れの可能性あり', null]);
        assert.deepEqual([isStillToCome(bus, msAt('9:27')), isStillToCome(bus, msAt('9:28'))], [true, false]);
    }
});

test('a late bus is put back into an answer only if its feed could not be read', () => {
    const known = phoneAt('9:20')();
    known.learn([late('9:27', '9:10')]);
    const answer = { stop: { id: 'stop' }, buses: [], leftEarly: [] };
    assert.equal(known.missingFrom({ ...answer, silentLineIds: ['line'] })[0].realtimeTime, iso('9:27'));
    assert.deepEqual(known.missingFrom(answer), []);
    assert.equal(known.bestOf(scheduled('9:11')).staleTime, iso('9:27'));
});

test('a ride that misses its far stop says nothing of the bus at the near one', () => {
    const known = phoneAt('9:05')();
    const ride = bus => ({ ...bus, arriveAt: iso('9:30') });
    known.learn([ride({ ...cancelled('9:00'), status: 'skipped' })]);
    known.learn([late('9:14', '9:01')]);
    assert.deepEqual(
        [known.bestOf(scheduled()).status, known.bestOf(ride(scheduled())).status],
        ['running', 'skipped']
    );
});

test('only a bus that is seen close by is arriving', () => {
    const labelAtItsTime = bus => countdownLabel(bus, msAt('9:12'));
    assert.deepEqual(
        [scheduled(), ...[0, 1, 7].map(stopsAway => late('9:12', '9:11', stopsAway))].map(labelAtItsTime),
        ['まもなく発車予定', 'まもなく発車', 'まもなく到着', 'あと1分']
    );
});

test('a saved timetable gains extra buses of its own way and loses removed ones', () => {
    const extra = { ...scheduled('9:00'), tripId: 'extra', scheduledTime: iso('9:05'), isExtra: true };
    const wordsWith = buses => withLive([scheduled()], buses).map(wordsOf);
    assert.deepEqual(wordsWith([extra, { ...extra, direction: 'back' }]), ['予定、臨時便', '予定']);
    assert.deepEqual(wordsWith([{ ...cancelled('9:00'), isRemoved: true }]), []);
});
