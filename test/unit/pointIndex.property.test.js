import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { metersApart } from '../../functions/common/Geo.js';
import { sortBy } from '../../functions/common/Lists.js';
import { indexPoints } from '../../functions/containers/PointIndex.js';
import { SEED } from '../support/Fuzzing.js';

const degreesFrom = least => fc.noBias(fc.nat(100_000)).map(steps => least + steps / 1e6);
const position = fc.record({ lat: degreesFrom(35), lon: degreesFrom(138) });

test('the index finds what measuring to every point would, in whatever order the points are', () => {
    const scattered = fc.sample(position, { seed: SEED, numRuns: 20_000 });
    for (const points of [scattered, sortBy(scattered, ({ lat }) => lat), []]) {
        const index = indexPoints(points);
        fc.assert(
            fc.property(position, fc.nat(2000), (centre, reach) => {
                const found = index.within(centre, reach).map(near => near.index);
                const expected = [...points.keys()].filter(row => metersApart(centre, points[row]) <= reach);
                assert.deepEqual(sortBy(found, Number), expected);
            }),
            { seed: SEED, numRuns: 40 }
        );
    }
});
