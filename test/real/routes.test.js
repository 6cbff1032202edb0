import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { drawPairs, localNetwork } from '../../bench/LocalNetwork.js';
import { createRandom } from '../../bench/Measure.js';
import { zipsIn } from '../../bench/Peer.js';
import { range } from '../../functions/common/Lists.js';
import { DAY_MINUTES, dayOfDate, isoOfMinute, minuteOfIso } from '../../functions/common/Time.js';
import { createLiveFeeds } from '../../functions/serving/live/LiveFeeds.js';
import { planRoutes } from '../../functions/serving/routing/PlanRoutes.js';
import { ALL_PRUNINGS } from '../../functions/serving/routing/search/SearchRoutes.js';
import { hhmm, iso } from '../support/TestBackend.js';

const live = { liveFeeds: createLiveFeeds({ clock: Date }), nowMs: 0 };

/** `plan` searches between two stops' names on a date, and `planAtRandom` gives a function for each of some pairs. */
async function openRegion(name, date) {
    const network = await localNetwork(zipsIn(join(process.env.REAL_DATA, 'regions', name)));
    const stops = range(0, network.stopLat.length).map(stop => ({
        stop,
        label: network.stopName(stop),
        ...network.stopPosition(stop)
    }));
    const ask = (ends, request) => {
        const [from, to] = ends.map(({ stop, ...place }) => ({ stop, place }));
        return planRoutes(network, { from, to, ...request }, live);
    };
    const named = label => stops.find(stop => stop.label === label);
    return {
        plan: (from, to, time, mode = 'departure') =>
            ask([named(from), named(to)], { time: iso(`${date} ${time}`), mode }),
        planAtRandom: count =>
            drawPairs(createRandom(1), stops, count, [1000, 25_000]).map(({ from, to, minute }, at) => prunings => {
                const time = isoOfMinute(dayOfDate(date) * DAY_MINUTES + minute);
                return ask([from, to], { time, mode: at % 2 ? 'arrival' : 'departure', prunings });
            })
    };
}

test('no pruning changes any of 600 answers around Hiroshima', async () => {
    const names = Object.keys(ALL_PRUNINGS);
    for (const [at, plan] of (await openRegion('hiroshima', '2026-06-04')).planAtRandom(600).entries()) {
        assert.deepEqual(await plan({ ...ALL_PRUNINGS, [names[at % names.length]]: false }), await plan());
    }
});

test('a change at 高松駅 has the 5 minutes that its feed asks for', async () => {
    const answers = await Promise.all(
        (await openRegion('takamatsu', '2026-06-02')).planAtRandom(500).map(plan => plan())
    );
    const changes = answers
        .flatMap(answer => answer.routes)
        .flatMap(({ legs }) => {
            const buses = legs.filter(leg => leg.type === 'bus');
            const isThere = (bus, at) => bus.from.label === '高松駅' && buses[at - 1]?.to.label === '高松駅';
            return buses.filter(isThere);
        });
    assert(changes.length > 0 && changes.every(bus => bus.transferMinutes === 5 && bus.spareMinutes >= 0));
});

test("Kumamoto's lists lead with what a local would take", async () => {
    const { plan } = await openRegion('kumamoto', '2026-06-03');
    assert.equal((await plan('桜町バスターミナル', '通町筋', '12:00', 'first')).routes[0].walkMinutes, 0);
    assert.equal((await plan('通町筋', '味噌天神（電車通り）', '23:30')).routes[0].walkMinutes, 0);

    const { routes, notice } = await plan('松橋駅', '平島入口', '13:00');
    assert.deepEqual(
        [notice, routes[0].overnightWait, routes.find(route => route.overnightWait).merits],
        ['not_today', false, []]
    );

    const [tight] = (await plan('熊本駅前', '通潤橋前', '10:25')).routes;
    assert.equal(minuteOfIso(tight.legs.at(-1).ifMissed.arriveAt) - minuteOfIso(tight.arriveAt), 160);
});

test("Maebashi's first coaches to Narita leave before 04:00", async () => {
    const { plan } = await openRegion('gunma', '2019-05-15');
    const { routes } = await plan('ＪＲ前橋駅南口', '成田空港第１旅客ターミナル', '0:30', 'first');
    assert.deepEqual(
        routes.slice(0, 3).map(route => hhmm(route.departAt)),
        ['3:15', '3:55', '4:35']
    );
});
