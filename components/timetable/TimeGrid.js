import { useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { busKey } from '../../includes/live/LiveBuses.js';
import { dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import { hourRows, markDepartures, openingHour, tagLines } from '../../includes/timetable/Grid.js';
import { lineOfBus } from '../../includes/timetable/Weeks.js';
import BusSheet from '../buses/BusSheet.js';
import EarlierButton from '../buses/EarlierButton.js';
import Card from '../ui/Card.js';
import { LongList } from '../ui/Content.js';
import Label from '../ui/Label.js';
import LockRow from '../ui/Lock.js';
import { EmptyDayNotice } from './DayNotice.js';
import HourRow, { useGridWidths } from './HourRow.js';
import Legend from './Legend.js';

// The list's first and last items. Under a ListHeaderComponent FlashList would draw a row that does not show, and a
// ListFooterComponent would draw a long legend before it is scrolled to.
const [HEAD, FOOT] = [{ type: 'head' }, { type: 'foot' }];

const typeOf = item => item.type ?? 'hour';

function GridFoot({ timetable, table, marks: { legend, kindOf }, tags }) {
    const { result, departures, shown } = table;
    return (
        <>
            {shown.length === 0 && <EmptyDayNotice timetable={timetable} table={table} />}
            {shown.length > 0 && shown.length < departures.length && (
                <Label size="small" tone="muted" centred>
                    {t('timetable.othersHidden', { buses: departures.length })}
                </Label>
            )}
            {(departures.length > 0 || result.answer.missing === 'premiumOnly') && <LockRow feature="hours" />}
            {shown.length > 0 && (
                <Legend legend={legend.filter(kind => shown.some(bus => kindOf(bus) === kind))} tags={tags} />
            )}
        </>
    );
}

/** The timetable as on a bus stop: a row for each hour, with those that are over folded away. */
export default function TimeGrid({ timetable, table, alerts }) {
    const { day, weeks, departures, shown, next, hasGone } = table;
    const [openKey, open] = useReducer((_, bus) => bus && busKey(bus), null);

    const { tagOf, tags } = tagLines(weeks, timetable.directions, day);
    const widths = useGridWidths({ hasTags: tags.length > 0 });
    const marks = markDepartures(departures, tagOf);
    const allRows = hourRows(shown, widths.cellsPerRow);
    const presentHour = openingHour(allRows, hasGone);
    // No row is folded while the rider reads, and a bus that turns out to be late unfolds its hour.
    const [openedHour, setOpenedHour] = useState(presentHour);
    const firstHour = Math.min(openedHour, presentHour);
    const rows = allRows.filter(row => row.hour >= firstHour);
    const earlier = shown.filter(bus => bus.minute < firstHour * 60);
    const openBus = openKey && departures.find(bus => busKey(bus) === openKey);

    function cellOf(bus) {
        const { tag, mark, text } = marks.kindOf(bus);
        const { line } = tag ?? weeks[0];
        return { line, tag: tag?.text, mark, text, isNext: bus === next, hasGone: hasGone(bus), onOpen: open };
    }
    const renderers = {
        head: () => (
            <View style={styles.head}>
                <EarlierButton buses={earlier} onPress={() => setOpenedHour(0)} />
            </View>
        ),
        hour: row => <HourRow {...row} isRuled={row.opensHour && row !== rows[0]} widths={widths} cellOf={cellOf} />,
        foot: () => <GridFoot timetable={timetable} table={table} marks={marks} tags={tags} />
    };
    return (
        <Card style={styles.card}>
            <LongList
                data={[HEAD, ...rows, FOOT]}
                getItemType={typeOf}
                renderItem={({ item }) => renderers[typeOf(item)](item)}
                contentContainerStyle={styles.rows}
            />
            {openBus && (
                <BusSheet
                    stopId={timetable.stopId}
                    stopName={timetable.stopName}
                    bus={openBus}
                    line={lineOfBus(weeks, openBus)}
                    alerts={alerts}
                    remark={dotted(
                        openBus === departures[0] && t('timetable.firstBus'),
                        openBus === departures.at(-1) && t('timetable.lastBus')
                    )}
                    onClose={() => open(null)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, paddingHorizontal: SPACE.s, paddingVertical: 0, gap: 0, overflow: 'hidden' },
    head: { minHeight: SPACE.xs },
    rows: { paddingBottom: SPACE.xs }
});
