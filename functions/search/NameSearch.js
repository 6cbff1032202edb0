import { longitudeScale, METERS_PER_DEGREE } from '../common/Geo.js';
import { ensure } from '../common/Lists.js';
import { isWholeName, matchQuality } from '../common/matching/Query.js';
import { needleOf, QUALITY } from '../common/matching/Terms.js';
import { AreaNames } from './AreaNames.js';
import { BestRows } from './BestRows.js';
import { KeyIndex } from './KeyColumn.js';
import { slipPasses } from './Slips.js';

/** A row loses a point at 2 km, and about another each time that the distance doubles: 4 at 30 km, 9 at 1,000 km. */
const FIRST_POINT_DEGREES = 2000 / METERS_PER_DEGREE;
const costOf = squaredDegrees => Math.log2(1 + Math.sqrt(squaredDegrees) / FIRST_POINT_DEGREES);
const squaredDegreesCosting = points => (points < 0 ? -1 : ((2 ** points - 1) * FIRST_POINT_DEGREES) ** 2);

/** Of rows that score alike the first wins, whatever order the index gives them in. */
const POINTS_LOST_PER_ROW = 1e-12;

const SAMPLE_STEP = 40;

/**
 * Rows lie in order of position, so on the way to the rider each would beat the last. A sample from all over the
 * country is therefore visited first, which sets the score to beat.
 */
function visitSampleFirst(rows, visit) {
    for (const step of [SAMPLE_STEP, 1]) {
        for (let at = step - 1; at < rows.length; at += step) {
            visit(rows[at]);
        }
    }
}

function passesOf({ terms, weight }, areasOf) {
    if (terms.length === 1) {
        const atStart = terms[0].patterns.filter(({ quality }) => quality >= QUALITY.start);
        return [...atStart, { needle: needleOf(terms[0]), quality: QUALITY.end }].map(({ needle, quality }) => ({
            needles: [needle],
            ceiling: weight * quality
        }));
    }
    const inKeys = some => ({ needles: some.map(needleOf), ceiling: weight });
    // In an area that a word names, only the other words must be in the keys. If every word names one, any may be.
    const within = new Set(terms.flatMap(term => [...areasOf(term).keys()]));
    const required = terms.filter(term => areasOf(term).size === 0);
    const choices = within.size === 0 ? [] : required.length > 0 ? [required] : terms.map(term => [term]);
    return [inKeys(terms), ...choices.map(choice => ({ ...inKeys(choice), within }))];
}

/**
 * Searches Stops or places by name. A row's score adds up `pointsOf(quality)` for its match and its `importance` in
 * points, less points for its distance.
 *
 * A search takes the options `{limit, position, accepts(row)}` and gives `{row, quality}`, best first. It is made of
 * *passes*. A pass `{needles, missable, within, ceiling, qualityOf}` rates the index's candidates for some needles,
 * perhaps only `within` some municipalities. Its ceiling is the best quality of a row that no earlier pass has met.
 */
export class NameSearch {
    #columns;
    #index;
    #areas;
    #mostImportance;

    /** `columns` are `{keys, lats, lons, importance, municipality}` by row, with `municipalities` and `pointsOf`. */
    constructor(columns) {
        this.#columns = columns;
        this.#index = new KeyIndex(columns.keys);
        this.#areas = new AreaNames(columns.municipalities);
        this.#mostImportance = columns.importance.reduce((most, points) => Math.max(most, points), 0);
    }

    /** The rows that match a parsed query. If no whole name does, those that match by a guess come too, as `isGuess`. */
    find({ phrases, guesses }, options) {
        const found = this.findPhrases(phrases, options);
        const isEnough = found.length === options.limit || found.some(({ quality }) => isWholeName(quality));
        if (isEnough || guesses.length === 0) {
            return found;
        }
        const sure = new Set(found.map(({ row }) => row));
        return this.findPhrases([...phrases, ...guesses], options).map(match => ({
            ...match,
            isGuess: !sure.has(match.row)
        }));
    }

    findPhrases(phrases, options) {
        const { municipality } = this.#columns;
        const areasByTerm = new Map();
        const areasOf = term => ensure(areasByTerm, term, () => this.#areas.named(term));
        const qualityOf = (keys, row) => matchQuality(phrases, keys, term => areasOf(term).get(municipality[row]) ?? 0);
        const passes = phrases.flatMap(phrase => passesOf(phrase, areasOf)).map(pass => ({ qualityOf, ...pass }));
        return this.#best(passes, options);
    }

    /** The rows that would match but for a slip. */
    findSimilar(query, options) {
        return this.#best(slipPasses(query), options);
    }

    #best(passes, { limit, position, accepts = () => true }) {
        const { lats, lons, importance, municipality, pointsOf } = this.#columns;
        const scale = position && longitudeScale(position.lat);
        const squaredDegreesTo = row =>
            position ? (lats[row] - position.lat) ** 2 + ((lons[row] - position.lon) * scale) ** 2 : 0;
        const best = new BestRows(limit);

        for (const { needles, missable, within, ceiling, qualityOf } of passes) {
            const mostPoints = pointsOf(ceiling);
            const reachNow = () => squaredDegreesCosting(mostPoints + this.#mostImportance - best.toBeat);
            let reach = reachNow();
            visitSampleFirst(reach < 0 ? [] : this.#index.candidates(needles, missable), row => {
                if (within && !within.has(municipality[row])) {
                    return;
                }
                const squaredDegrees = squaredDegreesTo(row);
                // Comparing keys is the slow part, so rows that could not make the list are passed over first.
                const appeal =
                    squaredDegrees > reach
                        ? -Infinity
                        : importance[row] - (position ? costOf(squaredDegrees) : 0) - row * POINTS_LOST_PER_ROW;
                if (appeal + mostPoints > best.toBeat && !best.has(row) && accepts(row)) {
                    const quality = qualityOf(this.#index.keysAt(row), row);
                    if (quality > 0) {
                        best.add({ row, quality }, appeal + pointsOf(quality));
                        reach = reachNow();
                    }
                }
            });
        }
        return best.drain();
    }
}
