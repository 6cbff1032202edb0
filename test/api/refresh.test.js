import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

import { zipFeed } from '../../dev/GtfsZip.js';
import { range } from '../../functions/common/Lists.js';
import { DAY_MS } from '../../functions/common/Time.js';
import { FEED_LIMITS } from '../../functions/nightly/feeds/FeedLimits.js';
import { msAt, startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

const zipAt = (time, tables) => zipFeed(tinyFeed([`R1: A ${time}, B 12:00`], tables));
const serves = bytes => (_request, response) => response.send(bytes);
const dated = (first, last) => ({ feed_info: [{ feed_start_date: first, feed_end_date: last }] });

/** A backend whose one feed is whatever `host.respond` answers, imported once with its bus at 8:00. */
async function hosted(t, { limits, now, first = serves(zipAt('8:00')), query = '' } = {}) {
    const api = await startBackend(t, [{}], { now, imports: false, limits: { feed: { ...FEED_LIMITS, ...limits } } });
    const host = { respond: first };
    api.site.app.get('/feed.zip', (request, response) => host.respond(request, response));
    api.entries[0].static = `${api.site.url}/feed.zip${query}`;
    await api.refresh();
    return { ...api, host };
}

test('a redirect is followed, and a warm instance picks up the change', async t => {
    const api = await hosted(t);
    assert.equal(await api.times('A'), '8:00');
    api.host.respond = (_request, response) => response.redirect(api.site.publish(() => zipAt('9:00')));
    await api.refresh();
    assert.equal(await api.times('A'), '9:00');
});

test('an unchanged feed is skipped, by a 304 or by its bytes', async t => {
    const api = await hosted(t);
    const statuses = [];
    api.host.respond = (_request, response) => statuses.push(response.send(zipAt('8:00')).statusCode);
    assert.equal((await api.refresh()).published, false);
    api.host.respond = (_request, response) => statuses.push(response.end(zipAt('8:00')).statusCode);
    assert.equal((await api.refresh()).published, false);
    assert.deepEqual(statuses, [304, 200]);
    assert.equal(api.logged.filter(line => line.includes('imported')).length, 1);
});

const FAULTS = [
    ['a 404', (_request, response) => response.sendStatus(404), /answered 404/],
    ['a web page', serves('<html>移転しました</html>'), /web page, not a zip/],
    ['a stall', (_request, response) => response.write('PK'), /more than 2 s/, { downloadMs: 2000 }],
    ['a cut-off zip', serves(zipAt('9:00').subarray(0, 400)), /not a whole zip/],
    ['a zip past the size limit', serves(Buffer.alloc(2 ** 20 + 1)), /larger than 1 MB/, { packedBytes: 2 ** 20 }],
    [
        'a zip that unpacks past the limit',
        serves(zipAt('9:00', { shapes: ' '.repeat(2 ** 21) })),
        /unpacks to more than 1 MB/,
        { unpackedBytes: 2 ** 20 }
    ],
    ['a feed without trips', serves(zipAt('9:00', { trips: 'route_id,service_id,trip_id\n' })), /no bus trip/]
];

for (const [name, respond, cause, limits] of FAULTS) {
    test(`after ${name} the last good version stays, and the log says why`, async t => {
        const api = await hosted(t, { limits });
        api.host.respond = respond;
        assert.equal((await api.refresh()).failed, 1);
        assert.equal(await api.times('A'), '8:00');
        assert.match(
            api.logged.find(line => line.includes('keeps its last good version')),
            cause
        );
    });
}

const MARCH = zipAt('8:00', dated('20260101', '20260630'));
const APRIL = zipAt('9:00', dated('20260401', '20261231'));
const aroundApril = api => Promise.all(['2026-03-31', '2026-04-01'].map(date => api.times('A', date)));

test('a coming revision is taken early, and 31 March and 1 April are both right before and after it starts', async t => {
    const revisions = { current: MARCH, next: APRIL };
    const first = ({ query }, response) =>
        revisions[query.rid] ? response.send(revisions[query.rid]) : response.sendStatus(404);
    const api = await hosted(t, { now: '2026-03-28 3:10', query: '?rid=current', first });
    assert.deepEqual(await aroundApril(api), ['8:00', '9:00']);
    Object.assign(revisions, { current: APRIL, next: null });
    api.clock.ms = msAt('2026-04-01 3:10');
    await api.refresh();
    assert.deepEqual(await aroundApril(api), ['8:00', '9:00']);
});

test('a revision that replaces the file early leaves the current one in service until it starts', async t => {
    const api = await hosted(t, { now: '2026-03-28 3:10', first: serves(MARCH) });
    api.host.respond = serves(APRIL);
    await api.refresh();
    await api.refresh();
    assert.deepEqual(await aroundApril(api), ['8:00', '9:00']);
});

test("a replaced network's chunks stay for a day, then go", async t => {
    const api = await hosted(t);
    const chunkCount = () => api.documents.paths().filter(path => path.startsWith('chunks/')).length;
    const ofOneNetwork = chunkCount();
    api.host.respond = serves(zipAt('9:00'));
    const counts = [];
    for (const wait of [0, DAY_MS - 1, 1]) {
        api.clock.ms += wait;
        await api.refresh();
        counts.push(chunkCount() / ofOneNetwork);
    }
    assert.deepEqual(counts, [2, 2, 1]);
    assert.equal((await api.between('A', 'B')).rides.length, 1);
});

test('of two refreshes at once, one does the work', async t => {
    const api = await hosted(t);
    api.host.respond = serves(zipAt('9:00'));
    const runs = await Promise.all([api.refresh(), api.refresh()]);
    assert.deepEqual(runs.map(run => run.checked).sort(), [0, 1]);
    assert.equal(await api.times('A'), '9:00');
});

test('a refresh that is killed at any write damages nothing, and the next one finishes its work', async t => {
    for (let writesLeft = 0, wasKilled = true; wasKilled; writesLeft++) {
        const api = await hosted(t);
        const { set } = api.documents;
        let writes = 0;
        api.host.respond = serves(zipAt('9:00'));
        api.documents.set = (...write) => (writes++ < writesLeft ? set(...write) : Promise.reject(new Error('killed')));
        wasKilled = await api.refresh().then(
            () => false,
            () => true
        );
        assert.match(await api.bestRoute('A', 'B', '7:00'), /^A [89]:00 R1/);

        api.documents.set = set;
        api.clock.ms += 40 * 60_000;
        await api.refresh();
        assert.equal(await api.bestRoute('A', 'B', '7:00'), 'A 9:00 R1 12:00 B', `killed after ${writesLeft} writes`);
    }
});

test('a host gets two requests at a time, and a run that is out of time is carried on by the next', async t => {
    const api = await startBackend(
        t,
        range(0, 12).map(() => ({})),
        { imports: false }
    );
    const requests = { open: 0, most: 0 };
    api.site.app.get('/slow.zip', async (_request, response) => {
        requests.most = Math.max(requests.most, ++requests.open);
        await pause(30);
        requests.open--;
        api.clock.ms += FEED_LIMITS.runMs;
        response.send(zipAt('8:00'));
    });
    api.entries.forEach(entry => (entry.static = `${api.site.url}/slow.zip`));
    const operatorsAfterRun = async () => (await api.refresh(), (await api.send('/operators')).body.operators.length);
    assert.deepEqual([await operatorsAfterRun(), await operatorsAfterRun(), requests.most], [6, 12, 2]);
});
