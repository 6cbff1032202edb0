import { ensure, groupBy, range } from '../common/Lists.js';
import { DAY_MINUTES } from '../common/Time.js';
import { invert, ownersOf } from '../containers/Columns.js';
import { PointIndex } from '../containers/PointIndex.js';
import { ServiceCalendar } from './ServiceCalendar.js';
import { StoredColumns } from './StoredColumns.js';
import { textAt } from '../containers/TextColumn.js';

/**
 * The linked columns, with the indexes that are quicker to rebuild than to store. Stops, poles, patterns, calls
 * and trips are plain integers. A *run* is `{trip, day}`: a trip on the calendar day on which it sets out.
 */
export class Network extends StoredColumns {
    #derived = new Map();
    #lastDays = new Map();

    /** `loadPart(edition, name)` fetches an edition's `fares`, `shapes` or `ids`. */
    constructor(columns, { loadPart, streets }) {
        super();
        Object.assign(this, columns);
        this.loadPart = loadPart;
        this.streets = streets;
        this.calendar = new ServiceCalendar(columns.services);
        this.poleStop = ownersOf(columns.stopPoleStarts);
        this.callStop = columns.callPole.map(pole => this.poleStop[pole]);
        this.callPattern = ownersOf(columns.patternCallStarts);
        this.tripPattern = ownersOf(columns.patternTripStarts);
        this.poleCalls = invert(columns.callPole, this.poleStop.length);
        this.linePatterns = invert(columns.patternLine, columns.lines.length);
        this.poleIndex = new PointIndex(columns.poleLat, columns.poleLon);
        this.editionsByFeed = groupBy(columns.editions, edition => edition.feed.id);
    }

    /** The result of `build(network)`, worked out on first use and kept as long as this network is. */
    derive(build) {
        return this.#derived.get(build) ?? ensure(this.#derived, build, () => build(this));
    }

    /** A shared text such as a headsign, or null for the empty one. */
    text(index) {
        return index === 0 ? null : textAt(this.texts, index);
    }

    stopName(stop) {
        return textAt(this.stopNames, stop);
    }

    stopPosition(stop) {
        return { lat: this.stopLat[stop], lon: this.stopLon[stop] };
    }

    polePosition(pole) {
        return { lat: this.poleLat[pole], lon: this.poleLon[pole] };
    }

    polesOf(stop) {
        return range(this.stopPoleStarts[stop], this.stopPoleStarts[stop + 1]);
    }

    callsAtStop(stop) {
        const { starts, items } = this.poleCalls;
        return range(starts[this.stopPoleStarts[stop]], starts[this.stopPoleStarts[stop + 1]]).map(at => items[at]);
    }

    callsOf(pattern) {
        return range(this.patternCallStarts[pattern], this.patternCallStarts[pattern + 1]);
    }

    stopOfCall(call) {
        return this.callStop[call];
    }

    poleLabelOfCall(call) {
        return this.text(this.poleLabel[this.callPole[call]]);
    }

    lineOfCall(call) {
        return this.lines[this.patternLine[this.callPattern[call]]];
    }

    patternsOf(line) {
        const { starts, items } = this.linePatterns;
        return [...items.subarray(starts[line.index], starts[line.index + 1])];
    }

    editionOfPattern(pattern) {
        return this.editions[this.patternEdition[pattern]];
    }

    editionsOf(line) {
        return this.editionsByFeed.get(this.operators[line.operator].feedId);
    }

    /** Whether a line's timetable has been published for a day. Its calendar may run out before its feed does. */
    isPublished(line, day) {
        const isInFeed = this.editionsOf(line).some(edition => day >= edition.firstDay && day <= edition.lastDay);
        return isInFeed && day <= ensure(this.#lastDays, line, () => this.#lastDayOf(line));
    }

    #lastDayOf(line) {
        const { patternTripStarts, tripService, calendar } = this;
        const services = new Set();
        for (const pattern of this.patternsOf(line)) {
            for (let trip = patternTripStarts[pattern]; trip < patternTripStarts[pattern + 1]; trip++) {
                services.add(tripService[trip]);
            }
        }
        return [...services].reduce((last, service) => Math.max(last, calendar.lastDayOf(service)), -Infinity);
    }

    departureMinute(run, call) {
        return this.#minuteAt(this.departureOffsets, run, call);
    }

    arrivalMinute(run, call) {
        return this.#minuteAt(this.arrivalOffsets, run, call);
    }

    #minuteAt(offsets, { trip, day }, call) {
        const position = call - this.patternCallStarts[this.tripPattern[trip]];
        return day * DAY_MINUTES + this.tripStart[trip] + offsets[this.tripProfile[trip] + position];
    }
}

/** One small integer for a run, to key maps by. It repeats after 512 days, which is farther than anything looks. */
export const runKey = (trip, day) => trip * 512 + (day & 511);
