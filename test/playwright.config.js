import { availableParallelism } from 'node:os';

import { chromiumOptions } from '../scripts/Chromium.js';
import { MORNING, PORTS } from './system/DevRun.js';

export default {
    testDir: 'system',
    outputDir: '../test-results',
    reporter: 'list',
    // On a busy machine the emulator can take longer to start a process than the app waits. A retry shows as flaky.
    retries: process.env.CI ? 2 : 0,
    fullyParallel: true,
    workers: Math.min(4, availableParallelism()),
    // The tests share one backend, so those that move its clock wait for the others and take turns.
    projects: [
        { name: 'shared', grepInvert: /@clock/, testIgnore: 'release.spec.js' },
        { name: 'clock', grep: /@clock/, workers: 1, dependencies: ['shared'] },
        { name: 'release', testMatch: 'release.spec.js', workers: 1, dependencies: ['shared'] }
    ],
    timeout: 180_000,
    expect: { timeout: 30_000 },
    use: {
        launchOptions: chromiumOptions(),
        viewport: { width: 390, height: 844 },
        timezoneId: 'America/Los_Angeles',
        actionTimeout: 45_000,
        screenshot: 'only-on-failure'
    },
    webServer: {
        command: `npm run dev -- --release --port ${PORTS.app} --now ${MORNING}`,
        cwd: '..',
        wait: { stdout: /is ready/ },
        timeout: 420_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 }
    }
};
