import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from 'react-native-paper';

import { inkOn } from '../../includes/LineColors.js';
import { regionAround } from '../../includes/MapContent.js';
import { RADIUS } from '../../includes/Theme.js';
import Icon from '../ui/Icon.js';

const CENTRE = { x: 0.5, y: 0.5 };
const LAYERS = { minor: 1, stop: 2, place: 3, bus: 4 };

/** Google's map measures dashes in metres on iOS, and in pixels on Android. */
const DASHES = Platform.select({ ios: [20, 14], default: [8, 8] });

/** Keeps the stops and paths in view until the rider takes over, since a ride's road arrives after the map is up. */
function useFittedRegion(map, markers, paths, isFollowing) {
    const region = regionAround(
        markers.filter(marker => marker.kind !== 'bus'),
        paths
    );
    const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
    useEffect(() => {
        if (isFollowing) {
            map.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
        }
    }, [map, isFollowing, latitude, longitude, latitudeDelta, longitudeDelta]);
    return region;
}

function Disc({ kind, color }) {
    return (
        <View
            collapsable={false}
            style={[styles.disc, styles[kind], { borderColor: color }, kind === 'bus' && { backgroundColor: color }]}
        >
            {kind === 'bus' && <Icon name="bus" size={18} color={inkOn(color)} />}
        </View>
    );
}

function MapInScheme({ markers, paths, scheme }) {
    const map = useRef(null);
    const [isLoaded, setLoaded] = useState(false);
    const [isTakenOver, setTakenOver] = useState(false);
    const region = useFittedRegion(map, markers, paths, isLoaded && !isTakenOver);
    return (
        <MapView
            ref={map}
            provider={PROVIDER_GOOGLE}
            style={StyleSheet.absoluteFill}
            initialRegion={region}
            userInterfaceStyle={scheme}
            toolbarEnabled={false}
            onMapLoaded={() => setLoaded(true)}
            onRegionChangeStart={(_region, { isGesture }) => isGesture && setTakenOver(true)}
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
                    // A tracked view is copied to the map with every frame. Only buses can appear after it has loaded.
                    tracksViewChanges={!isLoaded || kind === 'bus'}
                >
                    {kind === 'place' ? null : <Disc kind={kind} color={color} />}
                </Marker>
            ))}
        </MapView>
    );
}

export default function GoogleMap(content) {
    const scheme = useTheme().dark ? 'dark' : 'light';
    // Android reads the scheme only when a map is made.
    return <MapInScheme key={scheme} scheme={scheme} {...content} />;
}

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: '#FFFFFF' },
    minor: { width: 12, height: 12, borderWidth: 2 },
    stop: { width: 20, height: 20, borderWidth: 5 },
    bus: { width: 28, height: 28 }
});
