import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { inkOn } from '../../includes/LineColors.js';
import { iconOf, LABEL, lookOf } from '../../includes/map/Markers.js';
import { RADIUS, useColors, usePaints } from '../../includes/Theme.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';

// A phone's map makes a picture of each of these views, so they must not be flattened away.

/** Markers are made anew whenever the map comes to rest or a bus moves, and few of them have changed. */
const isSame = (before, after) => JSON.stringify(before) === JSON.stringify(after);

/** A marker's disc, in the middle of a clear square that is at least `size` wide. */
export const Disc = memo(function Disc({ marker, size = 0 }) {
    const { background } = useColors();
    const { color, bearing } = marker;
    const { radius, ring, isFilled } = lookOf(marker);
    const icon = iconOf(marker);
    const [backgroundColor, borderColor] = isFilled ? [color, background] : [background, color];
    const side = Math.max(size, 2 * radius);
    return (
        <View collapsable={false} style={[styles.centred, { width: side, height: side }]}>
            <View
                style={[
                    styles.centred,
                    { width: 2 * radius, height: 2 * radius, borderRadius: radius, borderWidth: ring },
                    { backgroundColor, borderColor, transform: [{ rotate: `${bearing ?? 0}deg` }] }
                ]}
            >
                {icon && <Icon name={icon} size={18} color={inkOn(color)} />}
            </View>
        </View>
    );
}, isSame);

/** A marker's caption. Its edge on the marker's side belongs on the marker's position. */
export const Caption = memo(function Caption({ marker }) {
    const { fill } = usePaints();
    const { text, side, drop } = marker.caption;
    const offset = {
        [side === 'right' ? 'paddingLeft' : 'paddingRight']: lookOf(marker).radius + LABEL.gap,
        [drop > 0 ? 'paddingTop' : 'paddingBottom']: 2 * Math.abs(drop)
    };
    return (
        <View collapsable={false} style={offset}>
            <Label bold numberOfLines={1} allowFontScaling={false} style={[styles.caption, fill.background]}>
                {text}
            </Label>
        </View>
    );
}, isSame);

const styles = StyleSheet.create({
    centred: { alignItems: 'center', justifyContent: 'center' },
    caption: {
        paddingHorizontal: LABEL.padding,
        borderRadius: RADIUS.badge / 2,
        overflow: 'hidden',
        fontSize: LABEL.fontSize,
        lineHeight: LABEL.height
    }
});
