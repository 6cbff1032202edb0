import { StyleSheet } from 'react-native';

import { arrivesLabel, briefStatuses, unnumberedName } from '../../includes/buses/BusWords.js';
import { useDeparted } from '../../includes/buses/useDeparted.js';
import { useTextScale } from '../../includes/hooks/useTextScale.js';
import { signOf, spokenStatuses } from '../../includes/live/BusStatus.js';
import { clockTime, dotted, duration, fareLabel, minutesBetween, spoken } from '../../includes/text/Format.js';
import { poleName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { RADIUS, SPACE, useColors } from '../../includes/Theme.js';
import Label, { Figure, FigureLine } from '../ui/Label.js';
import { Column, Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { Pills } from '../ui/Pill.js';
import Tappable from '../ui/Tappable.js';

/** A ride in a stop-to-stop timetable, by its timetabled times. The one that `isBest` for the search is outlined. */
export default function RideRow({ ride: given, line, warnings, isBest, onPress }) {
    const colors = useColors();
    const isStacked = useTextScale() > 1.3;
    const ride = useDeparted(given);
    const time = clockTime(ride.departAt);
    const arrives = arrivesLabel(ride);
    const detail = dotted(
        duration(minutesBetween(ride.departAt, ride.arriveAt)),
        fareLabel(ride.fareYen, ride.lowestFareYen),
        poleName(ride),
        unnumberedName(line)
    );
    const statuses = [...briefStatuses(ride, { showsForecast: true }), ...warnings];
    return (
        <Tappable
            label={spoken(t('bus.departs', { time }), arrives, signOf(ride, line), spokenStatuses(statuses), detail)}
            onPress={onPress}
            style={[styles.row, !isStacked && styles.beside, isBest && { borderColor: colors.primary }]}
        >
            <Column style={styles.times}>
                <FigureLine tone={ride.status === 'passed' ? 'faded' : 'text'}>
                    <Figure>{time}</Figure>
                    {t('bus.departsMark')}
                </FigureLine>
                <Label size="small" bold tone="muted">
                    {arrives}
                </Label>
            </Column>
            <Column fills={!isStacked} gap="xs">
                <Row apart wraps>
                    <BusTitle line={line} headsign={ride.headsign} via={ride.via} />
                    <Pills statuses={statuses} />
                </Row>
                <Label size="small" tone="muted">
                    {detail}
                </Label>
            </Column>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        gap: SPACE.s,
        padding: SPACE.s - 2,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADIUS.control
    },
    beside: { flexDirection: 'row' },
    times: { minWidth: 74 }
});
