import { uniqueBy } from '../../common/Lists.js';
import { isWholeName, parseQuery } from '../../common/matching/Query.js';
import { hasKanji } from '../../common/matching/Spelling.js';
import { findLandmark } from './Landmarks.js';
import { presentStopList } from './StopList.js';
import { asTypedFirst, stopNameSearch } from './StopRanking.js';

const RESULTS = 30;

/** With fewer sure matches than this and no whole name among them, similar names and a landmark are looked for too. */
const FEW_RESULTS = 5;
const SHORTEST_TEXT_TO_WIDEN = 3;

/** `{named, similar, landmark}` for a query that few Stops are `named` like. */
function widen(network, places, query, position, named) {
    const sure = named.filter(match => !match.isGuess);
    const found = places && findLandmark(network, places, query, position);
    const isNear = ({ row }) => found.around.some(({ index }) => index === row);
    // A landmark that has a Stop named after it needs no list of the others.
    const landmark = found && !sure.some(isNear) ? found : null;
    if (found?.place.isExact) {
        return { named: named.filter(match => !match.isGuess || isNear(match)), landmark };
    }
    const similar = network.derive(stopNameSearch).findSimilar(query, { limit: FEW_RESULTS, position });
    const wholeNames = similar.filter(({ quality }) => isWholeName(quality));
    // In kana or romaji, a whole name with one slip is likelier than words that were typed without a space.
    const isSlip = wholeNames.length > 0 && !hasKanji(query.texts[0]);
    return {
        named: isSlip ? sure : named.slice(0, RESULTS - 2 * FEW_RESULTS),
        similar: named.length > 0 ? wholeNames : similar,
        landmark
    };
}

function present(network, { named, similar = [], landmark }, position) {
    const around = landmark?.around ?? [];
    const matches = uniqueBy(
        [
            ...named.map(({ row, quality }) => ({ stop: row, match: 'name', isExact: isWholeName(quality) })),
            ...similar.map(({ row }) => ({ stop: row, match: 'similar', isExact: false })),
            ...around.map(({ index }) => ({ stop: index, match: 'landmark', isExact: false }))
        ],
        ({ stop }) => stop
    );
    const metersFromLandmark = new Map(around.map(({ index, meters }) => [index, Math.round(meters)]));
    const rows = presentStopList(
        network,
        matches.map(({ stop }) => stop),
        position
    );
    return {
        stops: matches.map(({ stop, match, isExact }, at) =>
            Object.assign(rows[at], { match, isExact, landmarkMeters: metersFromLandmark.get(stop) ?? null })
        ),
        landmark: landmark ? { name: landmark.place.label, area: landmark.place.area } : null
    };
}

/** The Stops that a typed text may mean, best first. `loadPlaces` is called only if a landmark is looked for. */
export async function searchStops(network, { q, position }, loadPlaces) {
    const query = parseQuery(q);
    const matches = network.derive(stopNameSearch).find(query, { limit: RESULTS, position });
    const named = asTypedFirst(network, matches, { q, position });
    const isAnswered =
        named.filter(match => !match.isGuess).length >= FEW_RESULTS ||
        named.some(({ quality }) => isWholeName(quality));
    const found =
        isAnswered || q.length < SHORTEST_TEXT_TO_WIDEN
            ? { named }
            : widen(network, await loadPlaces(), query, position, named);
    return present(network, found, position);
}
