import { WALK } from '../../../common/Limits.js';
import { minBy } from '../../../common/Lists.js';

// A walk is packed into one number, which sorts by its lead: 6 bits of lead, 5 of minutes and 21 of far pole.
const pack = (lead, minutes, farPole) => (lead << 26) | (minutes << 21) | farPole;
const minutesOf = walk => (walk >> 21) & 31;
const farPoleOf = walk => walk & (2 ** 21 - 1);

/** The lead of a walk to somewhere that the neighbour cannot walk to at all. Such a walk is always taken. */
const ONLY_WAY = 31;

/** The pole across the road is within this walk, so few walks have a greater lead over it. */
const ACROSS_ROAD = { meters: 160, lead: 2 };

/** Sorting a pole's walks pays only after many uses, so a new process and a quiet town are spared it. */
const USES_BEFORE_SORTING = 12;

const NO_MINUTES = new Uint8Array(WALK.maxMeters + 1);

const leadOver = (neighbourMinutes, minutes) => (neighbourMinutes > 0 ? neighbourMinutes - minutes : ONLY_WAY);

/** The lead that makes up for a bus coming this many minutes after the neighbour's. A tie goes to the sooner bus. */
const leadNeeded = minutes => (minutes > 0 ? Math.min(ONLY_WAY, minutes + 1) : Math.max(-ONLY_WAY, minutes));

/** An insertion sort, greatest first. On so few numbers it beats the built-in one. */
function sortFalling(numbers, start, end) {
    for (let next = start + 1; next < end; next++) {
        const number = numbers[next];
        let at = next;
        for (; at > start && numbers[at - 1] < number; at--) {
            numbers[at] = numbers[at - 1];
        }
        numbers[at] = number;
    }
}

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
 * Many poles are reached only by turning back, well after the pole across the road. Only the walks with a great
 * lead over that pole are then taken, and they are listed first.
 */
export class WalksBySide {
    constructor(network, pace) {
        const poleCount = network.poleStop.length;
        this.network = network;
        this.pace = pace;
        /** Laid out like the network's walks, but a pole's are in two sides, each with the greatest lead first. */
        this.walks = new Int32Array(network.walkPole.length);
        /** By pole: how many more times it is to be used unsorted. */
        this.usesLeft = new Uint8Array(poleCount).fill(USES_BEFORE_SORTING);
        /** By pole: where its second side starts. */
        this.secondSide = new Int32Array(poleCount);
        this.poleAcross = new Int32Array(poleCount);
        this.poleBefore = new Int32Array(poleCount);
        this.poleAfter = new Int32Array(poleCount);
        /** For each of the three neighbours: its minutes by far pole while walks are being sorted, and otherwise 0. */
        this.neighbourMinutes = [0, 1, 2].map(() => new Uint8Array(poleCount));
    }

    /** Counts a use of a pole, and sorts its walks once it has had enough. Returns whether they are sorted. */
    sortIfBusy(pole) {
        if (this.usesLeft[pole] > 0 && --this.usesLeft[pole] === 0) {
            this.#sort(pole);
        }
        return this.usesLeft[pole] === 0;
    }

    take({ arrived, ready }, pole, limit) {
        const { walkStarts } = this.network;
        const arrival = arrived.best[pole];
        const second = this.secondSide[pole];
        const isBeaten = arrival - arrived.best[this.poleAcross[pole]] >= ACROSS_ROAD.lead;
        const lead = isBeaten ? ONLY_WAY : leadNeeded(arrival - arrived.best[this.poleBefore[pole]]);
        this.#takeSide(ready, walkStarts[pole], second, arrival, lead, limit);
        if (!isBeaten) {
            const secondLead = leadNeeded(arrival - arrived.best[this.poleAfter[pole]]);
            this.#takeSide(ready, second, walkStarts[pole + 1], arrival, secondLead, limit);
        }
    }

    #takeSide(ready, start, end, arrival, leastLead, limit) {
        const { walks } = this;
        const readyTimes = ready.best;
        const leastWalk = pack(leastLead, 0, 0);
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

    #sort(pole) {
        const { walks, neighbourMinutes } = this;
        const { callPole, walkStarts, walkPole, walkMeters } = this.network;
        const { transferMinutes } = this.pace;
        // Any two poles would give the right result. Those of its busiest pattern are the likeliest to beat it.
        const call = busiestCallAt(this.network, pole);
        const neighbours = [
            (this.poleBefore[pole] = callPole[call - 1] ?? pole),
            (this.poleAfter[pole] = callPole[call + 1] ?? pole),
            (this.poleAcross[pole] = poleAcrossFrom(this.network, pole))
        ];
        neighbours.forEach((neighbour, at) => this.#noteMinutes(neighbourMinutes[at], neighbour, transferMinutes));
        const [before, after, across] = neighbourMinutes;
        const [start, end] = [walkStarts[pole], walkStarts[pole + 1]];
        let [first, second] = [start, end];
        for (let walk = start; walk < end; walk++) {
            const farPole = walkPole[walk];
            const minutes = transferMinutes[walkMeters[walk]];
            const isOnlyWay = leadOver(across[farPole], minutes) > ACROSS_ROAD.lead;
            const overBefore = isOnlyWay ? ONLY_WAY : leadOver(before[farPole], minutes);
            const overAfter = isOnlyWay ? ONLY_WAY : leadOver(after[farPole], minutes);
            // The side of a walk is that of the neighbour over which it has the smaller lead.
            const slot = overBefore <= overAfter ? first++ : --second;
            walks[slot] = pack(Math.min(overBefore, overAfter), minutes, farPole);
        }
        neighbours.forEach((neighbour, at) => this.#noteMinutes(neighbourMinutes[at], neighbour, NO_MINUTES));
        sortFalling(walks, start, second);
        sortFalling(walks, second, end);
        this.secondSide[pole] = second;
    }

    #noteMinutes(byFarPole, pole, byMeters) {
        const { walkStarts, walkPole, walkMeters } = this.network;
        for (let walk = walkStarts[pole], end = walkStarts[pole + 1]; walk < end; walk++) {
            byFarPole[walkPole[walk]] = byMeters[walkMeters[walk]];
        }
    }
}
