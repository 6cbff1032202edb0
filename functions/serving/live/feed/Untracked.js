import { DAY_MINUTES, minuteAt } from '../../../common/Time.js';
import { spanOf } from './MatchRuns.js';
import { msOfField, TRIP, TYPES } from './Schema.js';

// Some cities send an update for every trip of the day, and most only repeat the timetable. An update with no vehicle
// and no timestamp is *untracked*.

/** How long after its time a bus may still be on the road without its last row showing it. */
const OVERRUN_MINUTES = 60;

export const isUntracked = entity =>
    entity.type === TYPES.TripUpdate && !entity.outline.namesVehicle && !entity.outline.ownMs;

const keepsTo = (event, minute) => !event?.delay && !((minuteAt(msOfField(event?.time)) - minute) % DAY_MINUTES);

/**
 * Whether an entity plainly says nothing of a trip that is not on the road at this time of day. That is told from its
 * first and last rows, without decoding the rest or finding which day's run it means.
 */
export function isIdle(network, entity, trip) {
    if (!isUntracked(entity) || entity.relationship !== TRIP.SCHEDULED || entity.outline.hasTripFields) {
        return false;
    }
    const { from, to } = spanOf(network, { trip, day: 0 });
    if ((minuteAt(entity.checkedMs) - from) % DAY_MINUTES <= to - from + OVERRUN_MINUTES) {
        return false;
    }
    const [first, last] = entity.endRows;
    return (
        keepsTo(first?.departure ?? first?.arrival, from) &&
        keepsTo(last?.arrival ?? last?.departure, to) &&
        !entity.maySkipStops
    );
}
