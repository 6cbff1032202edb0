import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { inkOn, lineColor } from '../../includes/LineColors.js';
import { boundFor } from '../../includes/text/LineWords.js';
import { RADIUS, SPACE } from '../../includes/Theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import { Row } from './Layout.js';

/** A line's number on its colour. Many lines have none, and show a bus. */
export default function LineBadge({ line, text = line.shortName }) {
    const fill = lineColor(line);
    return (
        <View style={[styles.badge, { backgroundColor: fill }]}>
            {text ? (
                <Label size="small" bold numberOfLines={1} style={{ color: inkOn(fill) }}>
                    {text}
                </Label>
            ) : (
                <Icon name="bus" size={17} color={inkOn(fill)} />
            )}
        </View>
    );
}

/** Some operators number destinations, not lines: 25 広江・和崎. */
const NUMBERED_SIGN = /^(\d{1,3}) (.+)$/;

export function BusTitle({ line, headsign, fills }) {
    // Beside a badge, large text would be left a character or two to the line.
    const wraps = useTextScale() > 1.3;
    const [, number, destination = headsign] = (!line.shortName && NUMBERED_SIGN.exec(headsign)) || [];
    return (
        <Row fills={fills} wraps={wraps}>
            <LineBadge line={line} text={number} />
            <Label bold>{boundFor(destination)}</Label>
        </Row>
    );
}

const styles = StyleSheet.create({
    badge: {
        minWidth: 38,
        maxWidth: 170,
        minHeight: 23,
        paddingHorizontal: SPACE.s,
        borderRadius: RADIUS.badge,
        alignItems: 'center',
        justifyContent: 'center'
    }
});
