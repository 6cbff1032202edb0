import { test as base, expect } from '@playwright/test';

import { Rider } from '../../dev/browser/Rider.js';
import { MORNING, PORTS } from './DevRun.js';

export const APP_URL = `http://127.0.0.1:${PORTS.app}`;

/** The details of a test that moves the backend's clock. Such tests run one at a time, before the others. */
export const MOVES_CLOCK = { tag: '@clock' };

export const test = base.extend({
    /** A rider on a fresh install. The test fails if the app throws, calls beyond this machine or puts a position in a URL. */
    async rider({ page }, provide) {
        const faults = [];
        page.on('pageerror', error => faults.push(error.message));
        page.on('request', request => /^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()) && faults.push(request.url()));
        page.on(
            'request',
            request =>
                /[?&](lat|lon)=|\b138\.\d/.test(request.url()) &&
                request.url().includes('/api/') &&
                faults.push(request.url())
        );
        await provide(new Rider(page, APP_URL));
        expect(faults).toEqual([]);
    },

    /** Moves the backend's clock, and that of any app opened afterwards. */
    async setClock({ rider }, provide, { tags }) {
        expect(tags, 'Give this test MOVES_CLOCK').toContain(MOVES_CLOCK.tag);
        await provide(time => rider.setClock(time));
        await rider.setClock(MORNING);
    }
});

export { expect };
