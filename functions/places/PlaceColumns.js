import { fieldsAt, packTexts, textAt } from '../containers/TextColumn.js';
import { packKeys } from '../search/KeyColumn.js';
import { digest } from '../storage/Digest.js';
import { AIRPORTS } from './Airports.js';
import { CATEGORIES, commonNamesOf, importanceOf } from './Categories.js';
import { prefecturalOffices } from './PrefecturalOffices.js';

/** Raised whenever the columns or the matcher's keys change. An index of format 1 has no number in it. */
const FORMAT = 2;

/**
 * The columns of an index. A municipality is `{prefecture, name, reading}`. A place is
 * `{name, aliases, category, renown, lat, lon, municipality}`, with its municipality's number, and optionally how far
 * it stands out in its category, from 0 to 1. `missing` lists the sources that could not be read.
 */
export function placeColumns({ municipalities, places, missing = [] }) {
    const keys = packKeys(places.map(place => [place.name, ...place.aliases, ...commonNamesOf(place)]));
    return {
        format: FORMAT,
        version: digest(keys.text, JSON.stringify(municipalities)),
        missing,
        municipalities,
        keys,
        names: packTexts(places.map(place => place.name)),
        lats: Float32Array.from(places, place => place.lat),
        lons: Float32Array.from(places, place => place.lon),
        category: Uint8Array.from(places, place => CATEGORIES.indexOf(place.category)),
        importance: Float32Array.from(places, importanceOf),
        municipality: Int16Array.from(places, place => place.municipality)
    };
}

export const isCurrentFormat = columns => columns.format === FORMAT;

/** The columns for an index of format 1. It keeps every place, since the files that it was built from may be gone. */
export function upgradeColumns({ municipalities, keys, names, lats, lons, category, municipality }) {
    const hubs = new Set(AIRPORTS.filter(airport => airport.isHub).map(airport => airport.name));
    const places = Array.from(lats, (lat, row) => ({
        name: textAt(names, row),
        aliases: fieldsAt(keys, row),
        category: CATEGORIES[category[row]],
        renown: Number(hubs.has(textAt(names, row))),
        lat,
        lon: lons[row],
        municipality: municipality[row]
    }));
    return placeColumns({ municipalities, places: [...prefecturalOffices(municipalities), ...places] });
}
