import { mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import axios from 'axios';
import which from 'which';

import { packPlaceIndex } from '../../functions/places/PlaceIndex.js';
import { buildPlaceIndex } from '../../scripts/places/BuildIndex.js';
import { readExtract } from '../../scripts/streets/ReadExtract.js';
import { storeStreets } from '../../scripts/streets/StoreTiles.js';
import { DEMO_PLACES } from '../demo/Places.js';
import { DEMO_STREETS } from '../demo/Streets.js';
import { RIDER_POSITION } from '../demo/TownMap.js';
import { emulatorDocuments } from './EmulatorDocuments.js';
import { functionsUrl, PROJECT_ID, runRefresh, startEmulators } from './Emulators.js';
import { startFeedServer } from './FeedServer.js';
import { assertFree } from './Ports.js';
import { demoRegion, folderRegion, prefectureRegion, readMoment } from './Regions.js';

const PREREQUISITES = {
    java: 'Java is missing: install a JDK, 17 or later, for the Firestore emulator.',
    firebase: 'The Firebase CLI is missing: npm install -g firebase-tools'
};

/** The emulator gives each concurrent request a process of its own, which takes seconds to start. */
const WARM_PROCESSES = 4;

/** Where the stand-in location puts the rider in a real region: at its busiest stop named after a station. */
async function busyStop(apiUrl) {
    const answers = await Promise.all(
        Array.from({ length: WARM_PROCESSES }, () =>
            axios.get(`${apiUrl}/stops/search`, { params: { q: '駅' }, validateStatus: null })
        )
    );
    if (answers[0].status !== 200) {
        throw new Error('No feed could be imported. The lines above say why.');
    }
    return answers[0].data.stops[0];
}

/** Starts the feed server and the emulators, and imports a region through the scheduled function. */
export async function startBackend(
    { data, prefecture, places, streets, now, rider, ports, host, liftRateLimit },
    { progress, watch }
) {
    const missing = Object.keys(PREREQUISITES).find(command => !which.sync(command, { nothrow: true }));
    if (missing) {
        throw new Error(PREREQUISITES[missing]);
    }
    await Promise.all(
        Object.values(ports)
            .filter(port => port !== ports.app)
            .map(assertFree)
    );

    const folder = join(import.meta.dirname, `../../.cache/dev-${ports.app}`);
    const settingsFile = join(folder, 'settings.json');
    const settings = { placeIndex: join(folder, 'places.bin') };
    const clock = { now: () => settings.nowMs ?? Date.now() };
    function save(changes) {
        writeFileSync(`${settingsFile}.new`, JSON.stringify(Object.assign(settings, changes)));
        renameSync(`${settingsFile}.new`, settingsFile);
    }
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });

    const server = watch(await startFeedServer({ clock, port: ports.feeds, host }));
    const isDemo = !data && !prefecture;
    const region = isDemo
        ? demoRegion(server.publish)
        : data
          ? folderRegion(data, server.publish)
          : prefectureRegion(prefecture);
    save({ feeds: region.feeds, nowMs: now ? readMoment(now) : region.nowMs });
    const extract = streets ? await readExtract(streets, progress) : isDemo && DEMO_STREETS;
    if (places || isDemo) {
        writeFileSync(
            settings.placeIndex,
            await (places
                ? buildPlaceIndex({ folder: places, extracts: streets && [streets] }, progress)
                : packPlaceIndex(DEMO_PLACES))
        );
    }

    progress('Starting the Firebase emulators…');
    await watch(startEmulators({ folder, settingsFile, ports, host, liftRateLimit }, progress)).ready;
    progress(`Importing ${region.feeds.length} feeds…`);
    await runRefresh(ports);
    if (extract) {
        await storeStreets(extract, {
            documents: await emulatorDocuments(ports.firestore, PROJECT_ID),
            clock,
            progress
        });
        await runRefresh(ports);
    }

    const apiUrl = `${functionsUrl(ports)}/api`;
    const stop = await busyStop(apiUrl);
    const position = isDemo ? RIDER_POSITION : stop && { lat: stop.lat, lon: stop.lon };
    server.app
        .use((_request, response, next) => {
            response.set('access-control-allow-origin', '*');
            next();
        })
        .get('/app-settings', (_request, response) =>
            response.json({ projectId: PROJECT_ID, ports, nowMs: settings.nowMs, position, rider })
        )
        .all('/clock/:time', (request, response) => {
            save({ nowMs: readMoment(request.params.time) });
            response.end();
        });
    return { apiUrl };
}
