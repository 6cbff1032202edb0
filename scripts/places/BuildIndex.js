import { metersApart } from '../../functions/common/Geo.js';
import { ensure } from '../../functions/common/Lists.js';
import { isInJapan } from '../../functions/gtfs/Values.js';
import { indexPoints } from '../../functions/containers/PointIndex.js';
import { foldPlaceName } from '../../functions/places/AddressText.js';
import { kindOfCategory } from '../../functions/places/Categories.js';
import { packPlaceIndex } from '../../functions/places/PlaceIndex.js';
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
import { openSources } from './Sources.js';

const SAME_PLACE_METERS = 500;

function withoutRepeats(places) {
    const kept = new Map();
    return places.filter(place => {
        const namesakes = ensure(kept, kindOfCategory(place.category) + foldPlaceName(place.name), () => []);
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

/** The bytes of the place index, from the publishers' sites or a `folder` of their files, and any OSM `extracts`. */
export async function buildPlaceIndex({ folder, extracts = [] }, progress) {
    const sources = openSources(folder, progress);
    const municipalities = new Municipalities();
    const lists = [
        await readTownHalls(sources, municipalities),
        await readAddresses(sources, municipalities),
        await readStations(sources),
        listAirports(),
        await readHospitals(sources, municipalities),
        await readShelters(sources, 'public-facilities-1.geojson', municipalities),
        await readShelters(sources, 'public-facilities-2.geojson', municipalities)
    ];
    for (const extract of extracts) {
        progress(`Reading ${extract}…`);
        lists.push(await readOsmPlaces(extract));
    }
    const places = withMunicipalities(withoutRepeats(lists.flat().filter(place => place.name && isInJapan(place))));
    progress(`Packing ${places.length} places in ${municipalities.list.length} municipalities…`);
    return packPlaceIndex({ municipalities: municipalities.list, places });
}
