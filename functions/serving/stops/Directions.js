import { linesAt } from './StopLines.js';

export { departureCallsAt } from './Courses.js';

const homeOf = (network, call) => linesAt(network, network.stopOfCall(call)).homes.get(call);

/** The id of the direction that a departure call is listed under. */
export const directionOf = (network, call) => homeOf(network, call).direction.id;

export const directionNameOf = (network, call) => network.stopName(homeOf(network, call).direction.stop);
