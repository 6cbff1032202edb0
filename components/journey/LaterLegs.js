import { calendarDayAt } from '../../functions/common/Time.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { ifMissedWords, spareStatus, timeOn } from '../../includes/journey/JourneyWords.js';
import { legsOf } from '../../includes/journey/Legs.js';
import { dotted } from '../../includes/text/Format.js';
import { poleName } from '../../includes/text/LineWords.js';
import { placeName } from '../../includes/text/PlaceWords.js';
import { t } from '../../includes/text/Text.js';
import Card from '../ui/Card.js';
import Heading from '../ui/Heading.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import Pill from '../ui/Pill.js';

function TransferCard({ ride, transfer, trouble }) {
    const time = timeOn(useTicking(calendarDayAt), transfer.departMinute);
    const isOff = trouble?.legIndex === transfer.legIndex && trouble.kind !== 'transfer';
    const status = isOff
        ? { tone: 'alarm', label: t(`journey.barTrouble.${trouble.kind}`) }
        : spareStatus(transfer.spareMinutes);
    return (
        <Card accessible>
            <Row apart wraps>
                <BusTitle line={ride.line} headsign={ride.headsign} via={ride.via} />
                <Pill {...status} />
            </Row>
            <Column gap="xs">
                <Label size="small" tone="muted">
                    {dotted(
                        `${ride.calls[0].name} ${t('bus.departs', { time })}`,
                        poleName(ride),
                        ride.walkMinutes > 0 && t('route.walk', { minutes: ride.walkMinutes })
                    )}
                </Label>
                {ride.next && (
                    <Label size="small" tone="muted">
                        {ifMissedWords(ride)}
                    </Label>
                )}
            </Column>
        </Card>
    );
}

/** The changes of bus that are still to come, and the walk at the end. */
export default function LaterLegs({ itinerary, guidance: { transfers, trouble } }) {
    const { to, lastWalkMinutes } = itinerary;
    return (
        <>
            {(transfers.length > 0 || lastWalkMinutes > 0) && (
                <Heading size="body" title={t(transfers.length > 0 ? 'journey.transfers' : 'journey.afterwards')} />
            )}
            {transfers.map(transfer => (
                <TransferCard
                    key={transfer.legIndex}
                    ride={legsOf(itinerary)[transfer.legIndex].rides[0]}
                    transfer={transfer}
                    trouble={trouble}
                />
            ))}
            {lastWalkMinutes > 0 && (
                <Row gap="xs" isRigid>
                    <Icon name="walk" size={18} tone="muted" />
                    <Label size="small" tone="muted">
                        {t('journey.lastWalk', { name: placeName(to), minutes: lastWalkMinutes })}
                    </Label>
                </Row>
            )}
        </>
    );
}
