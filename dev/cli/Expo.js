import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import axios from 'axios';

import { startTool } from './Processes.js';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export function startExpo({ port, lan, release }, progress) {
    const options = ['--port', port, lan ? '--lan' : '--localhost', ...(release ? ['--no-dev'] : [])];
    return startTool('Expo', process.execPath, [EXPO_CLI, 'start', ...options], {
        cwd: join(import.meta.dirname, '..'),
        env: { EXPO_UNSTABLE_HEADLESS: '1', NODE_OPTIONS: '--dns-result-order=ipv4first' },
        readyLine: /Waiting on http/,
        onLine: line => /error|unable/i.test(line) && progress(`  ${line}`)
    });
}

/** Builds the browser's bundle, so that the printed address opens at once. */
export async function warmBundle(appUrl) {
    const { data: page } = await axios.get(appUrl);
    await axios.get(new URL(/<script src="([^"]+)"/.exec(page)[1].replaceAll('&amp;', '&'), appUrl).href);
}

export const lanAddress = () =>
    Object.values(networkInterfaces())
        .flat()
        .find(each => each.family === 'IPv4' && !each.internal)?.address;
