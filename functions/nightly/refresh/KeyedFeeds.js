import { needsKey } from '../../download/ConsumerKey.js';

function withoutKeyedLiveData({ realtime, ...feed }) {
    const open = Object.entries(realtime ?? {}).filter(([, url]) => !needsKey(url));
    return open.length > 0 ? { ...feed, realtime: Object.fromEntries(open) } : feed;
}

/** `{feeds, skipped}`: the feeds with only the live data that can be had, and those whose zip cannot be. */
export function feedsWithinReach(feeds, hasKey) {
    const reachable = hasKey ? feeds : feeds.map(withoutKeyedLiveData);
    return { feeds: reachable, skipped: hasKey ? [] : reachable.filter(feed => needsKey(feed.static)) };
}
