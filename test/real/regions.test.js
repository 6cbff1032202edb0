import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { folderRegion } from '../../dev/cli/Regions.js';
import { metersApart, projectOnSegment } from '../../functions/common/Geo.js';
import { minBy, range } from '../../functions/common/Lists.js';
import { AreasAnswer, HighwayAnswer } from '../../functions/common/schemas/Highway.js';
import { openPlaceIndex } from '../../functions/places/PlaceIndex.js';
import { findStop, stopIdOf } from '../../functions/serving/stops/StopLookup.js';
import { buildPlaceIndex } from '../../scripts/places/BuildIndex.js';
import { hhmm, startBackend } from '../support/TestBackend.js';

// Published data is not ours to keep. REAL_DATA names a folder that holds regions/, places/ and streets/.
const dataPath = (...names) => join(process.env.REAL_DATA, ...names);

const places = await openPlaceIndex(
    await buildPlaceIndex({ folder: dataPath('places'), extracts: [dataPath('streets/toyama.osm.pbf')] }, () => {})
);

async function startRegion(t, name) {
    const api = await startBackend(t, [], { places, imports: false });
    const { feeds, nowMs } = folderRegion(dataPath('regions', name), api.site.publish);
    api.entries.push(...feeds);
    api.clock.ms = nowMs;
    await api.refresh();
    return { ...api, network: await api.currentNetwork() };
}

test('the odd feeds import, with a report of what was left out', async t => {
    const [old, recent] = [await startRegion(t, 'oddities-2019'), await startRegion(t, 'oddities-2026')];
    assert.deepEqual([old.network.editions.length, recent.network.editions.length], [8, 3]);
    assert.match(old.logged.join(), /not imported.*route that is not a bus/);
    assert.match(recent.logged.join(), /on-demand trip without fixed times/);
    assert.match(recent.logged.join(), /1098 × row of an unknown trip/);
});

test("Gunma's coaches are found between the places that people name", async t => {
    const api = await startRegion(t, 'gunma');
    const idOf = async q => (await api.ask(AreasAnswer, '/highway/areas', { q })).areas[0].id;
    const coaches = async (from, to) =>
        (await api.ask(HighwayAnswer, '/highway', { from: await idOf(from), to: await idOf(to), date: '2019-05-15' }))
            .rides;

    const isEarly = call => call.name === 'ＪＲ前橋駅南口' && call.time === '2019-05-15T03:15:00+09:00';
    assert.equal((await coaches('前橋', '成田空港')).find(ride => ride.boardings.some(isEarly)).fareYen, 4650);
    assert((await coaches('前橋', '成田空港')).every(ride => ride.departAt === ride.boardings[0].time));
    assert((await coaches('新宿', '草津')).some(ride => hhmm(ride.departAt) === '8:05'));
    const night = await coaches('前橋', '大阪');
    assert(night.length > 0 && night.every(ride => ride.overnight && ride.arriveAt.startsWith('2019-05-16')));
    assert.deepEqual(
        (await coaches('桐生', '足利')).filter(ride => ride.headsign.includes('成田')),
        []
    );
});

test("Kumamoto's ids survive its revision, and none of its town buses is a coach", async t => {
    const [{ network: before }, { network: after }] = [
        await startRegion(t, 'kumamoto-february'),
        await startRegion(t, 'kumamoto')
    ];
    const afterStops = range(0, after.stopLat.length);
    const remaining = range(0, before.stopLat.length).filter(stop =>
        afterStops.some(
            other =>
                after.stopName(other) === before.stopName(stop) &&
                metersApart(after.stopPosition(other), before.stopPosition(stop)) < 1000
        )
    );
    assert(remaining.length > 800);
    assert.deepEqual(
        remaining.map(stop => after.stopName(findStop(after, stopIdOf(before, stop)))),
        remaining.map(stop => before.stopName(stop))
    );

    const idsByName = network =>
        new Map(
            network.lines.map(line => [
                network.operators[line.operator].name + (line.shortName || line.longName),
                line.id
            ])
        );
    const kept = [...idsByName(before)].filter(([name]) => idsByName(after).has(name));
    assert(kept.length >= 0.95 * after.lines.length);
    assert.deepEqual(
        kept.map(([name]) => [name, idsByName(after).get(name)]),
        kept
    );
    assert.deepEqual(
        after.lines.filter(line => line.kind !== 'local'),
        []
    );
});

test('a premium rider plans 熊本駅 to 熊本大学病院', async t => {
    const api = await startRegion(t, 'kumamoto');
    const [from, to] = ['熊本駅', '熊本大学病院'].map(q => places.search({ q }).places[0]);
    const [{ legs, arriveAt }] = (await api.plan(from, to, '8:00')).routes;
    assert.deepEqual(
        [legs[0].from.label, legs.at(-1).to.label, hhmm(arriveAt) < '8:45'],
        ['熊本駅', '熊本大学病院', true]
    );
});

test('addresses, and the places of an extract, are found as people type them', () => {
    const first = q => places.search({ q }).places[0];
    assert.deepEqual(
        ['水前寺1丁目', '水前寺一丁目', '熊本市中央区水前寺1-2-3'].map(
            q => `${first(q).label} ${first(q).approximate}`
        ),
        ['水前寺一丁目 false', '水前寺一丁目 false', '水前寺一丁目 true']
    );
    assert(places.search({ q: 'ホテル', position: first('富山駅') }).places.some(place => place.category === 'hotel'));
});

test("Hiroshima's recorded buses are placed within a stop of where their GPS puts them", async t => {
    const { network, liveFeeds } = await startRegion(t, 'hiroshima');
    const view = await liveFeeds.viewOf(network, network.lines);
    const offsets = range(0, network.patternLine.length)
        .flatMap(pattern => view.runsOf(pattern))
        .filter(run => run.isLive && run.hasSetOut && view.nowMs - run.fix?.ms <= 120_000)
        .map(run => {
            const poles = network
                .callsOf(network.tripPattern[run.trip])
                .map(call => network.polePosition(network.callPole[call]));
            const metersOff = hop => projectOnSegment(run.fix, poles[hop], poles[hop + 1]).meters;
            // Where a line runs along one street twice, the nearer visit in the trip counts.
            return Math.abs(
                run.reached - minBy(range(0, poles.length - 1), hop => metersOff(hop) + 5 * Math.abs(hop - run.reached))
            );
        });
    t.diagnostic(
        `${offsets.length} buses: ${[0, 1].map(stops => offsets.filter(offset => offset === stops).length).join(' on the hop, ')} one stop off`
    );
    assert(offsets.length >= 20 && offsets.filter(offset => offset > 1).length <= offsets.length / 50);
});
