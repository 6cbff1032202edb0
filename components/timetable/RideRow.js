import { delayStatus, whereStatus } from '../../includes/text/BusStatus.js';
import { boundFor, dotted, fareLabel, lineName, spoken } from '../../includes/text/Format.js';
import { lengthOf, spokenSpan, timeSpan } from '../../includes/text/RouteWords.js';
import BusPills from '../ui/BusPills.js';
import Card from '../ui/Card.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';

export default function RideRow({ ride, line, onPress }) {
    const fare = fareLabel(ride.fareYen, ride.lowestFareYen);
    const label = spoken(
        spokenSpan(ride),
        lineName(line),
        boundFor(ride.headsign),
        ride.pole,
        fare,
        whereStatus(ride).label,
        delayStatus(ride)?.label
    );
    return (
        <Card label={label} onPress={onPress}>
            <Row apart wraps>
                <Label size="headline" bold>
                    {timeSpan(ride)}
                </Label>
                <Label bold>{fare}</Label>
            </Row>
            <BusTitle line={line} headsign={ride.headsign} />
            <Row wraps apart>
                <Label size="small" tone="muted">
                    {dotted(lengthOf(ride), ride.pole, !line.shortName && line.longName)}
                </Label>
                <BusPills bus={ride} isQuiet />
            </Row>
        </Card>
    );
}
