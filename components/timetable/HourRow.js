import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isCalledOff, isLive } from '../../functions/common/Buses.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { inkOn, lineColor } from '../../includes/LineColors.js';
import { whereStatus } from '../../includes/live/BusStatus.js';
import { busKey } from '../../includes/live/LiveBuses.js';
import { clockTime, spoken } from '../../includes/text/Format.js';
import { boundFor, lineName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, TOUCH, useColors } from '../../includes/Theme.js';
import Label from '../ui/Label.js';
import { TONES } from '../ui/Pill.js';
import Tappable from '../ui/Tappable.js';

const MOST_HOUR_SCALE = 1.4;

const hasBadge = bus => isLive(bus) || isCalledOff(bus);

const MinuteCell = memo(function MinuteCell({ bus, line, tag, mark, isNext, hasGone, isTopped, minWidth, onOpen }) {
    const colors = useColors();
    const status = hasBadge(bus) && whereStatus(bus);
    const tone = isNext ? 'onPrimary' : hasGone ? 'faded' : 'text';
    const fill = tag && lineColor(line);
    return (
        <Tappable
            label={spoken(
                isNext && t('timetable.nextBus'),
                clockTime(bus.scheduledTime),
                mark,
                tag,
                status.label,
                tag === line.shortName ? line.longName : lineName(line),
                boundFor(bus.headsign)
            )}
            onPress={() => onOpen(busKey(bus))}
            style={[
                styles.cell,
                { minWidth },
                isTopped && styles.topped,
                isNext && { backgroundColor: colors.primary }
            ]}
        >
            <View style={styles.time}>
                <Label size="title" bold={isNext} tone={tone} style={isCalledOff(bus) && styles.struck}>
                    {String(bus.minute % 60).padStart(2, '0')}
                </Label>
                {mark !== '' && (
                    <Label size="tiny" tone={tone}>
                        {mark}
                    </Label>
                )}
            </View>
            {tag && (
                <Label
                    size="tiny"
                    bold
                    style={[
                        styles.tag,
                        isNext && styles.outlined,
                        { borderColor: colors.onPrimary, backgroundColor: fill, color: inkOn(fill) }
                    ]}
                >
                    {tag}
                </Label>
            )}
            {status && (
                <Label size="tiny" bold tone={isNext ? tone : TONES[status.tone].ink}>
                    {status.label}
                </Label>
            )}
        </Tappable>
    );
});

/** The widths of an hour's heading and of a cell, which grow with the text so that figures never run together. */
export function useGridWidths() {
    const scale = Math.max(1, useTextScale());
    return { hourWidth: 34 * Math.min(scale, MOST_HOUR_SCALE), cellWidth: TOUCH + 2 + 30 * (scale - 1) };
}

/** One line of the grid. `cellOf(bus)` gives a cell's props. A busy hour takes several lines, of which the first `opensHour`. */
export default function HourRow({ hour, buses, opensHour, isRuled, cellOf }) {
    const { hourWidth, cellWidth } = useGridWidths();
    const colors = useColors();
    return (
        <View style={[styles.row, isRuled && styles.ruled, { borderColor: colors.variant }]}>
            <Label
                size="title"
                bold
                tone="primary"
                aria-hidden
                maxFontSizeMultiplier={MOST_HOUR_SCALE}
                style={[styles.hour, { minWidth: hourWidth }]}
            >
                {opensHour && hour}
            </Label>
            <View style={styles.cells}>
                {buses.map((bus, at) => (
                    <MinuteCell
                        key={at}
                        bus={bus}
                        minWidth={cellWidth}
                        isTopped={buses.some(hasBadge)}
                        {...cellOf(bus)}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH, paddingVertical: 1 },
    ruled: { borderTopWidth: 1 },
    hour: { flexShrink: 0, paddingLeft: SPACE.xs },
    cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
    cell: {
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
    // A line's colour may be that of the next bus's cell.
    outlined: { borderWidth: 1 },
    // The mark stands before its minute, as at a bus stop, but is read after it.
    time: { flexDirection: 'row-reverse' },
    struck: { textDecorationLine: 'line-through' }
});
