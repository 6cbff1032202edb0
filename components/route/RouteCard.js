import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { calendarDayAt } from '../../functions/common/Time.js';
import { statusOfDelay } from '../../includes/text/BusStatus.js';
import { dayLabel, lineName, lineWithId, minutesBetween, spoken } from '../../includes/text/Format.js';
import { effortOf, isOnFoot, lengthOf, routeFare, spokenSpan, timeSpan } from '../../includes/text/RouteWords.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, useColors } from '../../includes/Theme.js';
import { delayMinutesOf } from '../../includes/timetable/LiveBuses.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import LineBadge from '../ui/LineBadge.js';
import Pill from '../ui/Pill.js';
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
        buses.some(bus => bus.needsBooking) && { tone: 'late', icon: 'phone-outline', label: t('bus.needsBooking') }
    ].filter(Boolean);
}

export default function RouteCard({ route, lines, askedDay, ...rest }) {
    const colors = useColors();
    const live = useLiveRoute(route);
    const warnings = warningsOf(live, askedDay);
    const fare = !isOnFoot(route) && routeFare(route);
    const label = spoken(
        spokenSpan(route),
        lengthOf(route),
        effortOf(route),
        fare,
        ...live.buses.map(bus => lineName(lineWithId(lines, bus.lineId))),
        ...route.merits.map(merit => t(`route.spokenMerits.${merit}`)),
        ...warnings.map(warning => warning.label)
    );
    return (
        <Card label={label} {...rest}>
            <Row apart wraps>
                <Label size="headline" bold>
                    {timeSpan(route)}
                </Label>
                <Row gap="xs">
                    {route.merits.map(merit => (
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
                                <LineBadge isNamed line={lineWithId(lines, leg.lineId)} />
                            ) : (
                                <Row gap="none">
                                    <Icon name="walk" size={18} tone="muted" />
                                    <Label size="small" tone="muted">
                                        {minutesBetween(leg.departAt, leg.arriveAt)}
                                    </Label>
                                </Row>
                            )}
                        </Fragment>
                    ))}
                </Row>
                {warnings.length > 0 && (
                    <Row wraps>
                        {warnings.map(warning => (
                            <Pill key={warning.label} {...warning} />
                        ))}
                    </Row>
                )}
            </Row>
            <Row apart wraps>
                <Row wraps>
                    <Label bold>{lengthOf(route)}</Label>
                    <Label size="small" tone="muted">
                        {effortOf(route)}
                    </Label>
                </Row>
                {fare && <Label bold>{fare}</Label>}
            </Row>
        </Card>
    );
}

const styles = StyleSheet.create({
    merit: {
        minWidth: 26,
        minHeight: 26,
        paddingHorizontal: 6,
        borderRadius: RADIUS.round,
        alignItems: 'center',
        justifyContent: 'center'
    }
});
