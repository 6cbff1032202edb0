import { isCalledOff } from '../../functions/common/Buses.js';
import { ensure, groupBy, range } from '../../functions/common/Lists.js';
import { minuteOfIso } from '../../functions/common/Time.js';
import { whereStatus } from '../live/BusStatus.js';
import { dotted } from '../text/Format.js';
import { boundFor, poleName, viaAside } from '../text/LineWords.js';
import { t } from '../text/Text.js';
import { chosenDepartures } from './Weeks.js';

const SPARE_MARKS = '◆●▲■★◇○△□☆';
const SPARE_TAGS = '①②③④⑤⑥';
const LONGEST_TAG = 5;

const signKey = bus =>
    `${bus.headsign} ${bus.via} ${bus.nextStop} ${bus.pole ?? bus.poleToward} ${bus.needsBooking} ${bus.note}`;

/** What a mark stands for. The road and the pole are named only where some of the `others` differ in them. */
function describeKind(bus, others) {
    const hasOtherRoad = others.some(other => other.headsign === bus.headsign && other.nextStop !== bus.nextStop);
    const hasOtherPole = others.some(other => (other.pole ?? other.poleToward) !== (bus.pole ?? bus.poleToward));
    return dotted(
        boundFor(bus.headsign) + viaAside(bus.via),
        hasOtherRoad && bus.nextStop && t('timetable.nextStop', { name: bus.nextStop }),
        hasOtherPole && poleName(bus),
        bus.needsBooking && t('bus.needsBooking'),
        bus.note
    );
}

/** A letter of whatever tells a bus from the `usual` one of its line. */
function chooseMark(bus, usual, legend) {
    const letters = ((bus.headsign === usual.headsign ? bus.via : bus.headsign) ?? '').replace(/[\s\d()（）・]/g, '');
    const ownLetters = [...letters].filter(letter => !usual.headsign.includes(letter));
    const candidates = [...ownLetters, ...letters, ...SPARE_MARKS, String(legend.length)];
    return candidates.find(letter => legend.every(({ mark }) => mark !== letter));
}

/**
 * The footnote marks of a bus-stop timetable: none for each line's commonest kind of bus, and one character for every
 * other. The `legend` is a `{tag, mark, text}` for each kind, and `kindOf(bus)` is one of them.
 */
export function markDepartures(departures, tagOf = () => undefined) {
    const kinds = [...groupBy(departures, bus => tagOf(bus)?.text + signKey(bus)).values()];
    const examples = kinds.sort((a, b) => b.length - a.length).map(([bus]) => bus);
    const legend = [];
    const kindByBus = new Map();
    for (const buses of kinds) {
        const [bus] = buses;
        const tag = tagOf(bus);
        const usual = examples.find(other => tagOf(other) === tag);
        const kind = {
            tag,
            mark: bus === usual ? '' : chooseMark(bus, usual, legend),
            text: describeKind(bus, examples)
        };
        legend.push(kind);
        buses.forEach(each => kindByBus.set(each, kind));
    }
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
    const tagsByWay = new Map();
    tags.forEach((tag, at) =>
        chosenDepartures(weeks[at], choice, day).forEach(bus => ensure(tagsByWay, wayOf(bus), () => tag))
    );
    return { tags, tagOf: bus => tagsByWay.get(wayOf(bus)) };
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

/** A button in place of so few rows would save nothing. */
const MOST_PAST_ROWS_SHOWN = 2;

/** The hour of the first bus that has not gone, which a grid opens on. It is 0 if few `rows` are over, or all. */
export function openingHour(rows, hasGone) {
    const present = rows.findIndex(row => !row.buses.every(hasGone));
    return present > MOST_PAST_ROWS_SHOWN ? rows[present].hour : 0;
}
