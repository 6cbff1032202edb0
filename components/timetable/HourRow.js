import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isCalledOff, isLive } from '../../functions/common/Buses.js';
import { inkOn, lineColor } from '../../includes/LineColors.js';
import { whereStatus } from '../../includes/text/BusStatus.js';
import { boundFor, lineName, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import { busKey } from '../../includes/timetable/LiveBuses.js';
import Label from '../ui/Label.js';
import { TONES } from '../ui/Pill.js';
import Tappable from '../ui/Tappable.js';

const hasBadge = bus => isLive(bus) || isCalledOff(bus);

const MinuteCell = memo(function MinuteCell({ bus, line, tag, mark, isNext, hasGone, isTopped, onOpen }) {
    const colors = useColors();
    const [hour, minute] = [Math.floor(bus.minute / 60), bus.minute % 60];
    const status = hasBadge(bus) && whereStatus(bus);
    const tone = isNext ? 'onPrimary' : hasGone ? 'faded' : 'text';
    const fill = tag && lineColor(line);
    return (
        <Tappable
            label={spoken(
                isNext && t('timetable.nextBus'),
                t('timetable.spokenTime', { hour, minute }),
                lineName(line),
                boundFor(bus.headsign),
                status.label
            )}
            onPress={() => onOpen(busKey(bus))}
            style={[styles.cell, isTopped && styles.topped, isNext && { backgroundColor: colors.primary }]}
        >
            {tag && (
                <Label size="tiny" bold style={[styles.tag, { backgroundColor: fill, color: inkOn(fill) }]}>
                    {tag}
                </Label>
            )}
            <View style={styles.time}>
                {mark !== '' && (
                    <Label size="tiny" tone={tone}>
                        {mark}
                    </Label>
                )}
                <Label size="title" bold={isNext} tone={tone} style={isCalledOff(bus) && styles.struck}>
                    {String(minute).padStart(2, '0')}
                </Label>
            </View>
            {status && (
                <Label size="tiny" bold tone={isNext ? tone : TONES[status.tone].ink}>
                    {status.label}
                </Label>
            )}
        </Tappable>
    );
});

/** One line of the grid. `cellOf(bus)` gives a cell's props. A busy hour takes several lines, of which the first `opensHour`. */
export default function HourRow({ hour, buses, opensHour, isRuled, cellOf }) {
    const colors = useColors();
    return (
        <View style={[styles.row, isRuled && styles.ruled, { borderColor: colors.variant }]}>
            <Label size="title" bold tone="primary" aria-hidden maxFontSizeMultiplier={1.4} style={styles.hour}>
                {opensHour && hour}
            </Label>
            <View style={styles.cells}>
                {buses.map((bus, at) => (
                    <MinuteCell key={at} bus={bus} isTopped={buses.some(hasBadge)} {...cellOf(bus)} />
                ))}
            </View>
        </View>
    );
}

export const HOUR_WIDTH = 34;
export const CELL_WIDTH = TOUCH + 2;

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH, paddingVertical: 1 },
    ruled: { borderTopWidth: 1 },
    hour: { minWidth: HOUR_WIDTH, flexShrink: 0, paddingLeft: SPACE.xs },
    cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
    cell: {
        minWidth: CELL_WIDTH,
        minHeight: TOUCH,
        padding: 2,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.control,
        alignItems: 'center',
        justifyContent: 'center'
    },
    // Keeps a row's minutes on one line when only some cells have a badge below.
    topped: { justifyContent: 'flex-start' },
    tag: { paddingHorizontal: SPACE.xs, borderRadius: SPACE.xs, overflow: 'hidden' },
    time: { flexDirection: 'row' },
    struck: { textDecorationLine: 'line-through' }
});
