/** A coach's main boarding and alighting, with the fare between those two and not that of every pair. */
export function mainRide(ride) {
    const from = ride.boardings.find(call => call.time === ride.departAt);
    const to = ride.alightings.find(call => call.time === ride.arriveAt);
    // Each end's range covers all of its pairs, so this pair's fare is where the known ranges overlap.
    const known = [from, to].filter(call => call.fareYen !== null);
    return {
        from,
        to,
        fareYen: known.length > 0 ? Math.min(...known.map(call => call.fareYen)) : null,
        lowestFareYen: known.length > 0 ? Math.max(...known.map(call => call.lowestFareYen)) : null
    };
}

export const boardingsLeft = (ride, nowMs) => ride.boardings.filter(call => Date.parse(call.time) >= nowMs).length;

export const COACH_ORDERS = {
    byTime: ride => Date.parse(ride.departAt),
    byPrice: ride => mainRide(ride).lowestFareYen ?? Number.MAX_SAFE_INTEGER
};

/** Those that have left come last. */
export function sortCoaches(rides, order, nowMs) {
    const rankOf = COACH_ORDERS[order];
    const hasGone = ride => boardingsLeft(ride, nowMs) === 0;
    return [...rides].sort((a, b) => hasGone(a) - hasGone(b) || rankOf(a) - rankOf(b));
}
