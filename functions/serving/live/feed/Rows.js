import { fieldNumbers, readSmall, ROW, TYPES } from './Schema.js';

// A route search reads the rows of most of a city's buses. The generated decoder makes a string for each row and an
// object for each time, and takes twice as long as this does.

const ROWS_FIELD = fieldNumbers(TYPES.TripUpdate).stopTimeUpdate;
const ROW_FIELDS = fieldNumbers(TYPES.StopTimeUpdate);
const EVENT_FIELDS = fieldNumbers(TYPES.StopTimeEvent);

/** A 64-bit number whose fifth byte is below 16 fits in 32 bits, as any true time does. */
const readSeconds = reader => (reader.buf[reader.pos + 4] < 16 ? reader.uint32() : reader.int64().toNumber());

function checkEnd(reader, end) {
    if (reader.pos !== end) {
        throw new RangeError('a field runs past the end of its message');
    }
}

function readEvent(reader) {
    const event = { delay: null, time: null, uncertainty: null, scheduledTime: null };
    const end = readSmall(reader) + reader.pos;
    while (reader.pos < end) {
        const tag = readSmall(reader);
        if (tag >>> 3 === EVENT_FIELDS.delay) {
            event.delay = readSmall(reader) | 0;
        } else if (tag >>> 3 === EVENT_FIELDS.time) {
            event.time = readSeconds(reader);
        } else if (tag >>> 3 === EVENT_FIELDS.uncertainty) {
            event.uncertainty = reader.int32();
        } else if (tag >>> 3 === EVENT_FIELDS.scheduledTime) {
            event.scheduledTime = readSeconds(reader);
        } else {
            reader.skipType(tag & 7);
        }
    }
    checkEnd(reader, end);
    return event;
}

/** A StopTimeUpdate. A missing field is null, and its events' times are plain numbers. */
export class Row {
    stopSequence = null;
    arrival = null;
    departure = null;
    scheduleRelationship = ROW.SCHEDULED;
    stopTimeProperties = null;
    departureOccupancyStatus = null;

    #bytes;
    #stopIdStart = 0;
    #stopIdEnd = 0;

    /** The row at the reader's position. Throws if its bytes are damaged. */
    constructor(reader) {
        this.#bytes = reader.buf;
        const end = readSmall(reader) + reader.pos;
        while (reader.pos < end) {
            this.#readField(readSmall(reader), reader);
        }
        checkEnd(reader, end);
    }

    /** Empty if it has none. */
    get stopId() {
        return this.#bytes.toString('utf8', this.#stopIdStart, this.#stopIdEnd);
    }

    #readField(tag, reader) {
        const field = tag >>> 3;
        if (field === ROW_FIELDS.stopSequence) {
            this.stopSequence = readSmall(reader);
        } else if (field === ROW_FIELDS.arrival) {
            this.arrival = readEvent(reader);
        } else if (field === ROW_FIELDS.departure) {
            this.departure = readEvent(reader);
        } else if (field === ROW_FIELDS.stopId) {
            const length = readSmall(reader);
            this.#stopIdStart = reader.pos;
            this.#stopIdEnd = reader.skip(length).pos;
        } else if (field === ROW_FIELDS.scheduleRelationship) {
            this.scheduleRelationship = reader.int32();
        } else if (field === ROW_FIELDS.stopTimeProperties) {
            this.stopTimeProperties = TYPES.StopTimeProperties.decodeDelimited(reader);
        } else if (field === ROW_FIELDS.departureOccupancyStatus) {
            this.departureOccupancyStatus = reader.int32();
        } else {
            reader.skipType(tag & 7);
        }
    }
}

/** The Rows of the trip update that runs from the reader's position to `end`. */
export function readRows(reader, end) {
    const rows = [];
    while (reader.pos < end) {
        const tag = readSmall(reader);
        if (tag >>> 3 === ROWS_FIELD) {
            rows.push(new Row(reader));
        } else {
            reader.skipType(tag & 7);
        }
    }
    return rows;
}
