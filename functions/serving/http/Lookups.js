import { nextDayOfType, timetableDayAt } from '../../common/Days.js';
import { dayOfDate } from '../../common/Time.js';
import { findTrip } from '../../network/TripIds.js';
import { findStop } from '../stops/StopLookup.js';
import { found } from './Refusals.js';

export const stopWithId = (network, id) => found(findStop(network, id), 'stop');
export const tripWithId = (network, id) => found(findTrip(network, id), 'trip');

export const optionalPosition = ({ lat, lon }) => (lat === undefined || lon === undefined ? undefined : { lat, lon });

export function askedDay({ date, dayType }, nowMs) {
    const today = timetableDayAt(nowMs);
    return date ? dayOfDate(date) : dayType ? nextDayOfType(dayType, today) : today;
}
