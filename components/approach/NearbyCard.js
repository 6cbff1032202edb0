import { isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { walkMinutes } from '../../functions/common/Limits.js';
import { useBusesNow } from '../../includes/hooks/useLiveBuses.js';
import { useServices } from '../../includes/Services.js';
import { departsLabel } from '../../includes/text/BusStatus.js';
import { dotted, lineWithId, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import BusPills from '../ui/BusPills.js';
import Card from '../ui/Card.js';
import Countdown, { SpokenBus } from '../ui/Countdown.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';

export default function NearbyCard({ stop, lines, ...rest }) {
    const { clock } = useServices();
    const bus = useBusesNow(stop.next ? [stop.next, ...stop.later] : []).find(
        each => isStillToCome(each, clock.now()) && !isCalledOff(each)
    );
    const walk = t('route.walk', { minutes: Math.max(1, walkMinutes(stop.distanceMeters)) });
    const line = bus && lineWithId(lines, bus.lineId);
    const head = (
        <Row>
            <Column fills>
                <Label size="title" bold>
                    {stop.name}
                </Label>
                <Label size="small" tone="muted">
                    {dotted(walk, line?.operatorName ?? stop.operatorNames[0])}
                </Label>
            </Column>
            <Icon name="chevron-right" />
        </Row>
    );
    if (!bus) {
        const message = t(stop.next ? 'approach.openForLatest' : 'approach.noBuses');
        return (
            <Card label={spoken(stop.name, walk, message)} {...rest}>
                {head}
                <Label tone="muted">{message}</Label>
            </Card>
        );
    }

    return (
        <SpokenBus as={Card} lead={spoken(stop.name, walk)} bus={bus} line={line} {...rest}>
            {head}
            <Row>
                <Column fills>
                    <BusTitle line={line} headsign={bus.headsign} />
                    <Label size="small" tone="muted">
                        {dotted(!line.shortName && line.longName, bus.pole, departsLabel(bus))}
                    </Label>
                </Column>
                <Countdown bus={bus} size="figure" />
            </Row>
            <BusPills bus={bus} />
        </SpokenBus>
    );
}
