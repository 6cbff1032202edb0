import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../includes/Theme.js';
import Card from '../ui/Card.js';
import { Ticking } from '../ui/Countdown.js';
import Tappable from '../ui/Tappable.js';

/**
 * A card that is one button, read out as `labelAt(nowMs)`. Other controls go `above` or `below` it, since a screen
 * reader cannot reach a button inside a button.
 */
export default function BusCard({ above, below, isSelected, ...body }) {
    return (
        <Card isSelected={isSelected} style={styles.card}>
            {above}
            <Ticking as={Tappable} style={[styles.body, above && styles.underHead]} {...body} />
            {below}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: SPACE.s, gap: 0 },
    body: { padding: SPACE.s, gap: SPACE.s, borderRadius: RADIUS.card - SPACE.s },
    underHead: { paddingTop: 0 }
});
