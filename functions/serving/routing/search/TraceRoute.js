import { createRoute } from '../model/Routes.js';
import { FORWARDS } from '../model/Directions.js';

const NO_WALK = { meters: 0, followsStreets: false };

function rideOf({ entry: { list, index, position }, leavePosition }, stayAboard) {
    return list.rideOn(index, Math.min(position, leavePosition), Math.max(position, leavePosition), stayAboard);
}

/** The Route that leads to a label which the cost search has finished with. */
export function traceRoute(query, lastLabel) {
    const { network, origin, destination } = query;
    const labels = [];
    for (let label = lastLabel; label; label = label.previous) {
        labels.push(label);
    }
    // The cost search runs against the query's direction, so for a forward query this is already the order of travel.
    const steps = query.direction === FORWARDS ? labels : labels.reverse();
    const [rides, transfers] = [[], []];
    steps.forEach((label, at) => {
        const { entry, walk } = label;
        const stayAboard = Boolean(entry && steps[at - 1]?.entry);
        if (entry) {
            rides.push(rideOf(label, stayAboard));
        } else {
            transfers.push({
                meters: network.walkMeters[walk],
                followsStreets: network.walkFollowsStreets[walk] === 1
            });
        }
        if (stayAboard) {
            transfers.push(NO_WALK);
        }
    });
    return createRoute(query, rides, [
        origin.walks.get(network.callPole[rides[0].boardCall]),
        ...transfers,
        destination.walks.get(network.callPole[rides.at(-1).alightCall])
    ]);
}
