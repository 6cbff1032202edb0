import { metersApart } from '../common/Geo.js';
import { sumOf } from '../common/Lists.js';
import { ALIGHT, BOARD } from '../network/CallFlags.js';
import { airportAt } from '../places/Airports.js';

// Feeds do not mark coaches, so these distances tell them from town buses.
const NONSTOP_METERS = 20_000;
const HINTED_NONSTOP_METERS = 7000;
const LIMITED_STOP_SPACING_METERS = 1500;

/** Whether most stops along the way are only for picking up, or only for setting down. */
function hasClosedDoors(calls) {
    const onTheWay = calls.slice(1, -1);
    return onTheWay.filter(call => !(call.flags & BOARD && call.flags & ALIGHT)).length > onTheWay.length / 2;
}

function kindOfVariant({ route, calls }) {
    const hops = calls.slice(1).map((call, at) => metersApart(calls[at].pole, call.pole));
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
