import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { unique } from '../../functions/common/Lists.js';
import { brightened } from '../../includes/LineColors.js';
import { withCaptions } from '../../includes/map/Markers.js';
import { regionAround } from '../../includes/map/Regions.js';
import { useServices } from '../../includes/Services.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE } from '../../includes/Theme.js';
import Label from '../ui/Label.js';

/**
 * The map that App was handed. It shows the region `start`, or else all its content, until the rider moves it.
 *
 * A marker is `{id, lat, lon, label, kind, color, bearing}`: its kind is one of those in includes/map/Markers.js, and
 * a bearing, in degrees clockwise from north, gives it an arrow. A path is `{id, points, color, isThin, isDashed}`,
 * with points as `[lat, lon]`. `onRegionChange(region)` is called when the map comes to rest, and `onMarkerPress(id)`
 * when a marker is tapped.
 */
export default function MapFrame({
    markers,
    paths = [],
    start = regionAround(markers, paths),
    notice,
    onRegionChange,
    onMarkerPress
}) {
    const { MapCanvas } = useServices();
    const { dark, colors } = useTheme();
    const [size, setSize] = useState(null);
    const [region, setRegion] = useState(null);
    const themed = item => (dark ? { ...item, color: brightened(item.color) } : item);
    const names = spoken(...unique(markers.filter(marker => marker.kind !== 'minor').map(marker => marker.label)));

    function comeToRest(shown) {
        setRegion(shown);
        onRegionChange?.(shown);
    }

    return (
        <View style={styles.frame} role="group" aria-label={t('map.label', { names })}>
            <MapCanvas
                markers={(size ? withCaptions(markers, region ?? start, size) : markers).map(themed)}
                paths={paths.map(themed)}
                start={start}
                onResize={setSize}
                onRegionChange={comeToRest}
                onMarkerPress={onMarkerPress}
            />
            {notice && (
                <View style={[styles.notice, { backgroundColor: colors.background, borderColor: colors.border }]}>
                    <Label size="small" centred aria-live="polite">
                        {notice}
                    </Label>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, minHeight: 160, overflow: 'hidden', alignItems: 'center' },
    notice: {
        margin: SPACE.m,
        paddingHorizontal: SPACE.m,
        paddingVertical: SPACE.s,
        borderWidth: 1,
        borderRadius: RADIUS.control,
        pointerEvents: 'none'
    }
});
