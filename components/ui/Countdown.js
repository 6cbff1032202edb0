import { StyleSheet } from 'react-native';

import { expectedMs, isCalledOff, isLive } from '../../functions/common/Buses.js';
import { isoAt, minutesUntil } from '../../functions/common/Time.js';
import { useClock } from '../../includes/hooks/useClock.js';
import { useServices } from '../../includes/Services.js';
import { countdownLabel, spokenBus } from '../../includes/text/BusStatus.js';
import { clockTime, laterDayLabel, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Label from './Label.js';
import { Row } from './Layout.js';
import Pill from './Pill.js';

// These watch the clock themselves, so that a tick redraws them and nothing around them.

const LONGEST_COUNT = 99;

/** Null when there is nothing to count to: the bus is called off, or overdue with no live data. */
const useMinutesLeft = bus =>
    useClock(nowMs =>
        isCalledOff(bus) || (!isLive(bus) && expectedMs(bus) < nowMs) ? null : minutesUntil(expectedMs(bus), nowMs)
    );

/** The minutes until a bus as a large figure, or its time if it is far off. */
export default function Countdown({ bus, size }) {
    const minutes = useMinutesLeft(bus);
    const day = useClock(nowMs => laterDayLabel(bus.scheduledTime, nowMs));
    const unitSize = size === 'hero' ? 'title' : 'small';
    if (minutes === null) {
        return null;
    }
    if (minutes === 0) {
        return (
            <Label bold centred size={size === 'hero' ? 'figure' : 'small'} style={size !== 'hero' && styles.figure}>
                {t(size === 'hero' ? 'bus.arriving' : 'bus.arrivingNarrow')}
            </Label>
        );
    }
    const isFar = minutes > LONGEST_COUNT;
    return (
        <Row gap="xs" style={styles.figure}>
            {(isFar ? day : size === 'hero') && <Label size={unitSize}>{isFar ? day : t('bus.in')}</Label>}
            <Label bold size={isFar && size === 'figure' ? 'headline' : size}>
                {isFar ? clockTime(isoAt(expectedMs(bus))) : minutes}
            </Label>
            {!isFar && <Label size={unitSize}>{t('time.minuteUnit')}</Label>}
        </Row>
    );
}

export function CountdownPill({ bus }) {
    const minutes = useMinutesLeft(bus);
    return minutes !== null && <Pill tone="primary" icon="clock-outline" label={countdownLabel(minutes)} />;
}

/** A tappable `Frame` that a screen reader reads as a sentence about its bus, with the minutes kept current. */
export function SpokenBus({ as: Frame, lead, bus, line, ...rest }) {
    useMinutesLeft(bus);
    const { clock } = useServices();
    return <Frame label={spoken(lead, spokenBus(bus, line, clock.now()))} {...rest} />;
}

const styles = StyleSheet.create({
    figure: { alignItems: 'baseline', justifyContent: 'center', flexShrink: 0 }
});
