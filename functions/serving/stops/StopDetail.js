import { ensure, unique } from '../../common/Lists.js';
import { busiestFirst } from './Busiest.js';
import { alightingCallsAfter } from './Courses.js';
import { compareNames } from './NameOrder.js';
import { poleOfCall, polesAt, presentPole } from './Poles.js';
import { presentListing } from './PresentListing.js';
import { presentStop } from './PresentStop.js';
import { linesAt } from './StopLines.js';
import { stopReadingOf } from './StopLookup.js';

/** A Stop with its poles and the lines that leave it, both in the order of their numbers, and the Stops that they go on to. */
export function presentStopDetail(network, stop) {
    const poles = polesAt(network, stop).toSorted((a, b) => compareNames(a.label, b.label));
    const laterStops = new Map();

    function whereItGoes({ calls }) {
        const [[pole]] = busiestFirst(network, calls, call => poleOfCall(network, call));
        const reached = calls.flatMap(call => alightingCallsAfter(network, call)).map(call => network.stopOfCall(call));
        return {
            poleIndex: poles.indexOf(pole),
            laterStops: unique(reached)
                .filter(later => later !== stop)
                .map(later => ensure(laterStops, later, () => laterStops.size))
        };
    }

    const lines = linesAt(network, stop).listings.map(listing => {
        const line = presentListing(network, listing);
        line.directions.forEach((direction, at) => Object.assign(direction, whereItGoes(listing.directions[at])));
        return line;
    });
    return {
        stop: { ...presentStop(network, stop), poles: poles.map(pole => presentPole(network, pole)) },
        lines,
        laterStops: [...laterStops.keys()].map(later => ({
            name: network.stopName(later),
            reading: stopReadingOf(network, later)
        }))
    };
}
