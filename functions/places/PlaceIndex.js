import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { groupBy, range, unique, uniqueBy } from '../common/Lists.js';
import { digest } from '../storage/Digest.js';
import { searchByName } from '../search/NameSearch.js';
import { toPath } from '../containers/PackedPaths.js';
import { PointIndex } from '../containers/PointIndex.js';
import { packSearchKeys, packTexts, textAt } from '../containers/TextColumn.js';
import { pack, unpack } from '../storage/Packing.js';
import { foldPlaceName, municipalitySpellings, splitPrefecture, townReadings, withoutCounty } from './AddressText.js';
import { CATEGORIES, kindOfCategory } from './Categories.js';

export const BUNDLED_INDEX = new URL('index.bin', import.meta.url);

const RESULTS = 30;

/**
 * The bytes of an index. A municipality is `{prefecture, name, reading}`, and a place is
 * `{name, aliases, category, lat, lon, municipality}` with its municipality's number.
 */
export function packPlaceIndex({ municipalities, places }) {
    const keys = packSearchKeys(
        places.map(place => unique([place.name, ...place.aliases].map(foldPlaceName)).filter(Boolean))
    );
    return pack({
        version: digest(keys.text, JSON.stringify(municipalities)),
        municipalities,
        keys,
        names: packTexts(places.map(place => place.name)),
        lats: Float32Array.from(places, place => place.lat),
        lons: Float32Array.from(places, place => place.lon),
        category: Uint8Array.from(places, place => CATEGORIES.indexOf(place.category)),
        municipality: Int16Array.from(places, place => place.municipality)
    });
}

/** The index in a file, or null if it has not been built. */
export async function readPlaceIndex(path) {
    return existsSync(path) ? openPlaceIndex(await readFile(path)) : null;
}

export const openPlaceIndex = async bytes => new PlaceIndex((await unpack(bytes)).value);

class PlaceIndex {
    #points = null;

    constructor(columns) {
        Object.assign(this, columns);
        const spellings = this.municipalities.flatMap(({ name }, number) =>
            municipalitySpellings(name).map(text => ({ text, number }))
        );
        this.bySpelling = groupBy(spellings, spelling => spelling.text);
    }

    /** The number of the municipality of the nearest place. The index holds no borders, so near one this can be wrong. */
    municipalityAt(position) {
        this.#points ??= new PointIndex(this.lats, this.lons);
        return this.municipality[this.#points.nearest(position)];
    }

    search({ q, kind, position }) {
        const find = ({ text, within, only = kind, approximate = false }) =>
            searchByName(this.keys, text, {
                limit: RESULTS,
                position,
                lats: this.lats,
                lons: this.lons,
                prominence: row => CATEGORIES.length - this.category[row],
                accepts: row =>
                    (!only || kindOfCategory(CATEGORIES[this.category[row]]) === only) &&
                    (!within || within.has(this.municipality[row]))
            }).map(row => ({ row, approximate }));

        const whole = foldPlaceName(q);
        const { text, within } = this.#splitMunicipality(whole);
        const towns = (kind ?? 'address') === 'address' ? townReadings(text) : [];
        const found = [
            ...towns.reduce((rows, town) => (rows.length > 0 ? rows : find({ ...town, within, only: 'address' })), []),
            ...find({ text: whole }),
            ...(text === whole ? [] : find({ text, within }))
        ].sort((a, b) => a.approximate - b.approximate);
        return {
            places: uniqueBy(found, ({ row }) => row)
                .slice(0, RESULTS)
                .map(each => this.#present(each))
        };
    }

    /** What is left of a text after its prefecture and municipality, and the municipalities that those leave `within`. */
    #splitMunicipality(whole) {
        const { prefecture, rest: address } = splitPrefecture(whole);
        const headLength = text => range(1, text.length).findLast(end => this.bySpelling.has(text.slice(0, end))) ?? 0;
        const rest = [address, withoutCounty(address)].find(headLength) ?? address;
        const length = headLength(rest);
        const numbers =
            length > 0
                ? this.bySpelling.get(rest.slice(0, length)).map(({ number }) => number)
                : prefecture && [...this.municipalities.keys()];
        const isInPrefecture = number => !prefecture || this.municipalities[number].prefecture === prefecture;
        return { text: rest.slice(length), within: numbers && new Set(numbers.filter(isInPrefecture)) };
    }

    #present({ row, approximate }) {
        const category = CATEGORIES[this.category[row]];
        const { prefecture, name } = this.municipalities[this.municipality[row]];
        const [[lat, lon]] = toPath([{ lat: this.lats[row], lon: this.lons[row] }]);
        return {
            kind: kindOfCategory(category),
            label: textAt(this.names, row),
            lat,
            lon,
            stopId: null,
            category,
            area: prefecture + name,
            approximate
        };
    }
}
