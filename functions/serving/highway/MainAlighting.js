import { minBy, sumOf } from '../../common/Lists.js';
import { coachAreas } from './Areas.js';

const STATION_METERS = 300;
const TERMINAL_NAME = /(?<!の)駅(?!入口)|バスタ|ターミナル/;

/** How busy a place is. At a station, coaches often have a stop of their own beside that of the town's buses. */
function callsAround(network, call) {
    const { starts } = network.poleCalls;
    const poles = network.poleIndex.within(network.polePosition(network.callPole[call]), STATION_METERS);
    return sumOf(poles, ({ index }) => starts[index + 1] - starts[index]);
}

/**
 * Of a coach's calls in an area, the one that a rider means by the area's name: the town's own station, or else the
 * last station or terminal, or else the busiest stop. The first may be on the outskirts, and the last a depot.
 */
export function mainAlighting(network, calls) {
    const town = network
        .derive(coachAreas)
        .ofCall(calls[0])
        .shown.name.replace(/[市町村]$/, '');
    const nameAt = call => network.stopName(network.stopOfCall(call));
    const busiestOf = some => minBy(some.toReversed(), call => -callsAround(network, call));
    return (
        busiestOf(calls.filter(call => nameAt(call).includes(`${town}駅`))) ??
        calls.findLast(call => TERMINAL_NAME.test(nameAt(call))) ??
        busiestOf(calls)
    );
}
