import { exitsOf } from './Exits.js';
import { perCall } from './PerStop.js';
import { linesAt } from './StopLines.js';

export { departureCallsAt } from './Courses.js';

/** No timetable lists a call that riders only pass by staying aboard into the next trip. Its exit stands in. */
const directionOrExitOf = (network, call) =>
    linesAt(network, network.stopOfCall(call)).homes.get(call)?.direction ?? exitsOf(network, [call]).get(call);

/** The id of the direction that a call is listed under. */
export const directionOf = perCall((network, call) => directionOrExitOf(network, call).id);

export const directionNameOf = perCall((network, call) => network.stopName(directionOrExitOf(network, call).stop));
