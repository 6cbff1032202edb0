import { NOT_LIVE } from '../../common/Buses.js';
import { dayTypeOf, timetableDayOfMinute } from '../../common/Days.js';
import { unique } from '../../common/Lists.js';
import { isoAt, isoOfMinute, minuteAt, msOfMinute } from '../../common/Time.js';
import { tripIdOfRun } from '../../network/TripIds.js';
import { presentState } from './PresentState.js';
import { stopIdOf } from '../stops/StopLookup.js';
import { presentSign } from './PresentSign.js';

/** When a ride ends by its timetable. An extra bus has a timetable of its own. */
export function scheduledArrivalMinute(network, ride, view) {
    const extra = ride.extra && view.find(ride);
    return extra
        ? minuteAt(extra.scheduledArrivals[ride.alightCall - extra.firstCall])
        : network.arrivalMinute(ride, ride.alightCall);
}

/** An extra bus shows its own destination, and none of the footnotes of the trip that it borrows. */
function asExtraBus(bus, run) {
    const headsign = bus.newHeadsign ?? run.headsign;
    const sign = headsign && { headsign, via: null, newHeadsign: undefined };
    return Object.assign(bus, sign, { isExtra: true, note: null, assumedHoliday: false });
}

function presentAlertsOn(network, boarding, minute, view) {
    const toMs = boarding.alightCall && msOfMinute(scheduledArrivalMinute(network, boarding, view));
    const matches = view.alertsOnBoarding(boarding, { fromMs: msOfMinute(minute), toMs });
    if (matches.length === 0) {
        return null;
    }
    const own = matches.find(match => match.selector.scope === 'bus')?.alert;
    return {
        alertIds: unique(matches.map(match => match.alert.id)),
        notice: own && (own.text || own.title),
        mayNotStop: matches.some(match => match.isLikelyClosure) || undefined
    };
}

/** A run at its `boardCall`, as departures, rides and bus legs all describe it. */
export function presentBoarding(network, boarding, view) {
    const { boardCall } = boarding;
    const [run, line] = [view.find(boarding), network.lineOfCall(boardCall)];
    const minute = run
        ? minuteAt(run.scheduledDepartures[boardCall - run.firstCall])
        : network.departureMinute(boarding, boardCall);
    const checkedMs = view.checkedMsOf(line);
    // An answer can have hundreds of buses, and setting a field by name is several times as fast as merging it in.
    const bus = presentSign(network, boarding);
    bus.tripId = tripIdOfRun(network, boarding);
    bus.lineId = line.id;
    bus.scheduledTime = isoOfMinute(minute);
    bus.checkedAt = checkedMs > 0 ? isoAt(checkedMs) : undefined;
    Object.assign(
        bus,
        run ? presentState(network, run, boarding, view.nowMs) : NOT_LIVE,
        presentAlertsOn(network, boarding, minute, view)
    );
    return boarding.extra ? asExtraBus(bus, run) : bus;
}

export function presentDeparture(network, departure, view) {
    const bus = presentBoarding(network, departure, view);
    bus.stopId = stopIdOf(network, network.stopOfCall(departure.boardCall));
    bus.dayType = dayTypeOf(timetableDayOfMinute(departure.minute));
    return bus;
}
