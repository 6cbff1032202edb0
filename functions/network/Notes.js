/** What a bus's sign adds to its destination at a call, then its timetable's footnote. Null if there is neither. */
export function noteOf(network, { trip, boardCall }) {
    const [onSign, footnote] = [network.text(network.callNote[boardCall]), network.text(network.tripNote[trip])];
    return onSign && footnote && onSign !== footnote ? `${onSign}・${footnote}` : (onSign ?? footnote);
}
