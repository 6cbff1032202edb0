import { useNavigation } from '@react-navigation/native';

import { isSameStop } from '../../functions/common/StopIds.js';
import { savedLines, savedPairs } from '../../includes/offline/SavedStops.js';
import { pairTitle } from '../../includes/rides/RideWords.js';
import { useServices } from '../../includes/Services.js';
import { lineTag } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { headingOf } from '../../includes/timetable/LineChoice.js';
import { RowsCard } from '../ui/Card.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';

/** The saved timetables that start at a Stop, each as `{title, screen, params}`. */
function timetablesAt(cache, stop) {
    const ofLine = line =>
        line.directions.map(({ id }) => {
            const directions = { [line.id]: [id] };
            return {
                title: `${lineTag(line)} ${headingOf([line], directions)}`,
                screen: 'Timetable',
                params: { stopId: stop.id, stopName: stop.name, directions }
            };
        });
    const pairs = savedPairs(cache, ([fromStopId]) => isSameStop(fromStopId, stop.id));
    return [
        ...savedLines(cache, stop.id).flatMap(ofLine),
        ...pairs.map(pair => ({ title: pairTitle(pair), screen: 'StopToStop', params: pair }))
    ];
}

/** What can still be opened of a Stop, for a screen whose own answer cannot be fetched. */
export default function SavedTimetables({ stop }) {
    const navigation = useNavigation();
    const timetables = timetablesAt(useServices().cache, stop);
    if (timetables.length === 0) {
        return (
            <Label size="small" tone="muted" centred>
                {t('offline.noneSaved')}
            </Label>
        );
    }
    return (
        <Column gap="s">
            <Heading size="body" title={t('offline.saved')} />
            <RowsCard>
                {timetables.map(({ title, screen, params }, at) => (
                    <ListRow key={at} icon="timetable" title={title} onPress={() => navigation.push(screen, params)} />
                ))}
            </RowsCard>
        </Column>
    );
}
