import { MEGABYTE } from '../../../download/Sizes.js';
import { latestMessage, readMessage } from './Message.js';

export const LIVE_FEED_LIMITS = {
    /** How long a fetch serves every request. After failures this doubles, up to `longestPauseMs`. */
    shareMs: 15_000,
    longestPauseMs: 60_000,
    /** How long a request waits for a healthy host to begin its answer. */
    waitMs: 1500,
    /** How long it waits for alerts when it has no recent ones, and for a host that last answered with an error. */
    briefWaitMs: 200,
    /** How long it waits for a large or slow feed that does answer, when nothing recent is at hand. */
    longWaitMs: 5000,
    /** When the download itself is given up. It goes on after requests have stopped waiting for it. */
    timeoutMs: 20_000,
    maxBytes: 16 * MEGABYTE
};

/** A message fetched this recently is good enough to answer from while a slow fetch goes on. */
const RECENT_MS = 60_000;

/** An idle instance gets no CPU to finish a fetch, so one in this many retries of a hanging host is waited for briefly. */
const RETRIES_PER_WAIT = 8;

/** One address of a live feed, with its last good `message`. Requests start the fetches; no timer does. */
export class LiveUrl {
    message = null;
    /** Some fetch has ended, well or badly. */
    hasBeenTried = false;

    /** The latest fetch: `{startedMs, isOpen, isArriving, isOverdue, done, waiting}`. The last two are promises. */
    #fetch = { startedMs: -Infinity, isOpen: false };
    #failures = 0;
    /** `healthy`, `slow` (it answers after requests stop waiting), `failing` (at once), `hanging` or `stalling` (in mid-answer). */
    #health = 'healthy';

    constructor(url, { clock, download, limits, warn }) {
        Object.assign(this, { url, clock, download, limits, warn });
    }

    /** Starts a fetch if one is due. */
    refresh() {
        const { shareMs, longestPauseMs, timeoutMs } = this.limits;
        const pauseMs = Math.min(longestPauseMs, shareMs * 2 ** Math.max(0, this.#failures - 1));
        const ageMs = Math.abs(this.clock.now() - this.#fetch.startedMs);
        if (ageMs >= pauseMs && (!this.#fetch.isOpen || ageMs >= timeoutMs)) {
            const fetch = { startedMs: this.clock.now(), isOpen: true, isArriving: false, isOverdue: false };
            this.#fetch = Object.assign(fetch, { done: this.#download(fetch) });
        }
    }

    /** Resolves when the fetch has ended or is no longer worth waiting for. All requests share the one wait. */
    waitForTimes() {
        return (this.#fetch.waiting ??= this.#waitForTimes(this.#fetch));
    }

    /** Alerts are waited for only when we have no recent ones and their host has not failed. */
    async waitForAlerts() {
        if (['healthy', 'slow'].includes(this.#health) && !this.#hasRecentMessage()) {
            await (this.#fetch.waiting ??= this.#wait(this.#fetch, this.limits.briefWaitMs));
        }
    }

    async #waitForTimes(fetch) {
        const { waitMs, briefWaitMs, longWaitMs } = this.limits;
        const health = this.#health;
        if (health === 'hanging' && (this.#failures + 1) % RETRIES_PER_WAIT !== 0) {
            return;
        }
        await this.#wait(fetch, health === 'healthy' ? waitMs : briefWaitMs);
        const willAnswer = health === 'slow' || (fetch.isArriving && health !== 'stalling');
        if (fetch.isOpen && willAnswer && !this.#hasRecentMessage()) {
            await this.#wait(fetch, longWaitMs);
            this.#health = fetch.isOpen ? 'stalling' : this.#health;
        }
    }

    async #wait(fetch, ms) {
        await Promise.race([fetch.done, new Promise(resolve => setTimeout(resolve, ms).unref())]);
        if (fetch.isOpen) {
            fetch.isOverdue = true;
            this.#health = ['healthy', 'failing'].includes(this.#health) ? 'hanging' : this.#health;
        }
    }

    #hasRecentMessage() {
        return Math.abs(this.clock.now() - this.message?.fetchedMs) <= RECENT_MS;
    }

    async #download(fetch) {
        const { maxBytes, timeoutMs } = this.limits;
        try {
            // Watching a download slows it by a quarter, and matters only when there is nothing recent to answer from.
            const onProgress = this.#hasRecentMessage() ? undefined : () => (fetch.isArriving = true);
            const { bytes } = await this.download(this.url, { maxBytes, timeoutMs, onProgress });
            // An idle feed may be an empty file. That says nothing, so it withdraws nothing.
            if (bytes.length > 0) {
                const message = readMessage(bytes, this.clock.now());
                // If the clock has been set back, what we hold is from the future and must not outrank this.
                const isInOrder = this.message?.fetchedMs <= message.fetchedMs;
                this.message = isInOrder ? latestMessage(this.message, message) : message;
            }
            this.#failures = 0;
            this.#health = fetch.isOverdue ? 'slow' : 'healthy';
        } catch (error) {
            this.#failures++;
            this.#health = ['hanging', 'stalling'].includes(this.#health) ? this.#health : 'failing';
            this.warn(error);
        }
        fetch.isOpen = false;
        this.hasBeenTried = true;
    }
}
