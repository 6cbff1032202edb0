import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, TOUCH } from '../../includes/Theme.js';
import Tappable from './Tappable.js';

/** The frame of a list's row, with its children side by side. It is a Tappable if it has `onPress`. */
export default function RowFrame({ isDense = false, style, ...rest }) {
    const Frame = rest.onPress ? Tappable : View;
    return <Frame style={[styles.row, isDense && styles.dense, style]} {...rest} />;
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.m,
        minHeight: 56,
        padding: SPACE.s,
        borderRadius: RADIUS.control
    },
    dense: { minHeight: TOUCH }
});
