import { useIsLargeText } from '../../includes/hooks/useTextScale.js';
import { signOf, spokenCountdown, spokenStatuses } from '../../includes/live/BusStatus.js';
import { spoken } from '../../includes/text/Format.js';
import BusFacts from '../ui/BusFacts.js';
import Countdown from '../ui/Countdown.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';

/** Gives `wordsAt(nowMs)`: what a BusSummary shows, for a screen reader. Only the countdown is worked out each time. */
export function spokenSummary({ bus, line, detail, statuses }) {
    const [sign, facts] = [signOf(bus, line), spoken(detail, spokenStatuses(statuses))];
    return nowMs => spoken(sign, spokenCountdown(bus, nowMs), facts);
}

/** A coming bus in two lines: its sign and countdown, then its `detail` in small print and its `statuses`. */
export default function BusSummary({ bus, line, detail, statuses }) {
    const wraps = useIsLargeText();
    return (
        <>
            <Row apart wraps={wraps}>
                <BusTitle fills={!wraps} line={line} headsign={bus.headsign} via={bus.via} />
                <Countdown bus={bus} size="headline" />
            </Row>
            <BusFacts detail={detail} statuses={statuses} />
        </>
    );
}
