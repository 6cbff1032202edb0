import { calendarDayAt, dateOfDay } from '../../common/Time.js';
import { editionOn } from './Editions.js';

const WARNING_DAYS = 14;
const NAMES_IN_SUMMARY = 20;
const STATUSES = ['failed', 'held back', 'expired', 'expiring'];

/** The feeds that need a maintainer, each `{feed, statuses, lastDate, causes}`, soonest to end first. */
export function troubledFeeds(feeds, states, today) {
    return feeds
        .map(feed => {
            const { editions, current, next, error } = states.get(feed.id);
            const lastDay = editions.length > 0 ? Math.max(...editions.map(edition => edition.lastDay)) : NaN;
            const doubts = [current?.doubt?.cause, next?.doubt?.cause].filter(Boolean);
            const applies = [error, doubts[0], lastDay < today, lastDay >= today && lastDay <= today + WARNING_DAYS];
            return {
                feed,
                statuses: STATUSES.filter((_, at) => applies[at]),
                lastDate: lastDay ? dateOfDay(lastDay) : '',
                causes: error || doubts[0] ? [error, ...doubts].filter(Boolean) : ['no later timetable is published']
            };
        })
        .filter(({ statuses }) => statuses.length > 0)
        .sort((a, b) => a.lastDate.localeCompare(b.lastDate));
}

/**
 * Whether a feed had a timetable for today, or for the day of its last check, and has none for today now, or only a
 * much smaller or older one.
 */
function hasLostTimetable(before, after, today) {
    const [served] = [today, calendarDayAt(before.checkedAt)].flatMap(day => editionOn(before.editions, day) ?? []);
    const serving = editionOn(after.editions, today);
    return served && (!serving || (serving.wasDoubted && serving.key !== served.key));
}

/** Logs a run's one summary: an error if riders have lost a timetable, or if the run itself met a `failure`. */
export function logSummary({ feeds, before, states, checked, published, failure }, { clock, log }) {
    const today = calendarDayAt(clock.now());
    const troubled = troubledFeeds(feeds, states, today);
    const counts = STATUSES.map(status => troubled.filter(({ statuses }) => statuses.includes(status)).length);
    const lost = feeds.filter(feed => hasLostTimetable(before.get(feed.id), states.get(feed.id), today));
    const lostNames = lost.slice(0, NAMES_IN_SUMMARY).map(feed => feed.name);
    const sentences = [
        failure
            ? `The refresh failed: ${failure.message}`
            : published
              ? 'Published a new network'
              : 'The network is unchanged',
        `Checked ${checked} of ${feeds.length} feeds: ${STATUSES.map((status, at) => `${counts[at]} ${status}`).join(', ')}`,
        lost.length > 0 && `Riders have lost all or much of the timetables of ${lost.length}: ${lostNames.join(', ')}`
    ];
    const level = failure || lost.length > 0 ? 'error' : troubled.length > 0 ? 'warn' : 'info';
    log[level](sentences.filter(Boolean).join('. '));
    const [failed, heldBack] = counts;
    return { published, checked, failed, heldBack, lost: lost.length };
}
