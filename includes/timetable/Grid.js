import { isCalledOff } from '../../functions/common/Buses.js';
import { groupBy, range } from '../../functions/common/Lists.js';
import { minuteOfIso } from '../../functions/common/Time.js';
import { whereStatus } from '../live/BusStatus.js';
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
 * The `legend` is a `{mark, text}` for each kind, and `kindOf(bus)` is one of them.
 */
export function markDepartures(departures) {
    const kinds = [...groupBy(departures, signKey).values()].sort((a, b) => b.length - a.length);
    const hasSeveralPoles = kinds.some(([bus]) => poleName(bus) !== poleName(kinds[0][0]));
    const hasOtherRoad = bus =>
        kinds.some(([other]) => other.headsign === bus.headsign && other.nextStop !== bus.nextStop);
    const kindByBus = new Map();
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
        const text = dotted(
            boundFor(bus.headsign) + viaAside(bus.via),
            hasOtherRoad(bus) && bus.nextStop && t('timetable.nextStop', { name: bus.nextStop }),
            hasSeveralPoles && poleName(bus),
            bus.needsBooking && t('bus.needsBooking'),
            bus.note
        );
        const kind = { mark, text };
        buses.forEach(each => kindByBus.set(each, kind));
        return kind;
    });
    return { kindOf: bus => kindByBus.get(bus), legend };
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

/** What live data says of a bus, in the few letters that a cell has room for. */
export function cellStatuses(bus) {
    const forecast = bus.realtimeTime ?? bus.staleTime;
    const minutes = forecast ? minuteOfIso(forecast) - minuteOfIso(bus.scheduledTime) : 0;
    const lateness = bus.realtimeTime ? 'timetable.cell.late' : 'timetable.cell.mayBeLate';
    return [
        bus.isExtra && { tone: 'primary', label: t('bus.extra') },
        (bus.approach || isCalledOff(bus)) && whereStatus(bus),
        minutes > 0 && !isCalledOff(bus) && { tone: 'late', label: t(lateness, { minutes }) },
        (bus.newHeadsign || bus.newPole || bus.notice) && { tone: 'late', label: t('timetable.cell.notice') }
    ].filter(Boolean);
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
