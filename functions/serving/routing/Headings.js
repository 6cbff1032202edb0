import { groupBy } from '../../common/Lists.js';
import { ALIGHT, BOARD } from '../../network/CallFlags.js';

// An arrive-by search is a depart-at search in a mirror: calls are taken last to first, time runs backwards,
// and boarding and alighting change places. A heading holds everything that differs between the two.

function linkThrough(network, fromTrips, toTrips) {
    const { tripPattern, tripService, services } = network;
    const shiftOf = trip => services[tripService[trip]].dayShift;
    const links = Array.from(fromTrips, (from, at) => ({
        from,
        trip: toTrips[at],
        daysLater: shiftOf(toTrips[at]) - shiftOf(from)
    }));
    const continues = new Uint8Array(network.patternLine.length);
    links.forEach(link => (continues[tripPattern[link.from]] = 1));
    const isFed = new Uint8Array(network.patternLine.length);
    const feeders = new Map();
    for (const [pattern, into] of groupBy(links, link => tripPattern[link.trip])) {
        isFed[pattern] = 1;
        feeders.set(pattern, new Set(into.map(link => tripPattern[link.from])));
    }
    return { onwardTrips: groupBy(links, link => link.from), continues, isFed, feeders };
}

/** For each pole, the one just before it at which all its buses can be entered too, or else the pole itself. */
function findPolesBefore(network, sign, enterFlag) {
    const { callPole, callFlags, callPattern, poleStop } = network;
    const { starts, items } = network.poleCalls;
    return poleStop.map((_, pole) => {
        let shared;
        for (let at = starts[pole]; at < starts[pole + 1]; at++) {
            const [call, before] = [items[at], items[at] - sign];
            if (callFlags[call] & enterFlag) {
                const isEntry = callPattern[before] === callPattern[call] && callFlags[before] & enterFlag;
                shared = isEntry && callPole[before] === (shared ?? callPole[before]) ? callPole[before] : pole;
            }
        }
        return shared ?? pole;
    });
}

export const forwards = network => ({
    sign: 1,
    enterFlag: BOARD,
    leaveFlag: ALIGHT,
    enterOffsets: network.departureOffsets,
    leaveOffsets: network.arrivalOffsets,
    poleBefore: findPolesBefore(network, 1, BOARD),
    ...linkThrough(network, network.throughFrom, network.throughTo)
});

export const backwards = network => ({
    sign: -1,
    enterFlag: ALIGHT,
    leaveFlag: BOARD,
    enterOffsets: network.arrivalOffsets,
    leaveOffsets: network.departureOffsets,
    poleBefore: findPolesBefore(network, -1, ALIGHT),
    ...linkThrough(network, network.throughTo, network.throughFrom)
});

/** The call at which a pattern starts when it is taken with this sign. */
export const openingCall = ({ patternCallStarts }, pattern, sign) =>
    sign > 0 ? patternCallStarts[pattern] : patternCallStarts[pattern + 1] - 1;
