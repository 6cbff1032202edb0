import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { checkFeedList, readSupportedFeeds } from '../../functions/nightly/list/FeedList.js';
import { isUrl } from '../../scripts/Source.js';
import { liveFeed } from '../demo/LiveFeed.js';
import { OPERATORS } from '../demo/Operators.js';
import { staticFeed } from '../demo/StaticFeed.js';

// A region is `{feeds, nowMs}`. `publish(nowMs => bytes)` puts bytes on the loopback feed server and returns their
// URL, so that local files go through the same download as an operator's.

export function demoRegion(publish) {
    const feeds = OPERATORS.map(operator => {
        const live = kind => publish(nowMs => liveFeed(operator, kind, nowMs));
        return {
            id: operator.id,
            name: operator.name,
            prefecture: '静岡県',
            licence: 'CC0 1.0',
            static: publish(nowMs => staticFeed(operator, nowMs)),
            realtime: operator.isLive && {
                tripUpdates: live('tripUpdate'),
                vehiclePositions: live('vehicle'),
                alerts: live('alert')
            }
        };
    });
    return { feeds, nowMs: null };
}

export function folderRegion(folder, publish) {
    function existing(name) {
        if (!existsSync(resolve(folder, name))) {
            throw new Error(`${folder} has no ${name}`);
        }
        return resolve(folder, name);
    }
    function urlOf(source) {
        const path = source && !isUrl(source) && existing(source);
        return path ? publish(() => readFileSync(path)) : source;
    }

    const text = new TextDecoder().decode(readFileSync(existing('region.json')));
    try {
        const { now, feeds = [] } = JSON.parse(text);
        const entries = feeds.map(feed => ({
            ...feed,
            static: urlOf(feed.static),
            next: urlOf(feed.next),
            realtime:
                feed.realtime &&
                Object.fromEntries(Object.entries(feed.realtime).map(([kind, source]) => [kind, urlOf(source)]))
        }));
        return { feeds: checkFeedList(entries), nowMs: now ? readMoment(now) : null };
    } catch (error) {
        throw new Error(`region.json: ${error.message}`);
    }
}

export function prefectureRegion(prefecture) {
    const feeds = readSupportedFeeds().filter(feed =>
        [feed.prefecture, feed.prefecture.slice(0, -1)].includes(prefecture.trim())
    );
    if (feeds.length === 0) {
        throw new Error(`No supported feed is in "${prefecture}". Name a prefecture such as 広島県.`);
    }
    return { feeds, nowMs: null };
}

export function readMoment(text) {
    if (!/(Z|[+-]\d\d:\d\d)$/.test(text) || Number.isNaN(Date.parse(text))) {
        throw new Error(`"${text}" is not a time with an offset, such as 2026-06-02T08:47:00+09:00`);
    }
    return Date.parse(text);
}
