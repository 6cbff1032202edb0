import { groupBy, range } from '../../functions/common/Lists.js';
import { dotted } from '../text/Format.js';
import { boundFor, viaAside } from '../text/LineWords.js';
import { t } from '../text/Text.js';

const SPARE_MARKS = '◆●▲■★◇○△□☆';
const SPARE_TAGS = '①②③④⑤⑥';
const LONGEST_TAG = 5;

const signKey = bus => [bus.headsign, bus.via, bus.direction, bus.pole, bus.needsBooking, bus.note].join('\n');

/**
 * The footnote marks of a bus-stop timetable: none for the commonest kind of bus, and one character for each other.
 * Buses that differ in direction or pole always differ in mark, and the legend then says how.
 */
export function markDepartures(departures, directionName) {
    const kinds = [...groupBy(departures, signKey).values()].sort((a, b) => b.length - a.length);
    const varies = field => kinds.some(([bus]) => bus[field] !== kinds[0][0][field]);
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
            varies('direction') && t('bus.toward', { name: directionName(bus) }),
            varies('pole') && bus.pole,
            bus.needsBooking && t('bus.needsBooking'),
            bus.note
        );
        return { mark, text };
    });
    return { markOf: bus => marks.get(bus), legend };
}

/** What tells a line apart inside a cell: its number, or a circled digit if that is long or missing. */
export function lineTags(lines) {
    const fits = ({ shortName }) =>
        shortName && shortName.length <= LONGEST_TAG && lines.filter(line => line.shortName === shortName).length === 1;
    return new Map(lines.map((line, at) => [line.id, fits(line) ? line.shortName : SPARE_TAGS[at]]));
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
