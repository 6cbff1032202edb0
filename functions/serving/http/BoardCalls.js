import { timetableDayAt } from '../../common/Days.js';
import { NearbyQuery, StopToStopQuery } from '../../common/schemas/Boards.js';
import { StopQuery } from '../../common/schemas/Stops.js';
import { approachAt, nearbyStops } from '../timetable/Approach.js';
import { stopToStop } from '../timetable/StopToStop.js';
import { askedDay, stopWithId } from './Lookups.js';
import { checked, Refusal } from './Refusals.js';

export const boardCalls = {
    'GET /stops/nearby': ({ network, query, live }) => nearbyStops(network, checked(NearbyQuery, query), live),

    'GET /approach': ({ network, query, live }) =>
        approachAt(network, stopWithId(network, checked(StopQuery, query).stopId), live),

    async 'GET /stoptostop'({ network, query, rider, live }) {
        const { fromStopId, toStopId, time, mode, ...when } = checked(StopToStopQuery, query);
        const isWholeDay = Boolean(when.date ?? when.dayType);
        if (isWholeDay) {
            await rider.mustBePremium('a whole day between two stops');
        }
        const [from, to] = [fromStopId, toStopId].map(id => stopWithId(network, id));
        if (from === to) {
            throw new Refusal('bad_request', 'The two stops are the same');
        }
        const timeMs = time ? Date.parse(time) : live.nowMs;
        const scope = isWholeDay
            ? { day: askedDay(when, live.nowMs) }
            : { day: timetableDayAt(timeMs), around: { timeMs, mode } };
        return stopToStop(network, { from, to, ...scope }, live);
    }
};
