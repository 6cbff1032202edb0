import { Fragment } from 'react';

import { fareOf, ifMissedWords } from '../../includes/journey/JourneyWords.js';
import { differsInTime } from '../../includes/journey/SavedRoutes.js';
import { bookingStatus, busStatuses } from '../../includes/live/BusStatus.js';
import { useBusesNow } from '../../includes/live/useLiveBuses.js';
import { clockTimeFrom, dotted } from '../../includes/text/Format.js';
import { poleName } from '../../includes/text/LineWords.js';
import { placeName } from '../../includes/text/PlaceWords.js';
import { t } from '../../includes/text/Text.js';
import BusFacts from '../ui/BusFacts.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';

function Step({ icon, text }) {
    return (
        <Row gap="xs" centred isRigid>
            <Icon name={icon} size={18} tone="muted" />
            <Label size="small" tone="muted">
                {text}
            </Label>
        </Row>
    );
}

const walkStep = (name, minutes) => minutes > 0 && <Step icon="walk" text={t('journey.barWalk', { name, minutes })} />;

function CallLine({ time, name, pole }) {
    return (
        <Row wraps>
            <Label size="title" bold>
                {time}
            </Label>
            <Label bold>{name}</Label>
            {pole && (
                <Label size="small" tone="muted">
                    {pole}
                </Label>
            )}
        </Row>
    );
}

function RideCard({ ride, savedSpan, report, day }) {
    const [from, to] = [ride.calls[0], ride.calls.at(-1)];
    const [bus] = useBusesNow(report ? [report.bus] : []);
    const timeOf = (key, iso) => t(key, { time: clockTimeFrom(day, iso) });
    return (
        <Card accessible>
            <BusTitle line={ride.line} headsign={ride.headsign} via={ride.via} />
            <Column gap="xs">
                <CallLine time={timeOf('bus.departs', from.departAt)} name={from.name} pole={poleName(ride)} />
                <CallLine time={timeOf('bus.arrives', to.arriveAt)} name={to.name} />
                {savedSpan && differsInTime(ride, savedSpan) && (
                    <Label size="small" bold tone="late">
                        {t('savedRoutes.was', {
                            departs: clockTimeFrom(day, savedSpan.departAt),
                            arrives: clockTimeFrom(day, savedSpan.arriveAt)
                        })}
                    </Label>
                )}
            </Column>
            <BusFacts
                detail={dotted(ride.line.operatorName, fareOf([ride]))}
                statuses={bus ? busStatuses(bus, { isQuiet: true }) : ride.needsBooking ? [bookingStatus()] : []}
            />
            {ride.next && !ride.stayAboard && (
                <Label size="small" tone="muted">
                    {ifMissedWords(ride)}
                </Label>
            )}
        </Card>
    );
}

/** A saved route from end to end, with times counted from `day`. `found` are the rides of a RidesAnswer, if there is one. */
export default function SavedRides({ saved: { itinerary, savedSpans }, found, day }) {
    const { rides, to, lastWalkMinutes } = itinerary;
    return (
        <>
            {rides.map((ride, at) => (
                <Fragment key={at}>
                    {walkStep(ride.calls[0].name, ride.walkMinutes)}
                    {ride.stayAboard && <Step icon="seat-passenger" text={t('route.stayAboard')} />}
                    <RideCard ride={ride} savedSpan={savedSpans[at]} report={found?.[at]?.report} day={day} />
                </Fragment>
            ))}
            {walkStep(placeName(to), lastWalkMinutes)}
        </>
    );
}
