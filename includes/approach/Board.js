import { isCalledOff } from '../../functions/common/Buses.js';
import { timetableDayAt } from '../../functions/common/Days.js';
import { stillToCome } from '../buses/StillToCome.js';
import { t } from '../text/Text.js';

/** Why a Stop has no coming bus at all. */
export const reasonForNoBus = ({ suspended, published }) =>
    suspended ? 'suspended' : published ? 'noBuses' : 'unpublished';

/**
 * What a stop's board shows, as `{state, buses}`, from an answer of any age and its `buses` as they stand now.
 * `state` is `running`, `noMoreToday`, `noneKnownToday`, `setDownOnly`, a reason for no bus, or `runOut` when only a
 * newer answer can tell what comes next. Only an answer that `isRecent` may say that there are no buses.
 */
export function boardOf(answer, buses, { nowMs, isRecent }) {
    if (answer.setDownOnly) {
        return { state: 'setDownOnly', buses: [] };
    }
    const coming = stillToCome(buses, nowMs);
    const first = coming.find(bus => !isCalledOff(bus));
    if (!first && isRecent && answer.buses.every(isCalledOff)) {
        return { state: reasonForNoBus(answer), buses: coming };
    }
    // Past `listedUntil`, a bus is only the next of its own way, and others may leave before it.
    if (!first || Date.parse(first.scheduledTime) > Date.parse(answer.listedUntil)) {
        return { state: 'runOut', buses: [] };
    }
    const isToday = timetableDayAt(Date.parse(first.scheduledTime)) <= timetableDayAt(nowMs);
    return { state: isToday ? 'running' : answer.published ? 'noMoreToday' : 'noneKnownToday', buses: coming };
}

/** A board's `extent`, which says what it lists, with the exception that lines without a timetable make to that. */
export const trueExtent = (extent, { published }) => (published ? extent : t('approach.listsPublished', { extent }));
