import { ensure, range, sortBy, sumOf, unique } from '../../common/Lists.js';
import { runsOnServiceDay } from '../../network/ServiceCalendar.js';
import { estimateWalks, groupBySquare } from '../poles/Crowding.js';
import { numberStops } from '../poles/GroupStops.js';
import { checkLimit } from './FeedLimits.js';

/** A Stop's busiest day is looked for among the first days of this many of its largest services. */
const SERVICES_TRIED = 10;

/** The buses at a Stop on its busiest day, from the patterns of its calls. */
function busiestDay(patterns, serviceOf) {
    const counts = new Map();
    for (const service of patterns.flatMap(pattern => pattern.buses.map(serviceOf))) {
        counts.set(service, (counts.get(service) ?? 0) + 1);
    }
    const services = sortBy([...counts.keys()], service => -counts.get(service));
    const firstDays = ({ firstDay, added }) => [...range(firstDay, firstDay + 7), ...added.slice(0, 7)];
    const busesOn = day => sumOf(services, service => (runsOnServiceDay(service, day) ? counts.get(service) : 0));
    return Math.max(...unique(services.slice(0, SERVICES_TRIED).flatMap(firstDays)).map(busesOn));
}

/** Refuses a feed whose poles stand so close together that their walks would swamp the link. */
export function checkCrowding(stops, limits) {
    stops.forEach(stop => checkLimit(limits, 'polesOfStop', stop.poles.length, { file: 'stops.txt' }));
    const squares = groupBySquare(stops.flatMap(stop => stop.poles.map(([pole]) => pole)));
    squares.forEach(poles => checkLimit(limits, 'polesInSquare', poles.length, { file: 'stops.txt' }));
    checkLimit(limits, 'walks', estimateWalks(squares), { file: 'stops.txt' });
}

/** Refuses a feed with a Stop so busy that its timetable would be a huge answer. */
export function checkBusyStops({ stops, patterns, serviceOf }, limits) {
    const stopOf = numberStops(stops);
    const patternsAt = new Map();
    for (const pattern of patterns) {
        pattern.calls.forEach(call => ensure(patternsAt, stopOf.get(call.pole), () => []).push(pattern));
    }
    for (const calling of patternsAt.values()) {
        checkLimit(limits, 'callsAtStop', calling.length);
        if (sumOf(calling, pattern => pattern.buses.length) > limits.busesAtStop) {
            checkLimit(limits, 'busesAtStop', busiestDay(calling, serviceOf));
        }
    }
}
