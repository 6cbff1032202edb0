import { LIVE } from '../../functions/common/Limits.js';
import { MINUTE_MS } from '../../functions/common/Time.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { alertsOfBus, areAlertsCurrent } from '../../includes/live/Alerts.js';
import { liveAsOf } from '../../includes/live/BusStatus.js';
import { t } from '../../includes/text/Text.js';
import Label from '../ui/Label.js';
import Alerts from './Alerts.js';

/** Whether a bus that is due soon has no live data only because its feed could not be read. */
function isFeedUnread(bus, line, fetchedMs) {
    const isDue = Math.abs(Date.parse(bus.scheduledTime) - fetchedMs) <= LIVE.dueMinutes * MINUTE_MS;
    const isChecked = fetchedMs - Date.parse(bus.checkedAt) <= LIVE.freshMs;
    return line.hasRealtime && bus.status === 'scheduled' && isDue && !isChecked;
}

/** How old one bus's live data is, and those of an answer's `alerts` that concern it. */
export default function BusNews({ bus, line, alerts, fetchedAt, isCompact }) {
    const areCurrent = useTicking(nowMs => !fetchedAt || areAlertsCurrent(fetchedAt, nowMs));
    // An alert about this very bus holds for as long as the bus does.
    const shown = alertsOfBus(alerts, bus).filter(alert => areCurrent || alert.scope === 'bus');
    const note = liveAsOf([bus]) ?? (isFeedUnread(bus, line, Date.parse(fetchedAt)) && t('bus.liveUnread'));
    return (
        <>
            {note && (
                <Label size="small" tone="muted">
                    {note}
                </Label>
            )}
            <Alerts isCompact={isCompact} alerts={shown} />
        </>
    );
}
