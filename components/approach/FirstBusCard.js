import { StyleSheet } from 'react-native';

import { departsLabel, whereStatus } from '../../includes/text/BusStatus.js';
import { clockTime, dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { delayMinutesOf } from '../../includes/timetable/LiveBuses.js';
import BusPills from '../ui/BusPills.js';
import Card from '../ui/Card.js';
import Countdown, { SpokenBus } from '../ui/Countdown.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import Pill from '../ui/Pill.js';
import BusTrack from './BusTrack.js';

export default function FirstBusCard({ bus, line, stopName, onPress }) {
    return (
        <SpokenBus as={Card} bus={bus} line={line} onPress={onPress}>
            <Column gap="xs">
                <Row apart wraps>
                    <BusTitle line={line} headsign={bus.headsign} />
                    <Pill {...whereStatus(bus)} />
                </Row>
                <Label size="small" tone="muted">
                    {dotted(line.operatorName, line.longName, bus.via && t('bus.via', bus))}
                </Label>
            </Column>
            <Countdown bus={bus} size="hero" />
            <Row wraps centred>
                {delayMinutesOf(bus) !== 0 && (
                    <Label size="small" tone="muted" style={styles.struck}>
                        {clockTime(bus.scheduledTime)}
                    </Label>
                )}
                <Label bold>{departsLabel(bus)}</Label>
                <BusPills bus={bus} showsWhere={false} centred />
                {bus.pole && (
                    <Label size="small" tone="muted">
                        {bus.pole}
                    </Label>
                )}
            </Row>
            {bus.status === 'running' && <BusTrack approach={bus.approach} stopName={stopName} />}
            {!line.hasRealtime && (
                <Label size="small" tone="muted" centred>
                    {t('approach.noLive')}
                </Label>
            )}
        </SpokenBus>
    );
}

const styles = StyleSheet.create({
    struck: { textDecorationLine: 'line-through' }
});
