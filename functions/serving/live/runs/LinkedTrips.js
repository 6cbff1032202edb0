import { groupBy, unique } from '../../../common/Lists.js';

const NONE = [];

function indexLinks(network) {
    const { throughFrom, throughTo, copyTrip, copyOriginal, tripPattern } = network;
    return {
        linksInto: groupBy(throughFrom.keys(), link => throughTo[link]),
        byPattern: groupBy(unique([...throughTo, ...copyTrip, ...copyOriginal]), trip => tripPattern[trip])
    };
}

/** A pattern's trips that news of another trip can change: those published twice, and those that follow on in a block. */
export const linkedTripsOf = (network, pattern) => network.derive(indexLinks).byPattern.get(pattern) ?? NONE;

/** The runs whose bus goes on as this one. */
export function runsBefore(network, { trip, day }) {
    const { throughFrom, tripService, services, calendar } = network;
    const shiftOf = each => services[tripService[each]].dayShift;
    return (network.derive(indexLinks).linksInto.get(trip) ?? NONE)
        .map(link => ({ trip: throughFrom[link], day: day + shiftOf(throughFrom[link]) - shiftOf(trip) }))
        .filter(run => calendar.setsOutOn(tripService[run.trip], run.day));
}
