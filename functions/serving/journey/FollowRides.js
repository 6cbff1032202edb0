import { ALIGHT } from '../../network/CallFlags.js';
import { loadFares } from '../fares/RideFares.js';
import { linesOfCalls } from '../stops/PresentLines.js';
import { stopIdOf, stopReadingOf } from '../stops/StopLookup.js';
import { callsAfter } from '../stops/Courses.js';
import { callsOfKey, departuresOfKey, findRetimedRide, findRide } from './FindRuns.js';
import { presentPlannedRide } from './PlannedRides.js';
import { presentRideReport } from './RideReports.js';

function viewOfKeys(network, keys, { liveFeeds }) {
    const calls = keys.flatMap(key => callsOfKey(network, key));
    return liveFeeds.viewOf(network, linesOfCalls(network, calls));
}

/** The timetable and the live state of the rides that some RideKeys name. */
export async function followRides(network, { rides: keys, withPaths, orRetimed }, live) {
    const view = await viewOfKeys(network, keys, live);
    const found = keys.map(key => findRide(network, key, view) ?? (orRetimed && findRetimedRide(network, key, view)));
    const fareOf = await loadFares(network, found.filter(Boolean));
    const present = async ride => ({
        ride: { ...(await presentPlannedRide(network, ride, view, withPaths)), ...fareOf(ride) },
        report: presentRideReport(network, ride, view)
    });
    const rides = await Promise.all(found.map(ride => (ride ? present(ride) : null)));
    return { rides, alerts: view.alertsOf(rides.filter(Boolean).map(({ report }) => report.bus)) };
}

/** Where a rider can get off the run that a RunKey names, by name alone. Undefined if there is no such run. */
export async function stopsOfRun(network, key, live) {
    const view = await viewOfKeys(network, [key], live);
    const [departure] = departuresOfKey(network, key, view);
    const present = call => ({
        stopId: stopIdOf(network, network.stopOfCall(call)),
        name: network.stopName(network.stopOfCall(call)),
        reading: stopReadingOf(network, network.stopOfCall(call)),
        stopCount: call - departure.boardCall
    });
    const canAlight = call => network.callFlags[call] & ALIGHT && view.serves({ ...departure, alightCall: call });
    return departure && { stops: callsAfter(network, departure.boardCall).filter(canAlight).map(present) };
}
