import { metersApart } from '../../functions/common/Geo.js';
import { Place } from '../../functions/common/schemas/Stops.js';
import { distanceLabel } from '../../includes/search/StopWords.js';
import { useServices } from '../../includes/Services.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Label from '../ui/Label.js';
import ListRow from '../ui/ListRow.js';

export const PLACE_ICONS = {
    currentLocation: 'crosshairs-gps',
    home: 'home-outline',
    work: 'briefcase-outline',
    station: 'train',
    facility: 'office-building-outline',
    address: 'map-marker-outline'
};

/** A station, facility or address to pick, with its distance from `position`. Picking it makes it a recent one. */
export default function PlaceRow({ place, position, onPick }) {
    const { recentPlaces } = useServices();
    const detail = dotted(place.area, place.kind === 'facility' && t(`place.categories.${place.category}`));
    const note = place.approximate && t('place.approximate');
    const distance = position && distanceLabel(metersApart(position, place));

    function pick() {
        onPick(Place.parse(place));
        recentPlaces.remember(place);
    }

    return (
        <ListRow
            icon={place.category === 'airport' ? 'airplane' : PLACE_ICONS[place.kind]}
            title={place.label}
            detail={detail}
            note={note}
            label={spoken(place.label, detail, note, distance)}
            mark={distance && <Label size="small">{distance}</Label>}
            onPress={pick}
        />
    );
}
