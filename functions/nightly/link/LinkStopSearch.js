import { fold } from '../../common/Folding.js';
import { packTexts } from '../../containers/TextColumn.js';
import { packKeys } from '../../search/KeyColumn.js';

/** Operators that share a Stop may each spell or read it in their own way, and a rider may know any of them. */
function namesOf(stop) {
    const names = new Set();
    const add = ({ name, reading, english }) => names.add(name).add(reading).add(english);
    add(stop);
    stop.poles.forEach(rows => rows.forEach(add));
    return [...names];
}

/** The columns by which Stops are named and found. `places` is the place index, if one is built. */
export const linkStopSearch = (stops, places) => ({
    stopNames: packTexts(stops.map(stop => stop.name)),
    stopKeys: packTexts(stops.map(stop => [stop.key, fold(stop.reading)])),
    stopSearchKeys: packKeys(stops.map(namesOf)),
    municipalities: places?.municipalities ?? [],
    stopMunicipality: Int16Array.from(stops, stop => places?.municipalityAt(stop) ?? -1)
});
