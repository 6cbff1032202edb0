import { metersApart } from '../../common/Geo.js';
import { sumOf } from '../../common/Lists.js';
import { ALIGHT, BOARD } from '../../network/CallFlags.js';
import { airportAt } from '../../places/Airports.js';

// Feeds do not mark coaches, so these distances tell them from town buses.
const NONSTOP_METERS = 20_000;
const HINTED_NONSTOP_METERS = 7000;
const LIMITED_STOP_SPACING_METERS = 1500;
const TOP_METERS_PER_MINUTE = 2500;

/** Whether the bus only picks up at first, or only sets down at last, over several stops. */
function hasClosedDoors(calls) {
    return calls.length > 2 && (!(calls[1].flags & ALIGHT) || !(calls.at(-2).flags & BOARD));
}

/** The distances between stops. One that no bus could cover in its time comes from a misplaced stop. */
function hopsOf({ calls, buses: [{ profile }] }) {
    return calls.slice(1).map((call, at) => {
        const meters = metersApart(calls[at].pole, call.pole);
        return meters <= (profile.arrivals[at + 1] - profile.departures[at]) * TOP_METERS_PER_MINUTE ? meters : 0;
    });
}

function kindOfVariant(variant) {
    const { route, calls } = variant;
    const hops = hopsOf(variant);
    const isHinted = /高速|ハイウェイ|夜行|都市間|リムジン/.test(route.fullName) || hasClosedDoors(calls);
    const isCoach = hops.some(meters => meters >= (isHinted ? HINTED_NONSTOP_METERS : NONSTOP_METERS));
    const isLimitedStop = sumOf(hops, meters => meters) / hops.length >= LIMITED_STOP_SPACING_METERS;
    const isForFlights = isCoach || isLimitedStop || /空港|エアポート|リムジン/.test(route.fullName);
    if (isForFlights && calls.some(call => airportAt(call.pole))) {
        return 'airport';
    }
    return isCoach ? 'highway' : 'local';
}

export function kindOfLine(variants) {
    const kinds = variants.map(kindOfVariant);
    return ['airport', 'highway'].find(kind => kinds.includes(kind)) ?? 'local';
}
