import { dotted, fareLabel, lineName, spoken } from '../../../includes/text/Format.js';
import { lengthOf, spokenSpan, timeSpan } from '../../../includes/text/RouteWords.js';
import { t } from '../../../includes/text/Text.js';
import Card from '../../ui/Card.js';
import Label from '../../ui/Label.js';
import { Column, Row } from '../../ui/Layout.js';
import Pill from '../../ui/Pill.js';

export default function CoachCard({ ride, line, day, onPress }) {
    const fare = fareLabel(ride.fareYen, ride.lowestFareYen);
    const ends = `${ride.boardings[0].name} → ${ride.alightings.find(call => call.time === ride.arriveAt).name}`;
    const marks = [
        ride.overnight && { tone: 'primary', icon: 'weather-night', label: t('highway.overnight') },
        ride.needsBooking && { tone: 'late', label: t('bus.needsBooking') }
    ].filter(Boolean);
    return (
        <Card
            label={spoken(
                spokenSpan(ride, day),
                ends,
                line.operatorName,
                lengthOf(ride),
                fare,
                ...marks.map(mark => mark.label)
            )}
            onPress={onPress}
        >
            <Row apart wraps>
                <Label size="headline" bold>
                    {timeSpan(ride, day)}
                </Label>
                <Label size="title" bold>
                    {fare}
                </Label>
            </Row>
            <Column>
                <Label>{ends}</Label>
                <Label size="small" tone="muted">
                    {dotted(line.operatorName, lineName(line))}
                </Label>
            </Column>
            <Row wraps>
                <Label bold>{lengthOf(ride)}</Label>
                {marks.map(mark => (
                    <Pill key={mark.label} {...mark} />
                ))}
            </Row>
        </Card>
    );
}
