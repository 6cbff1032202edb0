import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { calendarDayAt, isoAt, MINUTE_MS } from '../../functions/common/Time.js';
import { leavingState, warningsOf, wayOf } from '../../includes/route/CardFacts.js';
import { withReports } from '../../includes/route/Reports.js';
import { busLegsOf } from '../../includes/route/Routes.js';
import { returnSearch, stepEarlier, stepLater } from '../../includes/route/Searches.js';
import { whenLabel } from '../../includes/route/SearchWords.js';
import { wholeWalk } from '../../includes/route/WholeWalk.js';
import { minutesBetween } from '../../includes/text/Format.js';
import { hhmm, iso, msAt, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

// The app's rules for showing routes, on the backend's real answers.

const asLive = route => ({ ...route, buses: busLegsOf(route) });
const warnings = route =>
    warningsOf(asLive(route), { askedDay: calendarDayAt(msAt('7:00')), alerts: [] }).map(({ label }) => label);

async function firstRoute(t, trips, at) {
    const api = await startBackend(t, [tinyFeed(trips, { at })]);
    return (await api.plan('A', 'D', '7:30')).routes[0];
}

test('1本前 and 1本後 move by one bus and keep the order of the list', async t => {
    const api = await startBackend(t, [
        tinyFeed([8, 9, 10, 11].map(hour => `R1 service=tuesday: A ${hour}:00, B ${hour}:20`))
    ]);
    const plan = ({ mode, time }) => api.plan('A', 'B', hhmm(time), { mode });
    async function after(step, mode, time) {
        const when = await step(mode, await plan({ mode, time: iso(time) }), async next => (await plan(next)).routes);
        return when && (await plan(when)).routes.slice(0, 2).map(route => hhmm(route.departAt));
    }
    assert.deepEqual(await after(stepEarlier, 'departure', '9:30'), ['9:00', '10:00']);
    assert.deepEqual(await after(stepLater, 'departure', '8:30'), ['10:00', '11:00']);
    assert.deepEqual(await after(stepEarlier, 'arrival', '10:30'), ['9:00', '8:00']);
    assert.deepEqual(await after(stepLater, 'arrival', '9:30'), ['10:00', '9:00']);
    assert.equal(await after(stepEarlier, 'departure', '7:30'), undefined);
});

test('1本前 and 1本後 change the lead, although a long walk lies between two direct buses', async t => {
    const trips = [7, 8, 9].flatMap(hour => [
        `R1: A ${hour}:20, B ${hour}:40`,
        `R2: X ${hour}:12, B ${hour}:35`,
        `R2: X ${hour}:37, B ${hour}:45`
    ]);
    const api = await startBackend(t, [tinyFeed(trips, { at: { A: [0, 0], X: [950, 0] } })]);
    const plan = ({ mode, time }) => api.plan('A', 'B', hhmm(time), { mode });
    const answer = await plan({ time: iso('8:00') });
    async function leadAfter(step) {
        const when = await step('departure', answer, async next => (await plan(next)).routes);
        return hhmm((await plan(when)).routes[0].departAt);
    }
    assert.deepEqual([await leadAfter(stepEarlier), await leadAfter(stepLater)], ['7:20', '8:25']);
});

test('a card names a pole by its direction only if the sign does not', () => {
    const way = poleToward => wayOf({ legs: [{ type: 'bus', headsign: '北町・港', pole: null, poleToward }] });
    assert.deepEqual([way('港'), way('山手')], ['北町・港 行', '山手 方面のりば・北町・港 行']);
});

test('the way back leaves after the arrival, after the time to be there, and not in the past', () => {
    const back = (mode, time, now) =>
        returnSearch({ from: 'home', to: 'clinic', mode, time: iso(time) }, { arriveAt: iso('9:40') }, msAt(now));
    assert.deepEqual(back('arrival', '10:00', '7:00'), {
        from: 'clinic',
        to: 'home',
        mode: 'departure',
        time: iso('10:00'),
        namesLast: true
    });
    assert.equal(back('departure', '9:00', '7:00').time, iso('9:40'));
    assert.equal(back('departure', '9:00', '15:00').time, iso('15:00'));
});

test("at 0:30 the first bus is the coming morning's, and the last the evening's", () => {
    const labels = ['first', 'last'].map(mode => whenLabel({ mode, time: iso('0:30') }));
    assert.deepEqual(labels, ['6月2日(火) 始発便', '6月1日(月) 最終便']);
});

test('a card says where to change, what missing a tight transfer costs, and when it means a night at a stop', async t => {
    const toB = 'R1 service=tuesday: A 8:00, B 8:10';
    const tight = 'R2 service=tuesday: B 8:13, D 8:30';
    const route = await firstRoute(t, [toB, tight, 'R2: B 10:53, D 11:10']);
    assert.equal(wayOf(route), 'B 行／Bで乗換');
    assert.deepEqual(warnings(route), ['乗換3分・逃すと次は 11:10着（+2時間40分）']);
    assert.deepEqual(warnings(await firstRoute(t, [toB, tight])), ['乗換3分・逃すとこの日の便はありません']);
    assert.deepEqual(warnings(await firstRoute(t, ['R1: A 22:50, B 23:00', 'R2: B 6:00, D 6:20'])), [
        'Bで夜を明かします（7時間待ち）'
    ]);
});

test("a card is loud about a line's NO_SERVICE alert, and silent about general notices and other buses'", async t => {
    const route = asLive(await firstRoute(t, ['R1: A 8:00, D 8:10']));
    route.buses[0].alertIds = ['own'];
    const tonesFor = (id, level) =>
        warningsOf(route, { askedDay: calendarDayAt(msAt('7:00')), alerts: [{ id, level, scope: 'line' }] }).map(
            ({ tone }) => tone
        );
    assert.deepEqual(
        [tonesFor('own', 'severe'), tonesFor('own', 'warning'), tonesFor('own', 'info'), tonesFor('other', 'severe')],
        [['alarm'], ['late'], [], []]
    );
});

const WALKS = { A: [0, 0], E: [300, 0], B: [5000, 0], C: [5200, 0] };
const WITH_WALKS = ['R1: E 8:00, B 8:10', 'R2: C 8:25, D 8:50', 'R3: A 12:00, Z 12:30'];

test('a route counts down to setting out, then names its bus, then has left', async t => {
    const route = asLive(await firstRoute(t, WITH_WALKS, WALKS));
    const states = ['6:00', '7:50', '7:56:20', '7:58', '8:01'].map(now => leavingState(route, msAt(now)));
    assert.deepEqual(states, [null, 6, 0, 'hurry', 'left']);
});

test("whatever its buses' delays, an open route's walks keep their length, and a lost transfer says so", async t => {
    const route = await firstRoute(t, WITH_WALKS, WALKS);
    const lengths = ({ legs }) => legs.map(leg => minutesBetween(leg.departAt, leg.arriveAt));
    function holds(...delays) {
        const reports = busLegsOf(route).map((leg, at) => {
            const times = [leg.departAt, leg.arriveAt].map(time => isoAt(Date.parse(time) + delays[at] * MINUTE_MS));
            return { bus: {}, forecast: { departures: times, arrivals: times } };
        });
        const moved = withReports(route, reports);
        assert.deepEqual(lengths(moved), lengths(route));
        assert.equal(minutesBetween(route.arriveAt, moved.arriveAt), delays[1]);
        assert.equal(warnings(moved).includes('遅れのため乗り継げない見込みです'), delays[0] - delays[1] > 12);
    }
    fc.assert(fc.property(fc.nat(30), fc.nat(30), holds), { seed: 16 });
});

test('the whole way on foot is named once the last bus has gone, unless it is far', async t => {
    const at = { A: [0, 0], B: [1500, 0], C: [5000, 0] };
    const api = await startBackend(t, [tinyFeed(['R1: A 22:00, B 22:05, C 22:20'], { at })]);
    async function minutesTo(name, time) {
        const request = { from: await api.place('A'), to: await api.place(name), preferences: { pace: 'normal' } };
        return wholeWalk(request, await api.plan('A', name, time))?.minutes;
    }
    assert.deepEqual(
        [await minutesTo('B', '21:00'), await minutesTo('B', '23:00'), await minutesTo('C', '23:00')],
        [undefined, 19, undefined]
    );
});
