import { briefStatuses } from '../../includes/buses/BusWords.js';
import { useDeparted } from '../../includes/buses/useDeparted.js';
import { otherBoarding, rideOfCoach } from '../../includes/highway/Coaches.js';
import { aboutCoach, chosenStopsName } from '../../includes/highway/CoachWords.js';
import { spokenStatuses } from '../../includes/live/BusStatus.js';
import { lengthOf, spanTimes } from '../../includes/route/RouteWords.js';
import { useServices } from '../../includes/Services.js';
import { clockTimeFrom, fareLabel, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Card from '../ui/Card.js';
import Label, { Figure, FigureLine } from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { Pills } from '../ui/Pill.js';

function TimedStop({ time, mark, name }) {
    return (
        <Row wraps>
            <FigureLine>
                <Figure>{time}</Figure>
                {mark}
            </FigureLine>
            <Label bold>{name}</Label>
        </Row>
    );
}

function useMarks(coach, day) {
    const { ride, missedAreas = [] } = coach;
    const bus = useDeparted({ ...rideOfCoach(coach).bus, needsBooking: ride.needsBooking });
    const next = otherBoarding(coach, useServices().clock.now());
    return [
        ...briefStatuses(bus, { isQuiet: true, showsForecast: true }),
        next && { label: t('highway.laterBoarding', { name: next.name, time: clockTimeFrom(day, next.time) }) },
        ...missedAreas.map(area => ({ tone: 'late', label: t('highway.misses', { name: chosenStopsName(area) }) })),
        ride.overnight && { tone: 'primary', icon: 'weather-night', label: t('highway.overnight') }
    ].filter(Boolean);
}

export default function CoachCard({ coach, line, day, onPress }) {
    const { ride, from, to } = coach;
    const marks = useMarks(coach, day);
    const [departs, arrives] = spanTimes(coach, day);
    const ends = [
        { time: departs, mark: t('bus.departsMark'), name: from.name },
        { time: arrives, mark: t('bus.arrivesMark'), name: to.name }
    ];
    const about = aboutCoach(ride, line);
    const fare = fareLabel(coach.fareYen, coach.lowestFareYen);
    const [boardings, alightings] = [ride.boardings.length, ride.alightings.length];
    const choice = boardings + alightings > 2 && t('highway.calls', { boardings, alightings });
    const spokenEnds = ends.map(({ time, mark, name }) => `${time}${mark} ${name}`);
    return (
        <Card
            label={spoken(...spokenEnds, about, spokenStatuses(marks), lengthOf(coach), choice, fare)}
            onPress={onPress}
        >
            <Column>
                {ends.map(end => (
                    <TimedStop key={end.mark} {...end} />
                ))}
            </Column>
            <Label size="small" tone="muted">
                {about}
            </Label>
            <Pills statuses={marks} />
            <Row apart wraps>
                <Row wraps>
                    <Label bold>{lengthOf(coach)}</Label>
                    {choice && (
                        <Label size="small" tone="muted">
                            {choice}
                        </Label>
                    )}
                </Row>
                <Label size="title" bold>
                    {fare}
                </Label>
            </Row>
        </Card>
    );
}
