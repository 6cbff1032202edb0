import assert from 'node:assert/strict';
import { test } from 'node:test';

import { encodeMessage } from '../../dev/RealtimeMessage.js';
import { LIVE_FEED_LIMITS, LiveUrl } from '../../functions/serving/live/feed/LiveUrl.js';

const { waitMs, briefWaitMs } = LIVE_FEED_LIMITS;
const STEP_MS = 100;

/** A LiveUrl on mock timers. Its `host` starts to answer after `startsMs` and ends after `endsMs`, or `fails`. */
function liveUrlOf(t, host) {
    t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 1_780_000_000_000 });
    const fetches = [];
    const download = (_url, { timeoutMs, onProgress }) =>
        new Promise((resolve, reject) => {
            const { endsMs = timeoutMs, startsMs = endsMs, fails = endsMs >= timeoutMs } = host;
            fetches.push(Date.now());
            setTimeout(() => onProgress?.(), startsMs);
            setTimeout(() => (fails ? reject(new Error()) : resolve({ bytes: encodeMessage([], Date.now()) })), endsMs);
        });
    const url = new LiveUrl('', { clock: Date, download, limits: LIVE_FEED_LIMITS, warn() {} });

    /** One request and the 30 s after it: how long it waited, and whether it got a message of the last minute. */
    async function poll(wait = 'waitForTimes') {
        const startMs = Date.now();
        let result;
        url.refresh();
        url[wait]().then(() => (result = [Date.now() - startMs, Date.now() - url.message?.feedMs <= 60_000]));
        while (Date.now() - startMs < 30_000) {
            await new Promise(setImmediate);
            t.mock.timers.tick(STEP_MS);
        }
        return result;
    }
    return { poll, fetches };
}

test('a host that hangs is waited for once, then backed off, and is taken up again when it recovers', async t => {
    const host = {};
    const { poll, fetches } = liveUrlOf(t, host);
    const waits = [];
    while (waits.length < 7) {
        waits.push((await poll())[0]);
    }
    assert.deepEqual(waits, [waitMs, 0, 0, 0, 0, 0, 0]);
    assert.equal(fetches.length, 5);
    host.endsMs = 100;
    assert.deepEqual(
        [await poll(), await poll(), await poll()],
        [
            [0, false],
            [0, false],
            [100, true]
        ]
    );
});

test('a host that answered with an error is used again by the first request after it recovers', async t => {
    const host = { endsMs: 100, fails: true };
    const { poll } = liveUrlOf(t, host);
    await poll();
    host.fails = false;
    assert.deepEqual(await poll(), [100, true]);
});

test('a large feed that is arriving is waited for', async t => {
    const { poll } = liveUrlOf(t, { startsMs: 300, endsMs: 4000 });
    assert.deepEqual(
        [await poll(), await poll()],
        [
            [4000, true],
            [briefWaitMs, true]
        ]
    );
});

test('a feed that is slow to start is used from the next request on', async t => {
    const { poll } = liveUrlOf(t, { endsMs: 3000 });
    assert.deepEqual(
        [await poll(), await poll()],
        [
            [waitMs, false],
            [briefWaitMs, true]
        ]
    );
});

test('a feed that stalls in mid-answer gets the long wait only once', async t => {
    const { poll } = liveUrlOf(t, { startsMs: 100 });
    await poll();
    assert.deepEqual(await poll(), [briefWaitMs, false]);
});

test('alerts that hang cost a moment once, and then nothing', async t => {
    const { poll } = liveUrlOf(t, {});
    assert.deepEqual([(await poll('waitForAlerts'))[0], (await poll('waitForAlerts'))[0]], [briefWaitMs, 0]);
});

test('alerts cost no wait while recent ones are at hand', async t => {
    const host = { endsMs: 100 };
    const { poll } = liveUrlOf(t, host);
    await poll('waitForAlerts');
    host.endsMs = undefined;
    assert.deepEqual(await poll('waitForAlerts'), [0, true]);
});
