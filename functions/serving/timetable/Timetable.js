import { timetableDayAt, timetableSpan } from '../../common/Days.js';
import { unique } from '../../common/Lists.js';
import { dateOfDay } from '../../common/Time.js';
import { copiesOf, matchingCall } from '../../network/Copies.js';
import { digest } from '../../storage/Digest.js';
import { nextStopOf } from '../stops/Courses.js';
import { presentLinesOf } from '../stops/PresentLines.js';
import { presentListing } from '../stops/PresentListing.js';
import { presentStop } from '../stops/PresentStop.js';
import { linesAt } from '../stops/StopLines.js';
import { liveDepartures } from './ComingBuses.js';
import { comingDays, DayTables } from './DayTables.js';
import { presentDeparture } from './PresentBoarding.js';
import { presentSign } from './PresentSign.js';
import { ServiceDays } from './ServiceDays.js';

/** The same call of the copy that is kept of a bus. Nearly every bus is published once, and this is its own call. */
const keptCallOf = (network, departure) =>
    matchingCall(network, departure.boardCall, copiesOf(network, departure)[0].trip) ?? departure.boardCall;

function tablesOf(days, directions) {
    const { network } = days;
    const nextStopName = call => network.stopName(nextStopOf(network, call));
    return new DayTables(days, {
        keyOf: departure => network.tripNote[departure.trip] * network.callPole.length + keptCallOf(network, departure),
        describe(departure) {
            const [call, keptCall] = [departure.boardCall, keptCallOf(network, departure)];
            return Object.assign(presentSign(network, departure), {
                lineId: network.lineOfCall(call).id,
                nextStop: nextStopName(call),
                listedUnder: directions.find(({ calls }) => calls.includes(call)).id,
                source: digest(network.lineOfCall(keptCall).id, nextStopName(keptCall))
            });
        }
    });
}

/**
 * One listing has all its buses. Of several, each has only those that it is the last to list, so that a Stop's lines
 * can be asked for in order, a few at a time, and added up without counting a through bus twice.
 */
function callsOf(network, stop, listings) {
    const calls = unique(listings.flatMap(listing => listing.calls));
    const { homes } = linesAt(network, stop);
    const isAtHome = call => listings.some(({ members }) => members.includes(homes.get(call).listing.line));
    return listings.length === 1 ? calls : calls.filter(isAtHome);
}

/** One day of some listings at a Stop, with today's live data. */
export async function presentDay(network, { stop, listings, day }, { liveFeeds, nowMs }) {
    const today = timetableDayAt(nowMs);
    const days = new ServiceDays(network, callsOf(network, stop, listings));
    const view = await liveFeeds.viewOf(network, day === today ? days.lines : []);
    const directions = listings.flatMap(listing => listing.directions);
    const [table] = tablesOf(days, directions).pack([day, ...comingDays(today)]).tables;
    const departures = liveDepartures(network, days.calls, timetableSpan(day), view);
    return {
        ...days.present(day),
        special: table.specialOn.includes(dateOfDay(day)),
        validOn: table.validOn.sort(),
        departures: departures.map(departure => presentDeparture(network, departure, view)),
        lines: presentLinesOf(network, days.calls)
    };
}

/** A listing's coming week and one more `day`. Its line keeps the `lineId` that was asked for, as a clip has it. */
export function presentWeek(network, { stop, listing, lineId, day }, nowMs) {
    const today = timetableDayAt(nowMs);
    const days = new ServiceDays(network, listing.calls);
    const nextDays = listing.directions.map(({ calls }) => new ServiceDays(network, calls).nextAfter(today) ?? today);
    return {
        stop: presentStop(network, stop),
        line: Object.assign(presentListing(network, listing), { id: lineId }),
        lines: presentLinesOf(network, listing.calls),
        hasAlerts: days.lines.some(line => network.editionsOf(line)[0].feed.realtime),
        hasOtherLines: linesAt(network, stop).homes.size > listing.calls.length,
        ...tablesOf(days, listing.directions).packWeek(today, [...nextDays, day])
    };
}
