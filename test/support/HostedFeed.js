import { zipFeed } from '../../dev/GtfsZip.js';
import { msAt, startBackend } from './TestBackend.js';
import { tinyFeed } from './TinyFeed.js';

export const zipAt = (time, tables) => zipFeed(tinyFeed([`R1: A ${time}, B 12:00`], tables));
export const serves = bytes => (_request, response) => response.send(bytes);
export const dated = (first, last) => ({ feed_info: [{ feed_start_date: first, feed_end_date: last }] });

/** Answers `?rid=current` and `?rid=next` from `revisions`, each a zip or a status. */
export const servesRevisions =
    revisions =>
    ({ query }, response) =>
        Buffer.isBuffer(revisions[query.rid])
            ? response.send(revisions[query.rid])
            : response.sendStatus(revisions[query.rid]);

/** A backend whose one feed is whatever `host.respond` answers, imported once with its bus at 8:00. */
export async function hosted(t, { limits, now, first = serves(zipAt('8:00')), query = '', ...parts } = {}) {
    const api = await startBackend(t, [{}], { now, imports: false, limits: { feed: limits }, ...parts });
    const host = { respond: first };
    api.site.app.get('/feed.zip', (request, response) => host.respond(request, response));
    api.entries[0].static = `${api.site.url}/feed.zip${query}`;
    await api.refresh();
    function refreshOn(date) {
        api.clock.ms = msAt(`${date} 3:10`);
        return api.refresh();
    }
    async function timesOn(...dates) {
        await api.currentNetwork();
        return Promise.all(dates.map(date => api.times('A', date)));
    }
    return { ...api, host, refreshOn, timesOn };
}
