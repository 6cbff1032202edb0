import * as fc from 'fast-check';

import { positionAt } from '../../dev/demo/TownMap.js';
import { gtfsTime } from '../../dev/GtfsZip.js';
import { metersApart } from '../../functions/common/Geo.js';
import { fareTables, tinyFeed } from './TinyFeed.js';

/** The days around the tests' Tuesday, which is 0, on which each service runs. */
const DAYS = { daily: [-2, -1, 0, 1, 2], monday: [-1], tuesday: [0], alternate: [-1, 1] };

const POLE_COUNT = 14;
const evenly = max => fc.noBias(fc.nat(max));
const spot = fc.tuple(evenly(7000), evenly(1500));
const sometimes = (usual, ...others) => fc.noBias(fc.constantFrom(usual, usual, usual, usual, ...others));

// Buses crowd into two spells, one of them across midnight, so that they connect and overtake.
const minuteOfDay = fc.tuple(sometimes(480, 1400, 0), evenly(90)).map(([spell, offset]) => spell + offset);

const trip = fc.record({
    start: minuteOfDay,
    pace: fc.array(evenly(9), { minLength: 6, maxLength: 6 }),
    service: sometimes('daily', 'monday', 'tuesday', 'alternate'),
    layover: sometimes(null, 0, 2, 10, 11),
    delays: sometimes(null, [4, 4], [12, 12], [0, 9], 'cancelled')
});
const call = fc.tuple(evenly(POLE_COUNT - 1), sometimes('', '', 'up', 'down'));
const line = fc.record({
    calls: fc.array(call, { minLength: 2, maxLength: 6 }),
    trips: fc.array(trip, { minLength: 1, maxLength: 4 }),
    yen: sometimes(200, 100, 500, 900)
});
// A row of transfers.txt between two calls. Each side is for every bus, or only for that call's route or trip.
const ruleSide = fc.record({
    trip: evenly(40),
    call: evenly(5),
    scope: sometimes('stop', 'route', 'route', 'trip', 'trip')
});
const transferRule = fc.record({ from: ruleSide, to: ruleSide, minutes: sometimes(Infinity, 0, 0, 10, 25) });
const end = fc.oneof(evenly(POLE_COUNT - 1), spot);

/** Rules `{from, to, minutes}` at poles where two trips meet. A side is `{pole, route, tripId}`. */
function transferRulesOf(choices, trips) {
    const sideOf = (each, pole, scope) => ({
        pole,
        route: scope === 'route' ? each.route : '',
        tripId: scope === 'trip' ? each.id : ''
    });
    return choices.map(({ from, to, minutes }) => {
        const first = trips[from.trip % trips.length];
        const { pole } = first.calls[from.call % first.calls.length];
        const meeting = trips.flatMap(each =>
            each.calls.filter(stop => metersApart(stop.pole, pole) < 700).map(stop => [each, stop.pole])
        );
        return {
            from: sideOf(first, pole, from.scope),
            to: sideOf(...meeting[to.trip % meeting.length], to.scope),
            minutes
        };
    });
}

const transferRow = ({ from, to, minutes }) => ({
    from_stop_id: from.pole.name,
    to_stop_id: to.pole.name,
    from_route_id: from.route,
    to_route_id: to.route,
    from_trip_id: from.tripId,
    to_trip_id: to.tripId,
    transfer_type: minutes === Infinity ? 3 : 2,
    min_transfer_time: minutes === Infinity ? '' : minutes * 60
});

function buildTown({ spots, lines, transfers, questions }) {
    const poles = spots.map((at, number) => ({
        name: `P${String.fromCharCode(65 + number)}`,
        at,
        ...positionAt(...at)
    }));
    const trips = [];
    for (const [number, { calls, trips: buses, yen }] of lines.entries()) {
        for (const { start, pace, layover, ...rest } of buses) {
            // A trip with a layover shares a block with the one before it, and starts where that one ends.
            const before = layover !== null && trips.at(-1);
            const stops = before ? [[poles.indexOf(before.calls.at(-1).pole), ''], ...calls.slice(1)] : calls;
            let minute = before ? before.calls.at(-1).minute + layover : start;
            const timed = stops.map(([pole, rule], at) => ({
                pole: poles[pole],
                rule,
                minute: (minute += at === 0 ? 0 : pace[at] + Number(at === 1))
            }));
            trips.push({
                ...rest,
                id: `t${trips.length + 1}`,
                route: `R${number}`,
                yen,
                block: before ? before.block : `b${trips.length}`,
                calls: timed
            });
        }
    }
    // How a delay carries into the next trip of a block is for the live data's own tests.
    const goesOn = each => trips.some(other => other !== each && other.block === each.block);
    trips.filter(each => goesOn(each) && each.delays !== 'cancelled').forEach(each => (each.delays = null));
    const served = poles.filter(pole => trips.some(each => each.calls.some(stop => stop.pole === pole)));
    const textOf = ({ route, service, block, calls }) =>
        `${route} service=${service} block=${block}: ${calls.map(({ pole, minute, rule }) => `${pole.name} ${gtfsTime(minute)} ${rule}`.trim()).join(', ')}`;
    const pointOf = choice => (Array.isArray(choice) ? positionAt(...choice) : served[choice % served.length]);
    const rules = transferRulesOf(transfers, trips);
    return {
        tables: tinyFeed(trips.map(textOf), {
            at: Object.fromEntries(poles.map(pole => [pole.name, pole.at])),
            transfers: rules.map(transferRow),
            ...fareTables(...lines.map(({ yen }, number) => `R${number} ${yen}`))
        }),
        rules,
        entities: trips.filter(each => each.delays).map(updateOf),
        runs: runsOf(trips),
        questions: questions
            .map(({ ends, ...rest }) => ({ ...rest, origin: pointOf(ends[0]), destination: pointOf(ends[1]) }))
            .filter(({ origin: from, destination: to }) => from.lat !== to.lat || from.lon !== to.lon)
    };
}

/** Tuesday's run is cancelled, or has one delay at its first stop and another from its second on. */
function updateOf({ id, delays }) {
    const descriptor = { tripId: id, startDate: '20260602' };
    const rowOf = (minutes, at) => ({ stopSequence: at + 1, departure: { delay: minutes * 60 } });
    return {
        tripUpdate:
            delays === 'cancelled'
                ? { trip: { ...descriptor, scheduleRelationship: 'CANCELED' } }
                : { trip: descriptor, vehicle: { id }, stopTimeUpdate: delays.map(rowOf) }
    };
}

function runsOf(trips) {
    const runs = trips.flatMap(each =>
        DAYS[each.service]
            .filter(day => day !== 0 || each.delays !== 'cancelled')
            .map(day => {
                const [first, later] = (day === 0 && each.delays) || [0, 0];
                const calls = each.calls.map(({ pole, rule, minute }, at) => ({
                    pole,
                    minute: day * 1440 + Math.max(each.calls[0].minute + first, at === 0 ? 0 : minute + later),
                    canBoard: rule !== 'down' && at < each.calls.length - 1,
                    canAlight: rule !== 'up'
                }));
                return { trip: each, day, calls };
            })
    );
    for (const run of runs) {
        run.onward = runs.filter(next => {
            const layover = next.trip.calls[0].minute - run.trip.calls.at(-1).minute;
            const meets =
                next.calls[0].pole === run.calls.at(-1).pole && next.calls[0].minute >= run.calls.at(-1).minute;
            return next.trip.block === run.trip.block && next.day === run.day && layover >= 0 && layover <= 10 && meets;
        });
    }
    return runs;
}

/** A small network with loops, overtaking, through-running, fares, transfer rules and live delays, both as GTFS and as plain runs. */
export const randomTown = fc
    .record({
        spots: fc.array(spot, { minLength: POLE_COUNT, maxLength: POLE_COUNT }),
        lines: fc.array(line, { minLength: 3, maxLength: 8 }),
        transfers: fc.array(transferRule, { minLength: 1, maxLength: 20, size: 'max' }),
        questions: fc.array(
            fc.record({
                ends: fc.tuple(end, end),
                minute: minuteOfDay.map(minute => minute % 1440),
                arriveBy: fc.boolean(),
                pace: sometimes('normal', 'slow', 'fast'),
                transferMinutes: sometimes(3, 10)
            }),
            { minLength: 8, maxLength: 8 }
        )
    })
    .map(buildTown);
