import { WALK } from '../../../common/Limits.js';
import { ensure } from '../../../common/Lists.js';
import { PACES } from '../../../common/RouteChoices.js';

const paces = new Map();

/** A rider's Pace: by metres, the `walkMinutes` on foot and the `transferMinutes` to allow between two buses. */
export const paceFor = ({ pace, transferMinutes }) =>
    ensure(paces, `${pace} ${transferMinutes}`, () => {
        const walkMinutes = new Uint8Array(WALK.maxMeters + 1).map((_, meters) => Math.ceil(meters / PACES[pace]));
        return { walkMinutes, transferMinutes: walkMinutes.map(minutes => Math.max(minutes, transferMinutes)) };
    });

/** A Pace that keeps this many more minutes in hand at each transfer. */
export const withSpareMinutes = ({ walkMinutes, transferMinutes }, spare) => ({
    walkMinutes,
    transferMinutes: transferMinutes.map(minutes => minutes + spare)
});
