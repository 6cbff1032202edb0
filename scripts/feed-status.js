import { calendarDayAt } from '../functions/common/Time.js';
import { readSupportedFeeds } from '../functions/nightly/list/FeedList.js';
import { readFeedStates } from '../functions/nightly/refresh/FeedStates.js';
import { troubledFeeds } from '../functions/nightly/refresh/FeedStatus.js';
import { runCommand } from './Command.js';
import { PROJECT_OPTION, projectDocuments } from './Project.js';

await runCommand({ options: PROJECT_OPTION }, async ({ values }) => {
    const documents = projectDocuments(values, 'npm run feeds:status --');
    const names = new Map(readSupportedFeeds().map(feed => [feed.id, feed.name]));
    const feeds = (await documents.list('feeds', ['feedId'])).map(({ feedId: id }) => ({
        id,
        name: names.get(id) ?? id
    }));
    const rows = troubledFeeds(feeds, await readFeedStates(documents, feeds), calendarDayAt(Date.now()));
    if (rows.length > 0) {
        console.table(
            rows.map(({ feed, statuses, lastDate, causes }) => ({
                feed: feed.name,
                id: feed.id,
                status: statuses.join(', '),
                'last date': lastDate,
                cause: causes.join('; ')
            }))
        );
    }
    console.log(`${rows.length} of ${feeds.length} feeds need attention.`);
});
