import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui/Buttons.js';
import { longitudeScale, METERS_PER_DEGREE } from '../../functions/common/Geo.js';
import { regionAround } from '../../includes/MapContent.js';
import { FONT, RADIUS, useColors } from '../../includes/Theme.js';

const RADII = { place: 8, bus: 10, stop: 7, minor: 4 };
const BY_IMPORTANCE = Object.keys(RADII);
const LABEL_SIZE = 12;

/** Gives a label to as many markers as have room on either side, in their order. */
function placeLabels(markers, width) {
    const dots = markers.filter(({ kind }) => kind !== 'minor').map(({ x, y }) => ({ left: x - 8, length: 16, y }));
    const placed = [];
    for (const { id, label, kind, x, y } of markers) {
        const length = label.length * LABEL_SIZE;
        const isClearOf = (others, left) =>
            others.every(
                other =>
                    Math.abs(other.y - y) > LABEL_SIZE + 2 ||
                    other.left > left + length ||
                    left > other.left + other.length
            );
        const sides = [x + 14, x - 14 - length].filter(
            left => left >= 0 && left + length <= width && isClearOf(placed, left)
        );
        const left = sides.find(side => isClearOf(dots, side)) ?? (kind === 'place' ? sides[0] : undefined);
        if (left !== undefined && !placed.some(other => other.label === label && Math.abs(other.y - y) < 24)) {
            placed.push({ id, label, left, length, y, isBefore: left < x });
        }
    }
    return placed;
}

/** The map for a browser: the phone's markers and paths to scale, with pan and zoom, and no tiles to load. */
export default function SketchMap({ markers, paths }) {
    const colors = useColors();
    const [region] = useState(() => regionAround(markers, paths));
    const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
    const [{ zoom, panX, panY }, setView] = useState({ zoom: 1, panX: 0, panY: 0 });

    const eastScale = longitudeScale(region.latitude);
    const pixelsPerDegree = zoom * Math.min(height / region.latitudeDelta, width / (region.longitudeDelta * eastScale));
    const project = (lat, lon) => ({
        x: width / 2 + panX + (lon - region.longitude) * eastScale * pixelsPerDegree,
        y: height / 2 + panY - (lat - region.latitude) * pixelsPerDegree
    });
    const zoomBy = factor => setView({ zoom: zoom * factor, panX: panX * factor, panY: panY * factor });
    const drag = event =>
        event.buttons && setView({ zoom, panX: panX + event.movementX, panY: panY + event.movementY });
    const spots = markers
        .map(marker => ({ ...marker, ...project(marker.lat, marker.lon) }))
        .sort((a, b) => BY_IMPORTANCE.indexOf(a.kind) - BY_IMPORTANCE.indexOf(b.kind));
    const barMeters = Number(((90 * METERS_PER_DEGREE) / pixelsPerDegree).toPrecision(1));

    return (
        <View
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.variant }]}
            onLayout={event => setSize(event.nativeEvent.layout)}
        >
            <svg
                width={width}
                height={height}
                fontFamily={FONT.bold}
                fontSize={LABEL_SIZE}
                style={{ touchAction: 'none', userSelect: 'none', cursor: 'grab' }}
                onPointerMove={drag}
                onWheel={event => zoomBy(0.998 ** event.deltaY)}
            >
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
                {spots.toReversed().map(({ id, x, y, kind, color }) => (
                    <circle
                        key={id}
                        cx={x}
                        cy={y}
                        r={RADII[kind]}
                        stroke={color}
                        strokeWidth={kind === 'minor' ? 2 : 4}
                        fill={kind === 'bus' || kind === 'place' ? color : colors.background}
                    />
                ))}
                <g fill={colors.text} stroke={colors.variant} strokeWidth={4} paintOrder="stroke">
                    {placeLabels(spots, width).map(({ id, label, left, length, y, isBefore }) => (
                        <text
                            key={id}
                            x={isBefore ? left + length : left}
                            y={y + 4}
                            textAnchor={isBefore ? 'end' : 'start'}
                        >
                            {label}
                        </text>
                    ))}
                    <text x={16} y={height - 22}>
                        {barMeters >= 1000 ? `${barMeters / 1000}km` : `${barMeters}m`}
                    </text>
                    <rect
                        x={16}
                        y={height - 16}
                        width={(barMeters * pixelsPerDegree) / METERS_PER_DEGREE || 0}
                        height={3}
                    />
                </g>
            </svg>
            <View style={[styles.zoom, { backgroundColor: colors.background }]}>
                <IconButton icon="plus" label="拡大" onPress={() => zoomBy(2)} />
                <IconButton icon="minus" label="縮小" onPress={() => zoomBy(0.5)} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    zoom: { position: 'absolute', right: 12, bottom: 12, flexDirection: 'row', borderRadius: RADIUS.card }
});
