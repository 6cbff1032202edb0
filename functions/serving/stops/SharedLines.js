import { fold } from '../../common/Folding.js';
import { ensure } from '../../common/Lists.js';
import { linesSharingBuses } from '../../network/Copies.js';

// Numbers and names repeat all over the country, so two lines are the same only if they also run on the same roads.

/** Two operators' unrelated line 1 can well have a station and its next stop in common. */
const LEAST_COMMON_STOPS = 3;

const lineKeys = network => new Array(network.lines.length);

/** `{number, parts, name}`: a line's folded number, the numbers of which a through bus's is made, and its name. */
function keysOf(network, { index, shortName, longName }) {
    return (network.derive(lineKeys)[index] ??= {
        number: fold(shortName),
        parts: fold(shortName).split(/[/・]/),
        name: fold(longName).replace(/^.*:|線$/g, '')
    });
}

const stopsByLine = () => new Map();

const stopsOf = (network, line) =>
    ensure(network.derive(stopsByLine), line, () => {
        const calls = network.patternsOf(line).flatMap(pattern => network.callsOf(pattern));
        return new Set(calls.map(call => network.stopOfCall(call)));
    });

function shareRoads(network, lines) {
    const [fewer, more] = lines.map(line => stopsOf(network, line)).sort((a, b) => a.size - b.size);
    const common = [...fewer].filter(stop => more.has(stop)).length;
    const least = lines.every(line => line.shortName) ? Math.min(LEAST_COMMON_STOPS, more.size) : 2;
    return common >= Math.max(least, fewer.size / 2);
}

/** Whether riders know two stored lines as one, as when two operators run it together. */
export function isSameLine(network, a, b) {
    if (a.operator === b.operator) {
        return a.id === b.id;
    }
    const [keys, otherKeys] = [keysOf(network, a), keysOf(network, b)];
    const isNamedAlike = () => keys.number || keys.name === otherKeys.name || linesSharingBuses(network, a).includes(b);
    return keys.number === otherKeys.number && isNamedAlike() && shareRoads(network, [a, b]);
}

/**
 * Whether `line`'s buses belong in the timetable of the numbered line `host`: they run through under several numbers,
 * as H1-1/W1-1, or they are a partner's, whose feed gives the name without the number.
 */
export function runsAs(network, line, host) {
    if (line === host || !keysOf(network, host).number) {
        return false;
    }
    const [keys, hostKeys] = [keysOf(network, line), keysOf(network, host)];
    const isThrough = keys.parts.length > 1 && keys.parts.includes(hostKeys.number);
    if (line.operator === host.operator) {
        return isThrough;
    }
    const isPartner = !keys.number && keys.name !== '' && hostKeys.name.startsWith(keys.name);
    return (isThrough || isPartner) && shareRoads(network, [line, host]);
}
