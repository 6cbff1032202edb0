import { ALIGHT, BOARD } from '../../../network/CallFlags.js';
import { ACCESS, enumOf, OCCUPANCY, ROW, TRIP, WHEELCHAIR } from '../feed/Schema.js';
import { callsLeftOut } from './Detours.js';
import { indexesOf } from '../feed/MatchRuns.js';

export const NO_STOP = BOARD | ALIGHT;

const LONGEST_SIGN = 100;

const NO_PROPERTIES = {};

const CROWDING = {
    [OCCUPANCY.EMPTY]: 'seats',
    [OCCUPANCY.MANY_SEATS_AVAILABLE]: 'seats',
    [OCCUPANCY.FEW_SEATS_AVAILABLE]: 'fewSeats',
    [OCCUPANCY.STANDING_ROOM_ONLY]: 'standing',
    [OCCUPANCY.CRUSHED_STANDING_ROOM_ONLY]: 'crowded',
    [OCCUPANCY.FULL]: 'full',
    [OCCUPANCY.NOT_ACCEPTING_PASSENGERS]: 'closed',
    [OCCUPANCY.NOT_BOARDABLE]: 'closed'
};

const ACCESSIBLE = { [WHEELCHAIR.WHEELCHAIR_ACCESSIBLE]: true, [WHEELCHAIR.WHEELCHAIR_INACCESSIBLE]: false };

/**
 * How a run differs from its timetable, times apart. The lists go by call and have holes.
 *
 *     isCancelled, isRemoved   it does not run; a removed one is not to be shown either
 *     barred                   which of BOARD and ALIGHT are called off
 *     closed                   true where that is because the stop itself is closed
 *     headsigns, poles         a new destination, and a new pole
 *     crowding                 how full it is, or is expected to be
 *     isAccessible             whether it takes a wheelchair, if it says
 */
export const noChanges = () => ({
    isCancelled: false,
    isRemoved: false,
    barred: [],
    closed: [],
    headsigns: [],
    poles: [],
    crowding: [],
    isAccessible: undefined
});

export const isCalledOffAnywhere = changes => changes.isCancelled || changes.barred.length > 0;

export const hasChanges = changes =>
    isCalledOffAnywhere(changes) || changes.headsigns.length + changes.poles.length > 0;

function addRow(network, changes, at, row, { edition, ids }) {
    const { assignedStopId, stopHeadsign, pickupType, dropOffType } = row.stopTimeProperties ?? NO_PROPERTIES;
    const barred =
        row.scheduleRelationship === ROW.SKIPPED
            ? NO_STOP
            : (pickupType === ACCESS.NONE ? BOARD : 0) | (dropOffType === ACCESS.NONE ? ALIGHT : 0);
    if (barred) {
        changes.barred[at] = barred;
    }
    if (stopHeadsign) {
        changes.headsigns[at] = stopHeadsign.slice(0, LONGEST_SIGN);
    }
    const assigned = assignedStopId ? indexesOf(ids.stopIds, assignedStopId)[0] : undefined;
    if (assigned !== undefined) {
        changes.poles[at] = network.callPole[edition.callStart + assigned];
    }
    if (row.departureOccupancyStatus !== null) {
        changes.crowding[at] = CROWDING[row.departureOccupancyStatus];
    }
}

/** The changes in a report. Those of an entity that the feed no longer lists have been withdrawn. */
export function readChanges(network, calls, rows, report) {
    const { source, detours = [] } = report;
    const [update, vehicle] = [report.update, report.vehicle].map(entity => (entity?.isDropped ? undefined : entity));
    const relationship = update?.relationship;
    const everywhere = value => (value ? calls.map(() => value) : []);
    const changes = Object.assign(noChanges(), {
        isCancelled: Boolean((update ?? vehicle)?.isCancellation),
        isRemoved: relationship === TRIP.DELETED,
        headsigns: everywhere(update?.fields.tripProperties?.tripHeadsign.slice(0, LONGEST_SIGN)),
        crowding: everywhere(CROWDING[enumOf(vehicle?.fields, 'occupancyStatus')]),
        isAccessible:
            ACCESSIBLE[vehicle?.fields.vehicle?.wheelchairAccessible || update?.fields.vehicle?.wheelchairAccessible]
    });
    if (update) {
        rows.forEach((row, at) => addRow(network, changes, at, row, source));
    }
    const bar = at => (changes.barred[at] = NO_STOP);
    detours.forEach(detour => callsLeftOut(calls, detour).forEach(bar));
    // A replacement lists every stop that it makes.
    if (relationship === TRIP.REPLACEMENT && rows.size > 0) {
        [...calls.keys()].filter(at => !rows.has(at)).forEach(bar);
    }
    return changes;
}

/** Adds what a second copy of the bus says. Whatever either calls off is called off. */
export function mergeChanges(changes, other) {
    changes.isRemoved = changes.isCancelled ? changes.isRemoved : other.isRemoved;
    changes.isCancelled ||= other.isCancelled;
    changes.isAccessible ??= other.isAccessible;
    other.barred.forEach((flags, at) => (changes.barred[at] |= flags));
    for (const list of ['headsigns', 'poles', 'crowding']) {
        other[list].forEach((value, at) => (changes[list][at] ??= value));
    }
    return changes;
}
