import { Fragment } from 'react';

import { walkMinutes } from '../../functions/common/Limits.js';
import { reasonForNoBus } from '../../includes/approach/Board.js';
import { laterBusWords, nearbyWays } from '../../includes/approach/NearbyWays.js';
import { cardStatuses, calledOffStatus, unnumberedName } from '../../includes/buses/BusWords.js';
import { useIsRecent } from '../../includes/hooks/useIsRecent.js';
import { useRefetchWhen } from '../../includes/hooks/useRefetchWhen.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { alertsBeside } from '../../includes/live/Alerts.js';
import { useBusesNow } from '../../includes/live/useLiveBuses.js';
import { useIsOffline, useServices } from '../../includes/Services.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import { lineWithId, poleName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import BusCard from '../buses/BusCard.js';
import BusSummary, { spokenSummary } from '../buses/BusSummary.js';
import Alerts from '../live/Alerts.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column, Row, Rule } from '../ui/Layout.js';
import { SkeletonLine } from '../ui/Loaded.js';
import { Pills } from '../ui/Pill.js';

/** A stop's ways as they stand now. */
function useWays(stop, minutes) {
    const { clock } = useServices();
    const lists = [useBusesNow(stop.ways[0]), useBusesNow(stop.ways[1])].slice(0, stop.ways.length);
    const waysAt = nowMs => nearbyWays(lists, minutes, nowMs).map(way => ({ ...way, ...laterBusWords(way, nowMs) }));
    useTicking(nowMs => String(waysAt(nowMs).map(way => [way.gap, way.hint])));
    return waysAt(clock.now());
}

/** A way as the card shows it: the `summary` of its soonest bus, and its `hint`. */
function describeWay({ bus, gap, hint }, { published }, lines) {
    const line = lineWithId(lines, bus.lineId);
    // A line without a timetable may have buses in the gap.
    const detail = dotted(poleName(bus), unnumberedName(line), published && gap);
    return { summary: { bus, line, detail, statuses: cardStatuses(bus) }, hint };
}

function Way({ summary, hint }) {
    return (
        <Column gap="xs">
            <BusSummary {...summary} />
            {hint && (
                <Row gap="xs">
                    <Icon name="walk" size={18} tone="primary" />
                    <Row wraps gap="none">
                        {hint.map(phrase => (
                            <Label key={phrase} size="small" bold tone="primary">
                                {phrase}
                            </Label>
                        ))}
                    </Row>
                </Row>
            )}
        </Column>
    );
}

/** A stop of the nearby `result`, with the soonest bus each way. */
export default function NearbyCard({ stop, result, ...card }) {
    const isRecent = useIsRecent(result);
    const isStuck = useIsOffline() || Boolean(result.error);
    const minutes = Math.max(1, walkMinutes(stop.distanceMeters));
    const ways = useWays(stop, result.isElsewhere ? 0 : minutes);
    const shown = ways.filter(way => way.bus).map(way => describeWay(way, stop, result.answer.lines));
    useRefetchWhen(shown.length < ways.length, result);

    const walk = t('route.walk', { minutes });
    const calledOff = calledOffStatus(ways.flatMap(way => way.calledOff));
    const hasRunOut = ways.length > 0 ? shown.length < ways.length : !isRecent;
    const noBuses = ways.length === 0 && t(`approach.states.${reasonForNoBus(stop)}`);
    const message = hasRunOut ? isStuck && t(shown.length > 0 ? 'approach.otherWayRunOut' : 'busCard.runOut') : noBuses;
    const buses = ways.flatMap(way => [way.bus, way.reachable]).filter(Boolean);
    const voices = shown.map(way => spokenSummary(way.summary));
    const labelAt = nowMs =>
        spoken(
            stop.name,
            walk,
            calledOff?.label,
            ...shown.flatMap((way, at) => [voices[at](nowMs), way.hint?.join('')]),
            message
        );
    return (
        <BusCard
            labelAt={labelAt}
            below={
                <Alerts
                    isCompact
                    alerts={alertsBeside(stop.alerts, buses)}
                    lines={result.answer.lines}
                    fetchedAt={result.fetchedAt}
                />
            }
            {...card}
        >
            <Row>
                <Row fills wraps>
                    <Label size="title" bold>
                        {stop.name}
                    </Label>
                    <Label size="small" tone="muted">
                        {walk}
                    </Label>
                </Row>
                <Icon name="chevron-right" />
            </Row>
            {calledOff && <Pills statuses={[calledOff]} />}
            {shown.map((way, at) => (
                <Fragment key={at}>
                    {at > 0 && <Rule />}
                    <Way {...way} />
                </Fragment>
            ))}
            {message ? <Label tone="muted">{message}</Label> : hasRunOut && <SkeletonLine width="60%" />}
        </BusCard>
    );
}
