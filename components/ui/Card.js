import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, usePaints } from '../../includes/Theme.js';
import { Rule } from './Layout.js';
import Tappable from './Tappable.js';

export default function Card({ isSelected = false, style, ...rest }) {
    const { edge } = usePaints();
    const Frame = rest.onPress ? Tappable : View;
    const outline = isSelected ? edge.primary : edge.border;
    return <Frame style={[styles.card, isSelected && styles.selected, outline, style]} {...rest} />;
}

/** A card of rows, with a line between each two. */
export function RowsCard({ children }) {
    return (
        <Card style={styles.rows}>
            {Children.toArray(children).map((row, at) => (
                <Fragment key={row.key}>
                    {at > 0 && <Rule />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.l, gap: SPACE.s },
    selected: { borderWidth: 2, padding: SPACE.l - 1 },
    rows: { paddingHorizontal: SPACE.s, paddingVertical: SPACE.xs, gap: 0, overflow: 'hidden' }
});
