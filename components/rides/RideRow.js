import { StyleSheet } from 'react-native';

import { briefStatuses, unnumberedName } from '../../includes/buses/BusWords.js';
import { useDeparted } from '../../includes/buses/useDeparted.js';
import { signOf, spokenStatuses } from '../../includes/live/BusStatus.js';
import { lengthOf, spokenSpan } from '../../includes/route/RouteWords.js';
import { dotted, fareLabel, spoken } from '../../includes/text/Format.js';
import { poleName } from '../../includes/text/LineWords.js';
import { RADIUS, SPACE, useColors } from '../../includes/Theme.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { Pills } from '../ui/Pill.js';
import Tappable from '../ui/Tappable.js';
import TimeSpan from '../ui/TimeSpan.js';

/** A ride in a stop-to-stop timetable, by its timetabled times. The one that `isBest` for the search is outlined. */
export default function RideRow({ ride, line, warnings, isBest, onPress }) {
    const colors = useColors();
    const cost = dotted(lengthOf(ride), fareLabel(ride.fareYen, ride.lowestFareYen));
    const statuses = [...briefStatuses(useDeparted(ride), { showsForecast: true }), ...warnings];
    const detail = dotted(poleName(ride), unnumberedName(line));
    return (
        <Tappable
            label={spoken(spokenSpan(ride), cost, spokenStatuses(statuses), signOf(ride, line), detail)}
            onPress={onPress}
            style={[styles.row, isBest && { borderColor: colors.primary }]}
        >
            <Row wraps>
                <TimeSpan span={ride} />
                <Label size="small" tone="muted" style={styles.cost}>
                    {cost}
                </Label>
                <Pills statuses={statuses} />
            </Row>
            <Row wraps>
                <BusTitle line={line} headsign={ride.headsign} via={ride.via} />
                <Label size="small" tone="muted">
                    {detail}
                </Label>
            </Row>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        gap: SPACE.xs,
        padding: SPACE.s - 2,
        paddingBottom: SPACE.s,
        borderWidth: 2,
        borderColor: 'transparent',
        borderRadius: RADIUS.control
    },
    cost: { flexGrow: 1 }
});
