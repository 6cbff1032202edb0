import { readFileSync } from 'node:fs';

import protobuf from 'protobufjs';

const { root } = protobuf.parse(readFileSync(new URL('gtfs-realtime.proto', import.meta.url), 'utf8'));

/** The message types of GTFS-Realtime, by name. */
export const TYPES = root.resolveAll();

// Its enums, each from a name to its number.
export const TRIP = TYPES.TripDescriptor.Relationship;
export const ROW = TYPES.StopTimeUpdate.Relationship;
export const ACCESS = TYPES.StopTimeProperties.Access;
export const VEHICLE_STATUS = TYPES.VehiclePosition.Status;
export const WHEELCHAIR = TYPES.VehicleDescriptor.Wheelchair;
export const OCCUPANCY = TYPES.Occupancy;
export const EFFECT = TYPES.Alert.Effect;
export const SEVERITY = TYPES.Alert.Severity;

/** A field of Unix seconds in ms. NaN if it is missing, which some producers write as 0. */
export const msOfField = seconds => (typeof seconds === 'number' ? seconds : seconds?.toNumber()) * 1000 || NaN;

/** The same as `reader.uint32()`, but quicker for a number of one byte, as nearly all tags and lengths are. */
export const readSmall = reader => (reader.buf[reader.pos] < 128 ? reader.buf[reader.pos++] : reader.uint32());

/** An enum field, or null if it is missing. The decoder would read a missing one as the enum's first value. */
export const enumOf = (message, name) => (message && Object.hasOwn(message, name) ? message[name] : null);

export const fieldNumbers = type => Object.fromEntries(type.fieldsArray.map(field => [field.name, field.id]));

/** What `read()` gives, or undefined if the bytes are damaged, so that they cost only their own entity. */
export function decode(read) {
    try {
        return read();
    } catch {
        return undefined;
    }
}
