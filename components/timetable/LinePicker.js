import { useCallback, useMemo, useState } from 'react';

import { limitsFor } from '../../functions/common/Limits.js';
import { unique } from '../../functions/common/Lists.js';
import { useIsLargeText } from '../../includes/hooks/useTextScale.js';
import { useIsPremium } from '../../includes/premium/useIsPremium.js';
import { t } from '../../includes/text/Text.js';
import { stillOffered, toggleDirection } from '../../includes/timetable/LineChoice.js';
import { filterRows, pickerRows, withHeadings } from '../../includes/timetable/PickerRows.js';
import SearchField from '../search/SearchField.js';
import { Button } from '../ui/Buttons.js';
import { Chips } from '../ui/Choices.js';
import { LongList } from '../ui/Content.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { LineTag } from '../ui/LineBadge.js';
import LockRow from '../ui/Lock.js';
import NothingHere from '../ui/NothingHere.js';
import LineRow, { PoleHeading } from './LineRow.js';

/** A longer list can be narrowed to one pole. */
const MOST_ROWS_TO_SCROLL = 20;

const keyOf = ({ pole, line, direction }) =>
    line ? `${line.id} ${direction.id}` : `${pole.label} ${pole.lat} ${pole.lon}`;

function PoleChips({ rows, value, onChange }) {
    const labels = unique(rows.map(row => row.pole?.label)).filter(Boolean);
    const options = [{ value: '', label: t('timetable.allPoles') }, ...labels.map(label => ({ value: label, label }))];
    const isWorthIt = rows.length > MOST_ROWS_TO_SCROLL && labels.length > 1;
    return isWorthIt && <Chips options={options} value={value} onChange={onChange} />;
}

/** The ticked lines, which a filter or the length of the list may hide. */
function Summary({ lines, most, onClear }) {
    // In large text the badges would push the main button off a small screen.
    const tagged = useIsLargeText() ? [] : lines;
    return (
        <Row isRigid>
            <Row wraps fills>
                <Label size="small" tone="muted">
                    {t('timetable.chosenCount', { chosen: lines.length, most })}
                </Label>
                {tagged.map(line => (
                    <LineTag key={line.id} line={line} />
                ))}
            </Row>
            <Button kind="plain" label={t('timetable.clearChoice')} onPress={onClear} />
        </Row>
    );
}

function firstChoice(given, lines, most) {
    const [line] = lines;
    return lines.length === 1 && line.directions.length === 1
        ? { [line.id]: [line.directions[0].id] }
        : Object.fromEntries(Object.entries(stillOffered(given, lines)).slice(0, most));
}

/** Lets a rider tick lines of a Stop's `answer`, starting from the `given` choice. */
export default function LinePicker({ answer, given, doneLabel, onDone }) {
    const { stop, lines, laterStops } = answer;
    const most = limitsFor(useIsPremium()).lines;
    const [filter, setFilter] = useState('');
    const [poleLabel, setPoleLabel] = useState('');
    const [choice, setChoice] = useState(() => firstChoice(given, lines, most));
    const rows = useMemo(() => pickerRows(answer), [answer]);
    const items = useMemo(() => {
        const isAtPole = row => !poleLabel || row.direction.poles.includes(poleLabel);
        return withHeadings(filter ? filterRows(rows, laterStops, filter) : rows.filter(isAtPole));
    }, [rows, laterStops, filter, poleLabel]);
    const chosenLines = lines.filter(line => choice[line.id]);

    // With room for only one line, ticking another swaps it.
    const toggle = useCallback(
        (lineId, directionId) =>
            setChoice(last => toggleDirection(most === 1 && !last[lineId] ? {} : last, lineId, directionId)),
        [most]
    );
    const renderItem = ({ item: { pole, ...row } }) =>
        row.line ? (
            <LineRow
                {...row}
                namesOperator={stop.operatorNames.length > 1}
                isChecked={Boolean(choice[row.line.id]?.includes(row.direction.id))}
                disabled={most > 1 && chosenLines.length >= most && !choice[row.line.id]}
                onToggle={toggle}
            />
        ) : (
            <PoleHeading pole={pole} />
        );
    return (
        <>
            {lines.length > 1 && <SearchField hint={t('timetable.filterHint')} onSearch={setFilter} />}
            {filter === '' && <PoleChips rows={rows} value={poleLabel} onChange={setPoleLabel} />}
            <LongList
                // A new list starts at its top.
                key={`${poleLabel} ${filter}`}
                data={items}
                keyExtractor={keyOf}
                getItemType={item => (item.line ? 'line' : 'pole')}
                renderItem={renderItem}
                ListEmptyComponent={
                    <NothingHere
                        icon="filter-outline"
                        title={t('timetable.noMatch')}
                        text={t('timetable.noMatchText')}
                    />
                }
                ListFooterComponent={lines.length > 1 ? <LockRow feature="lines" /> : null}
            />
            {chosenLines.length > 0 && <Summary lines={chosenLines} most={most} onClear={() => setChoice({})} />}
            <Button kind="main" label={doneLabel} disabled={chosenLines.length === 0} onPress={() => onDone(choice)} />
        </>
    );
}
