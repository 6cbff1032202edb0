import { useNavigation } from '@react-navigation/native';

import { unnumberedName } from '../../includes/buses/BusWords.js';
import { afterThat } from '../../includes/clips/ClipWords.js';
import { useClippedBuses } from '../../includes/clips/useClippedBuses.js';
import { alertsBeside } from '../../includes/live/Alerts.js';
import { useStopAlerts } from '../../includes/live/useLiveBuses.js';
import { dotted } from '../../includes/text/Format.js';
import { holidayNote, noBusTitle } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { useOtherBuses } from '../../includes/timetable/useOtherBuses.js';
import { useWeeks } from '../../includes/timetable/useWeeks.js';
import { haveLiveFeed, lineOfBus } from '../../includes/timetable/Weeks.js';
import ClipCard from './ClipCard.js';

/** The buses after the first, or why today has none. */
function footnoteOf(coming, otherBuses, error) {
    if (coming?.state === 'running') {
        return afterThat(coming.buses);
    }
    // Online, a day that is not saved is on its way, or else its error shows.
    const isUnknown = !coming || coming.state === 'unknown';
    return isUnknown ? error?.code === 'offline' && t('timetable.unknown') : noBusTitle(coming.state, otherBuses);
}

/** The next bus of some lines at a Stop. */
export default function LineClipCard({ clip }) {
    const navigation = useNavigation();
    const { stopId, stopName, directions } = clip;
    const { weeks, hasGoneLines, ...result } = useWeeks(clip);
    const isGone = weeks?.length === 0;
    const coming = useClippedBuses(clip, weeks);
    const hasNoMore = Boolean(coming) && !['running', 'unknown'].includes(coming.state);
    const otherBuses = useOtherBuses(clip, weeks, { enabled: hasNoMore });
    const alerts = useStopAlerts(
        stopId,
        weeks?.flatMap(week => [week.line, ...week.lines].map(line => line.id)),
        haveLiveFeed(weeks)
    );
    const bus = coming?.buses[0] ?? coming?.laterBus;
    const line = bus && lineOfBus(weeks, bus);

    const notes = isGone
        ? [
              { text: t('timetable.gone'), tone: 'late' },
              { text: t('timetable.chooseAgain'), tone: 'primary' }
          ]
        : [
              { text: footnoteOf(coming, otherBuses, result.error) },
              { text: coming?.state === 'running' && !coming.published && t('timetable.partlyUnpublished') },
              { text: otherBuses, tone: 'late' },
              { text: holidayNote([coming, bus]), tone: 'late' },
              { text: hasGoneLines && t('timetable.partlyGone'), tone: 'late' }
          ];
    return (
        <ClipCard
            name={clip.name}
            about={dotted(clip.name !== stopName && stopName, line && unnumberedName(line), clip.headsign)}
            calledOff={coming?.calledOff ?? []}
            next={bus && { bus, line, isOnLaterDay: hasNoMore }}
            notes={notes}
            alerts={{ alerts: alertsBeside(alerts, coming?.buses.slice(0, 3) ?? []) }}
            result={result}
            onPress={() =>
                navigation.push(isGone ? 'LinePicker' : 'Timetable', { stopId, stopName, directions, clipId: clip.id })
            }
        />
    );
}
