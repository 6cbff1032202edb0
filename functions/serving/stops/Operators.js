import { PREFECTURES, regionOf } from '../../common/Prefectures.js';
import { dateOfDay } from '../../common/Time.js';
import { hasLiveBuses } from '../../network/Feeds.js';

/** Every operator in the network, north to south, with what its licence asks us to credit. */
export function listOperators(network) {
    const operators = network.operators.map(({ id, name, url, feedId, publisher }) => {
        const { feed, lastDay } = network.editionsByFeed.get(feedId).at(-1);
        return {
            id,
            name,
            region: regionOf(feed.prefecture),
            prefecture: feed.prefecture,
            hasRealtime: hasLiveBuses(feed),
            url,
            dataset: feed.name,
            publisher: publisher || name,
            sourceUrl: new URL(feed.static).origin,
            licence: feed.licence,
            lastDate: dateOfDay(lastDay)
        };
    });
    return {
        operators: operators.sort((a, b) => PREFECTURES.indexOf(a.prefecture) - PREFECTURES.indexOf(b.prefecture))
    };
}
