import { fold } from '../../common/Folding.js';
import { byFrequency, ensure, groupBy, unique } from '../../common/Lists.js';
import { digest } from '../../storage/Digest.js';
import { DisjointSets } from '../../containers/DisjointSets.js';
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

/** The commonest proper name, or the two commonest where one number covers differently named branches. */
function nameOf(routes) {
    const proper = routes.filter(route => route.isProper && route.name);
    if (proper.length === 0) {
        return byFrequency(routes.map(route => route.name))[0];
    }
    const branches = byFrequency(proper.map(route => route.nameKey)).slice(0, 2);
    return branches.map(key => proper.find(route => route.nameKey === key).name).join('／');
}

function describeLine(id, variants) {
    const routes = variants.flatMap(variant => variant.buses.map(() => variant.route));
    const kind = kindOfLine(variants);
    return {
        id,
        operatorId: routes[0].agency.id,
        shortName: routes[0].number,
        longName: nameOf(routes) || (routes[0].number ? '' : routes[0].agency.name),
        color: byFrequency(routes.map(route => route.color))[0],
        kind,
        url: routes.find(route => route.url)?.url ?? null
    };
}

/** Gathers variants into Lines. A Line's id comes from its operator and its number or name, never from route_id. */
export function groupIntoLines(variants) {
    const idOf = new Map();
    const keyOf = ({ route }) => `${route.agency.id} ${route.number ? `#${fold(route.number)}` : route.nameKey}`;
    for (const [key, members] of groupBy(variants, keyOf)) {
        const areas = members[0].route.number ? splitByArea(members) : [members];
        const names = areas.map(area => area.map(variant => variant.route.nameKey).sort()[0]);
        areas.forEach((area, at) => {
            const id = unique(names).length > 1 ? digest(key, names[at]) : digest(key);
            area.forEach(variant => idOf.set(variant.route, id));
        });
    }
    const groups = groupBy(variants, variant => idOf.get(variant.route));
    const indexOf = new Map([...groups.keys()].map((id, index) => [id, index]));
    return {
        lines: [...groups].map(([id, members]) => describeLine(id, members)),
        lineOf: route => indexOf.get(idOf.get(route))
    };
}
