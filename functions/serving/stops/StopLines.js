import { ensure, groupBy, unique } from '../../common/Lists.js';
import { departureCallsAt, nextStopOf } from './Courses.js';
import { exitsOf } from './Exits.js';
import { groupDirections } from './GroupDirections.js';
import { compareNames } from './NameOrder.js';
import { perStop } from './PerStop.js';
import { isSameLine, runsAs } from './SharedLines.js';

// A listing is a line as riders know it at one Stop: `{line, members, calls, directions}`. Its `members` are the stored
// lines whose buses it shows, and `line` is the one of them that names it. A through bus can be in several listings.

const byNumberThenName = ({ line: a }, { line: b }) =>
    compareNames(a.shortName, b.shortName) || compareNames(a.longName, b.longName);

function listOwnLines(network, lines, callsByLine) {
    const listings = [];
    // In the order of their ids, so that the same operator names a shared line after every revision.
    for (const line of lines.toSorted((a, b) => (a.id < b.id ? -1 : 1))) {
        const same = listings.find(({ members }) => members.some(member => isSameLine(network, member, line)));
        if (same) {
            same.members.push(line);
            same.calls.push(...callsByLine.get(line));
        } else {
            listings.push({ line, members: [line], calls: [...callsByLine.get(line)] });
        }
    }
    return listings.sort(byNumberThenName);
}

/** `[call, listings]` for each call of a line: the listings that it runs as from here. */
function findHosts(network, line, calls, listings) {
    const hosts = listings.filter(({ members }) => members.some(member => runsAs(network, line, member)));
    return calls.map(call => {
        const next = nextStopOf(network, call);
        const onSameRoad = hosts.filter(host => host.calls.some(other => nextStopOf(network, other) === next));
        return [call, onSameRoad.length > 0 ? onSameRoad : hosts];
    });
}

/**
 * A Stop's `listings` in the order of their numbers, the `exits` of its calls, and by call its `homes`: the last
 * `{listing, direction}` that it is in.
 */
export const linesAt = perStop((network, stop) => {
    const calls = departureCallsAt(network, stop);
    const callsByLine = groupBy(calls, call => network.lineOfCall(call));
    const lines = [...callsByLine.keys()];
    const hostless = lines.filter(line => !lines.some(host => runsAs(network, line, host)));
    const guests = lines.filter(line => !hostless.includes(line) && hostless.some(host => runsAs(network, line, host)));
    const ownLines = lines.filter(line => !guests.includes(line));

    const listings = listOwnLines(network, ownLines, callsByLine);
    const hostsByCall = guests.flatMap(line => findHosts(network, line, callsByLine.get(line), listings));
    for (const [call, hosts] of hostsByCall) {
        for (const host of hosts) {
            host.calls.push(call);
            host.members = unique([...host.members, network.lineOfCall(call)]);
        }
    }

    const exits = exitsOf(network, calls);
    const homes = new Map();
    for (const listing of listings) {
        listing.directions = groupDirections(network, listing.calls, exits);
        for (const direction of listing.directions) {
            direction.calls.forEach(call => homes.set(call, { listing, direction }));
        }
    }
    return { listings, exits, homes };
});

function indexLines({ lines }) {
    const byId = new Map();
    lines.forEach(line => [line.id, ...line.aliases].forEach(id => ensure(byId, id, () => []).push(line)));
    return byId;
}

/** One number in two areas is two lines with one id. */
export const linesWithId = (network, id) => network.derive(indexLines).get(id) ?? [];

export const hasId = (line, id) => line.id === id || line.aliases.includes(id);

/**
 * The listing that a line's id stands for at a Stop, whether the id is today's or from an old clip. A through bus's
 * id stands for all the listings that it is in, together.
 */
export function findListing(network, stop, lineId) {
    const { listings, exits, homes } = linesAt(network, stop);
    const found = listings.filter(({ members }) => members.some(member => hasId(member, lineId)));
    if (found.length <= 1) {
        return found[0];
    }
    const [members, calls] = ['members', 'calls'].map(field => unique(found.flatMap(listing => listing[field])));
    const line = members.find(member => hasId(member, lineId));
    const directions = groupDirections(network, calls, exits).map(direction => {
        // A bus names its direction as its own listing does, which may have grouped the roads otherwise.
        const ownCalls = direction.calls.filter(call => network.lineOfCall(call) === line);
        const ids = unique([...direction.aliases, ...ownCalls.map(call => homes.get(call).direction.id)]);
        return { ...direction, aliases: ids.filter(id => id !== direction.id) };
    });
    return { line, members, calls, directions };
}
