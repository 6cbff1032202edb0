import { HIGHWAY_DAYS_AHEAD } from '../../common/Limits.js';
import { AreasQuery, HighwayQuery } from '../../common/schemas/Highway.js';
import { calendarDayAt, dayOfDate } from '../../common/Time.js';
import { coachAreas, listAreas } from '../highway/Areas.js';
import { searchCoaches } from '../highway/CoachSearch.js';
import { checked, found, Refusal } from './Refusals.js';

const areaWithId = (network, id) => found(network.derive(coachAreas).byId.get(id), 'area');

export const highwayCalls = {
    'GET /highway/areas'({ network, query }) {
        const { q, from } = checked(AreasQuery, query);
        return listAreas(network, { q, from: from && areaWithId(network, from) });
    },

    'GET /highway'({ network, query, live }) {
        const { from, to, date } = checked(HighwayQuery, query);
        const daysAhead = dayOfDate(date) - calendarDayAt(live.nowMs);
        if (daysAhead < 0 || daysAhead > HIGHWAY_DAYS_AHEAD) {
            throw new Refusal('bad_request', `date: must be from today to ${HIGHWAY_DAYS_AHEAD} days ahead`);
        }
        return searchCoaches(network, {
            from: areaWithId(network, from),
            to: areaWithId(network, to),
            day: dayOfDate(date)
        });
    }
};
