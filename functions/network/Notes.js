import { unique } from '../common/Lists.js';

/** What a bus's sign adds to its destination at a call, then its timetable's footnote. Null if there is neither. */
export function noteOf(network, { trip, boardCall }) {
    const notes = unique([network.callNote[boardCall], network.tripNote[trip]]).filter(Boolean);
    return notes.map(note => network.text(note)).join('・') || null;
}
