import { metersApart } from '../../functions/common/Geo.js';
import { ensure } from '../../functions/common/Lists.js';
import { isInJapan } from '../../functions/gtfs/Values.js';
import { indexPoints } from '../../functions/containers/PointIndex.js';
import { foldAddress } from '../../functions/places/AddressText.js';
import { kindOfCategory } from '../../functions/places/Categories.js';
import { packPlaceIndex } from '../../functions/places/PlaceIndex.js';
import { prefecturalOffices } from '../../functions/places/PrefecturalOffices.js';
import { readOsmPlaces } from './OsmPlaces.js';
import {
    listAirports,
    Municipalities,
    readAddresses,
    readHospitals,
    readShelters,
    readStations,
    readTownHalls
} from './Publishers.js';
import { fixFor, openSource } from './Sources.js';

const SAME_PLACE_METERS = 500;

function withoutRepeats(places) {
    const kept = new Map();
    return places.filter(place => {
        const namesakes = ensure(kept, kindOfCategory(place.category) + foldAddress(place.name), () => []);
        return !namesakes.some(other => metersApart(place, other) <= SAME_PLACE_METERS) && namesakes.push(place);
    });
}

/** Gives each place whose publisher names no municipality that of the nearest place with one. */
function withMunicipalities(places) {
    const known = places.filter(place => place.municipality !== undefined);
    const index = indexPoints(known);
    places.forEach(place => (place.municipality ??= known[index.nearest(place)]?.municipality));
    return places.filter(place => place.municipality !== undefined);
}

// Each file with its reader. Every place names its municipality, so the list of those comes first and is required.
const SOURCES = [
    { file: 'municipalities.csv', read: readTownHalls, isRequired: true },
    { file: 'addresses.csv', read: readAddresses, holds: 'addresses' },
    { file: 'stations.csv', read: readStations, holds: 'stations' },
    { file: 'hospitals.zip', read: readHospitals, holds: 'hospitals' },
    { file: 'public-facilities-1.geojson', read: readShelters, holds: 'schools, parks and halls' },
    { file: 'public-facilities-2.geojson', read: readShelters, holds: 'schools, parks and halls' }
];

/** `{lists, missing}`: the places of each source that could be read, and the files of those that could not. */
async function readSources(folder, municipalities, progress) {
    const [lists, missing] = [[], []];
    for (const { file, read, holds, isRequired } of SOURCES) {
        try {
            lists.push(await read(await openSource(file, folder, progress), municipalities));
        } catch (error) {
            const failure = `Could not read ${file}: ${error.message}.`;
            if (isRequired) {
                throw new Error(`${failure} No index can be built without it. ${fixFor(file, folder)}`);
            }
            progress(`${failure} The index is built without its ${holds}. ${fixFor(file, folder)}`);
            missing.push(file);
        }
    }
    return { lists, missing };
}

/** The bytes of the place index, from the publishers' sites or a `folder` of their files, and any OSM `extracts`. */
export async function buildPlaceIndex({ folder, extracts = [] }, progress) {
    const municipalities = new Municipalities();
    const { lists, missing } = await readSources(folder, municipalities, progress);
    lists.unshift(prefecturalOffices(municipalities.list), listAirports());
    for (const extract of extracts) {
        progress(`Reading ${extract}…`);
        lists.push(await readOsmPlaces(extract));
    }
    const places = withMunicipalities(withoutRepeats(lists.flat().filter(place => place.name && isInJapan(place))));
    progress(`Packing ${places.length} places in ${municipalities.list.length} municipalities…`);
    return packPlaceIndex({ municipalities: municipalities.list, places, missing });
}
