import { isoOfMinute, minuteNotBefore, minuteOfIso } from '../../functions/common/Time.js';
import { busLegsOf } from './Routes.js';

const shifted = (iso, minutes = 0) => isoOfMinute(minuteOfIso(iso) + minutes);

/** How the backend is asked about a bus leg. */
export const rideKeyOf = ({ lineId, headsign, from, to, scheduledTime, passing }) => ({
    lineId,
    headsign,
    fromStopId: from.stopId,
    departAt: scheduledTime,
    toStopId: to.stopId,
    stopCount: passing.length + 1
});

function reportedLeg(leg, { bus, forecast }) {
    const times = forecast && {
        departAt: shifted(forecast.departures[0]),
        arriveAt: isoOfMinute(minuteNotBefore(Date.parse(forecast.arrivals.at(-1)))),
        passing: leg.passing.map((call, at) => ({ ...call, time: forecast.departures[at + 1] ?? call.time })),
        hasForecast: true
    };
    return { ...leg, ...bus, ...times };
}

/** A walk starts as the bus `before` it arrives. The first walk ends as the bus `after` it leaves. */
function movedWalk(walk, before, after) {
    const minutes = minuteOfIso(walk.arriveAt) - minuteOfIso(walk.departAt);
    const departAt = before ? before.arriveAt : shifted(after.departAt, -minutes);
    return { ...walk, departAt, arriveAt: shifted(departAt, minutes) };
}

/**
 * A route with the live `reports` on its bus legs, in their order, and its walks and waits moved to fit. A leg whose
 * times are forecast `hasForecast`. A wait below zero is a transfer that no longer works.
 */
export function withReports(route, reports) {
    const busLegs = busLegsOf(route);
    const reportOf = leg => reports[busLegs.indexOf(leg)];
    const waitBefore = (leg, before) => (before ? minuteOfIso(leg.departAt) - minuteOfIso(before.arriveAt) : 0);
    const legs = route.legs
        .map(leg => (reportOf(leg) ? reportedLeg(leg, reportOf(leg)) : leg))
        .map((leg, at, all) => (leg.type === 'walk' ? movedWalk(leg, all[at - 1], all[at + 1]) : leg))
        .map((leg, at, all) => (leg.type === 'bus' ? { ...leg, waitMinutes: waitBefore(leg, all[at - 1]) } : leg));
    return { ...route, legs, departAt: legs[0].departAt, arriveAt: legs.at(-1).arriveAt };
}
