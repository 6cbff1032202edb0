import { fold } from '../../functions/common/Folding.js';
import { calendarDayAt } from '../../functions/common/Time.js';
import { lengthOf } from '../route/RouteWords.js';
import { clockTimeFrom, dayLabel, dotted, fareLabel } from '../text/Format.js';
import { lineName } from '../text/LineWords.js';
import { t } from '../text/Text.js';

export const chosenStopsName = ({ stops }) => (stops.length > 1 ? t('highway.andOthers', stops[0]) : stops[0].name);

/** 東京, or 東京（バスタ新宿） once the rider has chosen a stop there. */
export const areaTitle = area =>
    area.stops.length > 0 ? area.name + t('common.aside', { text: chosenStopsName(area) }) : area.name;

/** What a coach is called and who runs it, on a line each. A trip's own name often repeats its line's. */
export function aboutCoach({ name }, line) {
    const repeatsLine = name && fold(name).includes(fold(lineName(line)));
    return [name, dotted(line.operatorName, !repeatsLine && lineName(line))].filter(Boolean).join('\n');
}

/** A coach as plain text, to send to someone. */
export function coachAsText(coach, line) {
    const { ride, from, to } = coach;
    const day = calendarDayAt(Date.parse(coach.departAt));
    const callLine = (key, call) =>
        `${t(key, { time: clockTimeFrom(day, call.time) })} ${dotted(call.name, call.pole)}`;
    const lines = [
        `${dayLabel(day)} ${aboutCoach(ride, line)}`,
        callLine('bus.departs', from),
        callLine('bus.arrives', to),
        dotted(
            lengthOf(coach),
            fareLabel(coach.fareYen, coach.lowestFareYen),
            ride.needsBooking && t('bus.needsBooking')
        ),
        ride.bookingUrl
    ];
    return lines.filter(Boolean).join('\n');
}
