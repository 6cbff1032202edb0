import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { calendarDayAt } from '../../functions/common/Time.js';
import { bookingStatus, spokenStatuses, statusOfDelay } from '../../includes/live/BusStatus.js';
import { delayMinutesOf } from '../../includes/live/LiveBuses.js';
import { effortOf, isOnFoot, lengthOf, routeFare, spokenSpan } from '../../includes/route/RouteWords.js';
import { dayLabel, minutesBetween, spoken } from '../../includes/text/Format.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, useColors } from '../../includes/Theme.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import LineBadge from '../ui/LineBadge.js';
import Pill, { Pills } from '../ui/Pill.js';
import TimeSpan from '../ui/TimeSpan.js';
import { useLiveRoute } from './useLiveRoute.js';

function warningsOf({ buses, longWait, departAt }, askedDay) {
    const delay = Math.max(0, ...buses.map(delayMinutesOf));
    const day = calendarDayAt(Date.parse(departAt));
    return [
        day !== askedDay && {
            tone: 'primary',
            icon: 'calendar-outline',
            label: t('bus.departs', { time: dayLabel(day) })
        },
        delay > 0 && statusOfDelay(delay),
        buses.some(bus => bus.tightTransfer) && { tone: 'late', icon: 'run', label: t('route.tightTransfer') },
        longWait && { tone: 'late', icon: 'timer-sand', label: t('route.longWait') },
        buses.some(bus => bus.needsBooking) && bookingStatus()
    ].filter(Boolean);
}

/** `edge` is `first` or `last` in a search for that bus of the day, and its best route then says so in place of 早. */
export default function RouteCard({ route, lines, askedDay, edge, ...rest }) {
    const colors = useColors();
    const warnings = warningsOf(useLiveRoute(route), askedDay);
    const fare = !isOnFoot(route) && routeFare(route);
    const edgeName = edge && route.merits.includes('earliest') && t(`route.modes.${edge}`);
    const merits = route.merits.filter(merit => !edge || merit !== 'earliest');
    const length = t('route.takes', { time: lengthOf(route) });

    function legName(leg) {
        const line = lineWithId(lines, leg.lineId);
        return line
            ? line.shortName || line.longName
            : t('route.walk', { minutes: minutesBetween(leg.departAt, leg.arriveAt) });
    }

    const label = spoken(
        spokenSpan(route),
        edgeName,
        ...merits.map(merit => t(`route.merits.${merit}`)),
        ...route.legs.map(legName),
        spokenStatuses(warnings),
        length,
        effortOf(route),
        fare,
        ...merits.map(merit => t(`route.spokenMerits.${merit}`))
    );
    return (
        <Card label={label} {...rest}>
            <Row apart wraps>
                <TimeSpan journey={route} />
                <Row gap="xs">
                    {edgeName && <Pill tone="primary" label={edgeName} />}
                    {merits.map(merit => (
                        <View key={merit} style={[styles.merit, { backgroundColor: colors.primary }]}>
                            <Label size="small" bold tone="onPrimary">
                                {t(`route.merits.${merit}`)}
                            </Label>
                        </View>
                    ))}
                </Row>
            </Row>
            <Row wraps apart>
                <Row wraps gap="xs">
                    {route.legs.map((leg, at) => (
                        <Fragment key={at}>
                            {at > 0 && (
                                <Icon name={leg.stayAboard ? 'link-variant' : 'chevron-right'} size={18} tone="muted" />
                            )}
                            {leg.type === 'bus' ? (
                                <LineBadge line={lineWithId(lines, leg.lineId)} text={legName(leg)} />
                            ) : (
                                <Label size="small" tone="muted">
                                    {legName(leg)}
                                </Label>
                            )}
                        </Fragment>
                    ))}
                </Row>
                <Pills statuses={warnings} />
            </Row>
            <Row apart wraps>
                <Row wraps>
                    <Label bold>{length}</Label>
                    <Label size="small" tone="muted">
                        {effortOf(route)}
                    </Label>
                </Row>
                {fare && (
                    <Label bold style={styles.fare}>
                        {fare}
                    </Label>
                )}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    fare: { marginLeft: 'auto' },
    merit: {
        minWidth: 26,
        minHeight: 26,
        paddingHorizontal: 6,
        borderRadius: RADIUS.round,
        alignItems: 'center',
        justifyContent: 'center'
    }
});
