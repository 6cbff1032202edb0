import { StyleSheet } from 'react-native';

import { busStatuses, departsLabel, signOf, spokenCountdown, spokenStatuses } from '../../includes/live/BusStatus.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE } from '../../includes/Theme.js';
import BusFacts from '../ui/BusFacts.js';
import Countdown, { Ticking } from '../ui/Countdown.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import Tappable from '../ui/Tappable.js';

/** `isAmongLive` is for a stop where other lines have live data, so that a line without it has to say so. */
export default function BusRow({ bus, line, isAmongLive, onPress }) {
    const detail = dotted(departsLabel(bus), bus.pole, !line.shortName && line.longName);
    const statuses = busStatuses(bus);
    const noLive = isAmongLive && !line.hasRealtime && t('approach.noLive');
    const below = spoken(detail, spokenStatuses(statuses), noLive);
    const labelAt = nowMs => spoken(signOf(bus, line), spokenCountdown(bus, nowMs), below);
    return (
        <Ticking as={Tappable} labelAt={labelAt} onPress={onPress} style={styles.row}>
            <Row>
                <BusTitle fills line={line} headsign={bus.headsign} />
                <Countdown bus={bus} size="headline" />
            </Row>
            <BusFacts detail={detail} statuses={statuses} />
            {noLive && (
                <Label size="tiny" tone="muted">
                    {noLive}
                </Label>
            )}
        </Ticking>
    );
}

const styles = StyleSheet.create({
    row: { gap: SPACE.xs, padding: SPACE.s, paddingBottom: SPACE.m, borderRadius: RADIUS.control }
});
