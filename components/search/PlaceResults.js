import { Place } from '../../functions/common/schemas/Stops.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { useLastPosition } from '../../includes/hooks/usePosition.js';
import { dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { LongList, Fixed } from '../ui/Content.js';
import { Rule } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import Loaded from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';

export const PLACE_ICONS = {
    currentLocation: 'crosshairs-gps',
    home: 'home-outline',
    work: 'briefcase-outline',
    station: 'train',
    facility: 'office-building-outline',
    address: 'map-marker-outline'
};

export default function PlaceResults({ text, kind, onPick }) {
    const call = useAnswer('searchPlaces', { q: text, kind, ...useLastPosition() }, { keepsLast: true });
    const row = ({ item }) => (
        <ListRow
            icon={PLACE_ICONS[item.kind]}
            title={item.label}
            detail={dotted(item.area, item.kind === 'facility' && t(`place.categories.${item.category}`))}
            note={item.approximate && t('place.approximate')}
            onPress={() => onPick(Place.parse(item))}
        />
    );
    return (
        <Fixed fills>
            <Loaded call={call}>
                {({ places }) => (
                    <LongList
                        data={places}
                        renderItem={row}
                        ItemSeparatorComponent={Rule}
                        ListEmptyComponent={
                            <NothingHere icon="map-search-outline" title={t('place.none')} text={t('place.noneText')} />
                        }
                    />
                )}
            </Loaded>
        </Fixed>
    );
}
