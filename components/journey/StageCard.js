import { NOT_LIVE, withoutFigures } from '../../functions/common/Buses.js';
import { calendarDayAt } from '../../functions/common/Time.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { ifMissedWords } from '../../includes/journey/JourneyWords.js';
import { legsOf } from '../../includes/journey/Legs.js';
import { stageWords } from '../../includes/journey/StageWords.js';
import { useJourney } from '../../includes/journey/useJourney.js';
import { busStatuses, statusOfDelay } from '../../includes/live/BusStatus.js';
import { t } from '../../includes/text/Text.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import Pill, { Pills } from '../ui/Pill.js';
import StageAnswer from './StageAnswer.js';
import StopTrack from './StopTrack.js';

const BASIS_ICONS = { position: 'crosshairs-gps', live: 'access-point', timetable: 'clock-outline' };

function statusOf({ basis, delayMinutes, isRiding }, bus) {
    if (basis === 'timetable') {
        return { label: t(delayMinutes > 0 && isRiding ? 'journey.withDelay' : 'bus.scheduled') };
    }
    // A bus that has not set out is not called punctual.
    return !isRiding && bus.status === 'waiting' && delayMinutes === 0
        ? { label: t('bus.waiting') }
        : { ...statusOfDelay(delayMinutes), icon: BASIS_ICONS[basis] };
}

function BoardingNotes({ ride, bus }) {
    const news = busStatuses({ ...ride, ...bus, ...NOT_LIVE }, { isQuiet: true });
    return (
        <>
            <Pills centred statuses={news} />
            {ride.next && (
                <Label size="small" centred tone="muted">
                    {ifMissedWords(ride)}
                </Label>
            )}
        </>
    );
}

export default function StageCard({ itinerary, guidance }) {
    const { basis, isRiding, nextCall } = guidance;
    const leg = legsOf(itinerary)[guidance.legIndex];
    const ride = leg.rides[isRiding ? leg.rideStarts.findLastIndex(start => start < nextCall) : 0];
    const today = useTicking(calendarDayAt);
    const reported = useJourney(({ journey }) => journey?.reports[leg.firstRide]?.bus);
    const bus = basis === 'live' ? { ...reported } : withoutFigures({ ...reported });
    const answer = <StageAnswer {...stageWords(itinerary, guidance, { today, bus })} />;
    if (guidance.stage === 'arrive') {
        return <Card>{answer}</Card>;
    }
    return (
        <Card>
            <Row apart wraps>
                <BusTitle line={ride.line} headsign={ride.headsign} via={ride.via} />
                <Pill {...statusOf(guidance, bus)} />
            </Row>
            {answer}
            {isRiding ? (
                <StopTrack key={guidance.legIndex} leg={leg} guidance={guidance} />
            ) : (
                <BoardingNotes ride={ride} bus={bus} />
            )}
            <Row gap="xs" centred>
                <Icon name={BASIS_ICONS[basis]} size={14} tone="muted" />
                <Label size="small" tone="muted">
                    {t(`journey.basis.${basis}`) + (guidance.isEstimate ? t('journey.checkAboard') : '')}
                </Label>
            </Row>
        </Card>
    );
}
