import { uniqueBy } from '../../common/Lists.js';
import { calendarDayAt } from '../../common/Time.js';
import { digest } from '../../storage/Digest.js';

// What is stored about a feed. Days count from 1970 in Japan, and times are in milliseconds.
//
// An edition is one compiled zip:
//   key         names its blobs
//   format      the NETWORK_FORMAT of those
//   zip         the digest of the zip's bytes, or null for one upgraded from format 1, which kept no zips
//   firstDay, lastDay, publisher
//   trips       how many it has
//   lostRows    how many rows of trips.txt and stop_times.txt were left out
//   linkedBytes what it adds to the network's size
//   builtAt     when its blobs were written
//
// A source is what one URL last served: `{url, validators, edition, doubt}`. A doubt, `{cause, sinceDay}`, says why
// that edition is held back. `sinceDay` is null if no length of time will let it in.
//
// A state is `{feedId, editions, current, next, checkedAt, isPostponed, error}`. `current` and `next` are the sources
// of the main URL and the coming revision's. `editions` are those taken into service, the strongest last. Each of
// them also has `takenOn`, a day, `isComing` if it came from the coming revision's URL, and `wasDoubted` if it got in
// only by staying up.

export const statePath = feed => `feeds/${digest(feed.id)}`;

const newState = feed => ({ feedId: feed.id, editions: [], current: null, next: null, checkedAt: 0, error: null });

/** Format 1 kept `earlier` editions and took `current` and `next` as they came. */
function upgradeState({ earlier, current, next, ...state }) {
    const takenOn = calendarDayAt(state.checkedAt);
    const upgraded = edition => ({
        ...edition,
        format: 1,
        zip: null,
        trips: 0,
        lostRows: 0,
        linkedBytes: 0,
        builtAt: 0
    });
    const sourceOf = old => old && { url: old.url, validators: null, edition: upgraded(old.edition), doubt: null };
    const editions = [...earlier, ...(current ? [current.edition] : [])].map(edition => ({
        ...upgraded(edition),
        takenOn,
        isComing: false
    }));
    const latest = editions.at(-1);
    if (next && next.edition.key !== latest?.key) {
        const isDated = !latest || next.edition.firstDay > Math.max(latest.firstDay, next.seenOn);
        const firstDay = isDated ? next.edition.firstDay : latest.lastDay + 1;
        editions.push({ ...upgraded(next.edition), firstDay, takenOn, isComing: true });
    }
    return { ...state, editions, current: sourceOf(current), next: sourceOf(next) };
}

/** A Map from each feed's id to its state. */
export async function readFeedStates(documents, feeds) {
    const states = new Map(feeds.map(feed => [feed.id, newState(feed)]));
    const stored = (await documents.list('feeds')).map(({ id, ...state }) => state);
    const inFormat1 = stored.filter(state => state.earlier).map(upgradeState);
    for (const state of [...inFormat1, ...stored.filter(state => !state.earlier)]) {
        if (states.has(state.feedId)) {
            states.set(state.feedId, state);
        }
    }
    return states;
}

/** Every edition that a state names, in service or not. */
export const editionsNamedBy = ({ editions, current, next }) =>
    uniqueBy([...editions, current?.edition, next?.edition].filter(Boolean), edition => edition.key);
