import { arrivesLabel } from '../../includes/buses/BusWords.js';
import { useIsLargeText } from '../../includes/hooks/useTextScale.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { departsLabel, isFarOff, signOf, spokenCountdown, spokenStatuses } from '../../includes/live/BusStatus.js';
import { expectedArrival } from '../../includes/rides/ComingRides.js';
import { dotted, spoken } from '../../includes/text/Format.js';
import BusFacts from '../ui/BusFacts.js';
import Countdown from '../ui/Countdown.js';
import { Row } from '../ui/Layout.js';
import { BusTitle } from '../ui/LineBadge.js';

/** 8:51発, with the arrival of a ride. A bus that is far off has its departure in large type already. */
const timesOf = (bus, nowMs) =>
    [!isFarOff(bus, nowMs) && departsLabel(bus), bus.arriveAt && arrivesLabel(bus, expectedArrival(bus))]
        .filter(Boolean)
        .join(' → ');

/** Gives `wordsAt(nowMs)`: what a BusSummary shows, for a screen reader. */
export function spokenSummary({ bus, line, detail, statuses }) {
    const [sign, news] = [signOf(bus, line), spokenStatuses(statuses)];
    return nowMs => spoken(sign, spokenCountdown(bus, nowMs), dotted(timesOf(bus, nowMs), detail), news);
}

/** A coming bus in two lines: its sign and countdown, then its times and `detail` in small print, and its `statuses`. */
export default function BusSummary({ bus, line, detail, statuses }) {
    const wraps = useIsLargeText();
    const times = useTicking(nowMs => timesOf(bus, nowMs));
    return (
        <>
            <Row apart wraps={wraps}>
                <BusTitle fills={!wraps} line={line} headsign={bus.headsign} via={bus.via} />
                <Countdown bus={bus} size="headline" />
            </Row>
            <BusFacts detail={dotted(times, detail)} statuses={statuses} />
        </>
    );
}
