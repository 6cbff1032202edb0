import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../includes/hooks/useTextScale.js';
import { inkOn, lineColor } from '../../includes/LineColors.js';
import { boundFor, viaLabel } from '../../includes/text/LineWords.js';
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

/** A line where it stands without a sign: its badge, and its name if the badge has no number. */
export function LineTag({ line }) {
    return (
        <Row gap="xs">
            <LineBadge line={line} />
            {!line.shortName && (
                <Label size="small" bold>
                    {line.longName}
                </Label>
            )}
        </Row>
    );
}

/** A bus as its front shows it: the badge, the destination and the way there. */
export function BusTitle({ line, headsign, via, fills }) {
    return (
        <Row fills={fills} wraps={useIsLargeText()}>
            <LineBadge line={line} />
            <View style={styles.sign}>
                <Label bold>{boundFor(headsign)}</Label>
                {Boolean(via) && (
                    <Label size="small" tone="muted">
                        {viaLabel(via)}
                    </Label>
                )}
            </View>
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
    },
    sign: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.s }
});
