import { useNavigation } from '@react-navigation/native';

import { t } from '../../includes/text/Text.js';
import ListRow from '../ui/ListRow.js';

/** A picker's row that opens the map of stops with these `params`. */
export default function MapRow({ params }) {
    const navigation = useNavigation();
    return (
        <ListRow icon="map-outline" title={t('search.fromMap')} onPress={() => navigation.push('StopsMap', params)} />
    );
}
