import { HIGHWAY_DAYS_AHEAD } from '../../../common/Limits.js';
import { AreasQuery, HighwayQuery } from '../../../common/schemas/Highway.js';
import { calendarDayAt, dayOfDate } from '../../../common/Time.js';
import { coachAreas } from '../../highway/Areas.js';
import { searchAreas } from '../../highway/AreaSearch.js';
import { searchCoaches } from '../../highway/CoachSearch.js';
import { checked, found, Refusal } from '../Refusals.js';

const areaWithId = (network, id) => found(network.derive(coachAreas).byId.get(id), 'area');

export const highwayEndpoints = {
    'GET /highway/areas'({ network, query }) {
        const { q, from } = checked(AreasQuery, query);
        return searchAreas(network, { q, from: from && areaWithId(network, from) });
    },

    'GET /highway'({ network, query, live }) {
        const { from, to, date } = checked(HighwayQuery, query);
        const [day, today] = [dayOfDate(date), calendarDayAt(live.nowMs)];
        const lastDay = today + HIGHWAY_DAYS_AHEAD;
        if (day < today || day > lastDay) {
            throw new Refusal('bad_request', `date: must be from today to ${HIGHWAY_DAYS_AHEAD} days ahead`);
        }
        return searchCoaches(
            network,
            { from: areaWithId(network, from), to: areaWithId(network, to), day, lastDay },
            live
        );
    }
};
