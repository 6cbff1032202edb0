import { StyleSheet, View } from 'react-native';

import { SPACE, stylesOf, usePaints } from '../../includes/Theme.js';

const ROW_GAPS = stylesOf(SPACE, 'columnGap');
const COLUMN_GAPS = stylesOf(SPACE, 'gap');

/**
 * Children side by side. With `wraps`, those that do not fit drop to a new line, as large text needs.
 * One that `isRigid` keeps its height in a column that is short of room.
 */
export function Row({
    gap = 's',
    wraps = false,
    apart = false,
    centred = false,
    fills = false,
    isRigid = false,
    style,
    ...rest
}) {
    return (
        <View
            style={[
                styles.row,
                isRigid && styles.rigid,
                ROW_GAPS[gap],
                wraps && styles.wraps,
                apart && styles.apart,
                centred && styles.centred,
                fills && styles.fills,
                style
            ]}
            {...rest}
        />
    );
}

export function Column({ gap, fills = false, style, ...rest }) {
    return <View style={[COLUMN_GAPS[gap], fills && styles.fills, style]} {...rest} />;
}

export function Rule() {
    return <View style={[styles.rule, usePaints().fill.variant]} />;
}

export const Gap = () => <View style={styles.gap} />;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
    rigid: { flexShrink: 0 },
    wraps: { flexWrap: 'wrap', rowGap: SPACE.xs },
    apart: { justifyContent: 'space-between' },
    centred: { justifyContent: 'center' },
    fills: { flex: 1 },
    rule: { height: 1 },
    gap: { height: SPACE.m }
});
