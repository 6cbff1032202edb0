import { range, unique, uniqueBy } from '../../functions/common/Lists.js';
import { japanClock } from '../../functions/common/Time.js';
import { calendarRow, gtfsTime, zipFeed } from '../GtfsZip.js';
import { coursesOf, SERVICES } from './Trips.js';

function fareRules(operator, { id, line, calls }) {
    if (line.fare !== undefined) {
        return line.fare === null ? [] : [{ fare_id: line.fare, route_id: id }];
    }
    const price = meters =>
        operator.isCoach ? 1000 + Math.round(meters / 6000) * 100 : 170 + Math.floor(meters / 800) * 30;
    return calls.flatMap((from, at) =>
        calls.slice(at + 1).map(to => ({
            fare_id: price(to.meters - from.meters),
            route_id: id,
            origin_id: from.pole.id,
            destination_id: to.pole.id
        }))
    );
}

function stopTimes(operator, { line, calls, trips }) {
    // A coach only picks up in the first half of its stops, and only sets down in the second.
    const isSetDown = at => operator.isCoach && at >= calls.length / 2;
    return trips.flatMap(trip =>
        calls.map((call, at) => ({
            trip_id: trip.id,
            arrival_time: gtfsTime(trip.start + call.minutes),
            departure_time: gtfsTime(trip.start + call.minutes),
            stop_id: call.pole.id,
            stop_sequence: at + 1,
            stop_headsign: line.loop && at < 3 ? calls[3].pole.name : '',
            pickup_type: isSetDown(at) ? 1 : line.needsBooking ? 2 : 0,
            drop_off_type: operator.isCoach && !isSetDown(at) ? 1 : 0
        }))
    );
}

/** The holiday timetable runs over the new year. */
export const YEAR_END_DAYS = ['0102', '0103', '1230', '1231'];

const yearEndRows = year =>
    YEAR_END_DAYS.flatMap(day =>
        ['weekday', 'saturday', 'holiday'].map(service => ({
            service_id: service,
            date: `${year}${day}`,
            exception_type: service === 'holiday' ? 1 : 2
        }))
    );

/** An operator's GTFS-JP zip, valid from last year to next. */
export function staticFeed(operator, nowMs) {
    const year = japanClock(nowMs).year();
    const [firstDate, lastDate] = [`${year - 1}0101`, `${year + 1}1231`];
    const courses = coursesOf(operator);
    const poles = uniqueBy(
        courses.flatMap(course => course.calls.map(call => call.pole)),
        pole => pole.id
    );
    const rules = courses.flatMap(course => fareRules(operator, course));
    const url = `https://${operator.id}.example/`;
    return zipFeed({
        agency: [
            { agency_id: operator.id, agency_name: operator.name, agency_url: url, agency_timezone: 'Asia/Tokyo' }
        ],
        feed_info: [
            {
                feed_publisher_name: operator.name,
                feed_publisher_url: url,
                feed_lang: 'ja',
                feed_start_date: firstDate,
                feed_end_date: lastDate
            }
        ],
        calendar: Object.entries(SERVICES).map(([service, days]) => calendarRow(service, days, firstDate, lastDate)),
        calendar_dates: range(year - 1, year + 2).flatMap(yearEndRows),
        stops: poles.map(pole => ({
            stop_id: pole.id,
            stop_name: pole.name,
            stop_lat: pole.lat,
            stop_lon: pole.lon,
            zone_id: pole.id,
            platform_code: pole.platform
        })),
        translations: poles.map(pole => ({
            table_name: 'stops',
            field_name: 'stop_name',
            language: 'ja-Hrkt',
            translation: pole.reading,
            record_id: pole.id
        })),
        routes: courses.map(({ id, line }) => ({
            route_id: id,
            agency_id: operator.id,
            route_short_name: line.number,
            route_long_name: line.name,
            route_type: 3,
            route_color: line.color
        })),
        trips: courses.flatMap(({ id, line, calls, trips }) =>
            trips.map(trip => ({
                route_id: id,
                service_id: trip.service,
                trip_id: trip.id,
                trip_headsign: calls.at(-1).pole.name,
                jp_trip_desc: line.note
            }))
        ),
        stop_times: courses.flatMap(course => stopTimes(operator, course)),
        fare_attributes: unique(rules.map(rule => rule.fare_id)).map(price => ({
            fare_id: price,
            price,
            currency_type: 'JPY',
            payment_method: 0,
            transfers: 0
        })),
        fare_rules: rules
    });
}
