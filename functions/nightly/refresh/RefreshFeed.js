import { hash } from 'node:crypto';

import { calendarDayAt } from '../../common/Time.js';
import { EDITION_PARTS, NETWORK_FORMAT, partBlobName } from '../../network/Format.js';
import { writeBlob } from '../../storage/Blobs.js';
import { digest } from '../../storage/Digest.js';
import { compileFeed } from '../feeds/CompileFeed.js';
import { describeOmission } from '../feeds/Report.js';
import { nextRevisionUrl } from '../list/FeedList.js';
import { editionsInService } from './Editions.js';

export const NEW_FEED_STATE = { earlier: [], current: null, next: null, checkedAt: 0, error: null };

/** Brings one URL's record up to date. The zip is compiled and stored only if its bytes are new. */
async function refreshSource(url, known, { feed, state, documents, clock, log, limits, fetchZip, inTurn }) {
    const recipe = digest(NETWORK_FORMAT, feed.id, feed.encoding ?? '');
    const isSameRequest = known?.url === url && known.recipe === recipe;
    const answer = await fetchZip(url, isSameRequest ? known.validators : undefined);
    if (!answer) {
        return known;
    }
    const key = digest(recipe, hash('sha256', answer.bytes));
    const seenOn = key === known?.edition.key ? known.seenOn : calendarDayAt(clock.now());
    const source = { url, recipe, validators: answer.validators, seenOn };
    const stored = [state.current?.edition, state.next?.edition, ...state.earlier].find(each => each?.key === key);
    if (stored) {
        return { ...source, edition: stored };
    }
    const { parts, omissions, ...edition } = await inTurn(() => compileFeed(answer.bytes, feed, limits));
    await Promise.all(EDITION_PARTS.map(part => writeBlob(documents, partBlobName(key, part), parts[part])));
    log.info(`${feed.name}: imported ${parts.schedule.tripStart.length} trips`);
    omissions.forEach(omission => log.info(`${feed.name}: left out of ${describeOmission(omission)}`));
    return { ...source, edition: { ...edition, key } };
}

/** A feed's state after checking its URLs. Whatever fails leaves the last good version in place. */
export async function refreshFeed(feed, before, context) {
    const { clock, log } = context;
    const state = { ...before, checkedAt: clock.now(), error: null };
    const check = (url, known) => refreshSource(url, known, { ...context, feed, state });

    try {
        state.current = await check(feed.static, before.current);
    } catch (error) {
        state.error = error.message;
        log.warn(`${feed.name}: ${before.current ? 'keeps its last good version' : 'not imported'}: ${error.message}`);
    }

    try {
        state.next = nextRevisionUrl(feed) && (await check(nextRevisionUrl(feed), before.next));
    } catch (error) {
        // Hosts answer 400 or 404 when no revision is coming, which includes the day that one becomes current.
        if (![400, 404].includes(error.status)) {
            log.warn(`${feed.name}: its coming revision was not taken: ${error.message}`);
        } else if (!state.error) {
            state.next = null;
        }
    }

    const replaced = [...before.earlier, before.current?.edition].filter(
        each => each && each.key !== state.current.edition.key
    );
    const inService = editionsInService({ ...state, earlier: replaced }, calendarDayAt(clock.now()));
    return { ...state, earlier: replaced.filter(each => inService.some(edition => edition.key === each.key)) };
}
