import { expectedMs, isCalledOff } from '../../functions/common/Buses.js';
import { sortBy } from '../../functions/common/Lists.js';
import { countdownMinutes, MINUTE_MS } from '../../functions/common/Time.js';
import { stillToCome } from '../buses/StillToCome.js';
import { expectedTime } from '../live/BusStatus.js';
import { laterDayLabel } from '../text/Format.js';
import { boundFor } from '../text/LineWords.js';
import { t } from '../text/Text.js';

/** A rider should know that missing a bus means a wait this long. */
const LONG_GAP_MS = 60 * MINUTE_MS;

/**
 * One way of a nearby card. `bus` is its soonest, or undefined once its saved buses have run out. `reachable` is the
 * first that a walk of `walkMinutes` still catches, if that is a later one, and `afterGap` the following bus if that
 * is long after. `calledOff` are those that would have come before the last one named.
 */
function wayOf(buses, walkMinutes, nowMs) {
    const coming = stillToCome(buses, nowMs);
    const running = coming.filter(bus => !isCalledOff(bus));
    const [bus, second] = running;
    // Whole minutes are compared, as the card shows them.
    const caught = running.find(each => countdownMinutes(expectedMs(each), nowMs) >= walkMinutes);
    const reachable = caught === bus ? undefined : caught;
    const named = reachable ?? bus;
    return {
        bus,
        reachable,
        afterGap: second && !reachable && expectedMs(second) - expectedMs(bus) >= LONG_GAP_MS ? second : undefined,
        calledOff: (named ? coming.slice(0, coming.indexOf(named)) : coming).filter(isCalledOff)
    };
}

/** The ways of a nearby card, that of the soonest bus first. */
export const nearbyWays = (ways, walkMinutes, nowMs) =>
    sortBy(
        ways.map(buses => wayOf(buses, walkMinutes, nowMs)),
        way => (way.bus ? expectedMs(way.bus) : Number.MAX_SAFE_INTEGER)
    );

/**
 * What a way says of its later buses: the `gap` after the soonest, or the phrases of a `hint` if the rider cannot walk
 * there in time. After the day's last bus these are on another day, which they name.
 */
export function laterBusWords({ bus, reachable, afterGap }, nowMs) {
    const timeOf = later => ({ time: (laterDayLabel(later.scheduledTime, nowMs) ?? '') + expectedTime(later) });
    const signOf = ({ headsign }) =>
        headsign === bus.headsign ? [] : [t('common.aside', { text: boundFor(headsign) })];
    return {
        gap: afterGap && t('approach.afterGap', timeOf(afterGap)),
        hint: reachable && [t('approach.reachable', timeOf(reachable)), ...signOf(reachable)]
    };
}
