// A trip's id is its edition and its index there, so it holds for as long as that edition is in service.

export function tripIdOf(network, trip) {
    const edition = network.editionOfPattern(network.tripPattern[trip]);
    return `${edition.key}-${trip - edition.tripStart}`;
}

/** An extra bus has the id of the trip whose pattern it borrows, with its own after it. */
export const tripIdOfRun = (network, { trip, extra }) => tripIdOf(network, trip) + (extra ? `x${extra}` : '');

export function findTrip(network, tripId) {
    const [, key, index] = /^([\w-]+)-(\d+)(?:x\w+)?$/.exec(tripId) ?? [];
    const edition = network.editions.find(each => each.key === key);
    const trip = edition?.tripStart + Number(index);
    return trip < edition?.tripEnd ? trip : undefined;
}
