import { timetableDayAt } from '../../../common/Days.js';
import { NEAREST_RIDES } from '../../../common/Limits.js';
import { NearbyQuery, PairQuery, StopToStopQuery } from '../../../common/schemas/Boards.js';
import { StopQuery } from '../../../common/schemas/Stops.js';
import { DAY_MS } from '../../../common/Time.js';
import { approachAt } from '../../timetable/Approach.js';
import { destinationsFrom } from '../../timetable/Destinations.js';
import { nearbyStops } from '../../timetable/Nearby.js';
import { rideWeek } from '../../timetable/RideWeek.js';
import { StopPair } from '../../timetable/StopPair.js';
import { stopToStop } from '../../timetable/StopToStop.js';
import { askedDay, stopWithId } from '../Lookups.js';
import { checked, Refusal } from '../Refusals.js';

function pairWithIds(network, { fromStopId, toStopId }) {
    const [from, to] = [fromStopId, toStopId].map(id => stopWithId(network, id));
    if (from === to) {
        throw new Refusal('bad_request', 'The two stops are the same');
    }
    return new StopPair(network, from, to);
}

function rideSearchOf({ time, mode, count, date, dayType }, nowMs) {
    if (date ?? dayType) {
        return { mode: 'wholeDay', day: askedDay({ date, dayType }, nowMs) };
    }
    const timeMs = time ? Date.parse(time) : nowMs;
    return { mode, day: timetableDayAt(timeMs), timeMs, count };
}

/** A free rider gets five rides, around a time in today's timetable day or in the coming 24 hours. */
function isFree({ mode, day, timeMs, count }, nowMs) {
    const isNear = day === timetableDayAt(nowMs) || (timeMs > nowMs && timeMs <= nowMs + DAY_MS);
    return mode !== 'wholeDay' && count <= NEAREST_RIDES && isNear;
}

export const boardEndpoints = {
    'GET /stops/nearby': ({ network, query, live }) => nearbyStops(network, checked(NearbyQuery, query), live),

    'GET /approach': ({ network, query, live }) =>
        approachAt(network, stopWithId(network, checked(StopQuery, query).stopId), live),

    async 'GET /stoptostop'({ network, query, rider, live }) {
        const asked = checked(StopToStopQuery, query);
        const search = rideSearchOf(asked, live.nowMs);
        if (!isFree(search, live.nowMs)) {
            await rider.mustBePremium(
                `more than ${NEAREST_RIDES} rides, or a time outside today and the next 24 hours`
            );
        }
        return stopToStop(pairWithIds(network, asked), search, live);
    },

    async 'GET /stoptostop/week'({ network, query, rider, live }) {
        const asked = checked(PairQuery, query);
        await rider.mustBePremium('a week between two stops');
        return rideWeek(pairWithIds(network, asked), live.nowMs);
    },

    'GET /stoptostop/destinations': ({ network, query, live }) =>
        destinationsFrom(network, stopWithId(network, checked(StopQuery, query).stopId), live.nowMs)
};
