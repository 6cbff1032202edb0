import {
    LineStopsAnswer,
    OtherBusesAnswer,
    StopAnswer,
    TimetableAnswer,
    WeekAnswer
} from '../../functions/common/schemas/Timetables.js';
import { get } from './Requests.js';

export const timetableEndpoints = {
    stop: get(StopAnswer, '/stops/:stopId'),
    timetable: get(TimetableAnswer, '/timetable'),
    week: get(WeekAnswer, '/timetable/week'),
    otherBuses: get(OtherBusesAnswer, '/timetable/others'),
    lineStops: get(LineStopsAnswer, '/lines/:lineId/stops')
};
