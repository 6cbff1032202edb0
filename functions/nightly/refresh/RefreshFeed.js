import { calendarDayAt } from '../../common/Time.js';
import { partBlobName } from '../../network/Format.js';
import { readBlob } from '../../storage/Blobs.js';
import { FeedError } from '../feeds/FeedError.js';
import { nextRevisionUrl } from '../list/FeedList.js';
import { doubtAbout } from './Doubts.js';
import { editionOn, withEdition, withoutSpent } from './Editions.js';
import { editionKey, zipBlobName, zipDigestOf } from './EditionStore.js';
import { Postponed } from './Hosts.js';
import { checkRoom } from './NetworkRoom.js';
import { realFirstDay, serviceLevelOf } from './ServiceLevel.js';

/** Hosts answer these when no revision is coming, which includes the day that one becomes current. */
const NOTHING_COMING = [400, 404];

/** A publisher that keeps a doubtful zip up for this many days means it. */
const DAYS_TO_CONFIRM = 3;

const LONGEST_CAUSE = 500;

/** What a URL serves now, as a source. The zip is compiled and stored only if we do not hold it already. */
async function readSource(url, known, { feed, state, hosts, editionStore, wholeBlobs, assertTimeLeft }) {
    const hasZip = source => source && wholeBlobs.has(zipBlobName(source.edition.zip));
    assertTimeLeft();
    const answer = await hosts.fetchZip(url, hasZip(known) && known.url === url ? known.validators : null);
    if (!answer) {
        return known;
    }
    const key = editionKey(feed, zipDigestOf(answer.bytes));
    const edition =
        [state.current, state.next].find(source => hasZip(source) && source.edition.key === key)?.edition ??
        (await editionStore.add(feed, answer.bytes, assertTimeLeft));
    return { url, validators: answer.validators, edition, doubt: known?.doubt ?? null };
}

/** `{editions, doubt}`: the editions with a source's own among them, or as they were and why it is held back. */
async function admit(source, editions, { isComing, documents, today }) {
    const edition = { ...source.edition, takenOn: today, isComing };
    const held = editionOn(editions, Math.max(today, edition.firstDay));
    if (!held || held.key === edition.key) {
        return { editions: held ? editions : withEdition(editions, edition), doubt: null };
    }
    const [level, heldLevel] = await Promise.all(
        [edition, held].map(async ({ key }) =>
            serviceLevelOf((await readBlob(documents, partBlobName(key, 'schedule'))).value)
        )
    );
    edition.firstDay = realFirstDay(edition, level, heldLevel, today);
    if (isComing && edition.firstDay <= today) {
        // It claims to have begun, yet its publisher calls it coming. It waits for the held one's end.
        edition.firstDay = held.lastDay + 1;
    }
    const doubt = doubtAbout({ edition, level }, { edition: held, level: heldLevel }, today);
    const sinceDay = doubt?.isFinal ? null : (source.doubt?.sinceDay ?? today);
    return doubt && (doubt.isFinal || today < sinceDay + DAYS_TO_CONFIRM)
        ? { editions, doubt: { cause: doubt.cause, sinceDay } }
        : { editions: withEdition(editions, { ...edition, wasDoubted: Boolean(doubt) }), doubt: null };
}

/** A feed's state after checking its URLs. Whatever they serve or fail to, the editions that we hold stay. */
export async function refreshFeed(feed, before, context) {
    const { clock, log } = context;
    const today = calendarDayAt(clock.now());
    const state = { ...before, checkedAt: clock.now(), isPostponed: false, error: null };

    async function check(name, url) {
        const known = before[name];
        const source = await readSource(url, known, { ...context, feed, state });
        if (source.edition.key === known?.edition.key && !source.doubt) {
            state[name] = source;
            return;
        }
        const { editions, doubt } = await admit(source, state.editions, {
            ...context,
            today,
            isComing: name === 'next'
        });
        checkRoom(feed, editions, { ...context, today });
        Object.assign(state, { editions, [name]: { ...source, doubt } });
        if (doubt) {
            log.warn(`${feed.name}: a new zip is held back: ${doubt.cause}`);
        }
    }

    function note(error, outcome) {
        if (!(error instanceof FeedError || error instanceof Postponed)) {
            throw error;
        }
        state.error ??= `${outcome}: ${error.message.slice(0, LONGEST_CAUSE)}`;
        if (error instanceof FeedError) {
            log.warn(`${feed.name}: ${outcome}: ${error.message.slice(0, LONGEST_CAUSE)}`);
        }
    }

    await check('current', feed.static).catch(error => {
        note(error, before.editions.length > 0 ? 'keeps its last good version' : 'not imported');
        if (error instanceof Postponed) {
            Object.assign(state, { checkedAt: before.checkedAt, isPostponed: true });
        }
    });
    if (nextRevisionUrl(feed)) {
        await check('next', nextRevisionUrl(feed)).catch(error =>
            NOTHING_COMING.includes(error.status)
                ? (state.next = null)
                : note(error, 'its coming revision was not taken')
        );
    }
    return { ...state, editions: withoutSpent(state.editions, state.current?.edition.key, today) };
}
