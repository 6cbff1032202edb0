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
    const readyTimes = ready.best;
    for (let walk = walkStarts[pole], end = walkStarts[pole + 1]; walk < end; walk++) {
        const time = arrival + transferMinutes[walkMeters[walk]];
        // A pole's walks are stored shortest first.
        if (time > limit || walkMeters[walk] > maxTransferMeters) {
            return;
        }
        if (time < readyTimes[walkPole[walk]]) {
            ready.improve(walkPole[walk], time);
        }
    }
}

/** The half of a RAPTOR round that walks: from where buses have just `arrived`, to be `ready` at other poles. */
export function walkOn(query, raptor) {
    const { network, pace, maxTransferMeters, prunings } = query;
    const { distances, limits } = raptor;
    const { best, marked, markedStart, markedEnd } = raptor.arrived;
    const leastMinutes = pace.transferMinutes[0];
    // Walks are compared with a neighbour's at one pace only, and a shorter limit may bar the neighbour's walk.
    const isUsual = pace === USUAL_PACE && maxTransferMeters === WALK.maxMeters;
    const bySide = prunings.neighbours && isUsual ? network.derive(usualWalks) : null;
    for (let at = markedStart; at < markedEnd; at++) {
        const pole = marked[at];
        const limit = limits[distances.busesAfter(pole)];
        if (best[pole] + leastMinutes > limit) {
            continue;
        }
        if (bySide?.sortIfBusy(pole)) {
            bySide.take(raptor, pole, limit);
        } else {
            takeAllWalks(query, raptor, pole, limit);
        }
    }
}
