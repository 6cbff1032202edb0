import { useTicking } from '../../includes/hooks/useTicking.js';
import { alertsOfBus, areAlertsCurrent } from '../../includes/live/Alerts.js';
import { isFeedUnread, liveAsOf } from '../../includes/live/BusStatus.js';
import { t } from '../../includes/text/Text.js';
import Label from '../ui/Label.js';
import Alerts from './Alerts.js';

/** How old one bus's live data is, and those of an answer's `alerts` that concern it. */
export default function BusNews({ bus, line, alerts, fetchedAt, isCompact }) {
    const areCurrent = useTicking(nowMs => !fetchedAt || areAlertsCurrent(fetchedAt, nowMs));
    // An alert about this very bus holds for as long as the bus does.
    const shown = alertsOfBus(alerts, bus).filter(alert => areCurrent || alert.scope === 'bus');
    const note = liveAsOf([bus]) ?? (isFeedUnread(bus, line, fetchedAt) && t('bus.liveUnread'));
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
