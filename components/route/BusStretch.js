import { useState } from 'react';

import { lineColor } from '../../includes/LineColors.js';
import { busStatuses } from '../../includes/live/BusStatus.js';
import { lengthOf } from '../../includes/route/RouteWords.js';
import { clockTime, dotted, fareLabel } from '../../includes/text/Format.js';
import { aboutLine } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { Pills } from '../ui/Pill.js';
import { StopMenuButton, TimelineStretch } from './TimelineRows.js';

export default function BusStretch({ leg, line, onMenu }) {
    const [isUnfolded, setUnfolded] = useState(false);
    const summary = dotted(t('bus.stopCount', { stops: leg.passing.length + 1 }), lengthOf(leg));
    const isRetimed = clockTime(leg.departAt) !== clockTime(leg.scheduledTime);
    return (
        <TimelineStretch color={lineColor(line)}>
            <BusTitle line={line} headsign={leg.headsign} />
            <Label size="small" tone="muted">
                {aboutLine(line, leg)}
            </Label>
            {isRetimed && (
                <Label size="small" tone="muted">
                    {t('route.timetabled', { time: clockTime(leg.scheduledTime) })}
                </Label>
            )}
            <Pills statuses={busStatuses(leg, { isQuiet: true })} />
            {leg.note && <Label size="small">{leg.note}</Label>}
            {line.kind !== 'local' && !leg.needsBooking && <Label size="small">{t('route.mayNeedBooking')}</Label>}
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
        </TimelineStretch>
    );
}
