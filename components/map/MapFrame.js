import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { unique } from '../../functions/common/Lists.js';
import { brightened } from '../../includes/LineColors.js';
import { useServices } from '../../includes/Services.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';

/**
 * The map that App was handed, fitted to its content. A marker is `{id, lat, lon, label, kind, color}`, whose kind is
 * `stop`, `minor`, `place` or `bus`. A path is `{id, points, color, isThin, isDashed}`, with points as `[lat, lon]`.
 */
export default function MapFrame({ markers, paths = [] }) {
    const { MapCanvas } = useServices();
    const { dark } = useTheme();
    const themed = item => (dark ? { ...item, color: brightened(item.color) } : item);
    const names = spoken(...unique(markers.filter(marker => marker.kind !== 'minor').map(marker => marker.label)));
    return (
        <View style={styles.frame} role="group" aria-label={t('map.label', { names })}>
            <MapCanvas markers={markers.map(themed)} paths={paths.map(themed)} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, minHeight: 160, overflow: 'hidden' }
});
