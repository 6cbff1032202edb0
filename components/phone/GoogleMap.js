import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useTheme } from 'react-native-paper';

import GoogleMarker from './GoogleMarker.js';

/** Google's map measures dashes in metres on iOS, and in pixels on Android. */
const DASHES = Platform.select({ ios: [20, 14], default: [8, 8] });

/** A marker that changes its place among its siblings is taken off the map and put back, which makes it blink. */
const inSteadyOrder = markers => [...markers].sort((a, b) => (a.id < b.id ? -1 : 1));

function MapInScheme({ markers, paths, start, scheme, onResize, onRegionChange, onMarkerPress }) {
    const map = useRef(null);
    const [isLoaded, setLoaded] = useState(false);
    const [isTakenOver, setTakenOver] = useState(false);
    const { latitude, longitude, latitudeDelta, longitudeDelta } = start;
    // A ride's road or the rider's position can arrive after the map is up. Android throws if a map is moved to a
    // region before it has a size, and a loaded one has.
    useEffect(() => {
        if (isLoaded && !isTakenOver) {
            map.current.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
        }
    }, [isLoaded, isTakenOver, latitude, longitude, latitudeDelta, longitudeDelta]);

    return (
        <MapView
            ref={map}
            provider={PROVIDER_GOOGLE}
            style={StyleSheet.absoluteFill}
            initialRegion={start}
            userInterfaceStyle={scheme}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            // Android's markers have no `rotation`, so arrows are drawn already turned. They are true while north is up.
            rotateEnabled={false}
            pitchEnabled={false}
            onLayout={event => onResize(event.nativeEvent.layout)}
            onMapLoaded={() => setLoaded(true)}
            onRegionChangeStart={(_region, { isGesture }) => isGesture && setTakenOver(true)}
            onRegionChangeComplete={region => onRegionChange(region)}
        >
            {paths.map(({ id, points, color, isThin, isDashed }) => (
                <Polyline
                    key={id}
                    coordinates={points.map(([lat, lon]) => ({ latitude: lat, longitude: lon }))}
                    strokeColor={color}
                    strokeWidth={isThin ? 3 : 5}
                    lineDashPattern={isDashed ? DASHES : undefined}
                />
            ))}
            {inSteadyOrder(markers).map(marker => (
                <GoogleMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
            ))}
        </MapView>
    );
}

export default function GoogleMap(props) {
    const scheme = useTheme().dark ? 'dark' : 'light';
    // Android reads the scheme only when a map is made.
    return <MapInScheme key={scheme} scheme={scheme} {...props} />;
}
