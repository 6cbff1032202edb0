import { timetableSpan } from '../../common/Days.js';
import { range, sortBy, uniqueBy } from '../../common/Lists.js';
import { dateOfDay, DAY_MINUTES } from '../../common/Time.js';
import { runKey } from '../../network/Network.js';
import { loadFares } from '../fares/RideFares.js';
import { linesOfCalls, presentLinesOf } from '../stops/PresentLines.js';
import { liveDepartures } from '../timetable/ComingBuses.js';
import { departuresWithin } from '../timetable/Departures.js';
import { coachAreas, ridesOutOf } from './Areas.js';
import { presentCoach } from './PresentCoach.js';

/** `{boardCalls, alightCalls}` by pattern, for the patterns that go from one area to another. */
function callsBetween(network, from, to) {
    const { ofCall } = network.derive(coachAreas);
    const byPattern = new Map();
    for (const pattern of from.patterns) {
        const rides = ridesOutOf(network, pattern, from);
        const alightCalls = rides.alightCalls.filter(call => ofCall(call) === to);
        if (alightCalls.length > 0) {
            byPattern.set(pattern, { boardCalls: rides.boardCalls.filter(call => call < alightCalls[0]), alightCalls });
        }
    }
    return byPattern;
}

/** A run with those of its pattern's calls that it makes, which for an extra coach may be only some. */
const withCalls = (run, { boardCalls, alightCalls }, view) => ({
    ...run,
    boardCalls: boardCalls.filter(boardCall => view.serves({ ...run, boardCall })),
    alightCalls: alightCalls.filter(alightCall => view.serves({ ...run, alightCall }))
});

function firstDateServed(network, boardCalls, days) {
    const calendarSpan = day => ({ from: day * DAY_MINUTES, to: (day + 1) * DAY_MINUTES - 1 });
    const served = days.find(day => departuresWithin(network, boardCalls, calendarSpan(day)).length > 0);
    return served === undefined ? null : dateOfDay(served);
}

/**
 * The coaches that can be boarded anywhere in one area on a day, for another area. A day runs from 00:00 to 03:59
 * the next, for the airport coaches. Where there are none, the next day with one is looked for up to `lastDay`.
 */
export async function searchCoaches(network, { from, to, day, lastDay }, { liveFeeds }) {
    const byPattern = callsBetween(network, from, to);
    const boardCalls = [...byPattern.values()].flatMap(calls => calls.boardCalls);
    const lines = linesOfCalls(network, boardCalls);
    const view = await liveFeeds.viewOf(network, lines);
    const departures = liveDepartures(
        network,
        boardCalls,
        { from: day * DAY_MINUTES, to: timetableSpan(day).to },
        view
    );
    const coaches = uniqueBy(departures, run => run.extra ?? runKey(run.trip, run.day))
        .map(run => withCalls(run, byPattern.get(network.tripPattern[run.trip]), view))
        .filter(coach => coach.alightCalls.length > 0);
    const fareOf = await loadFares(network, coaches);
    const rides = coaches.map(coach => presentCoach(network, coach, { fareOf, view }));
    return {
        connected: byPattern.size > 0,
        published: lines.every(line => network.isPublished(line, day)),
        nextDate: rides.length > 0 ? null : firstDateServed(network, boardCalls, range(day + 1, lastDay + 1)),
        rides: sortBy(rides, ride => Date.parse(ride.departAt)),
        alerts: view.alertsOf(rides.flatMap(ride => ride.boardings.map(call => call.bus))),
        lines: presentLinesOf(
            network,
            coaches.map(coach => coach.boardCall)
        )
    };
}
