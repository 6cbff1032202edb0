import { LineStopsAnswer, StopAnswer, TimetableAnswer, WeekAnswer } from '../../functions/common/schemas/Timetables.js';
import { get } from './Requests.js';

export const timetableCalls = {
    stop: get(StopAnswer, '/stops/:stopId'),
    timetable: get(TimetableAnswer, '/timetable'),
    week: get(WeekAnswer, '/timetable/week'),
    lineStops: get(LineStopsAnswer, '/lines/:lineId/stops')
};
