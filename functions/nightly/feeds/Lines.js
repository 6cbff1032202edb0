import { fold } from '../../common/Folding.js';
import { byFrequency, ensure, groupBy, unique, uniqueBy } from '../../common/Lists.js';
import { DisjointSets } from '../../containers/DisjointSets.js';
import { digest } from '../../storage/Digest.js';
import { kindOfLine } from './LineKinds.js';

/** Splits variants into groups that share no stop: one operator may run a line 1 in each of two towns. */
function splitByArea(variants) {
    const areas = new DisjointSets(variants.length);
    const firstAt = new Map();
    variants.forEach((variant, index) => {
        for (const { pole } of variant.calls) {
            areas.join(
                index,
                ensure(firstAt, pole.name, () => index)
            );
        }
    });
    const groups = groupBy(variants.keys(), index => areas.find(index));
    return [...groups.values()].map(indexes => indexes.map(index => variants[index]));
}

/**
 * A Map from each route to its line's `key` (the number, or else the name), to the name of its `area`, and to whether
 * the operator also uses that key in another area. `namesOf(route)` is a reading of the route's names.
 */
function identifyRoutes(variants, namesOf) {
    const keyOf = route => (namesOf(route).number ? `#${fold(namesOf(route).number)}` : namesOf(route).nameKey);
    const identities = new Map();
    for (const members of groupBy(variants, ({ route }) => `${route.agency.id} ${keyOf(route)}`).values()) {
        const areas = namesOf(members[0].route).number ? splitByArea(members) : [members];
        const names = areas.map(area => area.map(({ route }) => namesOf(route).nameKey).sort()[0]);
        const hasOtherAreas = unique(names).length > 1;
        areas.forEach((area, at) =>
            area.forEach(({ route }) => identities.set(route, { key: keyOf(route), area: names[at], hasOtherAreas }))
        );
    }
    return identities;
}

const LONGEST_JOINED_NAME = 30;

/** The commonest proper name. Where one number covers differently named branches, the second joins it if both are short. */
function nameOf(routes) {
    const proper = routes.filter(route => route.isProper && route.name);
    if (proper.length === 0) {
        return byFrequency(routes.map(route => route.name))[0];
    }
    const branches = byFrequency(proper.map(route => route.nameKey)).slice(0, 2);
    const names = branches.map(key => proper.find(route => route.nameKey === key).name);
    return names.join('／').length <= LONGEST_JOINED_NAME ? names.join('／') : names[0];
}

function describeLine(variants) {
    const routes = variants.flatMap(variant => variant.buses.map(() => variant.route));
    const [{ agency, number }] = routes;
    return {
        operatorId: agency.id,
        shortName: number,
        longName: nameOf(routes) || (number ? '' : agency.name),
        color: byFrequency(routes.map(route => route.color))[0],
        kind: kindOfLine(variants),
        url: routes.find(route => route.url)?.url ?? null
    };
}

/** A line's id, from its operator's and one of its `idParts`. */
export const makeLineId = (operatorId, [key, ...area]) => digest(`${operatorId} ${key}`, ...area);

/**
 * Gathers variants into lines. A line's `id` comes from its operator and its number or name alone, so no other line
 * can change it. Lines of one number in two areas share it, and differ in `area`, which is otherwise empty. `idParts`
 * make all the ids that a clip may know the line by: release 0.2.0 read some names otherwise, and added the area.
 */
export function groupIntoLines(variants) {
    const identities = identifyRoutes(variants, route => route);
    const firstIdentities = identifyRoutes(variants, route => route.firstNames);
    const idOf = route => makeLineId(route.agency.id, [identities.get(route).key]);
    const areaOf = route => (identities.get(route).hasOtherAreas ? identities.get(route).area : '');
    function idPartsOf({ route }) {
        const { key, area } = firstIdentities.get(route);
        return [[identities.get(route).key], [key], ...(route.firstNames.number ? [[key, area]] : [])];
    }

    const groups = [...groupBy(variants, ({ route }) => idOf(route) + areaOf(route)).values()];
    const indexOf = new Map(groups.flatMap((members, index) => members.map(({ route }) => [route, index])));
    return {
        lines: groups.map(members => ({
            id: idOf(members[0].route),
            area: areaOf(members[0].route),
            idParts: uniqueBy(members.flatMap(idPartsOf), String),
            ...describeLine(members)
        })),
        lineOf: route => indexOf.get(route)
    };
}
