import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import withSettings from '../../app.config.js';
import { EXPO_CLI, serveWithMetro } from '../../dev/cli/Expo.js';
import { portsFrom } from '../../dev/cli/Ports.js';
import { OFFLINE_ENV } from '../../dev/cli/Processes.js';
import { describeLibraries } from '../../scripts/Libraries.js';
import { PORTS } from './DevRun.js';

const ROOT = join(import.meta.dirname, '../..');
const readJson = (...path) => JSON.parse(readFileSync(join(...path)));
const SETTING_NAMES = readFileSync(join(ROOT, '.env.example'), 'utf8').match(/^\w+(?==)/gm);
const SETTINGS = Object.fromEntries(SETTING_NAMES.map(name => [name, `https://${name}@setting.example`]));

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
    await node([EXPO_CLI, 'export', '--no-bytecode', '--no-minify', '--source-maps', '--output-dir', scratch], {
        env: SETTINGS
    });
    const maps = readdirSync(scratch, { recursive: true }).filter(file => file.endsWith('.map'));
    expect(maps.map(file => /android|ios/.exec(file)[0]).sort()).toEqual(['android', 'ios']);
    for (const map of maps) {
        const { sources } = readJson(scratch, map);
        // Only Firebase's React Native build keeps a sign-in, and it cannot find an app made by a second copy of the core.
        expect(sources).toContain('/node_modules/@firebase/auth/dist/rn/index.js');
        expect(sources.filter(source => source.includes('/@firebase/app/'))).toHaveLength(1);
        const own = sources.filter(source => !source.includes('node_modules'));
        expect(own).toContain('/components/phone/GoogleMap.js');
        expect(own.filter(source => /^\/(dev|test|bench|scripts|functions(?!\/common))\//.test(source))).toEqual([]);
    }
});

test('the native projects get their map keys, and ask only for what the app uses', async () => {
    const { stdout } = await node([EXPO_CLI, 'config', '--type', 'introspect', '--json'], { env: SETTINGS });
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    expect(ios.entitlements).toEqual({ 'com.apple.developer.usernotifications.time-sensitive': true });
    expect(ios.infoPlist).toMatchObject({ GMSApiKey: SETTINGS.GOOGLE_MAPS_IOS_KEY, CFBundleLocalizations: ['ja'] });
    // expo-location always links the motion API, and the App Store refuses that without a description.
    expect(
        Object.entries(ios.infoPlist)
            .filter(([key]) => /UsageDescription|BackgroundModes/.test(key))
            .sort()
    ).toEqual([
        ['NSLocationWhenInUseUsageDescription', expect.stringContaining('位置情報を使います')],
        ['NSMotionUsageDescription', expect.stringContaining('使いません')]
    ]);
    // iOS 27 ends an app at launch if it has no scene.
    expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');

    const {
        application: [application],
        'uses-permission': permissions
    } = android.manifest.manifest;
    const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name']);
    expect(asked.map(name => name.replace('android.permission.', '')).sort()).toEqual([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'INTERNET',
        'SCHEDULE_EXACT_ALARM',
        'VIBRATE'
    ]);
    expect(application['meta-data']).toContainEqual({
        $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': SETTINGS.GOOGLE_MAPS_ANDROID_KEY }
    });
});

test('a production build without its settings fails, naming them', async () => {
    expect(await failureOf(node([EXPO_CLI, 'export', '--output-dir', scratch]))).toContain(
        `Settings are missing: ${SETTING_NAMES.join(', ')}.`
    );
});

test('settings are read from .env even before Expo has loaded it', async () => {
    writeFileSync(
        join(scratch, '.env'),
        Object.entries(SETTINGS)
            .map(pair => pair.join('='))
            .join('\n')
    );
    const config = withSettings({ config: readJson(ROOT, 'app.json').expo, projectRoot: scratch });
    expect(config.extra).toMatchObject({ apiUrl: SETTINGS.API_URL, supportEmail: SETTINGS.SUPPORT_EMAIL });
});

test('functions/ installs from its lockfile and loads when copied elsewhere on its own', async () => {
    cpSync(join(ROOT, readJson(ROOT, 'firebase.json').functions.source), scratch, {
        recursive: true,
        filter: path => !path.endsWith('node_modules')
    });
    await run('npm', ['ci', '--prefer-offline', '--no-audit', '--no-fund'], { cwd: scratch });
    const script = `
        await import('./nightly/refresh/Refresh.js');
        const functions = Object.entries(await import('./index.js'));
        console.log(functions.map(([name, { __endpoint }]) => [name, __endpoint.platform, __endpoint.region].join(' ')).join());`;
    const { stdout } = await node(['--input-type=module', '--eval', script], { cwd: scratch });
    expect(stdout.trim()).toBe('api gcfv2 asia-northeast1,refreshFeeds gcfv2 asia-northeast1');
});

test('Metro, which npm run dev uses unless told otherwise, serves the dev entry', async ({ page }) => {
    test.slow();
    const port = Math.max(...Object.values(PORTS)) + 1;
    let metro;
    try {
        await serveWithMetro({ port, release: true }, { progress() {}, watch: part => (metro = part) });
        await page.route(/app-settings/, route => route.abort());
        const asksForSettings = page.waitForRequest(/app-settings/);
        await page.goto(`http://127.0.0.1:${port}`);
        expect((await asksForSettings).url()).toBe(`http://127.0.0.1:${portsFrom(port).feeds}/app-settings`);
    } finally {
        await metro?.stop();
    }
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
