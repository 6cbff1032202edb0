import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { busKey } from '../../includes/live/LiveBuses.js';
import { dotted } from '../../includes/text/Format.js';
import { lineName, lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { SPACE, WIDTH } from '../../includes/Theme.js';
import { hourRows, lineTags, markDepartures } from '../../includes/timetable/Grid.js';
import BusSheet from '../reminders/BusSheet.js';
import Card from '../ui/Card.js';
import { LongList } from '../ui/Content.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import LineBadge from '../ui/LineBadge.js';
import LockRow from '../ui/Lock.js';
import HourRow, { useGridWidths } from './HourRow.js';

const FRAME_WIDTH = 2 * (SPACE.l + SPACE.s + 1);

function Legend({ legend, lines, tags }) {
    return (
        <Column gap="xs" style={styles.legend}>
            {legend.map(({ mark, text }) => (
                <Label key={mark} size="small" tone="muted">
                    {t('timetable.legend', { mark: mark || t('timetable.unmarked'), text })}
                </Label>
            ))}
            {lines.length > 1 &&
                lines.map(line => (
                    <Row key={line.id}>
                        <LineBadge line={line} text={tags.get(line.id)} />
                        <Label size="small" tone="muted">
                            {dotted(
                                tags.get(line.id) === line.shortName ? line.longName : lineName(line),
                                line.operatorName
                            )}
                        </Label>
                    </Row>
                ))}
        </Column>
    );
}

/** The timetable as on a bus stop: a row for each hour, opened at the present one. `notice` stands above the rows. */
export default function TimeGrid({ timetable, lines, table, notice }) {
    const { departures, shown, next, hasGone, nowMinute } = table;
    const { width } = useWindowDimensions();
    const { hourWidth, cellWidth } = useGridWidths();
    const [openKey, setOpenKey] = useState(null);

    const directionName = bus => lineWithId(lines, bus.lineId).directions.find(({ id }) => id === bus.direction).name;
    const { markOf, legend } = markDepartures(departures, directionName);
    const marksShown = new Set(shown.map(markOf));
    const tags = lineTags(lines);
    const room = Math.min(width, WIDTH.content) - FRAME_WIDTH - hourWidth;
    const rows = hourRows(shown, Math.max(1, Math.floor(room / cellWidth)));
    const presentRow = rows.findIndex(row => row.hour >= Math.floor((next?.minute ?? nowMinute) / 60));
    const openBus = openKey && shown.find(bus => busKey(bus) === openKey);

    const cellOf = bus => ({
        line: lineWithId(lines, bus.lineId),
        tag: lines.length > 1 && tags.get(bus.lineId),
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
                ListHeaderComponent={notice}
                ListFooterComponent={
                    <>
                        {shown.length > 0 && shown.length < departures.length && (
                            <Label size="small" tone="muted" centred>
                                {t('timetable.othersHidden', { buses: departures.length })}
                            </Label>
                        )}
                        {departures.length > 0 && <LockRow feature="hours" />}
                        {shown.length > 0 && (
                            <Legend
                                legend={legend.filter(({ mark }) => marksShown.has(mark))}
                                lines={lines}
                                tags={tags}
                            />
                        )}
                    </>
                }
            />
            {openBus && (
                <BusSheet
                    {...timetable}
                    bus={openBus}
                    line={lineWithId(lines, openBus.lineId)}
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
    rows: { paddingVertical: SPACE.xs },
    legend: { padding: SPACE.s }
});
