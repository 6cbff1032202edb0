import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors, WIDTH } from '../../includes/Theme.js';
import { Row } from './Layout.js';

export const useHasTwoPanes = () => useWindowDimensions().width >= WIDTH.twoPanes;

/** A list, with its `detail` beside it where the screen is wide enough. */
export function Panes({ detail, children }) {
    const colors = useColors();
    if (!useHasTwoPanes()) {
        return children;
    }
    return (
        <Row fills style={styles.panes}>
            <View style={[styles.listPane, { borderColor: colors.variant }]}>{children}</View>
            <View style={styles.fill}>{detail}</View>
        </Row>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    panes: { alignItems: 'stretch', columnGap: 0 },
    listPane: { width: WIDTH.listPane, maxWidth: '48%', borderRightWidth: 1 }
});
