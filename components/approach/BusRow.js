import { StyleSheet } from 'react-native';

import { departsLabel } from '../../includes/text/BusStatus.js';
import { dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE } from '../../includes/Theme.js';
import BusPills from '../ui/BusPills.js';
import Countdown, { SpokenBus } from '../ui/Countdown.js';
import Label from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import Tappable from '../ui/Tappable.js';

/** `isAmongLive` is for a stop where other lines have live data, so that a line without it has to say so. */
export default function BusRow({ bus, line, isAmongLive, onPress }) {
    return (
        <SpokenBus as={Tappable} bus={bus} line={line} onPress={onPress} style={styles.row}>
            <Column fills gap="xs">
                <BusTitle line={line} headsign={bus.headsign} />
                <Row wraps>
                    <Label size="small" tone="muted">
                        {dotted(departsLabel(bus), bus.pole, !line.shortName && line.longName)}
                    </Label>
                    <BusPills bus={bus} />
                </Row>
                {isAmongLive && !line.hasRealtime && (
                    <Label size="tiny" tone="muted">
                        {t('approach.noLive')}
                    </Label>
                )}
            </Column>
            <Countdown bus={bus} size="headline" />
        </SpokenBus>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.s,
        paddingHorizontal: SPACE.s,
        paddingVertical: SPACE.m,
        borderRadius: RADIUS.control
    }
});
