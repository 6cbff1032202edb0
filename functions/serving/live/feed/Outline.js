import { decode, fieldNumbers, msOfField, readSmall, TYPES } from './Schema.js';

const FIELDS = new Map([TYPES.TripUpdate, TYPES.VehiclePosition].map(type => [type, fieldNumbers(type)]));

const emptyOutline = () => ({ ownMs: NaN, namesVehicle: false, hasTripFields: false, firstRow: -1, lastRow: -1 });

function outlineOf(type, reader, end) {
    const { trip, stopTimeUpdate, timestamp, vehicle } = FIELDS.get(type);
    const [outline, start] = [emptyOutline(), reader.pos];
    while (reader.pos < end) {
        const tag = readSmall(reader);
        const field = tag >>> 3;
        if (field === stopTimeUpdate) {
            outline.lastRow = reader.pos - start;
            outline.firstRow = outline.firstRow < 0 ? outline.lastRow : outline.firstRow;
            reader.skip(readSmall(reader));
        } else if (field === timestamp) {
            outline.ownMs = msOfField(reader.uint64());
        } else if (field === vehicle) {
            const { id, label } = TYPES.VehicleDescriptor.decode(reader, readSmall(reader));
            outline.namesVehicle = Boolean(id || label);
        } else {
            outline.hasTripFields ||= field !== trip;
            reader.skipType(tag & 7);
        }
    }
    return outline;
}

/**
 * What can be told of a trip update or a vehicle position without decoding its rows.
 *
 *     ownMs               its own timestamp, NaN if it has none
 *     namesVehicle        it has a vehicle's id or label
 *     hasTripFields       it says something else of the whole trip, such as a delay
 *     firstRow, lastRow   where those are, in bytes from its start; -1 if it has no rows
 */
export const readOutline = (type, reader, end) => decode(() => outlineOf(type, reader, end)) ?? emptyOutline();
