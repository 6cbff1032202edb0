import { existsSync } from 'node:fs';

import { defineInt, defineSecret } from 'firebase-functions/params';

import { createCloudFunctions } from './CloudFunctions.js';
import { readSupportedFeeds } from './nightly/list/FeedList.js';
import { BUNDLED_INDEX, readPlaceIndex } from './places/PlaceIndex.js';

const minInstances = defineInt('API_MIN_INSTANCES', {
    default: 0,
    description: 'API instances kept warm. With 0, the first rider after a quiet spell waits for a start.'
});

// A secret that is declared must exist, so .env says whether to declare it. The CLI reads that file only afterwards.
const settings = `${import.meta.dirname}/.env`;
if (existsSync(settings)) {
    process.loadEnvFile(settings);
}
const secrets = process.env.WITH_ODPT_KEY === 'true' ? [defineSecret('ODPT_CONSUMER_KEY')] : [];

export const { api, refreshFeeds } = createCloudFunctions(
    {
        clock: Date,
        listFeeds: readSupportedFeeds,
        readPlaces: () => readPlaceIndex(BUNDLED_INDEX),
        readKey: () => secrets[0]?.value().trim()
    },
    { minInstances, secrets }
);
