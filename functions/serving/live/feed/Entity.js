import protobuf from 'protobufjs';

import { msOfField, TRIP, TYPES } from './Schema.js';

const fieldNumbers = type => Object.fromEntries(type.fieldsArray.map(field => [field.name, field.id]));

const FIELDS = new Map([TYPES.TripUpdate, TYPES.VehiclePosition].map(type => [type, fieldNumbers(type)]));
const TRIP_FIELDS = fieldNumbers(TYPES.TripDescriptor);

/** The bytes of `schedule_relationship: SKIPPED` in a row. */
const SKIPPED_BYTES = Buffer.from([0x28, 0x01]);

/**
 * A trip update or a vehicle position, of which only the outline is read until someone asks about its bus. A city's
 * feed holds thousands, and a request needs a few dozen.
 */
export class Entity {
    tripId = '';
    relationship = TRIP.SCHEDULED;
    /** Stands for its start_date and start_time, to tell runs of one trip apart without decoding those. */
    startChecksum = 0;
    /** Its own timestamp, NaN if it has none. */
    ownMs = NaN;
    namesVehicle = false;
    /** It says something of the whole trip, such as a delay, besides its rows. */
    hasTripFields = false;
    /** The feed no longer lists it. */
    isDropped = false;

    #bytes;
    #start;
    #end;
    // Where its parts are, counted from its start.
    #tripAt = -1;
    #firstRow = -1;
    #lastRow = -1;
    #trip = null;
    #decoded = null;

    /** Reads the outline at the reader's position. `feedMs` and `checkedMs` are its message's. */
    constructor(type, reader, { feedMs, checkedMs }) {
        this.type = type;
        this.feedMs = feedMs;
        this.checkedMs = checkedMs;
        this.#bytes = reader.buf;
        this.#end = reader.uint32() + reader.pos;
        this.#start = reader.pos;
        const { trip, stopTimeUpdate, timestamp, vehicle } = FIELDS.get(type);
        while (reader.pos < this.#end) {
            const tag = reader.uint32();
            const field = tag >>> 3;
            if (field === stopTimeUpdate) {
                this.#lastRow = reader.pos - this.#start;
                this.#firstRow = this.#firstRow < 0 ? this.#lastRow : this.#firstRow;
                reader.skip(reader.uint32());
            } else if (field === trip) {
                this.#tripAt = reader.pos - this.#start;
                this.#readTripName(reader);
            } else if (field === timestamp) {
                this.ownMs = msOfField(reader.uint64());
            } else if (field === vehicle) {
                const { id, label } = TYPES.VehicleDescriptor.decode(reader, reader.uint32());
                this.namesVehicle = Boolean(id || label);
            } else {
                this.hasTripFields = true;
                reader.skipType(tag & 7);
            }
        }
    }

    #readTripName(reader) {
        for (const end = reader.uint32() + reader.pos; reader.pos < end;) {
            const tag = reader.uint32();
            if (tag >>> 3 === TRIP_FIELDS.tripId) {
                this.tripId = reader.string();
            } else if (tag >>> 3 === TRIP_FIELDS.scheduleRelationship) {
                this.relationship = reader.int32();
            } else if (tag >>> 3 === TRIP_FIELDS.startDate || tag >>> 3 === TRIP_FIELDS.startTime) {
                const length = reader.uint32();
                for (let at = reader.skip(length).pos - length; at < reader.pos; at++) {
                    this.startChecksum = (this.startChecksum * 31 + reader.buf[at]) & 0xffffff;
                }
            } else {
                reader.skipType(tag & 7);
            }
        }
    }

    get hasTrip() {
        return this.#tripAt >= 0;
    }

    /** Its whole TripDescriptor. */
    get trip() {
        return (this.#trip ??= this.#partAt(TYPES.TripDescriptor, this.#tripAt));
    }

    /** When it was last brought up to date: by its own timestamp, else by its feed's. */
    get updatedMs() {
        return this.ownMs || this.feedMs;
    }

    get isCancellation() {
        return this.relationship === TRIP.CANCELED || this.relationship === TRIP.DELETED;
    }

    /** All its fields. */
    get fields() {
        return (this.#decoded ??= decode(this.type, () => this.type.decode(this.#ownBytes())));
    }

    /** False if it surely skips no stop. Searching the bytes is far quicker than decoding them. */
    get maySkipStops() {
        return this.#ownBytes().includes(SKIPPED_BYTES);
    }

    /** Its first and its last row, or none. */
    get endRows() {
        return this.#firstRow < 0
            ? []
            : [this.#firstRow, this.#lastRow].map(at => this.#partAt(TYPES.StopTimeUpdate, at));
    }

    /** Marks it as gone from the feed, and copies its bytes so that the rest of its message can be freed. */
    drop() {
        if (!this.isDropped) {
            this.#bytes = Buffer.from(this.#ownBytes());
            [this.#start, this.#end, this.isDropped] = [0, this.#bytes.length, true];
        }
        return this;
    }

    #partAt(type, offset) {
        const reader = new protobuf.BufferReader(this.#bytes);
        reader.pos = this.#start + offset;
        return decode(type, () => type.decode(reader, reader.uint32()));
    }

    #ownBytes() {
        return this.#bytes.subarray(this.#start, this.#end);
    }
}

/** Damaged bytes read as an empty message, so that they cost only their own entity. */
export function decode(type, read) {
    try {
        return read();
    } catch {
        return type.create();
    }
}
