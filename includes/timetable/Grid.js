import { groupBy, range } from '../../functions/common/Lists.js';
import { dotted } from '../text/Format.js';
import { boundFor, poleName, viaAside } from '../text/LineWords.js';
import { t } from '../text/Text.js';
import { chosenDepartures } from './Weeks.js';

const SPARE_MARKS = '◆●▲■★◇○△□☆';
const SPARE_TAGS = '①②③④⑤⑥';
const LONGEST_TAG = 5;

const signKey = bus => [bus.headsign, bus.via, bus.nextStop, poleName(bus), bus.needsBooking, bus.note].join('\n');

/**
 * The footnote marks of a bus-stop timetable: none for the commonest kind of bus, and one character for each other.
 * Buses that differ in next Stop or pole always differ in mark, and the legend then says how.
 */
export function markDepartures(departures) {
    const kinds = [...groupBy(departures, signKey).values()].sort((a, b) => b.length - a.length);
    const hasSeveralPoles = kinds.some(([bus]) => poleName(bus) !== poleName(kinds[0][0]));
    const hasOtherRoad = bus =>
        kinds.some(([other]) => other.headsign === bus.headsign && other.nextStop !== bus.nextStop);
    const marks = new Map();
    const taken = new Set();
    const legend = kinds.map((buses, rank) => {
        const [bus] = buses;
        const isUsualEnd = bus.headsign === kinds[0][0].headsign;
        const letters = [
            ...((isUsualEnd ? bus.via : bus.headsign) ?? '').replace(/[\s\d()（）]/g, ''),
            ...SPARE_MARKS,
            String(rank)
        ];
        const mark = rank === 0 ? '' : letters.find(letter => !taken.has(letter));
        taken.add(mark);
        buses.forEach(each => marks.set(each, mark));
        const text = dotted(
            boundFor(bus.headsign) + viaAside(bus.via),
            hasOtherRoad(bus) && bus.nextStop && t('timetable.nextStop', { name: bus.nextStop }),
            hasSeveralPoles && poleName(bus),
            bus.needsBooking && t('bus.needsBooking'),
            bus.note
        );
        return { mark, text };
    });
    return { markOf: bus => marks.get(bus), legend };
}

/**
 * `{line, text}` for each of several lines, to tell them apart inside a cell: the text is the line's number, or a
 * circled digit if that is long or missing. `tagOf(bus)` gives that of the line that a bus is listed under.
 */
export function tagLines(weeks, choice, day) {
    const lines = weeks.length > 1 ? weeks.map(week => week.line) : [];
    const fits = ({ shortName }) =>
        shortName && shortName.length <= LONGEST_TAG && lines.filter(line => line.shortName === shortName).length === 1;
    const tags = lines.map((line, at) => ({ line, text: fits(line) ? line.shortName : SPARE_TAGS[at] }));
    const wayOf = bus => `${bus.lineId} ${bus.direction}`;
    const ways = lines.map((_, at) => new Set(chosenDepartures(weeks[at], choice, day).map(wayOf)));
    return { tags, tagOf: bus => tags[ways.findIndex(own => own.has(wayOf(bus)))] };
}

/** Rows for every hour from the first bus to the last, so that a gap shows. A busy hour takes several. */
export function hourRows(departures, busesPerRow) {
    const byHour = groupBy(departures, bus => Math.floor(bus.minute / 60));
    const hours = [...byHour.keys()];
    return range(Math.min(...hours), Math.max(...hours) + 1).flatMap(hour => {
        const buses = byHour.get(hour) ?? [];
        return range(0, Math.ceil(buses.length / busesPerRow) || 1).map(row => ({
            hour,
            opensHour: row === 0,
            buses: buses.slice(row * busesPerRow, (row + 1) * busesPerRow)
        }));
    });
}
