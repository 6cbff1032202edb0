import { dayTypeOf } from '../../functions/common/Days.js';
import { calendarDayAt, dateOfDay, DAY_MINUTES, MINUTE_MS, msOfMinute } from '../../functions/common/Time.js';
import { encodeMessage } from '../RealtimeMessage.js';
import { YEAR_END_DAYS } from './StaticFeed.js';
import { coursesOf } from './Trips.js';

const DELAY_MINUTES = [0, 2, 0, 0, 5, 1, 0];
const REPORTS_FROM_MINUTES = 20;
const CANCELLED_LINE = '21';

const gtfsDate = day => dateOfDay(day).replaceAll('-', '');
const serviceOn = day => (YEAR_END_DAYS.includes(gtfsDate(day).slice(4)) ? 'holiday' : dayTypeOf(day));

function runsAround(operator, nowMs) {
    const today = calendarDayAt(nowMs);
    return coursesOf(operator).flatMap(course =>
        [today - 1, today, today + 1].flatMap(day =>
            course.trips
                .filter(trip => ['daily', serviceOn(day)].includes(trip.service))
                .map(trip => ({
                    course,
                    trip: { tripId: trip.id, startDate: gtfsDate(day) },
                    startMs: msOfMinute(day * DAY_MINUTES + trip.start),
                    delayMinutes: DELAY_MINUTES[trip.start % DELAY_MINUTES.length]
                }))
        )
    );
}

function reportsOf({ course: { calls }, trip, startMs, delayMinutes }, nowMs) {
    const minutes = (nowMs - startMs) / MINUTE_MS - delayMinutes;
    if (minutes < -REPORTS_FROM_MINUTES || minutes >= calls.at(-1).minutes) {
        return [];
    }
    const next = calls.findIndex(call => call.minutes > minutes);
    const [from, to] = [calls[Math.max(0, next - 1)], calls[next]];
    const between = axis =>
        from.pole[axis] +
        ((to.pole[axis] - from.pole[axis]) * (minutes - from.minutes)) / (to.minutes - from.minutes || 1);
    const timestamp = Math.floor(nowMs / 1000);
    return [
        {
            tripUpdate: {
                trip,
                timestamp,
                stopTimeUpdate: [{ stopSequence: next + 1, departure: { delay: delayMinutes * 60 } }]
            }
        },
        {
            vehicle: {
                trip,
                timestamp,
                currentStopSequence: next + 1,
                currentStatus: 'IN_TRANSIT_TO',
                position: { latitude: between('lat'), longitude: between('lon') }
            }
        }
    ];
}

const inJapanese = text => ({ translation: [{ language: 'ja', text }] });

/** One kind of entity (`tripUpdate`, `vehicle` or `alert`) as the operator's live feed has it at a moment. */
export function liveFeed(operator, kind, nowMs) {
    const runs = runsAround(operator, nowMs);
    const cancelled = runs.find(
        ({ course, startMs }) =>
            course.line.number === CANCELLED_LINE &&
            !course.isReturn &&
            startMs + course.calls.at(-1).minutes * MINUTE_MS > nowMs
    );
    const entities = [
        ...runs.filter(run => run !== cancelled).flatMap(run => reportsOf(run, nowMs)),
        { tripUpdate: { trip: { ...cancelled.trip, scheduleRelationship: 'CANCELED' } } },
        {
            alert: {
                informedEntity: [{ routeId: cancelled.course.id }],
                headerText: inJapanese('水族館線は一部の便を運休します'),
                descriptionText: inJapanese('車両点検のため、21系統の一部の便を運休します。ご迷惑をおかけします。')
            }
        }
    ];
    return encodeMessage(
        entities.filter(entity => entity[kind]),
        nowMs
    );
}
