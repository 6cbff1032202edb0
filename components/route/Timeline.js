import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ROUTE } from '../../functions/common/Limits.js';
import { unique } from '../../functions/common/Lists.js';
import { walkLabel } from '../../includes/route/RouteWords.js';
import { clockTimeFrom, dotted, duration } from '../../includes/text/Format.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import Pill from '../ui/Pill.js';
import BusStretch from './BusStretch.js';
import StopMenu from './StopMenu.js';
import { TimelineStop, TimelineStretch } from './TimelineRows.js';

/** A walk, a wait for the `nextBus`, or both. */
function FootStretch({ walk, nextBus }) {
    const wait = nextBus?.waitMinutes > 0 && t('route.wait', { time: duration(nextBus.waitMinutes) });
    return (
        <TimelineStretch>
            <Row gap="xs">
                <Icon name={walk ? 'walk' : 'timer-sand'} size={18} tone="muted" />
                <Label size="small" tone="muted">
                    {dotted(walk ? walkLabel(walk) : t('route.samePole'), wait)}
                </Label>
            </Row>
            {nextBus?.tightTransfer && (
                <Row>
                    <Pill tone="late" icon="run" label={t('route.tightTransfer')} />
                </Row>
            )}
            {nextBus?.waitMinutes > ROUTE.longWaitMinutes && (
                <Row>
                    <Pill tone="late" icon="timer-sand" label={t('route.longWait')} />
                </Row>
            )}
        </TimelineStretch>
    );
}

export default function Timeline({ legs, lines, day }) {
    const [menu, setMenu] = useState(null);
    const openMenu = (place, leg) => setMenu({ place, leg, line: leg && lineWithId(lines, leg.lineId) });

    function stop(place, times, leg, remark) {
        const onMenu = place.stopId && (() => openMenu(place, leg));
        return (
            <TimelineStop
                times={unique(times.map(time => clockTimeFrom(day, time)))}
                name={place.label}
                details={[place.pole, remark]}
                onMenu={onMenu}
            />
        );
    }

    function rowsOf(leg, at) {
        const [before, after] = [legs[at - 1], legs[at + 1]];
        return leg.type === 'walk' ? (
            <Fragment key={at}>
                {!before && stop(leg.from, [leg.departAt])}
                <FootStretch walk={leg} nextBus={after} />
                {!after && stop(leg.to, [leg.arriveAt])}
            </Fragment>
        ) : (
            <Fragment key={at}>
                {before?.type === 'bus' && !leg.stayAboard && <FootStretch nextBus={leg} />}
                {leg.stayAboard
                    ? stop(leg.from, [before.arriveAt, leg.departAt], leg, t('route.stayAboard'))
                    : stop(leg.from, [leg.departAt], leg)}
                <BusStretch leg={leg} line={lineWithId(lines, leg.lineId)} onMenu={place => openMenu(place, leg)} />
                {!after?.stayAboard && stop(leg.to, [leg.arriveAt], leg)}
            </Fragment>
        );
    }

    return (
        <Card style={styles.card}>
            {legs.map(rowsOf)}
            {menu && <StopMenu {...menu} onClose={() => setMenu(null)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingRight: SPACE.s, paddingVertical: SPACE.m }
});
