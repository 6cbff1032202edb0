import { groupBy, minBy, range, sortBy, sumOf } from '../../common/Lists.js';

const YEAR_DAYS = 366;

/** About how many days a service runs on while its edition is valid, counting a year at most. */
function dayCountOf({ weekdays, firstDay, lastDay, validFrom, validTo, added, removed }) {
    const [from, to] = [Math.max(firstDay, validFrom), Math.min(lastDay, validTo)];
    const daysAWeek = range(0, 7).filter(weekday => weekdays & (1 << weekday)).length;
    const weekly = daysAWeek && (Math.min(to - from + 1, YEAR_DAYS) * daysAWeek) / 7;
    const countValid = days => days.filter(day => day >= validFrom && day <= validTo).length;
    return Math.max(0, weekly - countValid(removed)) + countValid(added);
}

const knownCounts = network => ({
    days: new Float32Array(network.services.length).fill(-1),
    runs: new Float32Array(network.patternLine.length).fill(-1)
});

/** About how many runs a pattern makes in all. Counting trips would let a few festival days outweigh every weekday. */
export function runCountOf(network, pattern) {
    const { days, runs } = network.derive(knownCounts);
    if (runs[pattern] < 0) {
        runs[pattern] = 0;
        for (let trip = network.patternTripStarts[pattern]; trip < network.patternTripStarts[pattern + 1]; trip++) {
            const service = network.tripService[trip];
            if (days[service] < 0) {
                days[service] = dayCountOf(network.services[service]);
            }
            runs[pattern] += days[service];
        }
    }
    return runs[pattern];
}

export const runCountAt = (network, calls) => sumOf(calls, call => runCountOf(network, network.callPattern[call]));

export const busiestCall = (network, calls) => minBy(calls, call => -runCountOf(network, network.callPattern[call]));

/** The calls grouped by `keyOf`, as `[key, calls]` pairs with the most buses first. */
export const busiestFirst = (network, calls, keyOf) =>
    sortBy([...groupBy(calls, keyOf)], ([, members]) => -runCountAt(network, members));

/** The texts that `textIndexOf(call)` points to, that of the most buses first. */
export const commonestTexts = (network, calls, textIndexOf) =>
    busiestFirst(network, calls, textIndexOf)
        .map(([index]) => network.text(index))
        .filter(Boolean);

export const commonestHeadsigns = (network, calls) =>
    commonestTexts(network, calls, call => network.callHeadsign[call]);
