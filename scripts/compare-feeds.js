import { readFile } from 'node:fs/promises';

import { calendarDayAt } from '../functions/common/Time.js';
import { readDeclinedFeeds, readSupportedFeeds } from '../functions/nightly/list/FeedList.js';
import { runCommand } from './Command.js';
import { readCatalogue } from './feeds/Catalogue.js';
import { compareFeeds } from './feeds/CompareFeeds.js';

const section = (title, lines) => [`${title} (${lines.length})`, ...lines.map(line => `- ${line}`)].join('\n');

const describeFeed = ({ feed, reason }) => `${feed.id} ${feed.name}: ${reason}`;

await runCommand({ allowPositionals: true }, async ({ positionals }) => {
    if (positionals.length !== 1) {
        throw new Error('Usage: npm run feeds:compare -- CATALOGUE_FILE');
    }
    const [file] = positionals;
    const listings = await readCatalogue(file, await readFile(file));
    if (listings.length === 0) {
        throw new Error(`${file} lists no GTFS feed`);
    }
    const { add, move, drop, leftOut } = compareFeeds(readSupportedFeeds(), listings, {
        today: calendarDayAt(Date.now()),
        declined: readDeclinedFeeds()
    });
    const sections = {
        Add: add.map(({ name, licence, url }) => `${name} (${licence}) ${url}`),
        Move: move.map(change => `${describeFeed(change)}; use ${change.url}`),
        Drop: drop.map(describeFeed),
        'Leave out': leftOut.map(({ name, reason }) => `${name}: ${reason}`)
    };
    const report = Object.entries(sections).map(([title, lines]) => section(title, lines));
    console.log(report.join('\n\n'));
});
