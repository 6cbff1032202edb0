import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import axios from 'axios';
import express from 'express';

import { OFFLINE_ENV, startTool } from './Processes.js';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

const DEV_PROJECT = join(import.meta.dirname, '..');

function startExpo({ port, lan, release }, progress) {
    const options = ['--port', port, lan ? '--lan' : '--localhost', ...(release ? ['--no-dev'] : [])];
    return startTool('Expo', process.execPath, [EXPO_CLI, 'start', ...options], {
        cwd: DEV_PROJECT,
        env: { EXPO_UNSTABLE_HEADLESS: '1', NODE_OPTIONS: '--dns-result-order=ipv4first' },
        readyLine: /Waiting on http/,
        onLine: line => /error|unable/i.test(line) && progress(`  ${line}`)
    });
}

/** Builds the browser's bundle, so that the printed address opens at once. */
async function warmBundle(appUrl) {
    const { data: page } = await axios.get(appUrl);
    await axios.get(new URL(/<script src="([^"]+)"/.exec(page)[1].replaceAll('&amp;', '&'), appUrl).href);
}

/** Serves the app from Metro, which follows changes to the code. */
export async function serveWithMetro(options, { progress, watch }) {
    await watch(startExpo(options, progress)).ready;
    await warmBundle(`http://127.0.0.1:${options.port}`);
}

/** Builds the browser's app into a folder of `.cache`, and gives its path. */
export async function exportApp(name) {
    const folder = join(DEV_PROJECT, '.cache', name);
    await promisify(execFile)(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', folder], {
        cwd: DEV_PROJECT,
        env: { ...process.env, ...OFFLINE_ENV }
    });
    return folder;
}

/** Serves an exported app as files. Metro would put its bundle together again for every launch, which takes seconds. */
export async function serveExport(folder, port) {
    const server = express().use(express.static(folder)).listen(port, '127.0.0.1');
    await once(server, 'listening');
    return { stop: () => server.close() };
}

export const lanAddress = () =>
    Object.values(networkInterfaces())
        .flat()
        .find(each => each.family === 'IPv4' && !each.internal)?.address;
