import protobuf from 'protobufjs';

import { readChecksum } from './Checksums.js';
import { readOutline } from './Outline.js';
import { readRows, Row } from './Rows.js';
import { decode, fieldNumbers, readSmall, TRIP, TYPES } from './Schema.js';

const TRIP_FIELDS = fieldNumbers(TYPES.TripDescriptor);

/** The bytes of `schedule_relationship: SKIPPED` in a row. */
const SKIPPED_BYTES = Buffer.from([0x28, 0x01]);

/**
 * A trip update or a vehicle position, of which only the name of its trip is read until someone asks about that bus.
 * A city's feed holds thousands, and a request needs a few dozen.
 */
export class Entity {
    relationship = TRIP.SCHEDULED;
    /** Checksums of its trip_id, 0 if it has none, and of its start_date and start_time. */
    tripChecksum = 0;
    startChecksum = 0;
    /** The feed no longer lists it. */
    isDropped = false;

    #times;
    #bytes;
    #start;
    #end;
    #tripAt = -1;
    #trip = null;
    #outline = null;
    #fields = null;

    /** The entity at the reader's position. `times` is its message's `{feedMs, checkedMs}`. */
    constructor(type, reader, times) {
        this.type = type;
        this.#times = times;
        this.#bytes = reader.buf;
        this.#end = readSmall(reader) + reader.pos;
        this.#start = reader.pos;
        while (!this.hasTrip && reader.pos < this.#end) {
            const tag = readSmall(reader);
            if (tag >>> 3 === type.fields.trip.id) {
                this.#tripAt = reader.pos - this.#start;
                this.#readTripName(reader);
            } else {
                reader.skipType(tag & 7);
            }
        }
    }

    #readTripName(reader) {
        for (const end = readSmall(reader) + reader.pos; reader.pos < end;) {
            const tag = readSmall(reader);
            if (tag >>> 3 === TRIP_FIELDS.tripId) {
                this.tripChecksum = readChecksum(reader);
            } else if (tag >>> 3 === TRIP_FIELDS.scheduleRelationship) {
                this.relationship = reader.int32();
            } else if (tag >>> 3 === TRIP_FIELDS.startDate || tag >>> 3 === TRIP_FIELDS.startTime) {
                this.startChecksum ^= readChecksum(reader);
            } else {
                reader.skipType(tag & 7);
            }
        }
    }

    get hasTrip() {
        return this.#tripAt >= 0;
    }

    get tripId() {
        return this.trip.tripId;
    }

    get isCancellation() {
        return this.relationship === TRIP.CANCELED || this.relationship === TRIP.DELETED;
    }

    /** Its whole TripDescriptor. */
    get trip() {
        const type = TYPES.TripDescriptor;
        return (this.#trip ??= decode(() => type.decodeDelimited(this.#readerAt(this.#tripAt))) ?? type.create());
    }

    get outline() {
        return (this.#outline ??= readOutline(this.type, this.#readerAt(0), this.#end));
    }

    /** All its fields but its trip and timestamp. Those of a trip update include its Rows, as `stopTimeUpdate`. */
    get fields() {
        return (this.#fields ??= decode(() => this.#readFields()) ?? this.type.create());
    }

    get checkedMs() {
        return this.#times.checkedMs;
    }

    /** When it was last brought up to date: by its own timestamp, else by its feed's. */
    get updatedMs() {
        return this.outline.ownMs || this.#times.feedMs;
    }

    /** False if it surely skips no stop. Searching the bytes is far quicker than decoding them. */
    get maySkipStops() {
        return this.#ownBytes().includes(SKIPPED_BYTES);
    }

    /** Its first and its last row, or none. A damaged one is undefined. */
    get endRows() {
        const { firstRow, lastRow } = this.outline;
        return firstRow < 0 ? [] : [this.#rowAt(firstRow), this.#rowAt(lastRow)];
    }

    /** Marks it as gone from the feed, and copies its bytes so that the rest of its message can be freed. */
    drop() {
        if (!this.isDropped) {
            this.#bytes = Buffer.from(this.#ownBytes());
            [this.#start, this.#end, this.isDropped] = [0, this.#bytes.length, true];
        }
        return this;
    }

    #readFields() {
        if (this.type !== TYPES.TripUpdate) {
            return this.type.decode(this.#readerAt(0), this.#end - this.#start);
        }
        const fields = TYPES.TripUpdateRest.decode(this.#readerAt(0), this.#end - this.#start);
        fields.stopTimeUpdate = readRows(this.#readerAt(0), this.#end);
        return fields;
    }

    #readerAt(offset) {
        const reader = new protobuf.BufferReader(this.#bytes);
        reader.pos = this.#start + offset;
        return reader;
    }

    #rowAt(offset) {
        return decode(() => new Row(this.#readerAt(offset)));
    }

    #ownBytes() {
        return this.#bytes.subarray(this.#start, this.#end);
    }
}
