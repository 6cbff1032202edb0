import { WALK } from '../../../common/Limits.js';
import { DEFAULT_PREFERENCES } from '../../../common/RouteChoices.js';
import { paceFor } from '../model/Pace.js';
import { WalksBySide } from './WalksBySide.js';

const USUAL_PACE = paceFor(DEFAULT_PREFERENCES);
const usualWalks = network => new WalksBySide(network, USUAL_PACE);

function takeAllWalks({ network, pace, maxTransferMeters }, { arrived, ready, distances, limits }) {
    const { walkStarts, walkPole, walkMeters } = network;
    const { transferMinutes } = pace;
    const { best, marked, markedCount } = arrived;
    const readyTimes = ready.best;
    for (let at = 0; at < markedCount; at++) {
        const pole = marked[at];
        const arrival = best[pole];
        const limit = limits[distances.busesAfter(pole)];
        for (let walk = walkStarts[pole], end = walkStarts[pole + 1]; walk < end; walk++) {
            const meters = walkMeters[walk];
            const time = arrival + transferMinutes[meters];
            // A pole's walks are stored shortest first.
            if (time > limit || meters > maxTransferMeters) {
                break;
            }
            const farPole = walkPole[walk];
            if (time < readyTimes[farPole]) {
                ready.improve(farPole, time);
            }
        }
    }
}

/** The half of a RAPTOR round that walks: from where buses have just `arrived`, to be `ready` at other poles. */
export function walkOn(query, search) {
    const { network, pace, maxTransferMeters, prunings } = query;
    // Walks are compared with a neighbour's at one pace only, and a shorter limit may bar the neighbour's walk.
    if (prunings.neighbours && pace === USUAL_PACE && maxTransferMeters === WALK.maxMeters) {
        network.derive(usualWalks).take(search);
    } else {
        takeAllWalks(query, search);
    }
}
