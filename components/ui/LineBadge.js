import { StyleSheet, View } from 'react-native';

import { ensure } from '../../functions/common/Lists.js';
import { useIsLargeText } from '../../includes/hooks/useTextScale.js';
import { inkOn, lineColor, PALETTE } from '../../includes/LineColors.js';
import { boundFor, viaLabel } from '../../includes/text/LineWords.js';
import { RADIUS, SPACE } from '../../includes/Theme.js';
import Icon from './Icon.js';
import Label from './Label.js';
import { Row } from './Layout.js';

const styleOn = color => ({ backgroundColor: color, color: inkOn(color) });
const PALETTE_STYLES = StyleSheet.create(Object.fromEntries(PALETTE.map(color => [color, styleOn(color)])));
const stylesByLine = new WeakMap();

/** The colours of a line's number. A timetable asks for the same few in every cell. */
export const badgeStyle = line =>
    ensure(stylesByLine, line, () => PALETTE_STYLES[lineColor(line)] ?? styleOn(lineColor(line)));

/** A line's number on its colour. Many lines have none, and show a bus. */
export default function LineBadge({ line, text = line.shortName }) {
    const color = lineColor(line);
    return text ? (
        <Label size="small" bold centred numberOfLines={1} style={[styles.badge, badgeStyle(line)]}>
            {text}
        </Label>
    ) : (
        <View style={[styles.badge, styles.aroundIcon, { backgroundColor: color }]}>
            <Icon name="bus" size={17} color={inkOn(color)} />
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
    const destination = <Label bold>{boundFor(headsign)}</Label>;
    return (
        <Row fills={fills} wraps={useIsLargeText()}>
            <LineBadge line={line} />
            {via ? (
                <View style={styles.sign}>
                    {destination}
                    <Label size="small" tone="muted">
                        {viaLabel(via)}
                    </Label>
                </View>
            ) : (
                destination
            )}
        </Row>
    );
}

const styles = StyleSheet.create({
    badge: {
        minWidth: 38,
        maxWidth: 170,
        minHeight: 23,
        paddingHorizontal: SPACE.s,
        paddingVertical: 2,
        borderRadius: RADIUS.badge,
        flexShrink: 0,
        overflow: 'hidden'
    },
    aroundIcon: { alignItems: 'center', justifyContent: 'center' },
    sign: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.s }
});
