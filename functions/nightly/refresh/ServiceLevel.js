import { DAY_TYPES, daysFrom, dayTypeOf } from '../../common/Days.js';
import { minBy, sumOf } from '../../common/Lists.js';
import { ownersOf, startsOf } from '../../containers/Columns.js';
import { DEPARTURE } from '../../network/CallFlags.js';
import { ServiceCalendar } from '../../network/ServiceCalendar.js';

const DAYS_BACK = 7;
const DAYS_AHEAD = 180;

/** How much service a schedule has on a day, counted in departures from its stops. */
export function serviceLevelOf({ services, tripService, patternTripCounts, patternCallCounts, callFlags }) {
    const tripPattern = ownersOf(startsOf(patternTripCounts));
    const patternDepartures = new Int32Array(patternCallCounts.length);
    ownersOf(startsOf(patternCallCounts)).forEach(
        (pattern, call) => callFlags[call] & DEPARTURE && patternDepartures[pattern]++
    );
    const departures = services.map(() => 0);
    tripService.forEach((service, trip) => (departures[service] += patternDepartures[tripPattern[trip]]));
    const calendar = new ServiceCalendar(services);
    const count = isCounted => sumOf([...departures.keys()], service => (isCounted(service) ? departures[service] : 0));
    return {
        running: day => count(service => calendar.setsOutOn(service, day)),
        /** The service that the feed itself takes away on that day, as over the New Year. */
        removed: day => count(service => services[service].removed.includes(day))
    };
}

/**
 * The day on which an edition's buses really begin. Publishers put up next month's timetable dated from today, or
 * with a row left over from an old one. It has begun once it runs half of what the busiest day has, in it or in the
 * edition that it replaces, whichever is less.
 */
export function realFirstDay({ firstDay, lastDay }, level, heldLevel, today) {
    const days = daysFrom(Math.max(firstDay, today - DAYS_BACK), DAYS_AHEAD).filter(day => day <= lastDay);
    const planned = day => Math.max(level.running(day), level.removed(day));
    // Judged on its main kind of day, because a leftover Sunday service does not mean that weekdays have begun.
    const mainDays = minBy(
        DAY_TYPES.map(type => days.filter(day => dayTypeOf(day) === type)),
        alike => -sumOf(alike, level.running)
    );
    const busiest = ({ running }) => Math.max(1, ...mainDays.map(running));
    const enough = Math.min(busiest(level), busiest(heldLevel)) / 2;
    const firstFull = mainDays.find(day => planned(day) >= enough);
    const lastThin = mainDays.findLast(day => day < firstFull) ?? -Infinity;
    const start = days.find(day => day > lastThin && planned(day) > 0);
    // Days on which neither edition runs a bus, such as the Sunday before a Monday start, are the new one's.
    const takesBusesAway = days.some(day => day >= today && day < start && heldLevel.running(day) > 0);
    return takesBusesAway ? start : firstDay;
}
