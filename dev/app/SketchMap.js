import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Disc } from '../../components/map/MarkerViews.js';
import { IconButton } from '../../components/ui/Buttons.js';
import { longitudeScale, METERS_PER_DEGREE } from '../../functions/common/Geo.js';
import { lookOf } from '../../includes/map/Markers.js';
import { projectionOf } from '../../includes/map/Regions.js';
import { FONT, RADIUS, useColors } from '../../includes/Theme.js';

const REST_MS = 150;
const SHIFTS = { middle: '-50% -50%', right: '0 -50%', left: '-100% -50%' };

/** A region widened to the shape of its frame, as a phone's map reports it. */
function filling(region, size) {
    const { pixelsPerDegree } = projectionOf(region, size);
    return {
        ...region,
        latitudeDelta: size.height / pixelsPerDegree,
        longitudeDelta: size.width / pixelsPerDegree / longitudeScale(region.latitude)
    };
}

function SketchMarker({ marker, project, onPress }) {
    const { x: left, y: top } = project(marker.lat, marker.lon);
    const placed = (side, zIndex, view) => (
        <div
            style={{ position: 'absolute', left, top, width: 'max-content', translate: SHIFTS[side], zIndex }}
            onClick={() => onPress?.(marker.id)}
        >
            {view}
        </div>
    );
    const zIndex = 2 * lookOf(marker).layer;
    return (
        <>
            {marker.caption && placed(marker.caption.side, zIndex, <Caption marker={marker} />)}
            {placed('middle', zIndex + 1, <Disc marker={marker} />)}
        </>
    );
}

function SizedMap({ markers, paths, start, size, onRegionChange, onMarkerPress }) {
    const colors = useColors();
    const [moved, setMoved] = useState(null);
    const region = filling(moved ?? start, size);
    const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
    const { project, pixelsPerDegree } = projectionOf(region, size);
    const comeToRest = useEffectEvent(() => onRegionChange(region));
    const restMs = moved ? REST_MS : 0;
    useEffect(() => {
        const timer = setTimeout(() => comeToRest(), restMs);
        return () => clearTimeout(timer);
    }, [latitude, longitude, latitudeDelta, longitudeDelta, restMs]);

    // With no height of its own, a moved region keeps its scale when the frame grows or shrinks.
    const move = change => setMoved(last => ({ ...(last ?? region), ...change(last ?? region), latitudeDelta: 0 }));
    const zoomBy = factor => move(last => ({ longitudeDelta: last.longitudeDelta / factor }));
    const drag = ({ buttons, movementX, movementY }) =>
        buttons &&
        move(last => ({
            latitude: last.latitude + movementY / pixelsPerDegree,
            longitude: last.longitude - (movementX / size.width) * longitudeDelta
        }));
    const barMeters = Number(((90 * METERS_PER_DEGREE) / pixelsPerDegree).toPrecision(1));

    return (
        <>
            <div
                aria-hidden
                style={{
                    position: 'absolute',
                    inset: 0,
                    zIndex: 0,
                    touchAction: 'none',
                    userSelect: 'none',
                    cursor: 'grab'
                }}
                onPointerMove={drag}
                onWheel={event => zoomBy(0.998 ** event.deltaY)}
            >
                <svg width={size.width} height={size.height} fontFamily={FONT.bold} fontSize={12} fill={colors.text}>
                    {paths.map(({ id, points, color, isThin, isDashed }) => (
                        <polyline
                            key={id}
                            points={points.map(point => Object.values(project(...point)).join()).join(' ')}
                            fill="none"
                            stroke={color}
                            strokeWidth={isThin ? 3 : 5}
                            strokeLinejoin="round"
                            strokeDasharray={isDashed ? '6 6' : undefined}
                        />
                    ))}
                    <text x={16} y={size.height - 22}>
                        {barMeters >= 1000 ? `${barMeters / 1000}km` : `${barMeters}m`}
                    </text>
                    <rect
                        x={16}
                        y={size.height - 16}
                        width={(barMeters * pixelsPerDegree) / METERS_PER_DEGREE}
                        height={3}
                    />
                </svg>
                {markers.map(marker => (
                    <SketchMarker key={marker.id} marker={marker} project={project} onPress={onMarkerPress} />
                ))}
            </div>
            <View style={[styles.zoom, { backgroundColor: colors.background }]}>
                <IconButton icon="plus" label="拡大" onPress={() => zoomBy(2)} />
                <IconButton icon="minus" label="縮小" onPress={() => zoomBy(0.5)} />
            </View>
        </>
    );
}

/** The map for a browser: the phone's markers and paths to scale, with pan and zoom, and no tiles to load. */
export default function SketchMap({ onResize, ...props }) {
    const colors = useColors();
    const [size, setSize] = useState(null);
    const frame = useRef(null);
    function measure() {
        const { width, height } = frame.current.getBoundingClientRect();
        if (width !== size?.width || height !== size.height) {
            setSize({ width, height });
            onResize({ width, height });
        }
    }
    // onLayout first reports a frame later, and a phone's map does not wait for that.
    const measureAtOnce = useEffectEvent(measure);
    useLayoutEffect(() => measureAtOnce(), []);
    return (
        <View ref={frame} style={[StyleSheet.absoluteFill, { backgroundColor: colors.variant }]} onLayout={measure}>
            {size && <SizedMap size={size} {...props} />}
        </View>
    );
}

const styles = StyleSheet.create({
    zoom: { position: 'absolute', right: 12, bottom: 12, flexDirection: 'row', borderRadius: RADIUS.card }
});
