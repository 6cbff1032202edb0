import { unique } from '../../common/Lists.js';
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

export const presentLinesOf = (network, calls) => linesOfCalls(network, calls).map(line => presentLine(network, line));
