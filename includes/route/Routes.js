import { minBy } from '../../functions/common/Lists.js';

export const busLegsOf = route => route.legs.filter(leg => leg.type === 'bus');

export const isOnFoot = route => busLegsOf(route).length === 0;

/** The bus legs onto which the rider changes, each with the leg `before` it. */
export const transfersOf = route =>
    busLegsOf(route).flatMap((leg, at, legs) => (at > 0 && !leg.stayAboard ? { before: legs[at - 1], leg } : []));

/** The route by bus with the lowest score, passing over those that mean a night at a stop. */
const bestByBus = (routes, scoreOf) =>
    minBy(
        routes.filter(route => !isOnFoot(route) && !route.overnightWait),
        scoreOf
    );

export const firstToLeave = routes => bestByBus(routes, route => Date.parse(route.departAt));
export const lastToLeave = routes => bestByBus(routes, route => -Date.parse(route.departAt));
export const recommendedByBus = routes => bestByBus(routes, route => routes.indexOf(route));

/** Whether a list speaks of a day's first or last bus, or of having none, although some lines have no timetable. */
export const mayLackBuses = ({ mode }, { published, notice, reason, lastRoute }) =>
    !published &&
    (reason ? reason === 'no_service' : Boolean(notice || lastRoute || mode === 'first' || mode === 'last'));
