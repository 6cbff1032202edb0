import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from 'react-native-paper';

import { inkOn } from '../../includes/LineColors.js';
import { regionAround } from '../../includes/MapContent.js';
import { RADIUS } from '../../includes/Theme.js';
import Icon from '../ui/Icon.js';

const CENTRE = { x: 0.5, y: 0.5 };
const DASHES = [8, 8];
const LAYERS = { minor: 1, stop: 2, place: 3, bus: 4 };

export default function GoogleMap({ markers, paths }) {
    const { dark } = useTheme();
    return (
        <MapView
            provider={PROVIDER_GOOGLE}
            style={StyleSheet.absoluteFill}
            initialRegion={regionAround(markers, paths)}
            userInterfaceStyle={dark ? 'dark' : 'light'}
            toolbarEnabled={false}
        >
            {paths.map(({ id, points, color, isThin, isDashed }) => (
                <Polyline
                    key={id}
                    coordinates={points.map(([latitude, longitude]) => ({ latitude, longitude }))}
                    strokeColor={color}
                    strokeWidth={isThin ? 3 : 5}
                    lineDashPattern={isDashed ? DASHES : undefined}
                />
            ))}
            {markers.map(({ id, lat, lon, label, kind, color }) => (
                <Marker
                    key={id}
                    coordinate={{ latitude: lat, longitude: lon }}
                    title={label}
                    zIndex={LAYERS[kind]}
                    anchor={kind === 'place' ? undefined : CENTRE}
                >
                    {kind === 'place' ? null : (
                        <View
                            collapsable={false}
                            style={[
                                styles.disc,
                                styles[kind],
                                { borderColor: color },
                                kind === 'bus' && { backgroundColor: color }
                            ]}
                        >
                            {kind === 'bus' && <Icon name="bus" size={18} color={inkOn(color)} />}
                        </View>
                    )}
                </Marker>
            ))}
        </MapView>
    );
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: '#FFFFFF' },
    minor: { width: 12, height: 12, borderWidth: 2 },
    stop: { width: 20, height: 20, borderWidth: 5 },
    bus: { width: 28, height: 28 }
});
