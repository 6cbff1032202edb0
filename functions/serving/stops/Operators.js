import { PREFECTURES, regionOf } from '../../common/Prefectures.js';
import { dateOfDay } from '../../common/Time.js';
import { hasLiveBuses } from '../../network/Feeds.js';

/** For each operator, the municipalities in which its buses set out. */
function municipalitiesServed(network) {
    const served = network.operators.map(() => new Set());
    network.patternLine.forEach((line, pattern) => {
        const firstStop = network.stopOfCall(network.patternCallStarts[pattern]);
        served[network.lines[line].operator].add(network.municipalities[network.stopMunicipality[firstStop]]);
    });
    return served.map(municipalities => [...municipalities].filter(Boolean));
}

/** Every operator in the network, north to south, with what its licence asks us to credit. */
export function listOperators(network) {
    const served = municipalitiesServed(network);
    const operators = network.operators.map(({ id, name, url, feedId, publisher }, index) => {
        const { feed, lastDay, fetchedOn } = network.editionsByFeed.get(feedId).at(-1);
        return {
            id,
            name,
            region: regionOf(feed.prefecture),
            prefecture: feed.prefecture,
            keywords: served[index].flatMap(town => [town.name, town.reading]).filter(Boolean),
            hasRealtime: hasLiveBuses(feed),
            url,
            dataset: feed.name,
            publisher: publisher || name,
            sourceUrl: new URL(feed.static).origin,
            licence: feed.licence,
            lastDate: dateOfDay(lastDay),
            fetchedDate: fetchedOn ? dateOfDay(fetchedOn) : null
        };
    });
    return {
        operators: operators.sort((a, b) => PREFECTURES.indexOf(a.prefecture) - PREFECTURES.indexOf(b.prefecture))
    };
}
