import { metersApart } from '../../functions/common/Geo.js';

// The transit rules once more, by brute force and with no code of the router's.
//
// A run is `{trip, calls, onward}`, where `onward` are the runs that a rider can stay aboard for. A way is
// `{departure, arrival, buses, walkMinutes, yen, firstMeters, transferMeters, lastMeters}`.

const SPEEDS = { slow: 60, normal: 80, fast: 100 };

const LOWER_IS_BETTER = ['arrival', 'buses', 'walkMinutes', 'yen', 'firstMeters', 'transferMeters', 'lastMeters'];

export const isAsGood = (a, b) => a.departure >= b.departure && LOWER_IS_BETTER.every(field => a[field] <= b[field]);

function walkBetween(a, b, { pace }) {
    const meters = Math.ceil(metersApart(a, b));
    return { meters, minutes: meters <= 1000 ? Math.ceil(meters / SPEEDS[pace]) : Infinity };
}

function ruleMinutes(rules, [fromRun, fromPole], [toRun, toPole]) {
    const fits = (side, { trip }, pole) =>
        side.pole === pole && ['', trip.route].includes(side.route) && ['', trip.id].includes(side.tripId);
    const count = (rule, field) => [rule.from, rule.to].filter(side => side[field]).length;
    const [rule] = rules
        .filter(({ from, to }) => fits(from, fromRun, fromPole) && fits(to, toRun, toPole))
        .sort(
            (a, b) =>
                count(b, 'tripId') - count(a, 'tripId') ||
                count(b, 'route') - count(a, 'route') ||
                b.minutes - a.minutes ||
                0
        );
    return rule?.minutes ?? 0;
}

/** Every way that no other is as good as in all respects, found by trying each run at each call. */
export function searchExhaustively({ runs, rules }, question) {
    const { origin, destination, minute, arriveBy, transferMinutes, spareMinutes = 0 } = question;
    const [earliest, latest] = arriveBy ? [minute - 1440, minute] : [minute, minute + 1440];
    const boardings = runs.flatMap(run => run.calls.flatMap((call, at) => (call.canBoard ? { run, call, at } : [])));
    const waysOff = new Map(runs.flatMap(run => run.calls.map(call => [call, []])));
    const queue = [];

    function ride(before, run, from) {
        const aboard = { ...before, run, yen: before.yen + run.trip.yen };
        for (const call of run.calls.slice(from + 1).filter(each => each.canAlight && each.minute <= latest)) {
            const way = { ...aboard, pole: call.pole, arrival: call.minute };
            if (!waysOff.get(call).some(other => isAsGood(other, way))) {
                waysOff.get(call).push(way);
                queue.push(way);
            }
        }
        run.onward.forEach(next => ride(aboard, next, 0));
    }

    for (const { run, call, at } of boardings) {
        const { meters, minutes } = walkBetween(origin, call.pole, question);
        const walks = { walkMinutes: minutes, firstMeters: meters, transferMeters: 0, lastMeters: 0 };
        if (call.minute - minutes >= earliest) {
            ride({ departure: call.minute - minutes, buses: 1, yen: 0, ...walks }, run, at);
        }
    }
    for (const way of queue) {
        for (const { run, call, at } of way.buses < 5 ? boardings : []) {
            const { meters, minutes } = walkBetween(way.pole, call.pole, question);
            const gap = call.minute - way.arrival;
            if (
                gap >= Math.max(transferMinutes, minutes) + spareMinutes &&
                gap >= ruleMinutes(rules, [way.run, way.pole], [run, call.pole])
            ) {
                const walks = {
                    walkMinutes: way.walkMinutes + minutes,
                    transferMeters: Math.max(way.transferMeters, meters)
                };
                ride({ ...way, buses: way.buses + 1, ...walks }, run, at);
            }
        }
    }

    const byBus = queue.map(({ run, pole, ...way }) => {
        const { meters, minutes } = walkBetween(pole, destination, question);
        return { ...way, arrival: way.arrival + minutes, walkMinutes: way.walkMinutes + minutes, lastMeters: meters };
    });
    const { meters, minutes } = walkBetween(origin, destination, question);
    const departure = arriveBy ? minute - minutes : minute;
    const walks = { walkMinutes: minutes, firstMeters: meters, transferMeters: 0, lastMeters: meters };
    const onFoot = { departure, arrival: departure + minutes, buses: 0, yen: 0, ...walks };
    return [onFoot, ...byBus].filter(way => way.arrival <= latest);
}
