import { byFrequency, unique } from '../../common/Lists.js';
import { hasRealtime, linesOfCalls } from './PresentLines.js';
import { stopIdOf, stopReadingOf } from './StopLookup.js';

export function presentStop(network, stop) {
    const lines = linesOfCalls(network, network.callsAtStop(stop));
    const operators = byFrequency(lines.map(line => network.operators[line.operator]));
    const municipality = network.municipalities[network.stopMunicipality[stop]];
    return {
        id: stopIdOf(network, stop),
        name: network.stopName(stop),
        reading: stopReadingOf(network, stop),
        lat: network.stopLat[stop],
        lon: network.stopLon[stop],
        municipality: municipality ? municipality.prefecture + municipality.name : null,
        operatorIds: operators.map(operator => operator.id),
        operatorNames: unique(operators.map(operator => operator.name)),
        hasRealtime: lines.some(line => hasRealtime(network, line))
    };
}
