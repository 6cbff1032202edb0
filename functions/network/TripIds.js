// A trip's id is its edition and its place there, so it holds for as long as that edition is in service.

export function tripIdOf(network, trip) {
    const edition = network.editionOfPattern(network.tripPattern[trip]);
    return `${edition.key}-${trip - edition.tripStart}`;
}

export function findTrip(network, tripId) {
    const [, key, place] = /^(\w+)-(\d+)$/.exec(tripId) ?? [];
    const edition = network.editions.find(each => each.key === key);
    const trip = edition?.tripStart + Number(place);
    return trip < edition?.tripEnd ? trip : undefined;
}
