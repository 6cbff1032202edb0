import { isNationalHoliday } from '../common/Days.js';

/** Whether a run is listed only because we assume Sunday service on a holiday that its feed does not list. */
export const isRunAssumed = (network, { trip, day }) => network.calendar.isAssumedOn(network.tripService[trip], day);

/** Whether assuming Sunday service adds or removes any bus at these calls on a timetable day. */
export function isDayAssumed(network, calls, day) {
    const { calendar, services, callPattern, patternTripStarts, tripService } = network;
    const isAssumed = service => calendar.isAssumedOn(service, day + services[service].dayShift);
    const servicesOf = pattern => tripService.subarray(patternTripStarts[pattern], patternTripStarts[pattern + 1]);
    return isNationalHoliday(day) && calls.some(call => servicesOf(callPattern[call]).some(isAssumed));
}
