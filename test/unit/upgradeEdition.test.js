import assert from 'node:assert/strict';
import { test } from 'node:test';

import { zipFeed } from '../../dev/GtfsZip.js';
import { isRunAssumed } from '../../functions/network/AssumedHolidays.js';
import { compileFeed } from '../../functions/nightly/feeds/CompileFeed.js';
import { upgradeEdition } from '../../functions/nightly/feeds/UpgradeEdition.js';
import { loadFares } from '../../functions/serving/fares/RideFares.js';
import { MARINE_DAY } from '../support/DayTypes.js';
import { formatOneEdition } from '../support/FormatOneEdition.js';
import { departuresAt, linkEditions, timesAt } from '../support/LinkedFeeds.js';
import { tinyFeed } from '../support/TinyFeed.js';

const feed = { id: 'feed0', name: 'feed0' };
const old = formatOneEdition();
const parts = upgradeEdition(old.parts);

test('an edition of release 0.2.0 keeps its times, holidays, fares, through trips and ids', async () => {
    const network = await linkEditions([{ ...old, feed, parts }]);
    const dates = ['2026-06-02', '2026-06-07', MARINE_DAY, '2026-08-11'];
    assert.deepEqual(
        dates.map(date => timesAt(network, 'A', date)),
        ['8:00', '9:00', '9:00', '']
    );
    assert(isRunAssumed(network, departuresAt(network, 'A', MARINE_DAY)[0]));

    const rides = [0, 2].map(boardCall => ({ boardCall, alightCall: boardCall + 1 }));
    assert.deepEqual(
        rides.map(await loadFares(network, rides)).map(fare => fare.fareYen),
        [200, 150]
    );
    assert.deepEqual([...network.throughFrom, ...network.throughTo], [0, 2]);
    assert.deepEqual(
        network.lines.map(line => line.id),
        ['286e23e46dd0', '0ece7bf1f914']
    );
});

test('an upgraded edition has every field that a new one has', async () => {
    function fieldsOf(value, path) {
        if (Array.isArray(value)) {
            return fieldsOf(value[0], path);
        }
        const isRecord = value?.constructor === Object;
        return isRecord ? Object.entries(value).flatMap(([name, inner]) => fieldsOf(inner, `${path}.${name}`)) : [path];
    }
    const compiled = await compileFeed(zipFeed(tinyFeed(['R1: A 8:00, B 8:10'])), feed);
    const upgraded = new Set(fieldsOf(parts, ''));
    assert.deepEqual(
        fieldsOf(compiled.parts, '').filter(field => !upgraded.has(field)),
        []
    );
});
