import { StyleSheet, View } from 'react-native';

import { useTicking } from '../../includes/hooks/useTicking.js';
import { spokenStatuses } from '../../includes/live/BusStatus.js';
import { leavingState, leavingStatus, shortcutOf, warningsOf, wayOf } from '../../includes/route/CardFacts.js';
import { isOnFoot } from '../../includes/route/Routes.js';
import { effortOf, lengthOf, routeFare, spokenSpan } from '../../includes/route/RouteWords.js';
import { useLiveRoute } from '../../includes/route/useLiveRoute.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, useColors } from '../../includes/Theme.js';
import Card from '../ui/Card.js';
import Label, { Figure, FigureLine } from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import Pill, { Pills } from '../ui/Pill.js';
import TimeSpan from '../ui/TimeSpan.js';
import LegChain, { spokenChain } from './LegChain.js';

function Merit({ merit }) {
    return (
        <View style={[styles.merit, { backgroundColor: useColors().primary }]}>
            <Label size="small" bold tone="onPrimary">
                {t(`route.merits.${merit}`)}
            </Label>
        </View>
    );
}

/** `title` is 始発便 or 最終便 on the route that is. `askedDay` is the day that goes without saying. */
export default function RouteCard({ route, lines, alerts, askedDay, title, merits: earned, ...rest }) {
    const live = useLiveRoute(route);
    const warnings = warningsOf(live, { askedDay, alerts });
    const leaving = useTicking(nowMs => leavingState(live, nowMs));
    const merits = leaving === 'left' ? [] : earned;
    const status = leavingStatus(leaving, live);
    const minutesLeft = !status && leaving;
    const details = [wayOf(route), shortcutOf(route)].filter(Boolean);
    const fare = !isOnFoot(route) && routeFare(route);

    const label = spoken(
        spokenSpan(route, askedDay),
        title,
        ...merits.map(merit => t(`route.merits.${merit}`)),
        status?.label,
        spokenChain(live.legs, lines),
        minutesLeft && t('bus.in') + minutesLeft + t('time.minuteUnit'),
        ...details,
        spokenStatuses(warnings),
        lengthOf(route),
        effortOf(route),
        fare,
        ...merits.map(merit => t(`route.spokenMerits.${merit}`))
    );
    return (
        <Card label={label} style={styles.card} {...rest}>
            <Row apart wraps>
                <TimeSpan span={route} day={askedDay} />
                <Row gap="xs" wraps>
                    {title && <Pill tone="primary" label={title} />}
                    {merits.map(merit => (
                        <Merit key={merit} merit={merit} />
                    ))}
                    {status && <Pill {...status} />}
                </Row>
            </Row>
            <Row>
                <LegChain legs={live.legs} lines={lines} />
                {minutesLeft && (
                    <FigureLine style={styles.countdown}>
                        {t('bus.in')}
                        <Figure>{minutesLeft}</Figure>
                        {t('time.minuteUnit')}
                    </FigureLine>
                )}
            </Row>
            {details.map(detail => (
                <Label key={detail} size="small" tone="muted">
                    {detail}
                </Label>
            ))}
            <Pills statuses={warnings} />
            <Row apart wraps>
                <Row wraps>
                    <Label bold>{lengthOf(route)}</Label>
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
    card: { gap: 6 },
    countdown: { flexShrink: 0 },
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
