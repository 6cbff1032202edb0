import { calendarDayAt, isoOfMinute } from '../../functions/common/Time.js';
import { signOf } from '../live/BusStatus.js';
import { clockTime, clockTimeFrom, dotted, duration, fareLabel } from '../text/Format.js';
import { placeName } from '../text/PlaceWords.js';
import { t } from '../text/Text.js';
import { isStopNext } from './Alarms.js';
import { fareOfRides } from './Itinerary.js';
import { legsOf } from './Legs.js';

/** A minute as a time, which says so if it is not on the calendar day `today`. */
export const timeOn = (today, minute) => clockTimeFrom(today, isoOfMinute(minute));

export const fareOf = rides => fareLabel(...fareOfRides(rides));

export const fareAside = rides =>
    rides.every(ride => ride.fareYen !== null) ? t('common.aside', { text: fareOf(rides) }) : '';

/** 乗換1回・460円 */
export function outlineOf(itinerary) {
    const transfers = legsOf(itinerary).length - 1;
    return dotted(transfers === 0 ? t('route.direct') : t('route.transfers', { transfers }), fareOf(itinerary.rides));
}

/** A notification's `{title, body}`. It says "the next stop" only if the one before is known to be behind. */
export function alarmWords({ itinerary, progress }, legIndex) {
    const leg = legsOf(itinerary)[legIndex];
    const { name } = leg.calls.at(-1);
    const isNext = isStopNext(leg, progress[legIndex]);
    return {
        title: t(isNext ? 'journey.alight' : 'journey.alarmTitle', { name }),
        body: t(isNext ? 'journey.alightBody' : 'journey.alarmBody', { name }) + fareAside(leg.rides)
    };
}

export function troubleWords(itinerary, { kind, legIndex }) {
    const { calls, rides } = legsOf(itinerary)[legIndex];
    const bus = `${t('bus.departs', { time: clockTime(calls[0].departAt) })} ${signOf({ ...rides[0], via: null }, rides[0].line)}`;
    return t(`journey.trouble.${kind}`, { bus, from: calls[0].name, to: calls.at(-1).name });
}

/** What missing a ride's bus means, or null if no later one is known. It names the stop, which may not be the last. */
export function ifMissedWords({ next, calls }) {
    const time = iso => clockTimeFrom(calendarDayAt(Date.parse(calls[0].departAt)), iso);
    const { name } = calls.at(-1);
    return next && t('journey.ifMissed', { departs: time(next.departAt), name, arrives: time(next.arriveAt) });
}

const TIGHT_MINUTES = 2;

export function spareStatus(minutes) {
    if (minutes < 0) {
        return { tone: 'alarm', label: t('journey.shortBy', { time: duration(-minutes) }) };
    }
    return {
        tone: minutes > TIGHT_MINUTES ? 'live' : 'late',
        label: minutes === 0 ? t('journey.noSpare') : t('journey.spare', { time: duration(minutes) })
    };
}

export const titleOf = ({ isRiding, stage }) =>
    t(isRiding && stage !== 'arrive' ? 'journey.riding' : 'journey.guiding');

/** The journey in a few words, for the bar above the tabs. */
export function summaryOf(itinerary, guidance, today) {
    const { stage, trouble, minutes, minutesLeft } = guidance;
    const { calls } = legsOf(itinerary)[guidance.legIndex];
    const [from, to] = [calls[0].name, calls.at(-1).name];
    const estimate = () => t('journey.barEstimate', { name: to, time: timeOn(today, minutes.at(-1)) });
    const words = {
        leave: () => t('journey.barLeave', { name: from, time: timeOn(today, guidance.leaveMinute) }),
        walk: () => t('journey.barWalk', { name: from, minutes: guidance.walkMinutes }),
        wait: () =>
            dotted(
                t('journey.barWait', {
                    name: from,
                    time: timeOn(today, minutes[0] - (minutesLeft ? 0 : guidance.delayMinutes))
                }),
                minutesLeft > 0 && t('bus.inTime', { time: duration(minutesLeft) })
            ),
        ride: () => (guidance.isEstimate ? estimate() : t('journey.barRide', { name: to, stops: guidance.stopsLeft })),
        alight: () => t('journey.barAlight', { name: to }),
        due: estimate,
        arrive: () =>
            itinerary.lastWalkMinutes > 0
                ? t('journey.barWalk', { name: placeName(itinerary.to), minutes: itinerary.lastWalkMinutes })
                : t('journey.barArrive', { name: to })
    };
    return trouble ? t(`journey.barTrouble.${trouble.kind}`) : words[stage]();
}
