import { StyleSheet, View } from 'react-native';

import { unique } from '../../functions/common/Lists.js';
import { useServices } from '../../includes/Services.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';

/**
 * The map that App was handed, fitted to its content. A marker is `{id, lat, lon, label, kind, color}`, whose kind is
 * `stop`, `minor`, `place` or `bus`. A path is `{id, points, color, isThin, isDashed}`, with points as `[lat, lon]`.
 */
export default function MapFrame({ markers, paths = [] }) {
    const { MapCanvas } = useServices();
    const names = spoken(...unique(markers.filter(marker => marker.kind !== 'minor').map(marker => marker.label)));
    return (
        <View style={styles.frame} role="group" aria-label={t('map.label', { names })}>
            <MapCanvas markers={markers} paths={paths} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, minHeight: 160, overflow: 'hidden' }
});
