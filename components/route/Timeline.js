import { Fragment, useState } from 'react';
import { StyleSheet } from 'react-native';

import { unique } from '../../functions/common/Lists.js';
import { transferStatus } from '../../includes/route/CardFacts.js';
import { transfersOf } from '../../includes/route/Routes.js';
import { walkLabel } from '../../includes/route/RouteWords.js';
import { clockTimeFrom, dotted, duration } from '../../includes/text/Format.js';
import { lineWithId, poleName } from '../../includes/text/LineWords.js';
import { placeName } from '../../includes/text/PlaceWords.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import BusNews from '../live/BusNews.js';
import Card from '../ui/Card.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { Pills } from '../ui/Pill.js';
import BusStretch from './BusStretch.js';
import StopMenu from './StopMenu.js';
import { TimelineStop, TimelineStretch } from './TimelineRows.js';

/** A walk, a wait for the `nextBus`, or both, with the `status` of that transfer. */
function FootStretch({ walk, nextBus, status }) {
    const wait = nextBus?.waitMinutes > 0 && t('route.wait', { time: duration(nextBus.waitMinutes) });
    return (
        <TimelineStretch>
            <Row gap="xs">
                <Icon name={walk ? 'walk' : 'timer-sand'} size={18} tone="muted" />
                <Label size="small" tone="muted">
                    {dotted(walk ? walkLabel(walk) : t('route.samePole'), wait)}
                </Label>
            </Row>
            {status && <Pills statuses={[status]} />}
        </TimelineStretch>
    );
}

export default function Timeline({ route, lines, day, alerts, fetchedAt }) {
    const { legs } = route;
    const [menu, setMenu] = useState(null);
    const openMenu = (place, leg) => setMenu({ place, leg, line: leg && lineWithId(lines, leg.lineId) });

    function onFoot(walk, nextBus) {
        const transfer = transfersOf(route).find(({ leg }) => leg === nextBus);
        return <FootStretch walk={walk} nextBus={nextBus} status={transfer && transferStatus(transfer, route)} />;
    }

    function stop(place, times, leg, remark) {
        const onMenu = place.stopId && (() => openMenu(place, leg));
        return (
            <TimelineStop
                times={unique(times.map(time => clockTimeFrom(day, time)))}
                name={placeName(place)}
                details={[place === leg?.from ? poleName(leg) : place.pole, remark]}
                onMenu={onMenu}
            />
        );
    }

    function rowsOf(leg, at) {
        const [before, after] = [legs[at - 1], legs[at + 1]];
        const line = lineWithId(lines, leg.lineId);
        return leg.type === 'walk' ? (
            <Fragment key={at}>
                {!before && stop(leg.from, [leg.departAt])}
                {onFoot(leg, after)}
                {!after && stop(leg.to, [leg.arriveAt])}
            </Fragment>
        ) : (
            <Fragment key={at}>
                {before?.type === 'bus' && !leg.stayAboard && onFoot(null, leg)}
                {leg.stayAboard
                    ? stop(leg.from, [before.arriveAt, leg.departAt], leg, t('route.stayAboard'))
                    : stop(leg.from, [leg.departAt], leg)}
                <BusStretch leg={leg} line={line} onMenu={place => openMenu(place, leg)}>
                    <BusNews isCompact bus={leg} line={line} alerts={alerts} fetchedAt={fetchedAt} />
                </BusStretch>
                {!after?.stayAboard && stop(leg.to, [leg.arriveAt], leg)}
            </Fragment>
        );
    }

    return (
        <Card style={styles.card}>
            {legs.map(rowsOf)}
            {menu && <StopMenu {...menu} time={(menu.leg ?? route).departAt} onClose={() => setMenu(null)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingRight: SPACE.s, paddingVertical: SPACE.m }
});
