import { Fragment } from 'react';

import { statusOfDelay } from '../../includes/live/BusStatus.js';
import { delayMinutesOf } from '../../includes/live/LiveBuses.js';
import { minutesBetween, spoken } from '../../includes/text/Format.js';
import { lineTag, lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { LineTag } from '../ui/LineBadge.js';
import Pill from '../ui/Pill.js';

const walkName = leg => t('route.walk', { minutes: minutesBetween(leg.departAt, leg.arriveAt) });

const delayOf = leg => (leg.type === 'bus' && delayMinutesOf(leg) > 0 ? statusOfDelay(delayMinutesOf(leg)) : null);

export const spokenChain = (legs, lines) =>
    spoken(
        ...legs.flatMap(leg =>
            leg.type === 'bus' ? [lineTag(lineWithId(lines, leg.lineId)), delayOf(leg)?.label] : walkName(leg)
        )
    );

/** A route at a glance: its walks and lines in order, each late bus with its delay. */
export default function LegChain({ legs, lines }) {
    return (
        <Row wraps fills gap="xs">
            {legs.map((leg, at) => (
                <Fragment key={at}>
                    {at > 0 && <Icon name={leg.stayAboard ? 'link-variant' : 'chevron-right'} size={16} tone="muted" />}
                    {leg.type === 'bus' ? (
                        <LineTag line={lineWithId(lines, leg.lineId)} />
                    ) : (
                        <Label size="small" tone="muted">
                            {walkName(leg)}
                        </Label>
                    )}
                    {delayOf(leg) && <Pill {...delayOf(leg)} />}
                </Fragment>
            ))}
        </Row>
    );
}
