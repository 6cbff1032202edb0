import { groupBy, sortBy } from '../../functions/common/Lists.js';
import { filterByName, rankByName } from '../../functions/common/matching/Matcher.js';

// A row of the line picker is `{line, direction, pole}`: one way that a line leaves the Stop, and from where.
// A Stop that release 0.2.0 saved gives no `pole`.

/** The rows for a Stop's answer, pole by pole, and at each pole with the lines for one destination together. */
export function pickerRows({ stop, lines }) {
    const rows = lines.flatMap(line =>
        line.directions.map(direction => ({ line, direction, pole: stop.poles[direction.poleIndex] }))
    );
    const byPole = sortBy(rows, row => row.direction.poleIndex);
    return [...groupBy(byPole, ({ direction }) => `${direction.poleIndex} ${direction.headsigns[0]}`).values()].flat();
}

const isLineNumber = text => /^[a-z]*\d[a-z\d-]*$/i.test(text.normalize('NFKC'));
const namesOfStop = ({ name, reading }) => [name, reading];

/** The rows whose line, signs or later Stops match a filter. One that goes to a matching Stop names it as `callsAt`. */
export function filterRows(rows, laterStops, filter) {
    // Someone who types 3 means the line, and not every bus that passes a 3丁目.
    if (filter === '' || isLineNumber(filter)) {
        return filterByName(rows, filter, ({ line }) => [line.shortName, line.longName]);
    }
    const stopsOf = direction => direction.laterStops.map(index => laterStops[index]);
    const matchingStops = rankByName(laterStops, filter, namesOfStop);
    return filterByName(rows, filter, ({ line, direction }) => [
        line.shortName,
        line.longName,
        direction.name,
        ...direction.headsigns,
        ...direction.vias,
        ...stopsOf(direction).flatMap(namesOfStop)
    ]).map(row => {
        const stops = new Set(stopsOf(row.direction));
        return { ...row, callsAt: matchingStops.find(stop => stops.has(stop))?.name };
    });
}

/** The rows as a list's items: `{pole}` alone heads each pole's rows, and a row `opensGroup` if its destination is new. */
export function withHeadings(rows) {
    // Where every pole has one row and no label, a heading would only repeat its row.
    const hasHeadings = rows.some((row, at) => row.pole?.label || row.pole === rows[at - 1]?.pole);
    return rows.flatMap((row, at) => {
        const before = rows[at - 1];
        if (hasHeadings && row.pole !== before?.pole) {
            return [{ pole: row.pole }, row];
        }
        return { ...row, opensGroup: at > 0 && row.direction.headsigns[0] !== before.direction.headsigns[0] };
    });
}
