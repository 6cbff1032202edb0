import { timetableDayAt } from '../../common/Days.js';
import { linesOfBuses } from './Approach.js';
import { comingDays, DayTables } from './DayTables.js';
import { presentSign } from './PresentSign.js';

/** A StopPair's coming week, and its next day with a bus after that. */
export async function rideWeek(pair, nowMs) {
    const { network, calls, days } = pair;
    const describeCourse = await pair.loadDescriber();
    const lengthOf = ride => network.arrivalMinute(ride, ride.alightCall) - ride.minute;
    const describe = ride => ({
        lineId: network.lineOfCall(ride.boardCall).id,
        ...presentSign(network, ride),
        ...describeCourse(ride)
    });
    const tables = new DayTables(days, {
        describe: departure => describe(pair.toRide(departure)),
        keyOf: departure => network.tripNote[departure.trip],
        rideMinutesOf: departure => lengthOf(pair.toRide(departure))
    });
    const today = timetableDayAt(nowMs);
    const week = tables.packWeek(today, [days.nextAfter(comingDays(today).at(-1)) ?? today]);
    return { ...pair.present(), ...week, lines: linesOfBuses(network, calls, week.signs) };
}
