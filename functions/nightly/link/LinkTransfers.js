import { concatenate, ownersOf, startsOf } from '../../containers/Columns.js';

/** The pairs of trips that a rider stays aboard for: those of a block that meet at one Stop, unless transfers.txt says otherwise. */
function linkThroughTrips(editions, tripStarts, columns) {
    const tripPattern = ownersOf(columns.patternTripStarts);
    const poleStop = ownersOf(columns.stopPoleStarts);
    const stopAt = call => poleStop[columns.callPole[call]];
    const firstStop = trip => stopAt(columns.patternCallStarts[tripPattern[trip]]);
    const lastStop = trip => stopAt(columns.patternCallStarts[tripPattern[trip] + 1] - 1);
    const pairs = editions.flatMap(({ schedule: { throughRuns, transfers } }, at) => {
        const renumbered = list => list.map(pair => pair.map(trip => trip + tripStarts[at]));
        const overruled = new Set([...transfers.inSeat, ...transfers.notInSeat].map(String));
        const linkedOnward = new Set(transfers.inSeat.map(([from]) => from));
        const byBlock = throughRuns.filter(pair => !overruled.has(String(pair)) && !linkedOnward.has(pair[0]));
        return [
            ...renumbered(byBlock).filter(([from, to]) => lastStop(from) === firstStop(to)),
            ...renumbered(transfers.inSeat)
        ];
    });
    return {
        throughFrom: Int32Array.from(pairs, ([from]) => from),
        throughTo: Int32Array.from(pairs, ([, to]) => to)
    };
}

/** The columns `transfers`, `throughFrom` and `throughTo`, from each edition's in the network's numbering. */
export function linkTransfers(editions, { poleNumbers, tripStarts, columns }) {
    const packed = editions.map(({ schedule }) => schedule.transfers);
    const groupStarts = startsOf(packed.map(({ tripGroups }) => tripGroups.length));
    const join = (Type, name, renumber) =>
        concatenate(
            Type,
            packed.map((transfers, at) => transfers[name].map(value => renumber(value, at)))
        );
    const linkedPole = (pole, at) => poleNumbers[at][pole];
    const linkedGroup = (group, at) => group + groupStarts[at];
    return {
        transfers: {
            fromPole: join(Int32Array, 'fromPole', linkedPole),
            toPole: join(Int32Array, 'toPole', linkedPole),
            minutes: join(Uint16Array, 'minutes', minutes => minutes),
            fromGroup: join(Int32Array, 'fromGroup', linkedGroup),
            toGroup: join(Int32Array, 'toGroup', linkedGroup),
            tripGroups: packed.flatMap(({ tripGroups }, at) =>
                tripGroups.map(trips => trips && trips.map(trip => trip + tripStarts[at]))
            )
        },
        ...linkThroughTrips(editions, tripStarts, columns)
    };
}
