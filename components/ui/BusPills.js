import { delayStatus, mayBeLate, whereStatus } from '../../includes/text/BusStatus.js';
import { t } from '../../includes/text/Text.js';
import { Row } from './Layout.js';
import Pill from './Pill.js';

/** Where a bus is, how late, and what else its rider must know. Where 予定 goes without saying, it `isQuiet`. */
export default function BusPills({ bus, isQuiet = false, showsWhere = true, children, ...rest }) {
    const statuses = [
        showsWhere && !(isQuiet && bus.status === 'scheduled') && whereStatus(bus),
        delayStatus(bus),
        mayBeLate(bus) && { tone: 'late', label: t('bus.mayBeLate') },
        bus.needsBooking && { tone: 'late', icon: 'phone-outline', label: t('bus.needsBooking') }
    ].filter(Boolean);
    if (statuses.length === 0 && !children) {
        return null;
    }
    return (
        <Row wraps {...rest}>
            {statuses.map(status => (
                <Pill key={status.label} {...status} />
            ))}
            {children}
        </Row>
    );
}
