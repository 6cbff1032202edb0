export const WALKING_TAGS = ['highway', 'foot', 'access', 'motorroad'];

const NOT_STREETS = [
    'construction',
    'proposed',
    'planned',
    'abandoned',
    'razed',
    'no',
    'raceway',
    'services',
    'rest_area'
];
const FOR_VEHICLES = ['motorway', 'motorway_link', 'busway', 'bus_guideway'];
const CLOSED = ['no', 'private'];

/** Whether a rider may walk along a way. A `foot` tag outranks the rest, and one-way rules are for cars. */
export function isWalkable({ highway, foot, access, motorroad } = {}) {
    if (!highway || NOT_STREETS.includes(highway) || CLOSED.includes(foot)) {
        return false;
    }
    const isOpenToAll = !FOR_VEHICLES.includes(highway) && motorroad !== 'yes' && !CLOSED.includes(access);
    return isOpenToAll || ['yes', 'designated', 'permissive'].includes(foot);
}
