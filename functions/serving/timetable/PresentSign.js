import { isRunAssumed } from '../../network/AssumedHolidays.js';
import { BOOK_TO_ALIGHT, BOOK_TO_BOARD } from '../../network/CallFlags.js';
import { noteOf } from '../../network/Notes.js';
import { directionOf } from '../stops/Directions.js';
import { poleTowardOf } from '../stops/Poles.js';

/** What a bus's sign and its timetable's footnotes say at a call. */
export function presentSign(network, { trip, day, boardCall, alightCall }) {
    return {
        direction: directionOf(network, boardCall),
        headsign: network.text(network.callHeadsign[boardCall]),
        via: network.text(network.callVia[boardCall]),
        pole: network.poleLabelOfCall(boardCall),
        poleToward: poleTowardOf(network, boardCall),
        needsBooking: Boolean(
            network.callFlags[boardCall] & BOOK_TO_BOARD ||
            (alightCall && network.callFlags[alightCall] & BOOK_TO_ALIGHT)
        ),
        note: noteOf(network, { trip, boardCall }),
        assumedHoliday: isRunAssumed(network, { trip, day })
    };
}
