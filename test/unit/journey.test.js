import assert from 'node:assert/strict';
import { test } from 'node:test';

import { makeStopId } from '../../functions/common/StopIds.js';
import { isoAt } from '../../functions/common/Time.js';
import {
    alighted,
    alreadyAboard,
    missed,
    notYetThere,
    rearmed,
    withoutForecasts,
    withReports,
    withTimetable
} from '../../includes/journey/Changes.js';
import { guidanceOf } from '../../includes/journey/Guidance.js';
import { itineraryOfEnds } from '../../includes/journey/Itinerary.js';
import { advance, Journey, journeyOf } from '../../includes/journey/Journey.js';
import { alarmWords, ifMissedWords } from '../../includes/journey/JourneyWords.js';
import { stageWords } from '../../includes/journey/StageWords.js';
import { fixAt, foundRide, itineraryOf, msOf } from '../support/Itineraries.js';

const STRAIGHT = 'R1: A 8:00 0,0; B 8:02 600,0; C 8:04 1200,0; D 8:06 1800,0; E 8:08 2400,0';
const ONWARD = 'R2 walk=3: F 8:16 2400,200; G 8:20 2400,1400; H 8:24 2400,2600';

/** A journey to put through its paces. Each step gives the guidance after it. */
function follow(...rides) {
    const rider = { journey: journeyOf(itineraryOf(...rides)) };
    function step(nowMs, fix) {
        rider.journey = advance(rider.journey, { nowMs, fix });
        return guidanceOf(rider.journey, nowMs);
    }
    return Object.assign(rider, {
        at(time, change = journey => journey) {
            rider.journey = change(rider.journey, msOf(time));
            return step(msOf(time));
        },
        /** Three fixes at one point, the last at `time`. */
        stands: (time, ...point) => [4000, 2000, 0].map(ago => step(msOf(time) - ago, fixAt(...point))).at(-1),
        /** From one point to another at 10 m a second, starting at `time`. */
        drives(time, [east, north], [toEast, toNorth]) {
            const count = Math.hypot(toEast - east, toNorth - north) / 20;
            const along = (from, to, at) => from + ((to - from) * at) / count;
            return Array.from({ length: count + 1 }, (_, at) =>
                step(msOf(time) + at * 2000, fixAt(along(east, toEast, at), along(north, toNorth, at)))
            ).at(-1);
        },
        hears: (time, ...states) =>
            rider.at(time, journey =>
                withReports(
                    journey,
                    journey.itinerary.rides.map((ride, at) => foundRide(ride, time, states[at]))
                )
            ),
        alarms: () => rider.journey.progress.map(({ alarmMs }) => alarmMs && isoAt(alarmMs).slice(11, 19))
    });
}

const assertHas = (actual, expected) =>
    assert.deepEqual(Object.fromEntries(Object.keys(expected).map(key => [key, actual[key]])), expected);

test('a journey goes through its stages by position alone', () => {
    const rider = follow(STRAIGHT, ONWARD);
    assertHas(rider.stands('7:50', 0, -390), { stage: 'leave', minutesToLeave: 5, walkMinutes: 5 });
    assertHas(rider.stands('7:57', 0, -200), { stage: 'walk', walkMinutes: 3, isTooFar: false });
    assertHas(rider.stands('7:59', 0, -200), { stage: 'walk', isTooFar: true });
    assertHas(rider.stands('8:00', 0, 0), { stage: 'wait' });
    assertHas(rider.drives('8:01', [0, 0], [700, 0]), {
        stage: 'ride',
        basis: 'position',
        stopsLeft: 3,
        isEstimate: false
    });
    assertHas(rider.drives('8:04', [700, 0], [1800, 0]), { stage: 'ride', stopsLeft: 2, hasRung: false });
    assertHas(rider.drives('8:05:52', [1800, 0], [1900, 0]), { stage: 'alight', hasRung: true });
    assert.deepEqual(alarmWords(rider.journey, 0), {
        title: '次で降ります',
        body: 'Eで降ります。降車ボタンを押してください（200円）'
    });
    assertHas(rider.drives('8:07', [1900, 0], [2400, 0]), { stage: 'walk', legIndex: 1, walkMinutes: 3 });
    assertHas(rider.stands('8:12', 2400, 200), { stage: 'wait', minutesLeft: 4 });
    assertHas(rider.drives('8:20', [2400, 200], [2400, 2600]), { stage: 'arrive', isOver: false });
    assertHas(rider.at('8:30'), { isOver: true });
});

test('progress comes from the position, else live data, else the timetable with the last known delay', () => {
    const rider = follow(STRAIGHT);
    assertHas(rider.hears('8:06', { late: 3, passed: 1 }), { basis: 'live', stopsLeft: 3, passed: 1, delayMinutes: 3 });
    assertHas(rider.drives('8:06:10', [700, 0], [1300, 0]), { basis: 'position', stopsLeft: 2 });
    assertHas(rider.at('8:07:50'), { basis: 'live', stopsLeft: 2, passed: 2 });
    assertHas(rider.at('8:09:30'), { basis: 'timetable', stage: 'ride', stopsLeft: 1, passed: 2, isEstimate: true });
    assertHas(rider.at('8:11'), { stage: 'due', passed: 2 });
});

test('live data is not shown offline, and a bus placed only by its forecast passes no stop', () => {
    const rider = follow(STRAIGHT);
    assertHas(rider.hears('8:06:30', { passed: 3, isLocated: false }), { stage: 'ride', passed: -1, isEstimate: true });
    assertHas(rider.at('8:06:40', withoutForecasts), { basis: 'timetable' });
});

test('a rider who waits for a late bus, or walks to it along its road, is not aboard and gets no alarm', () => {
    const rider = follow('R1: A 8:00 0,0; B 8:01 600,0');
    assertHas(rider.drives('7:59', [400, 0], [0, 0]), { stage: 'wait', isAboard: false });
    for (const time of ['7:59:50', '8:00', '8:00:10', '8:00:20', '8:00:30', '8:00:40', '8:00:50', '8:01', '8:01:10']) {
        assertHas(rider.stands(time, 0, 0), { stage: 'wait', hasRung: false });
    }
    const words = stageWords(rider.journey.itinerary, rider.at('8:01:10'), { today: 20606, bus: {} });
    assertHas(words, { answer: '発車予定を過ぎています', facts: '8:00発・200円' });
});

test('a loop that ends beside its start, and a road that doubles back, are each taken in order', () => {
    const loop = follow('L: A 8:00 0,0; B 8:02 600,0; C 8:04 600,600; D 8:06 0,600; E 8:08 0,30');
    assertHas(loop.stands('8:03', 0, 20), { stage: 'wait' });

    const spur = follow('S: A 8:00 0,0; B 8:02 600,0; C 8:04 1200,0; D 8:06 600,10; E 8:08 600,600; F 8:10 600,1200');
    assertHas(spur.drives('8:01', [0, 0], [900, 0]), { passed: 1 });
    assertHas(spur.drives('8:05', [1000, 10], [700, 10]), { passed: 2 });
});

test('a stray fix and an approximate position move nothing', () => {
    const rider = follow(STRAIGHT);
    rider.drives('8:00', [0, 0], [400, 0]);
    rider.drives('8:00:42', [2000, 0], [2020, 0]);
    assertHas(rider.drives('8:00:46', [440, 0], [500, 0]), { passed: 0, hasRung: false });
    assertHas(rider.stands('8:02', 2000, 0, 1500), { passed: 0, basis: 'timetable' });
});

test('the alarm for a pocket moves with what is learnt, and allows for a late bus that catches up', () => {
    const rider = follow(STRAIGHT, ONWARD);
    rider.at('7:50');
    assert.deepEqual(rider.alarms(), ['08:06:00', '08:20:00']);
    rider.hears('7:59', { late: 4 });
    assert.equal(rider.alarms()[0], '08:08:30');
    rider.hears('8:08', { late: 4, passed: 2 });
    assert.equal(rider.alarms()[0], '08:09:35');
    rider.at('8:08:30', journey => ({ ...journey, wantsAlarm: false }));
    assert.deepEqual(rider.alarms(), [null, null]);
});

test('an alarm that rang in a pocket does not ring again, also after a relaunch, unless the rider asks', () => {
    const rider = follow(STRAIGHT);
    rider.at('7:59');
    rider.journey = Journey.parse(JSON.parse(JSON.stringify(rider.journey)));
    assertHas(rider.drives('8:12', [600, 0], [1000, 0]), { hasRung: true, stopsLeft: 3 });
    assert.deepEqual(rider.alarms(), ['08:06:00']);
    assertHas(rider.at('8:12:45', rearmed), { hasRung: false });
    assert.doesNotMatch(JSON.stringify(Journey.parse(rider.journey)), /accuracyMeters/);
});

test('a coach rings some minutes before its stop, and a short last hop a minute before', () => {
    const alarmOf = ride => {
        const rider = follow(ride);
        rider.hears('8:00:30', { passed: 0 });
        return rider.alarms()[0];
    };
    assert.equal(alarmOf('H kind=highway: A 8:00 0,0; B 11:00 90000,0'), '10:50:00');
    assert.equal(alarmOf('H kind=airport: A 8:00 0,0; B 8:45 30000,0'), '08:40:00');
    assert.equal(alarmOf('R: A 8:00 0,0; B 8:05 900,0; C 8:05 1100,0'), '08:04:00');
});

test('staying aboard is one leg with one alarm, and a delay carries into its second ride', () => {
    const rider = follow('R1: A 8:00 0,0; B 8:04 1200,0', 'R2 stay: B 8:06 1200,0; C 8:10 2400,0; D 8:14 3600,0');
    assertHas(rider.hears('8:07', { late: 5, passed: 0 }), {
        stopsLeft: 3,
        delayMinutes: 3,
        transfers: [],
        hasRung: false
    });
    assert.equal(rider.alarms().length, 1);
});

test('a rider who is already aboard gets no late alarm, and no instant one however late the bus runs', () => {
    const punctual = follow(STRAIGHT);
    punctual.at('8:04', alreadyAboard);
    assert.deepEqual(punctual.alarms(), ['08:06:00']);

    const late = follow(STRAIGHT);
    assertHas(late.at('9:30', alreadyAboard), { stage: 'ride', hasRung: false, isOver: false });
    assertHas(late.stands('9:30:06', 300, 0), { stopsLeft: 4, delayMinutes: 89, hasRung: false });
});

test('the margin of a transfer follows both buses, and breaks below nothing', () => {
    const rider = follow(STRAIGHT, ONWARD);
    const spare = guidance => [guidance.transfers[0].spareMinutes, guidance.trouble?.kind];
    assert.deepEqual(spare(rider.at('7:55')), [5, undefined]);
    assert.deepEqual(spare(rider.hears('7:56', { late: 5 })), [0, undefined]);
    assert.deepEqual(spare(rider.hears('7:57', { late: 7 })), [-2, 'transfer']);
    assert.deepEqual(spare(rider.hears('7:58', { late: 7 }, { late: 3 })), [1, undefined]);
    assertHas(rider.at('8:25', alighted), { isRiding: false, trouble: { kind: 'transfer', legIndex: 1 } });
});

test('a cancellation breaks the journey, silences its alarm, and outlasts a paused feed', () => {
    const rider = follow(STRAIGHT, ONWARD);
    const trouble = { kind: 'cancelled', legIndex: 1 };
    assertHas(rider.hears('7:55', {}, { calledOff: 'run' }), { trouble });
    assert.deepEqual(rider.alarms(), ['08:06:00', null]);
    const paused = rider.journey.itinerary.rides.map(ride => ({
        ride,
        report: { bus: {}, calledOff: null, forecast: null }
    }));
    assertHas(
        rider.at('7:58', journey => withReports(journey, paused)),
        { trouble }
    );
    assertHas(rider.hears('7:59'), { trouble: null });
});

test('a bus is missed when it is seen to go on without the rider, or when they say so', () => {
    const trouble = { kind: 'missed', legIndex: 0 };
    const seen = follow(STRAIGHT);
    seen.hears('8:03', { passed: 1 });
    assertHas(seen.stands('8:03:10', 0, 0), { trouble, isRiding: false });
    assertHas(follow(STRAIGHT).stands('8:02', 0, -500), { trouble });
    assertHas(follow(STRAIGHT).at('8:02', missed), { trouble });

    const aboard = follow(STRAIGHT);
    aboard.hears('8:03', { passed: 1 });
    assertHas(aboard.stands('8:03:10', 800, 0), { trouble: null, stage: 'ride' });
});

test('a change of bus made with the phone in a pocket is caught up with', () => {
    const rider = follow(STRAIGHT, ONWARD);
    rider.drives('8:00', [0, 0], [400, 0]);
    assertHas(rider.at('8:18'), { stage: 'due', legIndex: 0 });
    assertHas(rider.drives('8:18', [2400, 800], [2400, 1100]), { stage: 'ride', legIndex: 1, stopsLeft: 2 });
});

test('a run that a refresh has dropped is a revision before it leaves, and is still followed after', () => {
    const dropped = journey => withTimetable(journey, [null]);
    assertHas(follow(STRAIGHT).at('7:00', dropped), { trouble: { kind: 'revised', legIndex: 0 } });
    assertHas(follow(STRAIGHT).at('8:03', dropped), { trouble: null, stage: 'ride', stopsLeft: 3 });
});

test('a bus is not missed on one stray fix, nor by a rider who is walking on from its last stop', () => {
    const stray = advance(journeyOf(itineraryOf(STRAIGHT)), { nowMs: msOf('8:02'), fix: fixAt(500, 200) });
    assertHas(guidanceOf(stray, msOf('8:02')), { trouble: null, stage: 'ride' });
    assertHas(follow('R1: A 8:00 0,0; B 8:02 600,0').stands('8:05', 600, 200), { trouble: null });
});

test('a phone that was in a pocket for the whole ride leads on from the rider’s stop, but not before the bus is due', () => {
    assertHas(follow(STRAIGHT, ONWARD).stands('8:09', 2400, 0), { stage: 'walk', legIndex: 1, trouble: null });
    assertHas(follow(STRAIGHT, ONWARD).stands('8:02', 2400, 0), { legIndex: 0, passed: -1 });
});

test('an alarm that is turned on after a change of bus does not ring for the bus before', () => {
    const rider = follow(STRAIGHT, ONWARD);
    rider.at('7:59', journey => ({ ...journey, wantsAlarm: false }));
    rider.drives('8:04', [0, 0], [2400, 0]);
    rider.at('8:10', journey => ({ ...journey, wantsAlarm: true }));
    assert.deepEqual(rider.alarms(), [null, '08:20:00']);
});

test('picking a bus that is later than its ride is long does not use up the alarm', () => {
    const rider = follow(STRAIGHT);
    assertHas(rider.at('8:15', notYetThere), { hasRung: false });
    assertHas(rider.stands('8:15:06', 0, 0), { stage: 'wait', hasRung: false });
});

test('a ride that is started with no signal goes by time, and by its stops once they are known', () => {
    const [ride] = itineraryOf(STRAIGHT).rides;
    const [first, last] = [ride.calls[0], ride.calls.at(-1)];
    const [from, to] = [first, last].map(call => ({ id: makeStopId(call.name, call), name: call.name }));
    const bus = { ...ride, scheduledTime: first.departAt, arriveAt: last.arriveAt };
    const rider = follow(STRAIGHT);
    rider.at('7:59', () => journeyOf(itineraryOfEnds({ bus, line: ride.line, from, to })));
    assert.deepEqual(rider.alarms(), ['08:05:00']);
    const guidance = rider.drives('8:01', [0, 0], [700, 0]);
    assertHas(guidance, { stage: 'ride', basis: 'position', stopsLeft: null, hasRung: false });
    assertHas(stageWords(rider.journey.itinerary, guidance, { today: 20606 }), { answer: ['', '8:08', '着'] });
    rider.at('8:02:12', journey => withTimetable(journey, [foundRide(ride, '8:02:12')]));
    assertHas(rider.drives('8:02:14', [700, 0], [800, 0]), { stopsLeft: 3, hasRung: false });
});

test('a bus that creeps away within its minute breaks no transfer, and its rider is not sent back to the pole', () => {
    const rider = follow(STRAIGHT, 'R2 walk=3: F 8:11 2400,200; G 8:20 2400,1400');
    assertHas(rider.stands('8:00:45', 0, 0), { stage: 'wait', trouble: null });
    assertHas(rider.stands('8:01:10', 80, 0), { stage: 'wait', isTooFar: false });
    assertHas(rider.stands('8:05', 150, 0), { stage: 'wait', trouble: { kind: 'transfer', legIndex: 1 } });
});

test('a second bus that goes back along the first one’s road is caught up with, but passing its pole is no change', () => {
    const back = 'R2 walk=3: F 8:12 2200,20; G 8:16 1000,20; H 8:20 1000,1200';
    assertHas(follow(STRAIGHT, back).drives('8:14', [1700, 20], [1400, 20]), { stage: 'ride', legIndex: 1 });
    assertHas(follow(STRAIGHT, back).stands('8:09', 2200, 0), { legIndex: 0 });
});

test('a ride arrives although its shape ends short of the pole', () => {
    const rider = follow(STRAIGHT);
    const itinerary = itineraryOf(STRAIGHT);
    Object.assign(itinerary.rides[0].calls.at(-1), fixAt(2400, 120));
    rider.at('7:59', () => journeyOf(itinerary));
    assertHas(rider.drives('8:04', [0, 0], [2400, 0]), { stage: 'arrive' });
});

test('a rider who walks back along the road to their next pole is not taken for a late bus', () => {
    const rider = follow(STRAIGHT, 'R2 walk=4: F 8:12 2100,20; G 8:20 2100,1400');
    rider.drives('8:00', [0, 0], [200, 0]);
    assertHas(rider.stands('8:10', 2200, 0), { stage: 'due', trouble: null });
    assertHas(rider.drives('8:10:02', [2120, 0], [2400, 0]), {
        legIndex: 1,
        trouble: { kind: 'transfer', legIndex: 1 }
    });
});

test('a night coach that rests early or late on a long hop keeps its time, and one far behind does not', () => {
    const delayAt = (time, meters) => {
        const rider = follow('N kind=highway: A 0:00 0,0; B 8:00 400000,0');
        rider.at('0:01', alreadyAboard);
        return rider.stands(time, meters, 0).delayMinutes;
    };
    assert.deepEqual([delayAt('3:00', 210_000), delayAt('7:00', 320_000)], [0, 0]);
    assert(delayAt('8:00', 360_000) > 20);
});

test('the next bus names the stop that its arrival is for, and a far-off departure is said once', () => {
    const rider = follow(STRAIGHT, ONWARD);
    const { itinerary } = rider.journey;
    const next = { departAt: isoAt(msOf('8:16')), arriveAt: isoAt(msOf('8:24')) };
    assert.equal(ifMissedWords({ ...itinerary.rides[0], next }), '逃すと次は 8:16発（E 8:24着）');
    const wordsAt = (time, today = 20606) => stageWords(itinerary, rider.at(time), { today, bus: {} });
    assert.deepEqual(wordsAt('5:00').answer, ['', '8:00', '発']);
    assert.deepEqual(wordsAt('5:00', 20605).answer, ['翌', '8:00', '発']);
    assert.match(wordsAt('5:00').facts, /^あと3時間・/);
    assert.match(wordsAt('7:50').facts, /^8:00発・/);
});
