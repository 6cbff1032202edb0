import { isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { busStatuses } from '../../includes/live/BusStatus.js';
import { dayAndTime, dotted } from '../../includes/text/Format.js';
import { aboutLine } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { Sheet } from '../ui/Dialogs.js';
import Label from '../ui/Label.js';
import { Column, Rule } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';
import { Pills } from '../ui/Pill.js';
import ReminderChoices from '../reminders/ReminderChoices.js';

/** One departure in full, with its reminder. */
export default function BusSheet({ stopId, stopName, bus, line, remark, onClose }) {
    const isAhead = useTicking(nowMs => isStillToCome(bus, nowMs)) && !isCalledOff(bus);
    return (
        <Sheet title={t('bus.departs', { time: dayAndTime(bus.scheduledTime) })} onClose={onClose}>
            <BusTitle line={line} headsign={bus.headsign} />
            <Column>
                <Label>{dotted(stopName, bus.pole, remark)}</Label>
                <Label size="small" tone="muted">
                    {aboutLine(line, bus)}
                </Label>
                {bus.note && <Label size="small">{bus.note}</Label>}
            </Column>
            <Pills statuses={busStatuses(bus, { showsForecast: true })} />
            {isAhead && <Rule />}
            {isAhead && <ReminderChoices stopId={stopId} stopName={stopName} bus={bus} line={line} onDone={onClose} />}
        </Sheet>
    );
}
