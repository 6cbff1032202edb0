import { StyleSheet } from 'react-native';

import {
    busStatuses,
    departsLabel,
    signOf,
    spokenCountdown,
    spokenStatuses,
    whereStatus
} from '../../includes/live/BusStatus.js';
import { delayMinutesOf } from '../../includes/live/LiveBuses.js';
import { clockTime, spoken } from '../../includes/text/Format.js';
import { aboutLine } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import Card from '../ui/Card.js';
import Countdown, { Ticking } from '../ui/Countdown.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import Pill, { Pills } from '../ui/Pill.js';
import BusTrack, { spokenTrack } from './BusTrack.js';

export default function FirstBusCard({ bus, line, stopName, onPress }) {
    const where = whereStatus(bus);
    const about = aboutLine(line, bus);
    const timetabled = delayMinutesOf(bus) !== 0 && t('bus.scheduledAt', { time: clockTime(bus.scheduledTime) });
    const statuses = busStatuses(bus, { showsWhere: false });
    const isRunning = bus.status === 'running';
    const notes = [bus.needsBooking && bus.note, !line.hasRealtime && t('approach.noLive')].filter(Boolean);

    const above = spoken(signOf(bus, line), where.label, about);
    const below = spoken(
        timetabled,
        departsLabel(bus),
        spokenStatuses(statuses),
        bus.pole,
        ...notes,
        isRunning && spokenTrack(bus.approach, stopName)
    );
    return (
        <Ticking as={Card} labelAt={nowMs => spoken(above, spokenCountdown(bus, nowMs), below)} onPress={onPress}>
            <Column gap="xs">
                <Row apart wraps>
                    <BusTitle line={line} headsign={bus.headsign} />
                    <Pill {...where} />
                </Row>
                <Label size="small" tone="muted">
                    {about}
                </Label>
            </Column>
            <Countdown bus={bus} size="hero" />
            <Row wraps centred>
                {timetabled && (
                    <Label size="small" tone="muted" style={styles.struck}>
                        {timetabled}
                    </Label>
                )}
                <Label bold>{departsLabel(bus)}</Label>
                <Pills statuses={statuses} centred />
                {bus.pole && (
                    <Label size="small" tone="muted">
                        {bus.pole}
                    </Label>
                )}
            </Row>
            {notes.map(note => (
                <Label key={note} size="small" tone="muted" centred>
                    {note}
                </Label>
            ))}
            {isRunning && <BusTrack approach={bus.approach} stopName={stopName} />}
        </Ticking>
    );
}

const styles = StyleSheet.create({
    struck: { textDecorationLine: 'line-through' }
});
