import { groupBy, unique } from '../../common/Lists.js';
import { hasLiveBuses } from '../../network/Feeds.js';

export const hasRealtime = (network, line) => hasLiveBuses(network.editionsOf(line)[0].feed);

export const linesOfCalls = (network, calls) => unique(calls.map(call => network.lineOfCall(call)));

export function presentLine(network, line) {
    const { id, shortName, longName, color, kind } = line;
    const operator = network.operators[line.operator];
    return {
        id,
        operatorId: operator.id,
        operatorName: operator.name,
        shortName,
        longName,
        color,
        kind,
        hasRealtime: hasRealtime(network, line)
    };
}

/** One number in two areas has one id. Where an answer has both, neither's name is true of all its buses. */
export const presentLinesOf = (network, calls) =>
    Array.from(groupBy(linesOfCalls(network, calls), line => line.id).values(), ([line, namesake]) =>
        presentLine(network, namesake ? { ...line, longName: '' } : line)
    );
