import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRandom } from '../../bench/Measure.js';
import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { isLive } from '../../functions/common/Buses.js';
import { range } from '../../functions/common/Lists.js';
import { Alert, Departure } from '../../functions/common/schemas/Buses.js';
import { BOARD } from '../../functions/network/CallFlags.js';
import { createLiveFeeds } from '../../functions/serving/live/LiveFeeds.js';
import { approachingBuses } from '../../functions/serving/timetable/ComingBuses.js';
import { gps, late, leaves, marked, seconds, skips, STOPS, update, vehicle, withLive } from '../support/LiveLine.js';

const SEEDS = 60;
const START = seconds('8:00');
const HOP = 300;

/** A bus this close to a pole counts as being at it. */
const AT_POLE_SECONDS = 7;

const BAD_ROWS = [
    time => time + 9 * 3600,
    time => time - 11 * 3600,
    time => time * 1000,
    (time, at) => time + (8 - 2 * at) * HOP,
    (time, at) => (at === 8 ? time - 4 * HOP : time),
    (time, at) => (at === 4 ? 1 : time)
];

/** What really happens to the bus: it runs `delay` seconds late, and may be cancelled or leave out one stop. */
function drawBus(random) {
    const delay = random.below(25 * 60);
    return {
        leaves: at => START + delay + at * HOP,
        cancelledFrom: random.next() < 0.3 ? START - 900 + random.below(1800) : Infinity,
        skipped: random.next() < 0.3 ? 1 + random.below(7) : -1,
        hasGps: random.next() < 0.5
    };
}

/** The feed as it stood at `time`, with its rows' times put through `distort`. */
function feedAt(bus, time, distort) {
    const rowAt = at =>
        at === bus.skipped ? skips(at + 1) : { stopSequence: at + 1, departure: { time: distort(bus.leaves(at), at) } };
    const position = gps(Math.min(16_000, Math.max(0, ((time - bus.leaves(0)) / HOP) * 2000)));
    const running = [
        update(range(0, STOPS.length).map(rowAt), { timestamp: time }),
        ...(bus.hasGps ? [vehicle({ position, timestamp: time })] : [])
    ];
    return encodeMessage(time >= bus.cancelledFrom ? [marked('CANCELED')] : running, time * 1000);
}

/** A host that is by turns healthy, down, frozen, lagging and wrong. It notes in `told` what it has let out. */
function unreliableHost(random, bus, clock, told) {
    let [mood, last] = ['healthy', Buffer.alloc(0)];
    return async () => {
        mood = random.next() < 0.25 ? random.pick(['healthy', 'down', 'frozen', 'lagging', 'wrong']) : mood;
        if (mood === 'down') {
            throw new Error('the server answered 500');
        }
        const time = clock.now() / 1000 - (mood === 'lagging' ? random.below(300) : 0);
        if (mood !== 'frozen') {
            last = feedAt(bus, time, mood === 'wrong' ? random.pick(BAD_ROWS) : right => right);
            told.delay ||= mood !== 'wrong' && time >= told.latest && time < bus.cancelledFrom;
            told.latest = Math.max(told.latest, time);
        }
        return { bytes: last };
    };
}

test('through pauses, lags and bad rows, a coming bus is never hidden and a called-off one never offered', async t => {
    const network = await (await withLive(t, { now: '7:00', entities: [] })).currentNetwork();
    for (const seed of range(0, SEEDS)) {
        const random = createRandom(seed);
        const [bus, told] = [drawBus(random), { delay: false, latest: 0 }];
        let now = START - 1200;
        const clock = { now: () => now * 1000 };
        const download = unreliableHost(random, bus, clock, told);
        const liveFeeds = createLiveFeeds({ clock, log: { warn() {} }, download });
        for (; now < bus.leaves(8); now += 20 + random.below(100)) {
            const view = await liveFeeds.viewOf(network, network.lines);
            const [run] = view.runsOf(0);
            for (const at of range(0, STOPS.length - 1)) {
                const where = `seed ${seed}, stop ${STOPS[at]}, ${now - START} s after 8:00`;
                const [listed] = approachingBuses(network, [at], view).buses;
                const isOffered = listed && (isLive(listed) || listed.status === 'scheduled');
                if (told.latest >= bus.cancelledFrom || (told.latest > 0 && at === bus.skipped)) {
                    assert(!isOffered && !(run.flags[at] & BOARD), `offered: ${where}`);
                } else if (now + AT_POLE_SECONDS < (told.delay ? bus.leaves(at) : START + at * HOP)) {
                    assert(isOffered, `hidden: ${where}`);
                }
                assert(!listed?.approach || now - told.latest <= 120, `old figures: ${where}`);
                assert(!run || run.arrivals[at + 1] > run.departures[at], `a ride of no time: ${where}`);
            }
        }
    }
});

test('a feed with damaged bytes still gives a board that the app can read', async t => {
    const network = await (await withLive(t, { now: '7:00', entities: [] })).currentNetwork();
    const [calls, nowMs] = [range(0, STOPS.length - 1), (START + 120) * 1000];
    const start = { startDate: '20260602', startTime: '08:00:00' };
    const modifications = [{ startStopSelector: { stopId: 'G' }, endStopSelector: { stopSequence: 7 } }];
    const whole = encodeMessage(
        [
            marked('SCHEDULED', start, [late(2, 60), skips(3), leaves('E', '8:22')], { timestamp: START + 100 }),
            vehicle({
                trip: { routeId: 'R1', ...start },
                position: gps(500),
                currentStopSequence: 2,
                currentStatus: 2
            }),
            marked('NEW', { tripId: 'x' }, [leaves('A', '8:30'), leaves('C', '8:38'), leaves('B', '8:46')]),
            marked('DUPLICATED', {}, [late(1, 60)], {
                tripProperties: { ...start, tripId: 'y', startTime: '08:10:00' }
            }),
            { tripModifications: { selectedTrips: [{ tripIds: ['t1'] }], serviceDates: ['20260602'], modifications } },
            {
                alert: {
                    effect: 'NO_SERVICE',
                    informedEntity: [{ stopId: 'D', trip: start }],
                    activePeriod: [{ end: START * 2 }]
                }
            }
        ],
        nowMs
    );
    const [clock, host] = [{ ms: nowMs, now: () => clock.ms }, {}];
    const liveFeeds = createLiveFeeds({ clock, log: { warn() {} }, download: async () => host });
    for (const seed of range(0, 500)) {
        const [random, bytes] = [createRandom(seed), Buffer.from(whole)];
        range(0, 1 + random.below(3)).forEach(() => (bytes[random.below(bytes.length)] ^= 1 << random.below(8)));
        [host.bytes, clock.ms] = [bytes, nowMs + (seed % 2) * 60_000];
        const view = await liveFeeds.viewOf(network, network.lines);
        const { buses, leftEarly, changed } = approachingBuses(network, calls, view);
        assert(Departure.array().safeParse([...buses, ...leftEarly, ...changed]).success, `seed ${seed}`);
        assert(Alert.array().safeParse(view.alertsAt(calls, buses)).success, `seed ${seed}`);
    }
});
