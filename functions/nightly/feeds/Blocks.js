import { ROUTE } from '../../common/Limits.js';
import { groupBy, range, sortBy } from '../../common/Lists.js';
import { DAY_MINUTES } from '../../common/Time.js';
import { lowerBound } from '../../containers/Columns.js';
import { checkLimit } from './FeedLimits.js';

/** A bus goes on as one trip on any day, so several only means several calendars. Some feeds give all trips one block. */
const MOST_ONWARD_TRIPS = 16;

/** Pairs of indexes into `buses`: the second leaves from where the first ends, in its block, soon enough to stay aboard. */
export function findThroughRuns(buses, limits) {
    const keyAt = ({ trip }, call) => `${call.pole.key} ${trip.blockId}`;
    const startOf = index => buses[index].dayShift * DAY_MINUTES + buses[index].start;
    const inBlocks = sortBy(
        [...buses.keys()].filter(index => buses[index].trip.blockId),
        startOf
    );
    const leaving = groupBy(inBlocks, index => keyAt(buses[index], buses[index].calls[0]));
    const startsOf = new Map([...leaving].map(([key, indexes]) => [key, indexes.map(startOf)]));
    let count = 0;
    return inBlocks.flatMap(from => {
        const { calls, profile } = buses[from];
        const key = keyAt(buses[from], calls.at(-1));
        const end = startOf(from) + Math.min(profile.arrivals.at(-1), profile.departures.at(-1));
        const [first, last] = [end, end + ROUTE.stayAboardMinutes + 1].map(minute =>
            lowerBound(startsOf.get(key) ?? [], minute)
        );
        const onward = range(first, Math.min(last, first + MOST_ONWARD_TRIPS));
        checkLimit(limits, 'throughTrips', (count += onward.length));
        return onward
            .map(at => leaving.get(key)[at])
            .filter(to => startOf(to) > startOf(from) || to > from)
            .map(to => [from, to]);
    });
}
