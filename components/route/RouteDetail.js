import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Share } from 'react-native';

import { isStillToCome } from '../../functions/common/Buses.js';
import { calendarDayAt } from '../../functions/common/Time.js';
import { effortOf, isOnFoot, lengthOf, routeAsText, routeFare } from '../../includes/route/RouteWords.js';
import { useServices } from '../../includes/Services.js';
import { clockTime, dayLabel, dotted } from '../../includes/text/Format.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import BusSheet from '../reminders/BusSheet.js';
import { ReminderButton } from '../reminders/ReminderChoices.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import { Scroller } from '../ui/Content.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import TimeSpan from '../ui/TimeSpan.js';
import Timeline from './Timeline.js';
import { useLiveRoute } from './useLiveRoute.js';

export function useShareAction(route, lines) {
    const { notices } = useServices();
    const onPress = () =>
        Share.share({ message: routeAsText(route, lines) }).catch(() => notices.toast(t('route.shareFailed')));
    return { icon: 'share-variant-outline', label: t('route.share'), onPress };
}

export default function RouteDetail({ route, lines, fetchedAt, children }) {
    const navigation = useNavigation();
    const { clock } = useServices();
    const { legs, buses } = useLiveRoute(route);
    const [isReminding, setReminding] = useState(false);
    const day = calendarDayAt(Date.parse(route.departAt));
    const nextBus = buses.find(bus => !bus.stayAboard && isStillToCome(bus, clock.now()));
    const holdsOldDelay = buses.some(bus => !bus.realtimeTime && !bus.stayAboard && bus.departAt !== bus.scheduledTime);
    return (
        <Scroller>
            <Column>
                <Row apart wraps>
                    <TimeSpan journey={route} />
                    {!isOnFoot(route) && (
                        <Label size="title" bold>
                            {routeFare(route)}
                        </Label>
                    )}
                </Row>
                <Label size="small" tone="muted">
                    {dotted(dayLabel(day), lengthOf(route), effortOf(route))}
                </Label>
            </Column>
            {children}
            {holdsOldDelay && <Banner text={t('route.liveAsOf', { time: clockTime(fetchedAt) })} />}
            <Timeline legs={legs} lines={lines} day={day} />
            <Row>
                <Button
                    fills
                    icon="map-outline"
                    label={t('map.title')}
                    onPress={() => navigation.push('RouteMap', { route, lines })}
                />
                {nextBus && (
                    <ReminderButton
                        fills
                        isShort
                        stopId={nextBus.from.stopId}
                        bus={nextBus}
                        onPress={() => setReminding(true)}
                    />
                )}
            </Row>
            {buses.length > 0 && (
                <Label size="tiny" tone="muted">
                    {t('route.fareNote')}
                </Label>
            )}
            {legs.some(leg => leg.followsStreets) && (
                <Label size="tiny" tone="muted">
                    {t('map.streetCredit')}
                </Label>
            )}
            {isReminding && nextBus && (
                <BusSheet
                    stopId={nextBus.from.stopId}
                    stopName={nextBus.from.label}
                    bus={nextBus}
                    line={lineWithId(lines, nextBus.lineId)}
                    onClose={() => setReminding(false)}
                />
            )}
        </Scroller>
    );
}
