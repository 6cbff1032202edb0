import { daysFrom } from '../../common/Days.js';
import { sumOf } from '../../common/Lists.js';
import { dateOfDay } from '../../common/Time.js';

const DAYS_COMPARED = 28;
const LARGE_CUT = 0.5;

/** The shares of service lost to unusable rows from which an edition is doubted, and from which it never gets in. */
const DAMAGE = { slight: 0.02, heavy: 0.1 };

const isOlder = (edition, held) => edition.firstDay < held.firstDay && edition.lastDay <= held.lastDay;

/** The share of the held edition's service that the new one lacks, over their next four weeks in common. */
function shareLost({ edition, level }, held, today) {
    const lastDay = Math.min(edition.lastDay, held.edition.lastDay);
    const days = daysFrom(Math.max(edition.firstDay, today), DAYS_COMPARED).filter(day => day <= lastDay);
    const before = sumOf(days, held.level.running);
    return before && 1 - sumOf(days, level.running) / before;
}

/**
 * Why an edition should not replace the held one, as `{cause, isFinal}`, or null. A doubt that is not final may be a
 * real change. Both are `{edition, level}`, with their service levels.
 */
export function doubtAbout(offered, held, today) {
    const { edition } = offered;
    if (edition.lastDay < today) {
        return { cause: `it ended on ${dateOfDay(edition.lastDay)}`, isFinal: true };
    }
    const lost = shareLost(offered, held, today);
    const cut = `it has ${Math.round(lost * 100)}% less service`;
    const newlyLostRows = edition.lostRows - held.edition.lostRows;
    const isAnnounced = edition.firstDay > today;
    if (lost > (isAnnounced ? DAMAGE.heavy : DAMAGE.slight) && newlyLostRows > (edition.trips * lost) / 2) {
        return {
            cause: `${cut}, and ${edition.lostRows} rows of trips or times are unusable`,
            isFinal: lost > DAMAGE.heavy
        };
    }
    if (lost > LARGE_CUT && !isAnnounced) {
        return { cause: cut, isFinal: false };
    }
    return isOlder(edition, held.edition) ? { cause: 'it is older than the one in service', isFinal: false } : null;
}
