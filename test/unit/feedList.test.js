import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dayOfDate } from '../../functions/common/Time.js';
import { nextRevisionUrl, readSupportedFeeds } from '../../functions/nightly/list/FeedList.js';
import { LICENCE_LINKS } from '../../includes/Credits.js';
import { readCatalogue } from '../../scripts/feeds/Catalogue.js';
import { compareFeeds } from '../../scripts/feeds/CompareFeeds.js';

const TODAY = dayOfDate('2027-01-09');
const supported = readSupportedFeeds();
const urlsOf = feed => [feed.static, ...Object.values(feed.realtime ?? {})];

test('no feed is listed twice, and no former id is still in use', () => {
    assert.deepEqual(compareFeeds(supported, [], { today: TODAY }).drop, []);
    const formerIds = supported.flatMap(feed => feed.formerIds ?? []);
    assert.deepEqual(
        supported.filter(feed => formerIds.includes(feed.id)),
        []
    );
});

test('every licence has a link, and exactly the URLs that need a key leave room for it', () => {
    assert.deepEqual(
        supported.filter(feed => !LICENCE_LINKS[feed.licence]),
        []
    );
    for (const url of supported.flatMap(urlsOf)) {
        const { host, searchParams } = new URL(url);
        assert.equal(searchParams.get('acl:consumerKey'), host === 'api.odpt.org' ? '' : null, url);
        assert.doesNotMatch(host, /challenge/);
    }
    assert.equal(
        nextRevisionUrl({ static: 'https://a.example/a.zip?date=current&acl:consumerKey=' }),
        'https://a.example/a.zip?date=next&acl:consumerKey='
    );
});

const feed = (name, url) => ({ id: name, name, prefecture: '静岡県', static: url });
const odpt = (path, host = 'api') => `https://${host}.odpt.org/api/v4/files/odpt/${path}.zip?date=current`;

async function compare(feeds, file, text) {
    const { add, move, drop, leftOut } = compareFeeds(feeds, await readCatalogue(file, Buffer.from(text)), {
        today: TODAY,
        declined: [{ url: 'https://a.example/declined.zip' }]
    });
    return {
        add: add.map(each => each.url),
        move: move.map(each => `${each.feed.id} ${each.url}`),
        drop: drop.map(each => `${each.feed.id}: ${each.reason}`),
        leftOut: leftOut.map(each => each.name)
    };
}

const OURS = [
    feed('海バス', 'https://a.example/sea.zip'),
    feed('山バス', 'https://a.example/hill.zip'),
    feed('川バス', 'https://a.example/river.zip'),
    feed('森バス', 'https://a.example/wood.zip'),
    feed('海バス（県ポータル）', 'https://c.example/sea.zip')
];

const CHECKS = [
    ['海バス', 'http://a.example/sea.zip', 'CC BY 4.0', '20270331'],
    ['海バス（市サイト）', 'https://b.example/sea.zip', 'CC BY 4.0', '20270331'],
    ['山バス', 'https://a.example/hill.zip', 'CC BY 4.0', ''],
    ['[ODPT]　山バス', 'https://b.example/hill.zip', 'CC 0', '20270331'],
    ['川バス', 'https://a.example/river.zip', 'CC BY 4.0', '20260331'],
    ['森バス', 'https://a.example/wood.zip', 'CC BY 4.0', '20261231'],
    ['島バス', 'https://a.example/isle.zip', 'CC BY 4.0', '20270331'],
    ['うみ号', 'https://a.example/declined.zip', 'CC BY 4.0', '20270331'],
    ['昔バス', 'https://a.example/old.zip', 'CC BY 4.0', '20200331'],
    ['島フェリー', 'https://a.example/ferry.zip', 'CC BY 4.0', '20270331'],
    ['谷バス', 'https://a.example/vale.zip', 'CC BY-NC 4.0', '20270331']
];

test('checks say what to add, move and drop, as JSON lines or as a spreadsheet saves them', async () => {
    const lines = CHECKS.map(([name, url, licence, endDate]) =>
        JSON.stringify({ name, url, licence, endDate: endDate || null, daysRead: endDate ? 14 : 0 })
    );
    const files = {
        'checks.jsonl': lines.join('\n'),
        'checks.CSV': ['\ufefflabel,url,license_name,feed_end_date', ...CHECKS, ''].join('\r\n')
    };
    for (const [file, text] of Object.entries(files)) {
        assert.deepEqual(await compare(OURS, file, text), {
            add: ['https://a.example/isle.zip'],
            move: ['山バス https://b.example/hill.zip'],
            drop: ['川バス: ended on 2026-03-31', '海バス（県ポータル）: a second copy of 海バス'],
            leftOut: ['島フェリー', '谷バス']
        });
    }
});

const BASIC = { url: 'https://developer.odpt.org/terms/data_basic_license.html' };
const record = (id, url = odpt(id), license = BASIC) => ({ id, urls: { static_current: url }, license });

test("a repository's catalogue shows renamed and withdrawn datasets, and never a key", async () => {
    const steady = [...'ABCDEFGH'].map(letter => `${letter}/Bus`);
    const ours = [...steady, 'Renamed/Old', 'Gone/Bus'].map(path => feed(path, odpt(path, 'api-public')));
    const feeds = [
        ...steady.map(path => record(path)),
        record('Renamed/New'),
        record('Keyed/Bus', `${odpt('Keyed/Bus')}&acl:consumerKey=made-up`),
        record('Contest/Bus', odpt('Contest/Bus', 'api-challenge')),
        record('Hobby/Bus', odpt('Hobby/Bus'), { ...BASIC, commercial_use_allowed: 'no' }),
        { id: 'live only', urls: { realtime_alerts: 'https://a.example/alerts' } }
    ];
    assert.deepEqual(await compare(ours, 'odpt.dmfr.json', JSON.stringify({ feeds })), {
        add: [`${odpt('Keyed/Bus')}&acl:consumerKey=`],
        move: [`Renamed/Old ${odpt('Renamed/New')}`],
        drop: ['Gone/Bus: no longer in the catalogue'],
        leftOut: ['Contest/Bus', 'Hobby/Bus']
    });
    assert.deepEqual((await compare(ours, 'few.json', JSON.stringify({ feeds: feeds.slice(0, 2) }))).drop, []);
});

test('a file that is no catalogue is refused by name and cause', async () => {
    await assert.rejects(compare([], 'a.txt', ''), /a\.txt.*must end in/);
    await assert.rejects(compare([], 'a.json', '{}'), /a\.json.*feeds/s);
    await assert.rejects(compare([], 'a.csv', 'name,link\n'), /a\.csv.*label, url/);
});
