import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { busKey } from '../../includes/live/LiveBuses.js';
import { dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { SPACE, WIDTH } from '../../includes/Theme.js';
import { hourRows, markDepartures, tagLines } from '../../includes/timetable/Grid.js';
import { lineOfBus } from '../../includes/timetable/Weeks.js';
import BusSheet from '../buses/BusSheet.js';
import Card from '../ui/Card.js';
import { LongList } from '../ui/Content.js';
import Label from '../ui/Label.js';
import LockRow from '../ui/Lock.js';
import { EmptyDayNotice } from './DayNotice.js';
import HourRow, { useGridWidths } from './HourRow.js';
import Legend from './Legend.js';

const FRAME_WIDTH = 2 * (SPACE.l + SPACE.s + 1);

/** The timetable as on a bus stop: a row for each hour, opened at the present one. */
export default function TimeGrid({ timetable, table }) {
    const { day, weeks, departures, shown, next, hasGone, nowMinute } = table;
    const { width } = useWindowDimensions();
    const { hourWidth, cellWidth } = useGridWidths();
    const [openKey, setOpenKey] = useState(null);

    const { markOf, legend } = markDepartures(departures);
    const marksShown = new Set(shown.map(markOf));
    const { tagOf, tags } = tagLines(weeks, timetable.directions, day);
    const room = Math.min(width, WIDTH.content) - FRAME_WIDTH - hourWidth;
    const rows = hourRows(shown, Math.max(1, Math.floor(room / cellWidth)));
    const presentRow = rows.findIndex(row => row.hour >= Math.floor((next?.minute ?? nowMinute) / 60));
    const openBus = openKey && shown.find(bus => busKey(bus) === openKey);

    const cellOf = bus => ({
        line: tagOf(bus)?.line ?? weeks[0].line,
        tag: tagOf(bus)?.text,
        mark: markOf(bus),
        isNext: bus === next,
        hasGone: hasGone(bus),
        onOpen: setOpenKey
    });
    return (
        <Card style={styles.card}>
            <LongList
                data={rows}
                initialScrollIndex={presentRow > 2 ? presentRow : undefined}
                renderItem={({ item, index }) => (
                    <HourRow {...item} isRuled={item.opensHour && index > 0} cellOf={cellOf} />
                )}
                contentContainerStyle={styles.rows}
                ListEmptyComponent={<EmptyDayNotice timetable={timetable} table={table} />}
                ListFooterComponent={
                    <>
                        {shown.length > 0 && shown.length < departures.length && (
                            <Label size="small" tone="muted" centred>
                                {t('timetable.othersHidden', { buses: departures.length })}
                            </Label>
                        )}
                        {(departures.length > 0 || table.result.answer.missing) && <LockRow feature="hours" />}
                        {shown.length > 0 && (
                            <Legend legend={legend.filter(({ mark }) => marksShown.has(mark))} tags={tags} />
                        )}
                    </>
                }
            />
            {openBus && (
                <BusSheet
                    stopId={timetable.stopId}
                    stopName={timetable.stopName}
                    bus={openBus}
                    line={lineOfBus(weeks, openBus)}
                    remark={dotted(
                        openBus === departures[0] && t('timetable.firstBus'),
                        openBus === departures.at(-1) && t('timetable.lastBus')
                    )}
                    onClose={() => setOpenKey(null)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, paddingHorizontal: SPACE.s, paddingVertical: 0, gap: 0, overflow: 'hidden' },
    rows: { paddingVertical: SPACE.xs }
});
