import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { SPACE, TOUCH, usePaints, WIDTH } from '../../includes/Theme.js';
import { cellStatuses } from '../../includes/timetable/Grid.js';
import Label from '../ui/Label.js';
import MinuteCell from './MinuteCell.js';

const MOST_HOUR_SCALE = 1.4;
const FRAME_WIDTH = 2 * (SPACE.l + SPACE.s + 1);

/** In px. With a line's tag under it, a cell needs more room, or its mark would seem to belong to the bus before. */
const CELL_WIDTH = { plain: TOUCH + 2, tagged: 56, ofText: 38 };

/** The widths of an hour's heading and of a cell, which grow with the text, and how many cells fit in a row. */
export function useGridWidths({ hasTags }) {
    const scale = Math.max(1, useTextScale());
    const hourWidth = 34 * Math.min(scale, MOST_HOUR_SCALE);
    const room = Math.min(useWindowDimensions().width, WIDTH.content) - FRAME_WIDTH - hourWidth;
    const leastWidth = (hasTags ? CELL_WIDTH.tagged : CELL_WIDTH.plain) + CELL_WIDTH.ofText * (scale - 1);
    const cellsPerRow = Math.max(1, Math.floor(room / leastWidth));
    return { hourWidth, cellsPerRow, cellWidth: room / cellsPerRow };
}

/** One line of the grid. `cellOf(bus)` gives a cell's props. A busy hour takes several lines, of which the first `opensHour`. */
export default function HourRow({ hour, buses, opensHour, isRuled, widths, cellOf }) {
    const { edge } = usePaints();
    const hasStatuses = buses.some(bus => cellStatuses(bus).length > 0);
    const sides = {
        paddingLeft: widths.hourWidth,
        paddingRight: (widths.cellsPerRow - buses.length) * widths.cellWidth
    };
    return (
        <View style={[styles.row, sides, isRuled && [styles.ruled, edge.variant]]}>
            {opensHour && (
                <Label
                    size="title"
                    bold
                    tone="primary"
                    aria-hidden
                    maxFontSizeMultiplier={MOST_HOUR_SCALE}
                    style={styles.hour}
                >
                    {hour}
                </Label>
            )}
            {buses.map((bus, at) => (
                <MinuteCell key={at} bus={bus} isTopAligned={hasStatuses} {...cellOf(bus)} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', minHeight: TOUCH, paddingVertical: 1 },
    ruled: { borderTopWidth: 1 },
    hour: { position: 'absolute', left: SPACE.xs, top: SPACE.m }
});
