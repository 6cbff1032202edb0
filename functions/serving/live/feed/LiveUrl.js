import { MEGABYTE } from '../../../download/Sizes.js';
import { latestMessage, readMessage } from './Message.js';

export const LIVE_FEED_LIMITS = {
    /** How long a fetch serves every request. After failures this doubles, up to `longestPauseMs`. */
    shareMs: 15_000,
    longestPauseMs: 60_000,
    /** How long a request waits for a healthy host to begin its answer. */
    waitMs: 1500,
    /** How long it waits for alerts once the times are in, and for a failing host that is being tried again. */
    briefWaitMs: 200,
    /** How long it waits for a large or slow feed that does answer, when nothing recent is at hand. */
    longWaitMs: 5000,
    /** When the download itself is given up. It goes on after requests have stopped waiting for it. */
    timeoutMs: 20_000,
    maxBytes: 16 * MEGABYTE
};

/** A message fetched this recently is good enough to answer from while a slow fetch goes on. */
const RECENT_MS = 60_000;

/**
 * One address of a live feed, with its last good `message`. An idle instance gets no CPU, so nothing is fetched in
 * the background: requests start the fetches, and give even a failing host a moment, or it could never recover.
 */
export class LiveUrl {
    message = null;
    /** Some fetch has ended, well or badly. */
    hasBeenTried = false;

    /** The latest fetch: `{startedMs, isOpen, isArriving, isOverdue, done, waiting}`. The last two are promises. */
    #fetch = { startedMs: -Infinity, isOpen: false };
    #failures = 0;
    /** `healthy`, `slow` (it answers, but later than requests wait), `failing`, or `stalling` (in mid-answer). */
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

    /** Alerts get a moment while their host is quick. After that they have only the time that other work takes. */
    async waitForAlerts() {
        if (this.#health === 'healthy' || (this.#health === 'slow' && !this.#hasRecentMessage())) {
            await (this.#fetch.waiting ??= this.#wait(this.#fetch, this.limits.briefWaitMs));
        }
    }

    async #waitForTimes(fetch) {
        const { waitMs, briefWaitMs, longWaitMs } = this.limits;
        const health = this.#health;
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
            this.#health = this.#health === 'healthy' ? 'failing' : this.#health;
        }
    }

    #hasRecentMessage() {
        return Math.abs(this.clock.now() - this.message?.fetchedMs) <= RECENT_MS;
    }

    async #download(fetch) {
        const { maxBytes, timeoutMs } = this.limits;
        try {
            const onProgress = () => (fetch.isArriving = true);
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
            this.#health = this.#health === 'stalling' ? 'stalling' : 'failing';
            this.warn(error);
        }
        fetch.isOpen = false;
        this.hasBeenTried = true;
    }
}
