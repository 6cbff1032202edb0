import { boardingsLeft, mainRide } from '../../includes/highway/Coaches.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { bookingStatus, spokenStatuses } from '../../includes/live/BusStatus.js';
import { lengthOf, spokenSpan } from '../../includes/route/RouteWords.js';
import { dotted, fareLabel, spoken } from '../../includes/text/Format.js';
import { lineName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import Card from '../ui/Card.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { Pills } from '../ui/Pill.js';
import TimeSpan from '../ui/TimeSpan.js';

export default function CoachCard({ ride, line, day, onPress }) {
    const { from, to, fareYen, lowestFareYen } = mainRide(ride);
    const fare = fareLabel(fareYen, lowestFareYen);
    const ends = `${from.name} → ${to.name}`;
    const chances = useTicking(nowMs => boardingsLeft(ride, nowMs));
    const marks = [
        chances < ride.boardings.length && { tone: 'alarm', label: t(chances > 0 ? 'highway.underWay' : 'bus.passed') },
        ride.overnight && { tone: 'primary', icon: 'weather-night', label: t('highway.overnight') },
        ride.needsBooking && bookingStatus()
    ].filter(Boolean);
    const about = dotted(line.operatorName, lineName(line));
    const [boardings, alightings] = [ride.boardings.length, ride.alightings.length];
    const choice = boardings + alightings > 2 && t('highway.calls', { boardings, alightings });
    const label = spoken(spokenSpan(ride, day), fare, ends, about, lengthOf(ride), choice, spokenStatuses(marks));
    return (
        <Card label={label} onPress={onPress}>
            <Row apart wraps>
                <TimeSpan journey={ride} day={day} />
                <Label size="title" bold>
                    {fare}
                </Label>
            </Row>
            <Column>
                <Label>{ends}</Label>
                <Label size="small" tone="muted">
                    {about}
                </Label>
            </Column>
            <Row wraps>
                <Label bold>{lengthOf(ride)}</Label>
                {choice && (
                    <Label size="small" tone="muted">
                        {choice}
                    </Label>
                )}
                <Pills statuses={marks} />
            </Row>
        </Card>
    );
}
