import { sortBy } from '../../common/Lists.js';
import { isoAt, MINUTE_MS, minuteAt, msOfMinute } from '../../common/Time.js';
import { departureCallsAt } from '../stops/Directions.js';
import { linesOfCalls, presentLinesOf } from '../stops/PresentLines.js';
import { liveDepartures } from '../timetable/ComingBuses.js';
import { presentBoarding } from '../timetable/PresentBoarding.js';
import { alightCallAt } from './FindRuns.js';
import { calledOffPart } from './RideReports.js';

/** Without live data, a bus that left just now may be any of those timetabled in this long. */
const LEFT_WITHIN_MINUTES = 3 * 60;

/** How far from its timetable live data can put a bus. */
const OFF_SCHEDULE_MINUTES = { early: 30, late: 12 * 60 };

/** Live data lags, so a late bus that it expects this soon may have left already. */
const LAG_MS = 2 * MINUTE_MS;

/** The buses that a rider who boarded at a Stop can be on, latest first. With `to`, only those that go there. */
export async function departedBuses(network, { from, to }, { liveFeeds, nowMs }) {
    const calls = departureCallsAt(network, from).filter(call => to === undefined || alightCallAt(network, call, to));
    const view = await liveFeeds.viewOf(network, linesOfCalls(network, calls));
    const span = {
        from: minuteAt(nowMs) - OFF_SCHEDULE_MINUTES.late,
        to: minuteAt(nowMs) + OFF_SCHEDULE_MINUTES.early
    };
    const departed = liveDepartures(network, calls, span, view).flatMap(departure => {
        const run = view.find(departure);
        const at = departure.boardCall - run?.firstCall;
        const forecastMs = run?.lastDepartures[at];
        const leavesMs = forecastMs || msOfMinute(departure.minute);
        const mayHaveLeft = run?.hasPassed(at) || Math.max(msOfMinute(departure.minute), leavesMs - LAG_MS) <= nowMs;
        const isRecent = leavesMs >= nowMs - LEFT_WITHIN_MINUTES * MINUTE_MS || run?.isLive;
        const leftMs = run?.hasPassed(at) ? Math.min(nowMs, leavesMs) : leavesMs;
        return mayHaveLeft && isRecent && !calledOffPart(departure, view)
            ? { departure, leftMs, leftAt: run?.isLive ? isoAt(leftMs) : null }
            : [];
    });
    return {
        buses: sortBy(departed, ({ leftMs }) => -leftMs).map(({ departure, leftAt }) => ({
            ...presentBoarding(network, departure, view),
            leftAt
        })),
        lines: presentLinesOf(
            network,
            departed.map(({ departure }) => departure.boardCall)
        )
    };
}
