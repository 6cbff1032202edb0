import { ensure, groupBy } from '../../../common/Lists.js';
import { readCode, readNumber } from '../../../gtfs/Values.js';
import { FORBIDDEN_MINUTES } from '../../../network/TransferRules.js';
import { FeedError } from '../FeedError.js';

// The values of transfer_type. 0 and 1 recommend a change and ask for no time of their own.
const [NEEDS_TIME, NOT_POSSIBLE, IN_SEAT, NOT_IN_SEAT] = [2, 3, 4, 5];

/** A row that names a station, or a trip with a frequency, stands for many pairs. */
const MOST_PAIRS = 1_000_000;

/** One side of a row: its `poles`, and the `trip` or `route` that it is limited to. Null if it names an unknown one. */
function readSide(row, side, { poles, polesByStation, routes, trips }) {
    const [stopId, routeId, tripId] = ['stop', 'route', 'trip'].map(name => row.get(`${side}_${name}_id`));
    const [trip, route] = [trips.get(tripId), routes.get(routeId)];
    if (tripId ? !trip : routeId && !route) {
        return null;
    }
    return { trip, route, poles: polesByStation.get(stopId) ?? (poles.has(stopId) ? [poles.get(stopId)] : []) };
}

function minutesOf(type, row) {
    if (type === NEEDS_TIME) {
        return Math.min(FORBIDDEN_MINUTES, Math.ceil(readNumber(row.get('min_transfer_time')) / 60));
    }
    return type === NOT_POSSIBLE ? FORBIDDEN_MINUTES : 0;
}

/** The rows of transfers.txt that concern the feed's buses, each `{type, minutes, from, to}`. */
export async function readTransfers(archive, { poles, routes, trips }) {
    const tables = { poles, routes, trips, polesByStation: groupBy(poles.values(), pole => pole.stationId) };
    const transfers = [];
    let pairs = 0;
    await archive.readIfPresent('transfers.txt', ['transfer_type'], row => {
        const type = readCode(row.get('transfer_type'), NOT_IN_SEAT);
        const minutes = minutesOf(type, row);
        const [from, to] = ['from', 'to'].map(side => readSide(row, side, tables));
        const countOf = side => (type >= IN_SEAT ? side?.trip && (side.trip.starts?.length ?? 1) : side?.poles.length);
        if (!(type >= 0 && minutes >= 0)) {
            return archive.report.leaveOut('unreadable transfer', row, row.cells.join());
        }
        if (!countOf(from) || !countOf(to)) {
            return archive.report.leaveOut('transfer of an unknown stop, bus route or trip', row, row.cells.join());
        }
        transfers.push({ type, minutes, from, to });
        pairs += countOf(from) * countOf(to);
        if (pairs > MOST_PAIRS) {
            throw new FeedError(`the feed describes more than ${MOST_PAIRS} transfers`, row);
        }
    });
    return transfers;
}

// The reference's ranking: one trip outranks two routes. Among equals, a pole's own row beats its station's.
const rankOf = side => (side.trip ? 3 : side.route ? 1 : 0);
const bySpecificity = (a, b) =>
    rankOf(b.from) + rankOf(b.to) - rankOf(a.from) - rankOf(a.to) ||
    a.from.poles.length * a.to.poles.length - b.from.poles.length * b.to.poles.length ||
    b.minutes - a.minutes;

const pairsOf = (firsts, seconds) => firsts.flatMap(first => seconds.map(second => [first, second]));

/**
 * Transfers as an edition stores them. The columns hold one rule for each pair of poles, the most specific first. A
 * group is an index into `tripGroups`, where null means any trip. `inSeat` and `notInSeat` are pairs of trips.
 */
export function packTransfers(transfers, { buses, poleIndexes }) {
    const busesByTrip = groupBy(buses.keys(), bus => buses[bus].trip);
    const busesByRoute = groupBy(buses.keys(), bus => buses[bus].trip.route);
    const busesOf = tripOrRoute => busesByTrip.get(tripOrRoute) ?? busesByRoute.get(tripOrRoute) ?? [];
    const groups = new Map([[null, 0]]);
    const groupOf = side => ensure(groups, side.trip ?? side.route ?? null, () => groups.size);
    const servedPoles = side => side.poles.flatMap(pole => poleIndexes.get(pole) ?? []);

    const rules = transfers
        .filter(({ type }) => type < IN_SEAT)
        .sort(bySpecificity)
        .flatMap(row => pairsOf(servedPoles(row.from), servedPoles(row.to)).map(poles => ({ row, poles })));
    const linkedTrips = wanted =>
        transfers.flatMap(({ type, from, to }) =>
            type === wanted ? pairsOf(busesOf(from.trip), busesOf(to.trip)) : []
        );
    return {
        fromPole: Int32Array.from(rules, ({ poles }) => poles[0]),
        toPole: Int32Array.from(rules, ({ poles }) => poles[1]),
        minutes: Uint16Array.from(rules, ({ row }) => row.minutes),
        fromGroup: Int32Array.from(rules, ({ row }) => groupOf(row.from)),
        toGroup: Int32Array.from(rules, ({ row }) => groupOf(row.to)),
        tripGroups: [...groups.keys()].map(tripOrRoute => tripOrRoute && busesOf(tripOrRoute)),
        inSeat: linkedTrips(IN_SEAT),
        notInSeat: linkedTrips(NOT_IN_SEAT)
    };
}
