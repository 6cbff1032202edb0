import { useState } from 'react';

import { limitsFor } from '../../functions/common/Limits.js';
import { stopCall, useAnswer } from '../../includes/hooks/useAnswer.js';
import { useIsPremium } from '../../includes/premium/useIsPremium.js';
import { useServices } from '../../includes/Services.js';
import { towardLabel } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import {
    chooseLine,
    destinationsOf,
    dropLine,
    filterLines,
    stillOffered,
    toggleDirection
} from '../../includes/timetable/LineChoice.js';
import { useAddClip } from '../clips/useAddClip.js';
import SearchField from '../search/SearchField.js';
import { Button } from '../ui/Buttons.js';
import { Fitted, LongList } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Rule } from '../ui/Layout.js';
import Loaded from '../ui/Loaded.js';
import LockRow from '../ui/Lock.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import LineRow from './LineRow.js';

function LinePicker({ lines, given, doneLabel, onDone }) {
    const most = limitsFor(useIsPremium()).lines;
    const [filter, setFilter] = useState('');
    const [choice, setChoice] = useState(() => {
        const kept = Object.entries(stillOffered(given, lines)).slice(0, most);
        return kept.length === 0 && lines.length === 1 ? chooseLine({}, lines[0], '') : Object.fromEntries(kept);
    });
    const chosen = Object.keys(choice).length;
    // With room for only one line, ticking another swaps it.
    const toggle = line =>
        setChoice(choice[line.id] ? dropLine(choice, line.id) : chooseLine(most === 1 ? {} : choice, line, filter));

    const row = ({ item: line }) => (
        <LineRow
            line={line}
            chosenIds={choice[line.id]}
            disabled={most > 1 && chosen >= most && !choice[line.id]}
            onToggle={() => toggle(line)}
            onToggleDirection={id => setChoice(toggleDirection(choice, line.id, id))}
        />
    );
    return (
        <>
            <Heading size="body" title={t('timetable.chooseLines')}>
                <Label size="small" tone="muted">
                    {t('timetable.chosenCount', { chosen, most })}
                </Label>
            </Heading>
            {lines.length > 1 && <SearchField hint={t('timetable.filterHint')} onSearch={setFilter} />}
            <LongList
                data={filterLines(lines, filter)}
                keyExtractor={line => line.id}
                renderItem={row}
                ItemSeparatorComponent={Rule}
                ListEmptyComponent={
                    <NothingHere
                        icon="filter-outline"
                        title={t('timetable.noMatch')}
                        text={t('timetable.noMatchText')}
                    />
                }
                ListFooterComponent={lines.length > 1 ? <LockRow feature="lines" /> : null}
            />
            <Button kind="main" label={doneLabel} disabled={chosen === 0} onPress={() => onDone(choice)} />
        </>
    );
}

/** Leads to the chosen timetable. With a `clipId` the choice also replaces that clip's, and `isClipping` only clips it. */
export default function LinePickerScreen({ navigation, route }) {
    const { stopId, stopName, directions: given = {}, clipId, isChanging, isClipping } = route.params;
    const { clips, notices } = useServices();
    const addClip = useAddClip();
    const call = useAnswer(...stopCall(stopId));

    async function show(directions) {
        const timetable = {
            stopId,
            stopName,
            directions,
            headsign: towardLabel(destinationsOf(call.answer.lines, directions))
        };
        if (isClipping) {
            navigation.goBack();
            return addClip(timetable);
        }
        if (clipId) {
            await notices.saving(clips.repoint(clipId, timetable));
        }
        navigation[isChanging ? 'popTo' : 'push']('Timetable', timetable);
    }

    return (
        <Page title={stopName} fetchedAt={call.fetchedAt}>
            <Fitted>
                <Loaded call={call}>
                    {({ lines }) =>
                        lines.length > 0 ? (
                            <LinePicker
                                lines={lines}
                                given={given}
                                doneLabel={t(isClipping ? 'clips.add' : 'timetable.show')}
                                onDone={show}
                            />
                        ) : (
                            <NothingHere icon="bus-stop" title={t('timetable.setDownOnly')} />
                        )
                    }
                </Loaded>
            </Fitted>
        </Page>
    );
}
