import { busStatuses, signOf, spokenStatuses } from '../../includes/live/BusStatus.js';
import { dotted, fareLabel, spoken } from '../../includes/text/Format.js';
import { lengthOf, spokenSpan } from '../../includes/route/RouteWords.js';
import { t } from '../../includes/text/Text.js';
import BusFacts from '../ui/BusFacts.js';
import Card from '../ui/Card.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import TimeSpan from '../ui/TimeSpan.js';

export default function RideRow({ ride, line, onPress }) {
    const fare = fareLabel(ride.fareYen, ride.lowestFareYen);
    const detail = dotted(t('route.takes', { time: lengthOf(ride) }), ride.pole, !line.shortName && line.longName);
    const statuses = busStatuses(ride, { showsForecast: true });
    const label = spoken(spokenSpan(ride), fare, signOf(ride, line), detail, spokenStatuses(statuses));
    return (
        <Card label={label} onPress={onPress}>
            <Row apart wraps>
                <TimeSpan journey={ride} />
                <Label bold>{fare}</Label>
            </Row>
            <BusTitle line={line} headsign={ride.headsign} />
            <BusFacts detail={detail} statuses={statuses} />
        </Card>
    );
}
