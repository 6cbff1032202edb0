import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { dateOfDay } from '../../functions/common/Time.js';
import { arrivesLabel, cardStatuses, unnumberedName } from '../../includes/buses/BusWords.js';
import { defaultName } from '../../includes/clips/Clips.js';
import { bothWaysOf } from '../../includes/clips/Targets.js';
import { useIsRecent } from '../../includes/hooks/useIsRecent.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { alertsBeside } from '../../includes/live/Alerts.js';
import { expectedTime, isFeedUnread, spokenStatuses } from '../../includes/live/BusStatus.js';
import { cardRides } from '../../includes/clips/CardRides.js';
import { expectedArrival } from '../../includes/rides/ComingRides.js';
import { overtakenWarnings, pairTitle } from '../../includes/rides/RideWords.js';
import { useComingRides } from '../../includes/rides/useComingRides.js';
import { useRides } from '../../includes/rides/useRides.js';
import { useIsOffline, useServices } from '../../includes/Services.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import { holidayNote, lineWithId, poleName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import BusFacts from '../ui/BusFacts.js';
import { Button } from '../ui/Buttons.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import LineBadge from '../ui/LineBadge.js';
import ClipCard, { ClipName } from './ClipCard.js';

function LaterRide({ time, line, detail, statuses }) {
    return (
        <BusFacts detail={detail} statuses={statuses}>
            <Label bold>{time}</Label>
            <LineBadge line={line} />
        </BusFacts>
    );
}

/** A pole without a number has a long name, which is not worth repeating. */
function laterPoleName(ride, rides) {
    const isShared = rides.every(other => poleName(other) === poleName(ride));
    return isShared && !ride.pole && ride.poleToward ? t('clips.samePole') : poleName(ride);
}

/** The rides after the first, as ClipCard takes them. They give their arrivals when one may beat the first. */
function laterRides(rides, lines, showsArrival) {
    const [first, ...later] = rides;
    const rows = later.map(ride => ({
        time: expectedTime(ride),
        line: lineWithId(lines, ride.lineId),
        detail: dotted(
            showsArrival && arrivesLabel(ride, expectedArrival(ride)),
            laterPoleName(ride, rides),
            ride.lineId !== first.lineId && unnumberedName(lineWithId(lines, ride.lineId))
        ),
        statuses: cardStatuses(ride)
    }));
    return {
        view: rows.map((row, at) => <LaterRide key={at} {...row} />),
        words: spoken(...rows.flatMap(row => [row.time, row.line.shortName, row.detail, spokenStatuses(row.statuses)]))
    };
}

/** The next three buses between two Stops, of any line and operator. */
export default function PairClipCard({ clip }) {
    const navigation = useNavigation();
    const { clips, notices } = useServices();
    const today = useToday();
    const isReversed = clip.reversedOn === dateOfDay(today);
    const pair = bothWaysOf(clip)[isReversed ? 1 : 0];
    // Until the rider names it, a card is named by its Stops, which turn round with it.
    const name = clip.name === defaultName(clip) ? pairTitle(pair) : clip.name;
    const result = useRides(pair);
    const { answer, fetchedAt } = result;
    const coming = useComingRides(result);
    const { rides, calledOff, ending } = cardRides(coming, answer, today);
    const [first, ...later] = rides;
    const isStuck = useIsOffline() || Boolean(result.error);
    const isFeedSilent =
        useIsRecent(result) && first && isFeedUnread(first, lineWithId(answer.lines, first.lineId), fetchedAt);

    const warnings = overtakenWarnings(coming.rides)(first);
    const endings = {
        runOut: () =>
            isStuck && (answer ? t('busCard.runOut') : result.error?.code === 'offline' && t('clips.notSaved')),
        last: () => t('clips.lastOfDay'),
        lastKnown: () => t('timetable.partlyUnpublished'),
        noRide: () => t(`between.reasons.${coming.state}`)
    };
    const turn = t(isReversed ? 'clips.wayThere' : 'clips.wayBack');
    const head = (
        <Row apart wraps={useTextScale() > 1.3} style={styles.head}>
            <ClipName name={name} />
            <Row isRigid>
                <Button
                    kind="outlined"
                    icon="swap-horizontal"
                    label={turn}
                    spokenLabel={spoken(turn, t('clips.reverseNamed', clip))}
                    onPress={() => notices.saving(clips.reverse(clip.id, isReversed ? undefined : dateOfDay(today)))}
                />
            </Row>
        </Row>
    );
    return (
        <ClipCard
            name={name}
            head={head}
            about={dotted(
                name !== pairTitle(pair) && pairTitle(pair),
                answer?.lineCount > 1 && t('timetable.lineCount', { lines: answer.lineCount })
            )}
            calledOff={calledOff}
            next={
                first && {
                    bus: first,
                    line: lineWithId(answer.lines, first.lineId),
                    warnings,
                    isOnLaterDay: coming.state !== 'running'
                }
            }
            later={later.length > 0 ? laterRides(rides, answer.lines, warnings.length > 0) : undefined}
            notes={[
                { text: endings[ending]?.() },
                { text: isFeedSilent && t('approach.feedSilent') },
                { text: first && holidayNote([answer, first]), tone: 'late' }
            ]}
            alerts={{
                alerts: alertsBeside(answer?.alerts ?? [], [...rides, ...calledOff]),
                lines: answer?.lines,
                fetchedAt
            }}
            result={result}
            onPress={() => navigation.push('StopToStop', pair)}
        />
    );
}

const styles = StyleSheet.create({
    head: { paddingHorizontal: SPACE.s, paddingTop: SPACE.xs }
});
