import { ensure } from '../../common/Lists.js';

/** Two editions of a feed share their operators and lines, under the names of the one that comes first. */
export function linkLines(editions) {
    const operators = new Map();
    const lines = new Map();
    const lineNumbers = editions.map(({ feed, publisher, schedule }) => {
        for (const operator of schedule.operators) {
            ensure(operators, operator.id, () => ({ ...operator, index: operators.size, feedId: feed.id, publisher }));
        }
        return schedule.lines.map(({ operatorId, ...line }) => {
            const { lineKinds = {} } = feed;
            const listed = [line.shortName, line.longName, '*'].find(name => Object.hasOwn(lineKinds, name));
            const kind = lineKinds[listed] ?? line.kind;
            const operator = operators.get(operatorId).index;
            return ensure(lines, line.id, () => ({ ...line, index: lines.size, operator, kind })).index;
        });
    });
    return { operators: [...operators.values()], lines: [...lines.values()], lineNumbers };
}
