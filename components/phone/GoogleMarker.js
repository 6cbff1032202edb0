import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';

import { lookOf } from '../../includes/map/Markers.js';
import { TOUCH } from '../../includes/Theme.js';
import { Caption, Disc } from '../map/MarkerViews.js';

/** Which point of a view stands on its position: a disc's middle, or the edge of a caption that is to one side. */
const ANCHORS = { middle: { x: 0.5, y: 0.5 }, right: { x: 0, y: 0.5 }, left: { x: 1, y: 0.5 } };

const TRACKED_MS = 600;

/** The map shows a picture of a marker's view. Taking a new one with every frame is slow, so that soon stops. */
function PicturedMarker(props) {
    const [isTracked, setTracked] = useState(true);
    useEffect(() => {
        const timer = setTimeout(setTracked, TRACKED_MS, false);
        return () => clearTimeout(timer);
    }, []);
    return <Marker tracksViewChanges={isTracked} {...props} />;
}

/** A marker's disc and its caption. Each is made anew when its look changes, and only moved when its position does. */
export default function GoogleMarker({ marker, onPress }) {
    const { id, lat, lon, label, kind, color, bearing, caption } = marker;
    const { layer } = lookOf(marker);
    const shared = { coordinate: { latitude: lat, longitude: lon }, onPress: onPress && (() => onPress(id)) };
    return (
        <>
            <PicturedMarker
                key={`disc ${kind} ${color} ${bearing}`}
                {...shared}
                // A title opens a bubble on a tap, which a screen that handles the tap itself does not want.
                title={onPress ? undefined : label}
                anchor={ANCHORS.middle}
                zIndex={2 * layer + 1}
            >
                <Disc marker={marker} size={onPress && TOUCH} />
            </PicturedMarker>
            {caption && (
                <PicturedMarker
                    key={`caption ${kind} ${caption.side} ${caption.drop} ${caption.text}`}
                    {...shared}
                    anchor={ANCHORS[caption.side]}
                    zIndex={2 * layer}
                >
                    <Caption marker={marker} />
                </PicturedMarker>
            )}
        </>
    );
}
