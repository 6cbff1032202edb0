import { metersApart } from '../../functions/common/Geo.js';

const walkMinutes = (a, b) => (metersApart(a, b) <= 1000 ? Math.ceil(metersApart(a, b) / 80) : Infinity);
const walkFromAny = (points, pole) => Math.min(...points.map(point => walkMinutes(point, pole)));

/** The earliest arrival with each number of buses, by trying every run at every call. It shares no code with the router. */
function earliestArrivals(runs, poles, { origin, destination }, start) {
    let ready = new Map(poles.map(pole => [pole, start + walkFromAny(origin, pole)]));
    return [1, 2, 3, 4, 5].map(() => {
        const arrived = new Map(poles.map(pole => [pole, Infinity]));
        function ride(run, isAboard) {
            for (const { pole, minute, canBoard, canAlight } of run.calls.slice(isAboard ? 1 : 0)) {
                if (isAboard && canAlight) {
                    arrived.set(pole, Math.min(arrived.get(pole), minute));
                }
                isAboard ||= canBoard && ready.get(pole) <= minute;
            }
            (isAboard ? run.onward : []).forEach(next => ride(next, true));
        }
        runs.forEach(run => ride(run, false));
        ready = new Map(
            poles.map(pole => [
                pole,
                Math.min(...poles.map(from => arrived.get(from) + Math.max(3, walkMinutes(from, pole))))
            ])
        );
        return Math.min(...poles.map(pole => arrived.get(pole) + walkFromAny(destination, pole)));
    });
}

/**
 * The best `{minute, transfers}` under the transit rules, or null. A run is `{calls, onward}`, where `onward` are the
 * runs that a rider can stay aboard for, and each end is a list of points.
 */
export function searchExhaustively(runs, poles, question) {
    const { origin, destination, minute, arriveBy } = question;
    const onFoot = Math.min(...destination.map(point => walkFromAny(origin, point)));
    const options = [{ minute: arriveBy ? minute - onFoot : minute + onFoot, transfers: 0 }];
    const departures = runs.flatMap(run => run.calls.map(call => call.minute - walkFromAny(origin, call.pole)));
    for (const start of arriveBy
        ? new Set(departures.filter(each => each >= minute - 1440 && each <= minute))
        : [minute]) {
        earliestArrivals(runs, poles, question, start).forEach((arrival, transfers) => {
            if (!arriveBy || arrival <= minute) {
                options.push({ minute: arriveBy ? start : arrival, transfers });
            }
        });
    }
    const distance = option => Math.abs(option.minute - minute);
    return (
        options
            .filter(option => distance(option) <= 1440)
            .sort((a, b) => distance(a) - distance(b) || a.transfers - b.transfers)[0] ?? null
    );
}
