import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEMO_STREETS } from '../../dev/demo/Streets.js';
import { positionAt } from '../../dev/demo/TownMap.js';
import { metersBetween } from '../../functions/common/Geo.js';
import { sumOf } from '../../functions/common/Lists.js';
import { storeStreets } from '../../scripts/streets/StoreTiles.js';
import { isWalkable } from '../../scripts/streets/Walkable.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

// The demo town's grid has a street every 200 m, and a river at 1,100 m east with a bridge at 0 m north.
const BANKS = tinyFeed(['R1: A 8:00, W 8:10', 'R2: E 8:13, Z 8:30', 'R2: E 8:25, Z 8:42'], {
    at: { W: [1000, 290], E: [1200, 290] }
});

async function addStreets(api, extract) {
    await storeStreets(extract, { ...api, progress: () => {} });
    await api.refresh();
}

const partOfTown = (name, isKept) => ({
    ...DEMO_STREETS,
    name,
    pieces: () => [...DEMO_STREETS.pieces()].filter(piece => piece.every(isKept))
});
const eastOf = meters => point => point.lon >= positionAt(meters, 0).lon;
const westOf = meters => point => point.lon <= positionAt(meters, 0).lon;

async function walkOf(api, from, to) {
    const walk = (await api.plan(positionAt(...from), positionAt(...to), '12:00')).routes.find(
        route => route.legs.length === 1
    )?.legs[0];
    return walk && `${Math.round(walk.distanceMeters / 10) * 10} ${walk.followsStreets ? 'streets' : 'straight'}`;
}

test('two poles facing each other across a river are no 3-minute transfer', async t => {
    const api = await startBackend(t, [BANKS]);
    assert.equal(await api.bestRoute('A', 'Z', '8:00'), 'A 8:00 R1 8:10 W / walk 3 / E 8:13 R2 8:30 Z');
    await addStreets(api, DEMO_STREETS);
    assert.equal(await api.bestRoute('A', 'Z', '8:00'), 'A 8:00 R1 8:10 W / walk 10 / E 8:25 R2 8:42 Z');

    const walkFor = async token => (await api.plan('A', 'Z', '8:00', { token })).routes[0].legs[1];
    const { path, distanceMeters, to } = await walkFor('premium');
    assert(
        Math.abs(sumOf([...path.keys()].slice(1), at => metersBetween(...path[at - 1], ...path[at])) - distanceMeters) <
            2
    );
    assert.deepEqual(path.at(-1), [to.lat, to.lon]);
    assert.equal((await walkFor('free')).path.length, 2);
});

test('the 1,000 m limit is along streets, and a straight line stands in beyond them and at their edge', async t => {
    const api = await startBackend(t, [BANKS]);
    await addStreets(api, {
        ...partOfTown('middle', eastOf(-400)),
        box: DEMO_STREETS.box.with(1, positionAt(0, -250).lat)
    });
    assert.equal(await walkOf(api, [0, 0], [400, 400]), '800 streets');
    assert.equal(await walkOf(api, [30, 0], [170, 0]), '140 streets');
    assert.equal(await walkOf(api, [1000, 600], [1200, 600]), undefined);
    assert.equal(await walkOf(api, [-600, 0], [-200, 300]), '500 straight');
    assert.equal(await walkOf(api, [0, -200], [400, 100]), '500 straight');
});

test('a stop whose streets join no others stays reachable', async t => {
    const api = await startBackend(t, [BANKS]);
    const [low, high] = [positionAt(-10, -10), positionAt(410, 410)];
    const isOnIsland = ({ lat, lon }) => lat > low.lat && lat < high.lat && lon > low.lon && lon < high.lon;
    await addStreets(api, {
        ...DEMO_STREETS,
        pieces: () => [...DEMO_STREETS.pieces()].filter(([from, to]) => isOnIsland(from) === isOnIsland(to))
    });
    assert.equal(await walkOf(api, [400, 200], [800, 500]), '500 straight');
});

test('extracts are added one at a time, join at their border, and replace their own earlier copy', async t => {
    const api = await startBackend(t, [BANKS]);
    await addStreets(api, partOfTown('west', westOf(400)));
    assert.equal(await walkOf(api, [200, 0], [600, 300]), '500 straight');
    await addStreets(api, partOfTown('east', eastOf(400)));
    assert.equal(await walkOf(api, [200, 0], [600, 300]), '700 streets');
    await addStreets(api, partOfTown('east', eastOf(800)));
    assert.equal(await walkOf(api, [200, 0], [600, 300]), '500 straight');
});

test('motorways and closed ways are left out, and one-way streets are not', () => {
    const open = [
        { highway: 'residential', oneway: 'yes' },
        { highway: 'steps' },
        { highway: 'service', access: 'private', foot: 'yes' }
    ];
    const closed = [
        { highway: 'motorway' },
        { highway: 'trunk', motorroad: 'yes' },
        { highway: 'primary', foot: 'no' },
        { highway: 'service', access: 'private' },
        { highway: 'construction' },
        {}
    ];
    assert.deepEqual([...open, ...closed].filter(isWalkable), open);
});

test('a search whose streets cannot be loaded still answers, with straight walks', async t => {
    const api = await startBackend(t, [BANKS]);
    await addStreets(api, DEMO_STREETS);
    const { streets } = await api.currentNetwork();
    const failing = t.mock.method(streets, 'reachFrom', () => Promise.reject(new Error('unavailable')));
    assert.equal(await walkOf(api, [1000, 290], [1200, 290]), '200 straight');
    assert.match(await api.bestRoute('A', 'Z', '8:00'), /walk 10/);
    failing.mock.restore();
    assert.match(await walkOf(api, [1000, 290], [1200, 290]), /streets$/);
});
