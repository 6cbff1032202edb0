import { sumOf } from '../../functions/common/Lists.js';
import { readNodePositions, readOsm } from '../Osm.js';

const OTHER_NAMES = ['name:ja', 'name:ja-Hira', 'name:ja_kana', 'alt_name', 'short_name'];
const TAGS = ['name', 'branch', 'tourism', 'historic', 'shop', 'amenity', ...OTHER_NAMES];

function categoryOf({ tourism, historic, shop, amenity }) {
    const fits = {
        university: ['university', 'college'].includes(amenity),
        hotel: ['hotel', 'guest_house', 'hostel', 'motel'].includes(tourism),
        sight:
            ['attraction', 'museum', 'gallery', 'zoo', 'aquarium', 'theme_park', 'viewpoint'].includes(tourism) ||
            historic ||
            amenity === 'place_of_worship',
        shop: shop && shop !== 'vacant'
    };
    return Object.keys(fits).find(category => fits[category]);
}

/** An extract's named sights, shops, hotels and universities. One drawn as an outline stands at its centre. */
export async function readOsmPlaces(path) {
    const named = [];
    await readOsm(
        path,
        { node: TAGS, way: TAGS },
        item => item.tags?.name && categoryOf(item.tags) && named.push(item)
    );
    const { positionOf } = await readNodePositions(path, Float64Array.from(named.flatMap(item => item.refs ?? [])));
    return named.map(item => {
        const { tags, refs } = item;
        const points = refs ? refs.map(positionOf).filter(Boolean) : [item];
        const [lat, lon] = ['lat', 'lon'].map(axis => sumOf(points, point => point[axis]) / points.length);
        const name = tags['name:ja'] ?? tags.name;
        return {
            name: tags.branch && !name.includes(tags.branch) ? `${name} ${tags.branch}` : name,
            aliases: ['name', ...OTHER_NAMES].map(tag => tags[tag]).filter(Boolean),
            category: categoryOf(tags),
            lat,
            lon
        };
    });
}
