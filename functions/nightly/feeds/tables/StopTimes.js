import { metersApart } from '../../../common/Geo.js';
import { ensure } from '../../../common/Lists.js';
import { ALIGHT, BOARD, BOOK_TO_ALIGHT, BOOK_TO_BOARD } from '../../../network/CallFlags.js';
import { Interner } from '../../../containers/Interner.js';
import { readCode, readNumber, readSeconds } from '../../../gtfs/Values.js';
import { checkLimit } from '../FeedLimits.js';

const FILE = 'stop_times.txt';
const BLANK = -1;
const PICKUP_FLAGS = [BOARD, 0, BOARD | BOOK_TO_BOARD, BOARD];
const DROP_OFF_FLAGS = [ALIGHT, 0, ALIGHT | BOOK_TO_ALIGHT, ALIGHT];

// Rows may come in any order, so all are held until the file ends: as six small integers each, not as objects.
const ROW_WIDTH = 6;

/**
 * Reads stop_times.txt into the trips, and returns `callsOf(trip)`: its calls in order, or null if it is unusable.
 * A call is `{sequence, pole, arrival, departure, flags, headsign}`, with times in seconds after the day's midnight.
 */
export async function readStopTimes(archive, { trips, poles, bookings }) {
    const headsigns = new Interner();
    const knownTimes = new Map([['', BLANK]]);
    const secondsOf = text => ensure(knownTimes, text, () => readSeconds(text));

    function dropTrip(row, cause, example) {
        if (trips.get(row.get('trip_id'))) {
            trips.set(row.get('trip_id'), null);
        }
        archive.report.leaveOut(cause, row, example);
    }

    function readRow(row) {
        const trip = trips.get(row.get('trip_id'));
        if (!trip) {
            return trip === undefined && archive.report.leaveOut('row of an unknown trip', row, row.get('trip_id'));
        }
        const pole = poles.get(row.get('stop_id'));
        const sequence = readNumber(row.get('stop_sequence'));
        const arrival = secondsOf(row.get('arrival_time'));
        const departure = secondsOf(row.get('departure_time'));
        const flags =
            PICKUP_FLAGS[readCode(row.get('pickup_type'), 3)] + DROP_OFF_FLAGS[readCode(row.get('drop_off_type'), 3)];
        if (departure === BLANK && row.get('start_pickup_drop_off_window')) {
            dropTrip(row, 'on-demand trip without fixed times', trip.id);
        } else if (!pole) {
            archive.report.leaveOut('call at an unknown stop', row, row.get('stop_id'));
        } else if (Number.isNaN(arrival + departure)) {
            dropTrip(row, 'trip with an unreadable time', `${row.get('arrival_time')} ${row.get('departure_time')}`);
        } else if (!Number.isInteger(sequence + flags)) {
            dropTrip(row, 'trip with an unreadable stop_sequence, pickup_type or drop_off_type', row.cells.join());
        } else {
            trip.booking ??= bookings.get(row.get('pickup_booking_rule_id')) ?? null;
            trip.stopTimes.push(
                sequence,
                pole.index,
                arrival,
                departure,
                flags,
                headsigns.add(row.get('stop_headsign'))
            );
            checkLimit(archive.limits, 'callsOfTrip', trip.stopTimes.length / ROW_WIDTH, row);
            checkLimit(archive.limits, 'signs', headsigns.values.length, row);
        }
    }

    await archive.read(FILE, ['trip_id', 'stop_sequence'], readRow, row =>
        dropTrip(row, 'trip with a row that has more values than columns')
    );

    const poleList = [...poles.values()];
    return function callsOf({ id, stopTimes }) {
        const calls = [];
        for (let at = 0; at < stopTimes.length; at += ROW_WIDTH) {
            const arrival = stopTimes[at + 2];
            const departure = stopTimes[at + 3];
            calls.push({
                sequence: stopTimes[at],
                pole: poleList[stopTimes[at + 1]],
                arrival: arrival === BLANK ? departure : arrival,
                departure: departure === BLANK ? arrival : departure,
                flags: stopTimes[at + 4],
                headsign: headsigns.values[stopTimes[at + 5]]
            });
        }
        const ordered = calls
            .sort((a, b) => a.sequence - b.sequence)
            .filter((call, at) => !isRepeat(call, calls[at - 1]));
        const fault = faultOf(ordered);
        if (fault) {
            archive.report.leaveOut(fault, { file: FILE }, id);
            return null;
        }
        fillBlankTimes(ordered);
        return ordered;
    };
}

const isRepeat = (call, before) =>
    call.sequence === before?.sequence && call.pole === before.pole && call.departure === before.departure;

function faultOf(calls) {
    if (calls.length < 2) {
        return 'trip with fewer than two stops';
    }
    if (calls[0].departure === BLANK || calls.at(-1).arrival === BLANK) {
        return 'trip without a first or a last time';
    }
    if (calls.some((call, at) => call.sequence === calls[at + 1]?.sequence)) {
        return 'trip with a repeated stop_sequence';
    }
    const timed = calls.filter(call => call.departure !== BLANK);
    const runsBackwards = timed.some(
        (call, at) => call.arrival > call.departure || call.departure > timed[at + 1]?.arrival
    );
    return runsBackwards ? 'trip whose times run backwards' : null;
}

/** Spreads the time between two timed calls over the untimed ones, by distance. */
function fillBlankTimes(calls) {
    for (let from = 0, to = 1; to < calls.length; to++) {
        if (calls[to].arrival === BLANK) {
            continue;
        }
        if (to - from > 1) {
            const along = [0];
            for (let at = from; at < to; at++) {
                along.push(along.at(-1) + metersApart(calls[at].pole, calls[at + 1].pole));
            }
            const pace = (calls[to].arrival - calls[from].departure) / (along.at(-1) || 1);
            for (let at = from + 1; at < to; at++) {
                calls[at].arrival = calls[at].departure = calls[from].departure + Math.round(along[at - from] * pace);
            }
        }
        from = to;
    }
}
