import { ensure, unique } from '../../common/Lists.js';
import { digest } from '../../storage/Digest.js';
import { makeLineId } from '../feeds/Lines.js';

/** Every id that a clip may know a line by, also from a second copy of its feed that is no longer listed. */
function idsOf(idParts, operator, { formerIds = [] }) {
    const operatorIds = [operator.id, ...formerIds.map(feedId => digest(feedId, operator.key))];
    return operatorIds.flatMap(operatorId => idParts.map(parts => makeLineId(operatorId, parts)));
}

function kindOf(line, { lineKinds = {} }) {
    const listed = [line.shortName, line.longName, '*'].find(name => Object.hasOwn(lineKinds, name));
    return lineKinds[listed] ?? line.kind;
}

/**
 * Two editions of a feed share their operators and lines, under the names of the one that comes first. A linked line
 * is `{index, id, aliases, operator, shortName, longName, color, kind, url}`: `aliases` are its other ids, and
 * `operator` is an index. `lineNumbers[edition]` gives the `index` of each of that edition's lines.
 */
export function linkLines(editions) {
    const operators = new Map();
    const lines = new Map();
    const lineNumbers = editions.map(({ feed, publisher, schedule }) => {
        for (const operator of schedule.operators) {
            ensure(operators, operator.id, () => ({ ...operator, index: operators.size, feedId: feed.id, publisher }));
        }
        return schedule.lines.map(({ operatorId, area, idParts, ...own }) => {
            const line = ensure(lines, own.id + area, () => ({
                ...own,
                index: lines.size,
                aliases: [],
                operator: operators.get(operatorId).index,
                kind: kindOf(own, feed)
            }));
            const operator = schedule.operators.find(({ id }) => id === operatorId);
            line.aliases = unique([...line.aliases, ...idsOf(idParts, operator, feed)]).filter(id => id !== line.id);
            return line.index;
        });
    });
    return { operators: [...operators.values()], lines: [...lines.values()], lineNumbers };
}
