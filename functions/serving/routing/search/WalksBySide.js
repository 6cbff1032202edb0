import { minBy } from '../../../common/Lists.js';

// A walk is packed into one number, which sorts by its lead: 6 bits of lead, 5 of minutes and 21 of far pole.
const pack = (lead, minutes, farPole) => (lead << 26) | (minutes << 21) | farPole;
const leadOf = walk => walk >> 26;
const minutesOf = walk => (walk >> 21) & 31;
const farPoleOf = walk => walk & (2 ** 21 - 1);

/** The lead of a walk to somewhere that the neighbour cannot walk to at all. */
const ONLY_WAY = 31;

/** The pole across the road is within this walk, so few walks have a greater lead over it. */
const ACROSS_ROAD = { meters: 160, lead: 2 };

/** The nearest other pole, or the pole itself if none is near. A pole's first walk is the one to its own spot. */
function poleAcrossFrom({ walkStarts, walkPole, walkMeters }, pole) {
    const walk = walkStarts[pole] + 1;
    return walk < walkStarts[pole + 1] && walkMeters[walk] <= ACROSS_ROAD.meters ? walkPole[walk] : pole;
}

function busiestCallAt({ poleCalls: { starts, items }, callPattern, patternTripStarts }, pole) {
    const tripCount = pattern => patternTripStarts[pattern + 1] - patternTripStarts[pattern];
    return minBy(items.subarray(starts[pole], starts[pole + 1]), call => -tripCount(callPattern[call]));
}

/**
 * Skips the walks from a pole that are sure to be beaten by a walk from the pole before or after it on the road.
 *
 * A pole has two *sides*, one for each of those neighbours, and each walk is listed on the side that it heads for. Its
 * *lead* is by how many minutes it is shorter than the neighbour's walk to the same place. It is only worth taking if
 * that lead makes up for how much sooner a bus got to the neighbour.
 *
 * Many poles are reached only by turning back, well after the pole across the road. Both sides are then skipped.
 */
export class WalksBySide {
    constructor(network, pace) {
        const poleCount = network.poleStop.length;
        this.network = network;
        this.pace = pace;
        /** Laid out like the network's walks, but by pole: those with a great lead across the road, then its two sides. */
        this.walks = new Int32Array(network.walkPole.length);
        /** By pole: where its sides start, or -1 until a search first walks from it. */
        this.firstSide = new Int32Array(poleCount).fill(-1);
        this.secondSide = new Int32Array(poleCount);
        this.poleAcross = new Int32Array(poleCount);
        this.poleBefore = new Int32Array(poleCount);
        this.poleAfter = new Int32Array(poleCount);
        /** By far pole, while walks are being sorted. Otherwise 0. */
        this.neighbourMinutes = new Uint8Array(poleCount);
    }

    take({ arrived, ready }, pole, limit) {
        const { walkStarts } = this.network;
        const first = this.firstSide[pole] < 0 ? this.#sort(pole) : this.firstSide[pole];
        const arrival = arrived.best[pole];
        const isBeaten = arrival - arrived.best[this.poleAcross[pole]] > ACROSS_ROAD.lead;
        const second = this.secondSide[pole];
        this.#takeSide(
            ready,
            walkStarts[pole],
            isBeaten ? first : second,
            arrival,
            arrived.best[this.poleBefore[pole]],
            limit
        );
        if (!isBeaten) {
            this.#takeSide(ready, second, walkStarts[pole + 1], arrival, arrived.best[this.poleAfter[pole]], limit);
        }
    }

    #takeSide(ready, start, end, arrival, neighbourArrival, limit) {
        const { walks } = this;
        const readyTimes = ready.best;
        const leastWalk = pack(Math.max(-ONLY_WAY, Math.min(ONLY_WAY, arrival - neighbourArrival)), 0, 0);
        for (let at = start; at < end; at++) {
            const walk = walks[at];
            if (walk < leastWalk) {
                return;
            }
            const time = arrival + minutesOf(walk);
            const farPole = farPoleOf(walk);
            if (time < readyTimes[farPole] && time <= limit) {
                ready.improve(farPole, time);
            }
        }
    }

    /** Lists a pole's walks by side, the greatest lead first, and returns where its first side starts. */
    #sort(pole) {
        const { callPole, walkStarts } = this.network;
        // Any two poles would give the right result. Those of its busiest pattern are the likeliest to beat it.
        const call = busiestCallAt(this.network, pole);
        this.poleBefore[pole] = callPole[call - 1] ?? pole;
        this.poleAfter[pole] = callPole[call + 1] ?? pole;
        this.poleAcross[pole] = poleAcrossFrom(this.network, pole);
        const overBefore = this.#packWithLeads(pole, this.poleBefore[pole]);
        const overAfter = this.#packWithLeads(pole, this.poleAfter[pole]);
        const [always, before, after] = [[], [], []];
        this.#packWithLeads(pole, this.poleAcross[pole]).forEach((overAcross, at) => {
            // The side of a walk is that of the neighbour over which it has the smaller lead.
            const side = overBefore[at] <= overAfter[at] ? before : after;
            if (leadOf(overAcross) > ACROSS_ROAD.lead) {
                always.push(pack(ONLY_WAY, minutesOf(overAcross), farPoleOf(overAcross)));
            } else {
                side.push(Math.min(overBefore[at], overAfter[at]));
            }
        });
        this.firstSide[pole] = this.#store(always, walkStarts[pole]);
        this.secondSide[pole] = this.#store(before, this.firstSide[pole]);
        this.#store(after, this.secondSide[pole]);
        return this.firstSide[pole];
    }

    /** Returns where the walks end. */
    #store(walks, start) {
        const end = start + walks.length;
        this.walks.set(walks, start);
        this.walks.subarray(start, end).sort().reverse();
        return end;
    }

    /** A pole's walks, each with its lead over a neighbour. */
    #packWithLeads(pole, neighbour) {
        const { walkStarts, walkPole, walkMeters } = this.network;
        const { neighbourMinutes } = this;
        const eachWalk = (from, visit) => {
            for (let walk = walkStarts[from]; walk < walkStarts[from + 1]; walk++) {
                visit(walkPole[walk], this.pace.transferMinutes[walkMeters[walk]]);
            }
        };
        const walks = [];
        eachWalk(neighbour, (farPole, minutes) => (neighbourMinutes[farPole] = minutes));
        eachWalk(pole, (farPole, minutes) => {
            const lead = neighbourMinutes[farPole] ? neighbourMinutes[farPole] - minutes : ONLY_WAY;
            walks.push(pack(lead, minutes, farPole));
        });
        eachWalk(neighbour, farPole => (neighbourMinutes[farPole] = 0));
        return walks;
    }
}
