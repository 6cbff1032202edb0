import { useNavigation } from '@react-navigation/native';

import { arrivesLabel, timetabledLabel } from '../../includes/buses/BusWords.js';
import { useDeparted } from '../../includes/buses/useDeparted.js';
import { busStatuses, departsLabel } from '../../includes/live/BusStatus.js';
import { expectedArrival } from '../../includes/rides/ComingRides.js';
import { dayAndTime, dotted, fareLabel, spoken } from '../../includes/text/Format.js';
import { aboutLine, poleName } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import RideButton from '../journey/RideButton.js';
import BusNews from '../live/BusNews.js';
import ReminderChoices from '../reminders/ReminderChoices.js';
import HolidayNotice from '../ui/HolidayNotice.js';
import { RowsCard } from '../ui/Card.js';
import { afterClosing, Sheet } from '../ui/Dialogs.js';
import Icon from '../ui/Icon.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import ListRow from '../ui/ListRow.js';
import { useLock } from '../ui/Lock.js';
import { Pills } from '../ui/Pill.js';

function BusStopsRow({ stopId, bus, line, onClose }) {
    const navigation = useNavigation();
    const { isLocked, gate } = useLock();
    const { lineId, direction, tripId, scheduledTime: time } = bus;
    const open = () =>
        navigation.push('LineStops', { lines: [line], stopId, directions: { [lineId]: [direction] }, tripId, time });
    return (
        <ListRow
            icon="format-list-bulleted"
            title={t('busSheet.stops')}
            isLocked={isLocked}
            onPress={afterClosing(onClose, gate('lineStops', open))}
        />
    );
}

/**
 * One bus in full, opened from a board, a ride or a timetable's minute. `to` is the Stop where a ride ends, `remark`
 * a word such as 始発便, and `alerts` those of the answer that the bus came in, which was `fetchedAt` some time.
 */
export default function BusSheet({ stopId, stopName, bus, line, to, remark, alerts = [], fetchedAt, onClose }) {
    const navigation = useNavigation();
    const boarding = dotted(departsLabel(bus), timetabledLabel(bus), poleName(bus));
    const statuses = busStatuses(useDeparted(bus), { showsNotice: false });
    return (
        <Sheet title={t('bus.departs', { time: dayAndTime(bus.realtimeTime ?? bus.scheduledTime) })} onClose={onClose}>
            <Column gap="xs">
                <BusTitle line={line} headsign={bus.headsign} via={bus.via} />
                <Label size="small" tone="muted">
                    {dotted(aboutLine(line), remark)}
                </Label>
                {bus.note && <Label size="small">{bus.note}</Label>}
                <HolidayNotice small of={[bus]} />
            </Column>
            <Pills statuses={statuses} />
            <BusNews bus={bus} line={line} alerts={alerts} fetchedAt={fetchedAt} />
            <RowsCard>
                <ListRow
                    icon="circle-outline"
                    title={stopName}
                    detail={boarding}
                    label={spoken(stopName, boarding, t('approach.seeMap'))}
                    mark={<Icon name="map-outline" size={20} tone="muted" />}
                    onPress={afterClosing(onClose, () => navigation.push('StopMap', { stopId, stopName }))}
                />
                {to && (
                    <ListRow
                        icon="map-marker"
                        title={to.name}
                        detail={dotted(
                            arrivesLabel(bus, expectedArrival(bus)),
                            bus.arrivalPole,
                            fareLabel(bus.fareYen, bus.lowestFareYen)
                        )}
                    />
                )}
                <BusStopsRow stopId={stopId} bus={bus} line={line} onClose={onClose} />
            </RowsCard>
            <ReminderChoices stopId={stopId} stopName={stopName} bus={bus} line={line} onDone={onClose} />
            <RideButton bus={bus} line={line} from={{ id: stopId, name: stopName }} to={to} onDone={onClose} />
        </Sheet>
    );
}
