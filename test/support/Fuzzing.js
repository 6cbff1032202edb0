import * as fc from 'fast-check';

/** Set SEED to explore other cases than the ones that every run tries. */
export const SEED = Number(process.env.SEED ?? 20260602);

/** Copies of some bytes that are cut short, or have a few bytes changed. */
export function damaged(bytes) {
    const place = fc.noBias(fc.nat(bytes.length - 1));
    const changed = fc
        .uniqueArray(fc.tuple(place, fc.integer({ min: 1, max: 255 })), {
            minLength: 1,
            maxLength: 4,
            selector: ([at]) => at
        })
        .map(flips => {
            const copy = Buffer.from(bytes);
            flips.forEach(([at, bits]) => (copy[at] ^= bits));
            return copy;
        });
    return fc.oneof(
        changed,
        place.map(length => Buffer.from(bytes.subarray(0, length)))
    );
}
