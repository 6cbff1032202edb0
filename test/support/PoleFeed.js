import { tinyFeed } from './TinyFeed.js';

/** One bus through poles written `[name, metres east]`. */
export function feedOfPoles(poles, tables) {
    const ids = poles.map((_, at) => `P${at}`);
    const feed = tinyFeed([`R1: ${ids.map((id, at) => `${id} 8:1${at}`).join(', ')}, Z 9:00`], {
        at: Object.fromEntries(poles.map(([, east], at) => [ids[at], [east, 0]])),
        ...tables
    });
    poles.forEach(([name], at) => (feed.stops[at].stop_name = name));
    return feed;
}
