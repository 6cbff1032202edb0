import { WALK } from '../../../common/Limits.js';
import { DEFAULT_PREFERENCES } from '../../../common/RouteChoices.js';
import { paceFor } from '../model/Pace.js';
import { WalksBySide } from './WalksBySide.js';

const USUAL_PACE = paceFor(DEFAULT_PREFERENCES);
const usualWalks = network => new WalksBySide(network, USUAL_PACE);

function takeAllWalks({ network, pace, maxTransferMeters }, { arrived, ready }, pole, limit) {
    const { walkStarts, walkPole, walkMeters } = network;
    const { transferMinutes } = pace;
    const arrival = arrived.best[pole];
    for (let walk = walkStarts[pole], end = walkStarts[pole + 1]; walk < end; walk++) {
        const time = arrival + transferMinutes[walkMeters[walk]];
        // A pole's walks are stored shortest first.
        if (time > limit || walkMeters[walk] > maxTransferMeters) {
            return;
        }
        if (time < ready.best[walkPole[walk]]) {
            ready.improve(walkPole[walk], time);
        }
    }
}

/**
 * The half of a RAPTOR round that walks: from where buses have just `arrived`, to be `ready` at other poles. The
 * `limits` are the latest times of use to a rider who needs one more bus, and two.
 */
export function walkOn(query, times, distances, limits) {
    const { network, pace, maxTransferMeters, prunings } = query;
    const { best, marked, markedCount } = times.arrived;
    // Walks are compared with a neighbour's at one pace only, and a shorter limit may bar the neighbour's walk.
    const isUsual = pace === USUAL_PACE && maxTransferMeters === WALK.maxMeters;
    const bySide = prunings.neighbours && isUsual && network.derive(usualWalks);
    for (let at = 0; at < markedCount; at++) {
        const pole = marked[at];
        const limit = !distances || distances.isOneBusAway[pole] ? limits.oneBus : limits.twoBuses;
        if (best[pole] + pace.transferMinutes[0] > limit) {
            continue;
        }
        if (bySide) {
            bySide.take(times, pole, limit);
        } else {
            takeAllWalks(query, times, pole, limit);
        }
    }
}
