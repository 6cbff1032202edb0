import { ensure } from '../../../common/Lists.js';

// A message is indexed by a checksum of each trip_id's bytes, because making thousands of strings took longer than
// all the rest. Two ids may share a checksum, so whatever is found by one is still matched by its real id.

/** FNV-1a of some bytes, cut to a size that V8 keeps as a small integer. */
function checksum(bytes, start, end) {
    let sum = 0x811c9dc5 | 0;
    for (let at = start; at < end; at++) {
        sum = Math.imul(sum ^ bytes[at], 0x01000193);
    }
    return sum & 0x3fffffff;
}

/** The checksum of the text at a protobuf reader's position, or 0 if it is empty. */
export function readChecksum(reader) {
    const length = reader.uint32();
    reader.skip(length);
    return length && checksum(reader.buf, reader.pos - length, reader.pos);
}

export function checksumOfText(text) {
    const bytes = Buffer.from(text);
    return checksum(bytes, 0, bytes.length);
}

const known = new WeakMap();

/** Returns `checksumOf(trip)`, for the trip_id of a trip of an `{edition, ids}`. */
export function tripChecksums({ edition, ids }) {
    const sums = ensure(known, ids, () => new Int32Array(ids.tripIds.length));
    return trip => (sums[trip - edition.tripStart] ||= checksumOfText(ids.tripIds[trip - edition.tripStart]));
}
