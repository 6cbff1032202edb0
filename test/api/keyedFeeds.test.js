import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startFeedServer } from '../../dev/cli/FeedServer.js';
import { hosted, zipAt } from '../support/HostedFeed.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

const KEY = 'made-up-key';
const KEYED = { query: '?acl:consumerKey=', readKey: () => KEY };

const behindKey = respond => (request, response) =>
    request.query['acl:consumerKey'] === KEY ? respond(response) : response.sendStatus(403);

test('a key opens its feed and its live data, and is not stored, logged or answered', async t => {
    const api = await hosted(t, { ...KEYED, first: behindKey(response => response.send(zipAt('7:30'))) });
    let liveRequests = 0;
    api.site.app.get(
        '/live',
        behindKey(response => response.sendStatus(500 + liveRequests++))
    );
    api.entries[0].realtime = { tripUpdates: `${api.site.url}/live?acl:consumerKey=` };
    await api.refresh();
    const answers = [await api.approach('A'), (await api.send('/operators')).body];
    assert.deepEqual([answers[0].buses.length, liveRequests], [1, 1]);
    const stored = [await api.documents.list('feeds'), (await api.currentNetwork()).editions];
    assert.ok(!JSON.stringify([answers, stored, api.logged]).includes(KEY));
});

test('a redirect to another host does not take the key along', async t => {
    const other = await startFeedServer({});
    t.after(other.stop);
    const seen = [];
    other.app.get('/copy.zip', (request, response) => {
        seen.push(JSON.stringify([request.url, request.headers]).includes(KEY));
        response.send(zipAt('8:00'));
    });
    const first = behindKey(response => response.redirect(`${other.url}/copy.zip?acl:consumerKey=${KEY}`));
    const api = await hosted(t, { ...KEYED, first });
    assert.deepEqual([await api.times('A'), seen], ['8:00', [false]]);
});

test('without a key, keyed feeds are skipped with one line, and keyed live data is not promised', async t => {
    const api = await startBackend(t, [tinyFeed(['R1: A 8:00, B 9:00']), {}, {}], { imports: false });
    let requests = 0;
    api.site.app.get('/keyed', (_request, response) => response.sendStatus(403 + requests++));
    const keyed = `${api.site.url}/keyed?acl:consumerKey=`;
    api.entries[0].realtime = { tripUpdates: keyed };
    api.entries.slice(1).forEach(entry => (entry.static = keyed));
    assert.equal((await api.refresh()).failed, 0);
    assert.equal((await api.approach('A')).stop.hasRealtime, false);
    assert.deepEqual(
        [requests, api.logged.filter(line => line.includes('key'))],
        [0, ['Skipping 2 feeds that need a key, since none is set']]
    );
});
