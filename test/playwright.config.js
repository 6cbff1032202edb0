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
    // The tests share one backend, so those that move its clock take turns. They go first, while `npm test` has lint and
    // the other suites to fill the remaining cores with.
    projects: [
        { name: 'clock', grep: /@clock/, workers: 1 },
        { name: 'release', testMatch: 'release.spec.js', workers: 1, dependencies: ['clock'] },
        { name: 'shared', grepInvert: /@clock/, testIgnore: 'release.spec.js', dependencies: ['clock'] }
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
        command: `npm run dev -- --exported --port ${PORTS.app} --now ${MORNING}`,
        cwd: '..',
        wait: { stdout: /is ready/ },
        timeout: 420_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 }
    }
};
