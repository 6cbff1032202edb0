import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import { EXPO_CLI } from '../../dev/cli/Expo.js';
import { OFFLINE_ENV } from '../../dev/cli/Processes.js';
import { describeLibraries } from '../../scripts/Libraries.js';
import { PORTS } from './DevRun.js';

const ROOT = join(import.meta.dirname, '../..');
const readJson = (...path) => JSON.parse(readFileSync(join(...path)));
const SETTING_NAMES = readFileSync(join(ROOT, '.env.example'), 'utf8').match(/^\w+(?==)/gm);

const run = promisify(execFile);
const node = (args, { env, cwd = ROOT } = {}) =>
    run(process.execPath, args, {
        cwd,
        env: { ...process.env, ...OFFLINE_ENV, EXPO_NO_DOTENV: '1', FORCE_COLOR: '0', ...env }
    });
const failureOf = running =>
    running.then(
        () => '',
        error => error.stderr
    );

let scratch;
test.beforeEach(() => (scratch = mkdtempSync(join(tmpdir(), 'sorobus-'))));
test.afterEach(() => rmSync(scratch, { recursive: true }));

test('the production entry exports for iOS and Android with no dev file in it', async () => {
    test.slow();
    const env = Object.fromEntries(SETTING_NAMES.map(name => [name, 'https://setting.example']));
    await node([EXPO_CLI, 'export', '--no-bytecode', '--no-minify', '--source-maps', '--output-dir', scratch], { env });
    const maps = readdirSync(scratch, { recursive: true }).filter(file => file.endsWith('.map'));
    expect(maps.map(file => /android|ios/.exec(file)[0]).sort()).toEqual(['android', 'ios']);
    for (const map of maps) {
        const own = readJson(scratch, map).sources.filter(source => !source.includes('node_modules'));
        expect(own).toContain('/components/phone/GoogleMap.js');
        expect(own.filter(source => /^\/(dev|test|bench|scripts|functions(?!\/common))\//.test(source))).toEqual([]);
    }
});

test('a production build without its settings fails, naming them', async () => {
    expect(await failureOf(node([EXPO_CLI, 'export', '--output-dir', scratch]))).toContain(
        `Settings are missing: ${SETTING_NAMES.join(', ')}.`
    );
});

test('functions/ installs and loads when copied elsewhere on its own', async () => {
    cpSync(join(ROOT, readJson(ROOT, 'firebase.json').functions.source), scratch, {
        recursive: true,
        filter: path => !path.endsWith('node_modules')
    });
    await run('npm', ['install', '--prefer-offline', '--no-audit', '--no-fund'], { cwd: scratch });
    const script = `
        await import('./refresh/Refresh.js');
        const functions = Object.entries(await import('./index.js'));
        console.log(functions.map(([name, { __endpoint }]) => [name, __endpoint.platform, __endpoint.region].join(' ')).join());`;
    const { stdout } = await node(['--input-type=module', '--eval', script], { cwd: scratch });
    expect(stdout.trim()).toBe('api gcfv2 asia-northeast1,refreshFeeds gcfv2 asia-northeast1');
});

test('npm run dev names a busy port or a missing prerequisite in one line', async () => {
    expect(await failureOf(node(['dev/cli/start.js', '--port', PORTS.app]))).toMatch(
        new RegExp(`^Port ${PORTS.app} is busy.*\n$`)
    );
    expect(await failureOf(node(['dev/cli/start.js', '--api-only'], { env: { PATH: scratch } }))).toMatch(
        /^Java is missing.*\n$/
    );
});

test("the About screen's list of libraries is the app's", () => {
    expect(readJson(ROOT, 'assets/libraries.json')).toEqual(describeLibraries());
});
