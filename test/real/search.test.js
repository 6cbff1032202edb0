import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { createRandom } from '../../bench/Measure.js';
import { folderRegion } from '../../dev/cli/Regions.js';
import { metersApart } from '../../functions/common/Geo.js';
import { CATEGORIES } from '../../functions/places/Categories.js';
import { openPlaceIndex } from '../../functions/places/PlaceIndex.js';
import { prefecturalOffices } from '../../functions/places/PrefecturalOffices.js';
import { presentStop } from '../../functions/serving/stops/PresentStop.js';
import { searchStops } from '../../functions/serving/stops/StopSearch.js';
import { buildPlaceIndex } from '../../scripts/places/BuildIndex.js';
import { RETYPINGS } from '../support/Retyping.js';
import { startBackend } from '../support/TestBackend.js';

const dataPath = (...names) => join(process.env.REAL_DATA, ...names);
const places = await openPlaceIndex(await buildPlaceIndex({ folder: dataPath('places') }, () => {}));

const CENTRAL_KUMAMOTO = { lat: 32.803, lon: 130.708 };
const MAEBASHI = { lat: 36.389, lon: 139.063 };

async function openRegion(t, name) {
    const api = await startBackend(t, [], { places, imports: false });
    const { feeds, nowMs } = folderRegion(dataPath('regions', name), api.site.publish);
    api.entries.push(...feeds);
    api.clock.ms = nowMs;
    await api.refresh();
    const network = await api.currentNetwork();
    return { network, search: (q, position) => searchStops(network, { q, position }, () => places) };
}

for (const region of ['sendai', 'takamatsu']) {
    test(`97% of the stops in ${region} are among the first five, however they are retyped`, async t => {
        const { network, search } = await openRegion(t, region);
        const stops = [...network.stopLat.keys()].map(stop => presentStop(network, stop));
        const random = createRandom(17);
        for (const [style, retype] of Object.entries(RETYPINGS)) {
            const cases = stops.map(stop => ({ ...stop, q: retype(stop, random.next) })).filter(({ q }) => q);
            const answers = await Promise.all(cases.map(({ q }) => search(q)));
            const missed = cases.filter(
                ({ name }, at) => !answers[at].stops.slice(0, 5).some(stop => stop.name === name)
            );
            t.diagnostic(`${style}: ${cases.length - missed.length} of ${cases.length}`);
            assert(missed.length <= cases.length * 0.03, `${style} misses ${missed.map(({ q }) => q)}`);
        }
    });
}

test("Kumamoto's city hall, a slip and a hospital lead to their stops", async t => {
    const { search } = await openRegion(t, 'kumamoto');
    const first = async q => {
        const { stops, landmark } = await search(q, CENTRAL_KUMAMOTO);
        return [stops[0].name, stops[0].match, landmark?.name];
    };
    assert.deepEqual(await first('熊本市役所'), ['市役所前（熊本）', 'name', '熊本市役所']);
    assert.deepEqual(await first('とうりちょうすじ'), ['通町筋', 'similar', undefined]);
    assert.deepEqual(await first('熊本赤十字病院'), ['日赤病院構内', 'landmark', '熊本赤十字病院']);
    assert.equal((await first('熊本大学病院'))[2], '熊本大学病院');
});

test('near and well-known places come first', () => {
    const first = (q, position = CENTRAL_KUMAMOTO) => places.search({ q, position }).places[0].label;
    assert.deepEqual(
        [first('市役所'), first('県庁'), first('空港'), first('成田', MAEBASHI)],
        ['熊本市役所', '熊本県庁', '熊本空港', '成田空港']
    );
});

test('each prefectural office stands within 600 m of an address in its municipality', () => {
    const addresses = [...places.category.keys()].filter(row => CATEGORIES[places.category[row]] === 'address');
    const offices = prefecturalOffices(places.municipalities);
    assert.equal(offices.length, 47);
    for (const office of offices) {
        const isBeside = row =>
            places.municipality[row] === office.municipality &&
            metersApart(office, { lat: places.lats[row], lon: places.lons[row] }) <= 600;
        assert(addresses.some(isBeside), office.name);
        assert.equal(places.search({ q: office.name }).places[0].label, office.name);
    }
});
