import { StyleSheet } from 'react-native';

import { arrivesLabel, cardStatuses, timetabledLabel } from '../../includes/buses/BusWords.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { countdownLabel, expectedTime, signOf, spokenStatuses } from '../../includes/live/BusStatus.js';
import { expectedArrival } from '../../includes/rides/ComingRides.js';
import { dotted, laterDayLabel, spoken } from '../../includes/text/Format.js';
import { poleName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import BusFacts from '../ui/BusFacts.js';
import Label, { Figure, FigureLine } from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import Pill from '../ui/Pill.js';

const afterTime = bus => t('bus.departsMark') + (bus.arriveAt ? ` → ${arrivesLabel(bus, expectedArrival(bus))}` : '');

const statusesOf = ({ bus, warnings = [] }) => [...cardStatuses(bus), ...warnings];

/** あと25分, or 明日の始発 for a bus that `isOnLaterDay`. */
const waitLabel = ({ bus, isOnLaterDay }, nowMs) =>
    isOnLaterDay
        ? t('clips.firstOn', { day: laterDayLabel(bus.scheduledTime, nowMs) ?? t('time.thisMorning') })
        : countdownLabel(bus, nowMs);

/** Gives `wordsAt(nowMs)`: what NextBus shows, for a screen reader. */
export function spokenNextBus(next) {
    const { bus, line } = next;
    const time = expectedTime(bus) + afterTime(bus);
    const about = spoken(signOf(bus, line), timetabledLabel(bus), poleName(bus), spokenStatuses(statusesOf(next)));
    return nowMs => spoken(time, waitLabel(next, nowMs), about);
}

/** A countdown has its numbers in large type. Any other wait is a pill. */
function Wait(next) {
    const label = useTicking(nowMs => waitLabel(next, nowMs));
    if (next.isOnLaterDay || !/\d/.test(label)) {
        return label && <Pill tone="primary" label={label} />;
    }
    return (
        <FigureLine>
            {label.split(/(\d+)/).map((part, at) => (at % 2 ? <Figure key={at}>{part}</Figure> : part))}
        </FigureLine>
    );
}

/** The bus that a clip's card leads with: its time in the largest type, the wait for it, and its sign. */
export default function NextBus(next) {
    const { bus, line } = next;
    return (
        <Column gap="xs">
            <Row apart wraps style={styles.onBaseline}>
                <Row wraps gap="xs" style={styles.onBaseline}>
                    <Label size="figure" bold>
                        {expectedTime(bus)}
                    </Label>
                    <Label tone="muted">{afterTime(bus)}</Label>
                </Row>
                <Wait {...next} />
            </Row>
            <BusFacts detail={dotted(timetabledLabel(bus), poleName(bus))} statuses={statusesOf(next)}>
                <BusTitle line={line} headsign={bus.headsign} via={bus.via} />
            </BusFacts>
        </Column>
    );
}

const styles = StyleSheet.create({
    onBaseline: { alignItems: 'baseline', rowGap: 0 }
});
