import { readFirstLineName, readLineName } from '../names/LineNames.js';
import { readLink, readNumber } from '../../../gtfs/Values.js';
import { agencyOfRow } from './Agencies.js';

const isBus = type => [3, 11, 1501].includes(type) || (type >= 200 && type <= 209) || (type >= 700 && type <= 800);

/** Bus routes by route_id. A route that is left out maps to null, so that its trips go with it unreported. */
export async function readRoutes(archive, agencies) {
    const routes = new Map();
    await archive.read('routes.txt', ['route_id', 'route_type'], row => {
        const id = row.get('route_id');
        const agency = agencyOfRow(agencies, row);
        if (routes.has(id)) {
            return archive.report.leaveOut('row with a repeated route_id', row, id);
        }
        routes.set(id, null);
        if (!isBus(readNumber(row.get('route_type')))) {
            return archive.report.leaveOut('route that is not a bus', row, `route_type ${row.get('route_type')}`);
        }
        if (!agency) {
            return archive.report.leaveOut('route of an unknown agency', row, row.get('agency_id'));
        }
        const [, color] = /^#?([0-9a-f]{6})$/i.exec(row.get('route_color')) ?? [];
        const names = {
            shortName: row.get('route_short_name'),
            longName: row.get('route_long_name'),
            parentName: row.get('jp_parent_route_id')
        };
        routes.set(id, {
            index: routes.size - 1,
            id,
            agency,
            color: color && !/^f{6}$/i.test(color) ? `#${color.toUpperCase()}` : null,
            description: row.get('route_desc'),
            url: readLink(row.get('route_url')),
            fullName: `${names.shortName} ${names.longName}`,
            ...readLineName(names),
            firstNames: readFirstLineName(names)
        });
    });
    return routes;
}
