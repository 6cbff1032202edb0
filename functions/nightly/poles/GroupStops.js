import { fold } from '../../common/Folding.js';
import { METERS_PER_DEGREE, metersApart } from '../../common/Geo.js';
import { byFrequency, ensure, groupBy, range, sumOf } from '../../common/Lists.js';
import { DisjointSets } from '../../containers/DisjointSets.js';

const LONGEST_GAP_METERS = 300;

// Namesakes are sorted into squares small enough that all in one are within a gap of each other, anywhere in Japan.
const SQUARE_DEGREES = 200 / METERS_PER_DEGREE;
const SQUARES_IN_ROW = 1_000_000;
const SQUARES_IN_REACH = range(-2, 3).flatMap(row => range(-3, 4).map(column => row * SQUARES_IN_ROW + column));

/** Gaps to the next squares are measured from this many of a square's poles, which is all of them at any real Stop. */
const MOST_MEASURED = 256;

const squareOf = ({ lat, lon }) => Math.floor(lat / SQUARE_DEGREES) * SQUARES_IN_ROW + Math.floor(lon / SQUARE_DEGREES);

/** Splits namesakes into Stops: poles belong together under one station, or through gaps of at most 300 m. */
function clusterNamesakes(rows) {
    rows.sort((a, b) => a.lat - b.lat);
    const sets = new DisjointSets(rows.length);
    const stations = groupBy(rows.keys(), index => `${rows[index].edition} ${rows[index].stationId}`);
    const squares = groupBy(rows.keys(), index => squareOf(rows[index]));
    for (const members of [...stations.values(), ...squares.values()]) {
        members.forEach(index => sets.join(index, members[0]));
    }
    const measured = square => squares.get(square).slice(0, MOST_MEASURED);
    for (const square of squares.keys()) {
        for (const step of SQUARES_IN_REACH.filter(each => each > 0 && squares.has(square + each))) {
            const [own, others] = [measured(square), measured(square + step)];
            if (own.some(a => others.some(b => metersApart(rows[a], rows[b]) <= LONGEST_GAP_METERS))) {
                sets.join(own[0], others[0]);
            }
        }
    }
    return [...groupBy(rows.keys(), index => sets.find(index)).values()].map(indexes => indexes.map(at => rows[at]));
}

function stopOfRows(key, rows) {
    // Operators that share a pole each list it. Keeping one makes every search smaller.
    const poles = [...groupBy(rows, row => `${row.lat} ${row.lon} ${row.label}`).values()];
    const centre = axis => Number((sumOf(poles, ([row]) => row[axis]) / poles.length).toFixed(6));
    return {
        key,
        name: byFrequency(rows.map(row => row.name))[0],
        reading: rows.find(row => row.reading)?.reading ?? '',
        english: rows.find(row => row.english)?.english ?? '',
        lat: centre('lat'),
        lon: centre('lon'),
        poles
    };
}

/** Sorts neighbours together, 5 km square by square, so that a search stays in few cache lines. */
function mapOrder({ lat, lon }) {
    const square = Math.floor(lat * 20) * 4000 + Math.floor(lon * 20);
    return square * 10 + (Math.floor(lat * 200) % 10) + ((lon * 20) % 1);
}

/** Groups pole rows into Stops: `{key, name, reading, english, lat, lon, poles}`. A pole is the list of rows on one spot. */
export function groupStops(rows) {
    const keys = new Map();
    const namesakes = groupBy(rows, row => ensure(keys, row.name, () => fold(row.name)));
    return [...namesakes]
        .flatMap(([key, members]) => clusterNamesakes(members).map(cluster => stopOfRows(key, cluster)))
        .sort((a, b) => mapOrder(a) - mapOrder(b));
}

/** A Map from each pole row to the index of its Stop. */
export const numberStops = stops => new Map(stops.flatMap((stop, index) => stop.poles.flat().map(row => [row, index])));
