import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

import { startFeedServer } from '../../dev/cli/FeedServer.js';
import { zipFeed } from '../../dev/GtfsZip.js';
import { range } from '../../functions/common/Lists.js';
import { DAY_MS } from '../../functions/common/Time.js';
import { REFRESH_LIMITS } from '../../functions/nightly/refresh/RefreshLimits.js';
import { hosted, serves, zipAt } from '../support/HostedFeed.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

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

test("a replaced network's chunks stay for a day, then go", async t => {
    const api = await hosted(t);
    const chunkCount = () => api.documents.paths().filter(path => /^chunks.(network|edition)/.test(path)).length;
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
        range(0, 5).map(() => ({})),
        { imports: false }
    );
    const requests = { open: 0, most: 0, done: 0 };
    api.site.app.get('/slow.zip', async (_request, response) => {
        requests.most = Math.max(requests.most, ++requests.open);
        await pause(30);
        requests.open--;
        api.clock.ms += ++requests.done === 4 ? REFRESH_LIMITS.runMs : 0;
        response.send(zipAt('8:00'));
    });
    api.entries.forEach(entry => (entry.static = `${api.site.url}/slow.zip`));
    const operatorsAfterRun = async () => (await api.refresh(), (await api.send('/operators')).body.operators.length);
    assert.ok((await operatorsAfterRun()) < 5);
    assert.deepEqual([await operatorsAfterRun(), requests.most], [5, 2]);
});

test('a host that hangs holds up no other, and is given up on for the night', async t => {
    const api = await startBackend(
        t,
        range(0, 30).map(() => tinyFeed(['R1: A 8:00, B 9:00'])),
        {
            imports: false,
            limits: { feed: { feedsAtOnce: 4, downloadMs: 1500 } }
        }
    );
    const hanging = await startFeedServer(api);
    t.after(hanging.stop);
    let requests = 0;
    hanging.app.get('/feed.zip', () => requests++);
    api.entries.slice(0, 20).forEach(entry => (entry.static = `${hanging.url}/feed.zip`));
    const { published, failed } = await api.refresh();
    assert.deepEqual([published, failed, (await api.send('/operators')).body.operators.length], [true, 20, 10]);
    assert.ok(requests <= REFRESH_LIMITS.timeoutsPerHost + 1, `${requests} requests`);
});

/** Far larger than a tiny feed, but within every limit of the reader. */
const HEAVY = zipFeed({
    ...tinyFeed(['R1: A 9:00, B 12:00']),
    trips: `route_id,service_id,trip_id\n${range(0, 200_000)
        .map(trip => `R1,daily,${trip}\n`)
        .join('')}`,
    stop_times: `trip_id,arrival_time,departure_time,stop_id,stop_sequence\n${range(0, 200_000)
        .map(trip => `${trip},9:00,9:00,A,1\n${trip},12:00,12:00,B,2\n`)
        .join('')}`
});

test('a feed that passes its memory cap is refused, and the others publish', async t => {
    const api = await hosted(t, { limits: { compileBytes: 170 * 2 ** 20 } });
    api.host.respond = serves(HEAVY);
    api.entries.push({
        ...api.entries[0],
        id: 'other',
        static: api.site.publish(() => zipFeed(tinyFeed(['R2: C 7:30, D 8:00'])))
    });
    assert.equal((await api.refresh()).failed, 1);
    assert.match(api.logged.join('\n'), /keeps its last good version: reading it needs more than 170 MB/);
    assert.deepEqual([await api.times('A'), await api.times('C')], ['8:00', '7:30']);
});

test('a feed that passes its time cap is refused', async t => {
    const api = await hosted(t, { limits: { compileMs: 1 }, first: serves(HEAVY) });
    assert.match(api.logged.join('\n'), /not imported: reading it took more than 0.001 s/);
});
