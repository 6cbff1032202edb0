import { StyleSheet, View } from 'react-native';

import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import { IconButton } from '../ui/Buttons.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';

// A timeline is stops and the stretches between them, in three columns: times, a rail, and words.

/** The style of the times' column. Null for large text, which needs the width, so the times go above the words. */
function useTimeColumn() {
    const scale = useTextScale();
    return scale > 1.3 ? null : { minWidth: 58 * scale };
}

export const StopMenuButton = ({ name, onPress }) => (
    <IconButton icon="dots-vertical" label={t('route.stopMenu', { name })} onPress={onPress} />
);

export function TimelineStop({ times, name, details = [], onMenu }) {
    const colors = useColors();
    const timeColumn = useTimeColumn();
    const timeLabels = times.map((time, at) => (
        <Label key={at} bold={at === times.length - 1}>
            {time}
        </Label>
    ));
    return (
        <View style={styles.stop}>
            {timeColumn && <View style={timeColumn}>{timeLabels}</View>}
            <View style={styles.rail}>
                <View style={[styles.ring, { borderColor: colors.text }]} />
            </View>
            <Column fills accessible>
                {!timeColumn && timeLabels}
                <Label size="title" bold>
                    {name}
                </Label>
                {details.filter(Boolean).map(detail => (
                    <Label key={detail} size="small" tone="muted">
                        {detail}
                    </Label>
                ))}
            </Column>
            {onMenu && <StopMenuButton name={name} onPress={onMenu} />}
        </View>
    );
}

/** A ride in its line's `color`, or without one a dotted stretch on foot. */
export function TimelineStretch({ color, children }) {
    const colors = useColors();
    return (
        <View style={styles.stretch}>
            <View style={useTimeColumn()} />
            <View style={styles.rail}>
                {color ? (
                    <View style={[styles.line, { backgroundColor: color }]} />
                ) : (
                    [0, 1, 2, 3, 4].map(dot => (
                        <View key={dot} style={[styles.dot, { backgroundColor: colors.faded }]} />
                    ))
                )}
            </View>
            <Column fills gap="xs" style={styles.words}>
                {children}
            </Column>
        </View>
    );
}

const styles = StyleSheet.create({
    stop: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH },
    stretch: { flexDirection: 'row' },
    rail: { width: 16, marginRight: SPACE.s, alignItems: 'center', justifyContent: 'space-evenly' },
    ring: { width: 16, height: 16, borderWidth: 3, borderRadius: RADIUS.round },
    line: { flex: 1, width: 4, marginVertical: -SPACE.s, borderRadius: 2 },
    dot: { width: 4, height: 4, borderRadius: 2 },
    words: { paddingVertical: SPACE.m, paddingRight: SPACE.s }
});
