import { defineInt } from 'firebase-functions/params';

import { createCloudFunctions } from './CloudFunctions.js';
import { readSupportedFeeds } from './nightly/list/FeedList.js';
import { BUNDLED_INDEX, readPlaceIndex } from './places/PlaceIndex.js';

const minInstances = defineInt('API_MIN_INSTANCES', {
    default: 0,
    description: 'API instances kept warm. With 0, the first rider after a quiet spell waits for a start.'
});

export const { api, refreshFeeds } = createCloudFunctions(
    { clock: Date, listFeeds: readSupportedFeeds, readPlaces: () => readPlaceIndex(BUNDLED_INDEX) },
    { minInstances }
);
