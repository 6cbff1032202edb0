import { calendarDayAt } from '../../functions/common/Time.js';
import { clockTimeFrom, dayLabel, dotted, duration, fareLabel, minutesBetween, spoken } from '../text/Format.js';
import { boundFor, lineName, lineWithId } from '../text/LineWords.js';
import { placeName } from '../text/PlaceWords.js';
import { t } from '../text/Text.js';
import { isOnFoot } from './Routes.js';

// A *span* is anything with a `departAt` and an `arriveAt`: a route, a leg, a ride or a coach.

export const lengthOf = ({ departAt, arriveAt }) => duration(minutesBetween(departAt, arriveAt));

export const spanTimes = ({ departAt, arriveAt }, day = calendarDayAt(Date.parse(departAt))) =>
    [departAt, arriveAt].map(time => clockTimeFrom(day, time));

function spanWords(span, day) {
    const [departs, arrives] = spanTimes(span, day);
    return [t('bus.departs', { time: departs }), t('bus.arrives', { time: arrives })];
}

export const spokenSpan = (span, day) => spoken(...spanWords(span, day));

export const spanLabel = (span, day) => spanWords(span, day).join(' → ');

export const tripTitle = (from, to) => `${placeName(from)} → ${placeName(to)}`;

export const routeFare = route => fareLabel(route.totalFareYen, route.lowestTotalFareYen);

export function effortOf(route) {
    const transfers = route.transfers === 0 ? t('route.direct') : t('route.transfers', { transfers: route.transfers });
    return isOnFoot(route) ? t('route.walkOnly') : dotted(transfers, t('route.walk', { minutes: route.walkMinutes }));
}

export const walkLabel = leg =>
    t(leg.followsStreets ? 'route.streetWalk' : 'route.straightWalk', {
        minutes: minutesBetween(leg.departAt, leg.arriveAt),
        meters: leg.distanceMeters
    });

/** A route as plain text, to send to someone. */
export function routeAsText(route, lines) {
    const day = calendarDayAt(Date.parse(route.departAt));
    const at = (key, time, place) => `${t(key, { time: clockTimeFrom(day, time) })} ${dotted(place.label, place.pole)}`;
    const legs = route.legs.flatMap(leg =>
        leg.type === 'walk'
            ? `↓ ${walkLabel(leg)}`
            : [
                  at('bus.departs', leg.departAt, leg.from),
                  `↓ ${dotted(leg.stayAboard && t('route.stayAboard'), `${lineName(lineWithId(lines, leg.lineId))} ${boundFor(leg.headsign)}`, fareLabel(leg.fareYen, leg.lowestFareYen), leg.needsBooking && t('bus.needsBooking'))}`,
                  at('bus.arrives', leg.arriveAt, leg.to)
              ]
    );
    return [
        tripTitle(route.legs[0].from, route.legs.at(-1).to),
        `${dayLabel(day)} ${spanTimes(route).join(' → ')}`,
        dotted(lengthOf(route), effortOf(route), routeFare(route)),
        '',
        ...legs
    ].join('\n');
}
