import { useState } from 'react';

import { useDeparted } from '../../includes/buses/useDeparted.js';
import { lineColor } from '../../includes/LineColors.js';
import { busStatuses } from '../../includes/live/BusStatus.js';
import { lengthOf, spanLabel } from '../../includes/route/RouteWords.js';
import { clockTime, dotted, fareLabel } from '../../includes/text/Format.js';
import { aboutLine } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { useAddClip } from '../clips/useAddClip.js';
import { Button } from '../ui/Buttons.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { Pills } from '../ui/Pill.js';
import { StopMenuButton, TimelineStretch } from './TimelineRows.js';

/** A bus leg in the timeline. Its children are the news on its bus. */
export default function BusStretch({ leg, line, onMenu, children }) {
    const addClip = useAddClip();
    const [isUnfolded, setUnfolded] = useState(false);
    const statuses = busStatuses(useDeparted(leg), { isQuiet: true, showsNotice: false });
    const summary = dotted(t('bus.stopCount', { stops: leg.passing.length + 1 }), lengthOf(leg));
    const timetabled = spanLabel({ departAt: leg.scheduledTime, arriveAt: leg.scheduledArriveAt });
    const pair = {
        stopId: leg.from.stopId,
        stopName: leg.from.label,
        toStopId: leg.to.stopId,
        toStopName: leg.to.label
    };
    return (
        <TimelineStretch color={lineColor(line)}>
            <BusTitle line={line} headsign={leg.headsign} via={leg.via} />
            <Label size="small" tone="muted">
                {aboutLine(line)}
            </Label>
            {timetabled !== spanLabel(leg) && (
                <Label size="small" tone="muted">
                    {t('route.timetabled', { span: timetabled })}
                </Label>
            )}
            <Pills statuses={statuses} />
            {leg.note && <Label size="small">{leg.note}</Label>}
            {line.kind !== 'local' && !leg.needsBooking && <Label size="small">{t('route.mayNeedBooking')}</Label>}
            {children}
            <Row apart wraps>
                {leg.passing.length > 0 ? (
                    <Button
                        kind="quiet"
                        icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
                        label={summary}
                        onPress={() => setUnfolded(!isUnfolded)}
                    />
                ) : (
                    <Label size="small" tone="muted">
                        {summary}
                    </Label>
                )}
                <Label>{fareLabel(leg.fareYen, leg.lowestFareYen)}</Label>
            </Row>
            {isUnfolded &&
                leg.passing.map(({ stopId, name, time }, at) => (
                    <Row key={at} apart>
                        <Label size="small" tone="muted">{`${clockTime(time)}  ${name}`}</Label>
                        <StopMenuButton name={name} onPress={() => onMenu({ stopId, label: name })} />
                    </Row>
                ))}
            <Row>
                <Button
                    kind="quiet"
                    icon="bookmark-plus-outline"
                    label={t('route.clipLeg')}
                    spokenLabel={t('clips.addPair')}
                    onPress={() => addClip(pair)}
                />
            </Row>
        </TimelineStretch>
    );
}
