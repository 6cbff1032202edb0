import { useState } from 'react';

import { lineColor } from '../../includes/LineColors.js';
import { clockTime, dotted, fareLabel } from '../../includes/text/Format.js';
import { lengthOf } from '../../includes/text/RouteWords.js';
import { t } from '../../includes/text/Text.js';
import BusPills from '../ui/BusPills.js';
import { Button } from '../ui/Buttons.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { TimelineStretch } from './TimelineRows.js';

export default function BusStretch({ leg, line }) {
    const [isUnfolded, setUnfolded] = useState(false);
    const summary = dotted(t('bus.stopCount', { stops: leg.passing.length + 1 }), lengthOf(leg));
    const isRetimed = clockTime(leg.departAt) !== clockTime(leg.scheduledTime);
    return (
        <TimelineStretch color={lineColor(line)}>
            <BusTitle line={line} headsign={leg.headsign} />
            <Label size="small" tone="muted">
                {dotted(
                    line.operatorName,
                    line.longName,
                    leg.via && t('bus.via', leg),
                    isRetimed && t('route.timetabled', { time: clockTime(leg.scheduledTime) })
                )}
            </Label>
            <BusPills bus={leg} isQuiet />
            {leg.note && <Label size="small">{leg.note}</Label>}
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
                leg.passing.map(({ name, time }, at) => (
                    <Label key={at} size="small" tone="muted">{`${clockTime(time)}  ${name}`}</Label>
                ))}
        </TimelineStretch>
    );
}
