import { StyleSheet, View } from 'react-native';

import { inkOn, lineColor } from '../../includes/LineColors.js';
import { boundFor } from '../../includes/text/Format.js';
import { RADIUS, SPACE } from '../../includes/Theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import { Row } from './Layout.js';

/** A line's number on its colour. Many lines have none, and show a bus, or their name where `isNamed`. */
export default function LineBadge({ line, isNamed = false, text = line.shortName || (isNamed && line.longName) }) {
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

export function BusTitle({ line, headsign, fills }) {
    return (
        <Row fills={fills}>
            <LineBadge line={line} />
            <Label bold>{boundFor(headsign)}</Label>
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
