import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { groupBy, range, uniqueBy } from '../common/Lists.js';
import { isWholeName, literalPhrase, parseQuery } from '../common/matching/Query.js';
import { spellingOf } from '../common/matching/Spelling.js';
import { toPath } from '../containers/PackedPaths.js';
import { PointIndex } from '../containers/PointIndex.js';
import { textAt } from '../containers/TextColumn.js';
import { municipalityNames, withoutCounty } from '../search/AreaText.js';
import { NameSearch } from '../search/NameSearch.js';
import { pack, unpack } from '../storage/Packing.js';
import { foldAddress, possibleTowns, splitPrefecture } from './AddressText.js';
import { CATEGORIES, kindOfCategory } from './Categories.js';
import { isCurrentFormat, placeColumns, upgradeColumns } from './PlaceColumns.js';

export const BUNDLED_INDEX = new URL('index.bin', import.meta.url);

const RESULTS = 30;

/** An exact match counts for less than it does among Stops: a hall that is named just 市役所 is not the one meant. */
const pointsOf = quality => quality * 6;

/** The bytes of an index of `{municipalities, places}`. */
export const packPlaceIndex = contents => pack(placeColumns(contents));

/** The index in a file, or null if it has not been built. */
export async function readPlaceIndex(path) {
    return existsSync(path) ? openPlaceIndex(await readFile(path)) : null;
}

export async function openPlaceIndex(bytes) {
    const { value } = await unpack(bytes);
    return new PlaceIndex(isCurrentFormat(value) ? value : upgradeColumns(value));
}

class PlaceIndex {
    #points = null;
    #names = null;
    #bySpelling;

    constructor(columns) {
        Object.assign(this, columns);
        const spellings = this.municipalities.flatMap(({ name }, number) =>
            municipalityNames(name).map(text => ({ text: foldAddress(text), number }))
        );
        this.#bySpelling = groupBy(spellings, spelling => spelling.text);
    }

    /** The number of the municipality of the nearest place. The index holds no borders, so near one this can be wrong. */
    municipalityAt(position) {
        this.#points ??= new PointIndex(this.lats, this.lons);
        return this.municipality[this.#points.nearest(position)];
    }

    search({ q, kind, position }) {
        const options = { limit: RESULTS, position, accepts: row => !kind || this.#kindOf(row) === kind };
        const { text, within } = this.#splitMunicipality(foldAddress(q));
        const findWithin = (name, onlyKind) =>
            this.#search.findPhrases([spellingOf(name)].filter(Boolean).map(literalPhrase), {
                ...options,
                accepts: row =>
                    (!onlyKind || this.#kindOf(row) === onlyKind) && (!within || within.has(this.municipality[row]))
            });

        const towns = ((kind ?? 'address') === 'address' ? possibleTowns(text) : [])
            .map(town => findWithin(town.text, 'address').map(match => ({ ...match, approximate: town.approximate })))
            .find(matches => matches.length > 0);
        const named = this.#search.find(parseQuery(q), options);
        const isNamed = named.some(({ quality }) => isWholeName(quality));
        const byName = [...(within && !isNamed ? findWithin(text, kind) : []), ...named];
        const found = towns?.[0].approximate ? [...byName, ...towns] : [...(towns ?? []), ...byName];
        return {
            places: uniqueBy(found, ({ row }) => row)
                .slice(0, RESULTS)
                .map(match => this.#present(match))
        };
    }

    /** The stations and facilities that a parsed query names with at least `leastQuality`, best first. */
    landmarks({ phrases }, { limit, position, leastQuality }) {
        return this.#search
            .findPhrases(phrases, { limit, position, accepts: row => this.#kindOf(row) !== 'address' })
            .filter(({ quality }) => quality >= leastQuality)
            .map(match => this.#present(match));
    }

    get #search() {
        return (this.#names ??= new NameSearch({ ...this, pointsOf }));
    }

    #kindOf(row) {
        return kindOfCategory(CATEGORIES[this.category[row]]);
    }

    /** What is left of a text after its prefecture and municipality, and the municipalities that those leave `within`. */
    #splitMunicipality(whole) {
        const { prefecture, rest: address } = splitPrefecture(whole);
        const headLength = text => range(1, text.length).findLast(end => this.#bySpelling.has(text.slice(0, end))) ?? 0;
        const rest = [address, withoutCounty(address)].find(headLength) ?? address;
        const length = headLength(rest);
        const numbers =
            length > 0
                ? this.#bySpelling.get(rest.slice(0, length)).map(({ number }) => number)
                : prefecture && [...this.municipalities.keys()];
        const isInPrefecture = number => !prefecture || this.municipalities[number].prefecture === prefecture;
        return { text: rest.slice(length), within: numbers && new Set(numbers.filter(isInPrefecture)) };
    }

    #present({ row, quality, approximate = false }) {
        const { prefecture, name } = this.municipalities[this.municipality[row]];
        const [[lat, lon]] = toPath([{ lat: this.lats[row], lon: this.lons[row] }]);
        return {
            kind: this.#kindOf(row),
            label: textAt(this.names, row),
            lat,
            lon,
            stopId: null,
            category: CATEGORIES[this.category[row]],
            area: prefecture + name,
            approximate,
            isExact: isWholeName(quality)
        };
    }
}
