import { WeekAnswer } from '../../functions/common/schemas/Timetables.js';
import { dayOfDate } from '../../functions/common/Time.js';
import { dayOfWeeks } from '../../includes/timetable/Weeks.js';
import { hhmm, TUESDAY } from './TestBackend.js';

/** A feed whose routes have these `short|long` names, by route_id. */
export function named(feed, names) {
    const routes = feed.routes.map(route => {
        const [short, long] = names[route.route_id].split('|');
        return { ...route, route_short_name: short, route_long_name: long };
    });
    return { ...feed, routes };
}

/** Each line's number with the heading of each of its directions. */
export async function headingsAt(api, stopName) {
    const { lines } = await api.detail(stopName);
    return lines.flatMap(line => line.directions.map(({ headsigns }) => `${line.shortName} ${headsigns[0]}`));
}

export const weekOf = async (api, stopName, lineId) =>
    api.ask(WeekAnswer, '/timetable/week', { stopId: (await api.stop(stopName)).id, lineId }, { token: null });

/** The times that the app shows for a choice of lines and directions. */
export async function timesOfClip(api, stopName, choice) {
    const weeks = await Promise.all(Object.keys(choice).map(lineId => weekOf(api, stopName, lineId)));
    const { departures } = dayOfWeeks(weeks, choice, dayOfDate(TUESDAY));
    return departures.map(bus => hhmm(bus.scheduledTime)).join(' ');
}
