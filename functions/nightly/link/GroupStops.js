import { fold } from '../../common/Folding.js';
import { METERS_PER_DEGREE, metersApart } from '../../common/Geo.js';
import { byFrequency, ensure, groupBy, sumOf } from '../../common/Lists.js';
import { DisjointSets } from '../../containers/DisjointSets.js';

const SAME_STOP_METERS = 300;

/** Splits namesakes into Stops: poles belong together under one station, or through gaps of at most 300 m. */
function clusterNamesakes(rows) {
    rows.sort((a, b) => a.lat - b.lat);
    const sets = new DisjointSets(rows.length);
    const firstOfStation = new Map();
    rows.forEach((row, index) => {
        sets.join(
            index,
            ensure(firstOfStation, `${row.edition} ${row.stationId}`, () => index)
        );
        const northLimit = row.lat + SAME_STOP_METERS / METERS_PER_DEGREE;
        for (let other = index + 1; other < rows.length && rows[other].lat <= northLimit; other++) {
            if (metersApart(row, rows[other]) <= SAME_STOP_METERS) {
                sets.join(index, other);
            }
        }
    });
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
function placeOrder({ lat, lon }) {
    const square = Math.floor(lat * 20) * 4000 + Math.floor(lon * 20);
    return square * 10 + (Math.floor(lat * 200) % 10) + ((lon * 20) % 1);
}

/** Groups all feeds' pole rows into Stops. Each Stop's `poles` is a list of the rows that stand on one spot. */
export function groupStops(rows) {
    const keys = new Map();
    const namesakes = groupBy(rows, row => ensure(keys, row.name, () => fold(row.name)));
    return [...namesakes]
        .flatMap(([key, members]) => clusterNamesakes(members).map(cluster => stopOfRows(key, cluster)))
        .sort((a, b) => placeOrder(a) - placeOrder(b));
}
