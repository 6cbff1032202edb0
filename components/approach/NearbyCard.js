import { isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { walkMinutes } from '../../functions/common/Limits.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { busStatuses, departsLabel, signOf, spokenCountdown, spokenStatuses } from '../../includes/live/BusStatus.js';
import { approachCall, useBusesNow } from '../../includes/live/useLiveBuses.js';
import { useServices } from '../../includes/Services.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import Card from '../ui/Card.js';
import Countdown, { Ticking } from '../ui/Countdown.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { Pills } from '../ui/Pill.js';

/** Only the stop's own answer tells a timetable that is not out yet from one with no buses. */
function CardWithoutBus({ stop, lead, children, ...rest }) {
    const { answer } = useAnswer(...approachCall(stop.id, !stop.next));
    const reason = answer ? (answer.published ? 'approach.noBuses' : 'timetable.unpublished') : 'approach.unknown';
    const message = t(stop.next ? 'approach.openForLatest' : reason);
    return (
        <Card label={spoken(lead, message)} {...rest}>
            {children}
            <Label tone="muted">{message}</Label>
        </Card>
    );
}

export default function NearbyCard({ stop, lines, ...rest }) {
    const { clock } = useServices();
    const bus = useBusesNow(stop.next ? [stop.next, ...stop.later] : []).find(
        each => isStillToCome(each, clock.now()) && !isCalledOff(each)
    );
    const walk = t('route.walk', { minutes: Math.max(1, walkMinutes(stop.distanceMeters)) });
    const line = bus && lineWithId(lines, bus.lineId);
    const about = dotted(walk, line?.operatorName ?? stop.operatorNames[0]);
    const head = (
        <Row>
            <Column fills>
                <Label size="title" bold>
                    {stop.name}
                </Label>
                <Label size="small" tone="muted">
                    {about}
                </Label>
            </Column>
            <Icon name="chevron-right" />
        </Row>
    );
    if (!bus) {
        return (
            <CardWithoutBus stop={stop} lead={spoken(stop.name, about)} {...rest}>
                {head}
            </CardWithoutBus>
        );
    }

    const detail = dotted(!line.shortName && line.longName, bus.pole, departsLabel(bus));
    const statuses = busStatuses(bus);
    const words = spoken(stop.name, about, signOf(bus, line), detail);
    const labelAt = nowMs => spoken(words, spokenCountdown(bus, nowMs), spokenStatuses(statuses));
    return (
        <Ticking as={Card} labelAt={labelAt} {...rest}>
            {head}
            <Row>
                <Column fills>
                    <BusTitle line={line} headsign={bus.headsign} />
                    <Label size="small" tone="muted">
                        {detail}
                    </Label>
                </Column>
                <Countdown bus={bus} size="figure" />
            </Row>
            <Pills statuses={statuses} />
        </Ticking>
    );
}
