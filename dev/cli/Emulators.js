import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import axios from 'axios';

import { EMULATOR_CONFIG } from './Ports.js';
import { startTool } from './Processes.js';

export const PROJECT_ID = 'demo-sorobus';

const TEST_FOLDER = join(import.meta.dirname, '../../test');

export const functionsUrl = ports => `http://127.0.0.1:${ports.functions}/${PROJECT_ID}/asia-northeast1`;

/** Copies test/firebase.json into the run's folder, with this run's ports. A phone needs Auth and Functions only. */
function writeConfig({ folder, ports, host }) {
    const config = structuredClone(EMULATOR_CONFIG);
    config.functions.source = relative(folder, join(TEST_FOLDER, config.functions.source));
    for (const [name, emulator] of Object.entries(config.emulators).filter(([name]) => ports[name])) {
        Object.assign(emulator, { port: ports[name] }, ['auth', 'functions'].includes(name) && { host });
    }
    config.emulators.firestore.websocketPort = ports.websocket;
    writeFileSync(join(folder, 'firebase.json'), JSON.stringify(config));
    copyFileSync(join(TEST_FOLDER, '../firestore.rules'), join(folder, config.firestore.rules));

    // The CLI fetches a message of the day unless it believes that it just has.
    mkdirSync(join(folder, 'configstore'), { recursive: true });
    writeFileSync(
        join(folder, 'configstore/firebase-tools.json'),
        JSON.stringify({ motd: { fetched: Date.now() }, usage: false })
    );
}

export function startEmulators(run, progress) {
    writeConfig(run);
    return startTool(
        'The Firebase emulators',
        'firebase',
        ['emulators:start', '--only', run.only ?? 'auth,firestore,functions', '--project', PROJECT_ID],
        {
            cwd: run.folder,
            env: {
                XDG_CONFIG_HOME: run.folder,
                FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
                FUNCTIONS_DISCOVERY_TIMEOUT: '60',
                SOROBUS_SETTINGS: run.settingsFile,
                SOROBUS_LIFT_RATE_LIMIT: run.liftRateLimit
            },
            readyLine: /All emulators ready/,
            failedLine: /Failed to load function definition/,
            onLine: line => line.includes('[sorobus] ') && progress(`  ${line.split('[sorobus] ')[1]}`)
        }
    );
}

/** Runs the scheduled function, as Cloud Scheduler would. */
export const runRefresh = ports => axios.post(`${functionsUrl(ports)}/refreshFeeds-0`, {});

/** The token of a new anonymous rider, who buys a plan from the dev store if one is named. */
export async function signUpRider(ports, plan) {
    const signUpUrl = `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=dev`;
    const { idToken, localId } = (await axios.post(signUpUrl, { returnSecureToken: true })).data;
    if (plan) {
        await axios.post(
            `${functionsUrl(ports)}/store/${localId}/purchase`,
            { plan, skipTrial: true },
            { headers: { authorization: `Bearer ${idToken}` } }
        );
    }
    return idToken;
}
