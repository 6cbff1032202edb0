import { makeDirectionId } from '../../common/DirectionIds.js';
import { sortBy, unique } from '../../common/Lists.js';
import { DEPARTURE } from '../../network/CallFlags.js';
import { busiestCall, busiestFirst, runCountAt } from './Busiest.js';
import { callsAfter, nextStopOf, stopsAhead, stopsBehind } from './Courses.js';
import { nameDigestOf } from './StopLookup.js';

const LONGEST_SPUR_CALLS = 12;

/** A bus that turns off to a hospital, comes back to the same pole and goes on has the direction in which it goes on. */
function afterSpur(network, call) {
    const again = callsAfter(network, call, LONGEST_SPUR_CALLS).findLast(
        later => network.callPole[later] === network.callPole[call] && network.callFlags[later] & DEPARTURE
    );
    return again !== undefined && nextStopOf(network, again) !== stopsBehind(network, call)[0] ? again : call;
}

const inCommon = (stops, others) => stops.filter(stop => others.includes(stop));

/** One bus goes where the other came from, or they go round a loop opposite ways. */
function areOpposite(network, calls) {
    const [a, b] = calls.map(call => ({ ahead: stopsAhead(network, call), behind: stopsBehind(network, call) }));
    const shared = inCommon(a.ahead, b.ahead);
    const against = inCommon(a.ahead, b.behind).length + inCommon(a.behind, b.ahead).length;
    const along = shared.length + inCommon(a.behind, b.behind).length;
    const backSteps = shared.filter((stop, at) => b.ahead.indexOf(stop) < b.ahead.indexOf(shared[at - 1]));
    return against > along || (backSteps.length > 0 && backSteps.length >= shared.length / 2);
}

/** The two roads join again: one bus ends on the other's way, or after they part they share half of the shorter way. */
function joinUp(network, calls) {
    const [a, b] = calls.map(call => stopsAhead(network, call));
    if (a.includes(b.at(-1)) || b.includes(a.at(-1))) {
        return true;
    }
    const fork = a.findIndex((stop, at) => stop !== b[at]);
    return inCommon(a.slice(fork), b).length >= (Math.min(a.length, b.length) - fork) / 2;
}

function joinExits(network, calls, exits) {
    const groups = [];
    for (const [id, members] of busiestFirst(network, calls, call => exits.get(afterSpur(network, call)).id)) {
        const onward = members.map(call => afterSpur(network, call));
        const main = busiestCall(network, onward);
        const goesAlong = call => joinUp(network, [main, call]) && !areOpposite(network, [main, call]);
        const group = groups.find(each => each.onward.some(goesAlong));
        if (group) {
            group.calls.push(...members);
            group.onward.push(...onward);
        } else {
            groups.push({ id, main, onward, calls: members });
        }
    }
    return sortBy(groups, group => -runCountAt(network, group.calls));
}

/**
 * The ways in which a rider would say that a line's `calls` leave their Stop, busiest first. A direction is
 * `{id, aliases, stop, calls}`, where `stop` is the one that most of its buses leave for.
 */
export function groupDirections(network, calls, exits) {
    const groups = joinExits(network, calls, exits);
    const exitIdsOf = group => unique(group.calls.map(call => exits.get(call).id));
    return groups.map(group => {
        const { stop } = exits.get(group.main);
        // Buses of both directions take the road into a spur, so its id cannot stand for either alone.
        const isShared = groups.some(other => other !== group && exitIdsOf(other).includes(group.id));
        const id = makeDirectionId(group.id, isShared && nameDigestOf(network, stop));
        return { id, aliases: exitIdsOf(group).filter(alias => alias !== id), stop, calls: group.calls };
    });
}
