import { StyleSheet } from 'react-native';

import { calendarDayAt } from '../../functions/common/Time.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { ifMissedWords } from '../../includes/journey/JourneyWords.js';
import { legsOf } from '../../includes/journey/Legs.js';
import { stageWords } from '../../includes/journey/StageWords.js';
import { useJourney } from '../../includes/journey/useJourney.js';
import { bookingStatus, statusOfDelay } from '../../includes/live/BusStatus.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import Pill, { Pills } from '../ui/Pill.js';
import StopTrack from './StopTrack.js';

const BASIS_ICONS = { position: 'crosshairs-gps', live: 'access-point', timetable: 'clock-outline' };

/** Longer phrases do not fit a small phone in the figure's size. */
const LONGEST_LARGE_PHRASE = 6;

function Answer({ answer }) {
    if (typeof answer === 'string') {
        const size = answer.length > LONGEST_LARGE_PHRASE ? 'headline' : 'figure';
        return (
            <Label bold centred size={size} maxFontSizeMultiplier={1} style={styles.phrase}>
                {answer}
            </Label>
        );
    }
    const [lead, figure, unit] = answer;
    return (
        <Row gap="xs" wraps centred style={styles.figure}>
            {lead !== '' && <Label size="title">{lead}</Label>}
            <Label bold size="hero">
                {figure}
            </Label>
            <Label size="title">{unit}</Label>
        </Row>
    );
}

function Question({ before, place, verb, pole, answer, facts, warning }) {
    return (
        <Column accessible aria-live="polite" style={styles.question}>
            {before && (
                <Label centred tone="muted">
                    {before}
                </Label>
            )}
            {place.reading && (
                <Label size="small" centred tone="muted">
                    {place.reading}
                </Label>
            )}
            <Row gap="xs" wraps centred style={styles.figure}>
                <Label size="headline" bold centred>
                    {place.name}
                </Label>
                {verb !== '' && <Label>{verb}</Label>}
            </Row>
            {pole && (
                <Label size="title" bold centred tone="primary">
                    {pole}
                </Label>
            )}
            <Answer answer={answer} />
            <Label bold centred>
                {facts}
            </Label>
            {warning && (
                <Label bold centred tone="late">
                    {warning}
                </Label>
            )}
        </Column>
    );
}

/** The one thing that the rider needs now, in the largest type. */
export default function StageCard({ itinerary, guidance }) {
    const { basis, isRiding, stage, delayMinutes, nextCall } = guidance;
    const leg = legsOf(itinerary)[guidance.legIndex];
    const ride = leg.rides[isRiding ? leg.rideStarts.findLastIndex(start => start < nextCall) : 0];
    const today = useTicking(calendarDayAt);
    const stopsAway = useJourney(({ journey }) => journey?.reports[leg.firstRide]?.bus.approach?.stopsAway);
    const words = stageWords(itinerary, guidance, { today, stopsAway: basis === 'live' ? stopsAway : null });
    if (stage === 'arrive') {
        return (
            <Card>
                <Question {...words} />
            </Card>
        );
    }
    const icon = BASIS_ICONS[basis];
    // A bus that has not set out is not called punctual.
    const isUntried = basis === 'timetable' || (!isRiding && stopsAway === null && delayMinutes === 0);
    const status = isUntried
        ? { label: t(basis === 'live' ? 'bus.waiting' : 'bus.scheduled') }
        : { ...statusOfDelay(delayMinutes), icon };
    return (
        <Card>
            <Row apart wraps>
                <BusTitle line={ride.line} headsign={ride.headsign} via={ride.via} />
                <Pills statuses={!isRiding && ride.needsBooking ? [bookingStatus()] : []}>
                    <Pill {...status} />
                </Pills>
            </Row>
            <Question {...words} />
            {isRiding && <StopTrack key={guidance.legIndex} leg={leg} guidance={guidance} />}
            {!isRiding && ride.next && (
                <Label size="small" centred tone="muted">
                    {ifMissedWords(ride)}
                </Label>
            )}
            <Row gap="xs" centred>
                <Icon name={icon} size={14} tone="muted" />
                <Label size="small" tone="muted">
                    {t(`journey.basis.${basis}`) + (guidance.isEstimate ? t('journey.checkAboard') : '')}
                </Label>
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    question: { paddingVertical: SPACE.xs },
    figure: { alignItems: 'baseline', rowGap: 0 },
    phrase: { paddingVertical: SPACE.m }
});
