import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { isCalledOff } from '../../functions/common/Buses.js';
import { clockTime, spoken } from '../../includes/text/Format.js';
import { lineName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import { cellStatuses } from '../../includes/timetable/Grid.js';
import Label from '../ui/Label.js';
import { badgeStyle } from '../ui/LineBadge.js';
import { TONES } from '../ui/Pill.js';
import Tappable from '../ui/Tappable.js';

/** One bus in the grid: its minute, a `mark` that stands for `text`, its line's `tag` among several, and its live state. */
export default memo(function MinuteCell({ bus, line, tag, mark, text, isNext, hasGone, isTopAligned, onOpen }) {
    const colors = useColors();
    const statuses = cellStatuses(bus);
    const tone = isNext ? 'onPrimary' : hasGone ? 'faded' : 'text';
    const minute = String(bus.minute % 60).padStart(2, '0');
    return (
        <Tappable
            label={spoken(
                isNext && t('timetable.nextBus'),
                clockTime(bus.scheduledTime),
                mark,
                tag,
                ...statuses.map(status => status.label),
                tag === line.shortName ? line.longName : lineName(line),
                text
            )}
            onPress={() => onOpen(bus)}
            style={[styles.cell, isTopAligned && styles.topAligned, isNext && { backgroundColor: colors.primary }]}
        >
            <Label size="title" bold={isNext} tone={tone} style={isCalledOff(bus) && styles.struck}>
                {minute}
            </Label>
            {mark !== '' && (
                <Label size="tiny" tone={tone} style={styles.mark}>
                    {mark}
                </Label>
            )}
            {tag && (
                <Label
                    size="tiny"
                    bold
                    style={[
                        styles.tag,
                        badgeStyle(line),
                        // A line's colour may be that of the next bus's cell.
                        isNext && { borderWidth: 1, borderColor: colors.onPrimary }
                    ]}
                >
                    {tag}
                </Label>
            )}
            {statuses.map(status => (
                <Label key={status.label} size="tiny" bold centred tone={isNext ? tone : TONES[status.tone].ink}>
                    {status.label}
                </Label>
            ))}
        </Tappable>
    );
});

const styles = StyleSheet.create({
    cell: {
        flex: 1,
        minHeight: TOUCH,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.control,
        alignItems: 'center',
        justifyContent: 'center'
    },
    // Keeps a row's minutes on one line when only some cells have a state below.
    topAligned: { justifyContent: 'flex-start' },
    // The mark stands before its minute, as at a bus stop, but is read after it.
    mark: { position: 'absolute', top: SPACE.xs, left: 2 },
    tag: { paddingHorizontal: 2, borderRadius: SPACE.xs, overflow: 'hidden' },
    struck: { textDecorationLine: 'line-through' }
});
