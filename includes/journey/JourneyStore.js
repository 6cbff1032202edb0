import { createStore } from 'zustand';

import { createStoredList } from '../stores/StoredList.js';
import { guidanceOf } from './Guidance.js';
import { advance, Journey } from './Journey.js';
import { createRinger, JOURNEY_CHANNEL } from './Ringer.js';

const NO_JOURNEY = { journey: null, guidance: null };

const isEqual = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** What a relaunch must not lose. The rest changes with every fix, and is saved along with this. */
const essenceOf = journey =>
    journey && [
        journey.wantsAlarm,
        journey.keepsAwake,
        journey.progress.map(({ meters, delayMs, learntMs, seenMs, matches, ...essence }) => essence)
    ];

/**
 * The one journey that is being followed: a zustand store of `{journey, guidance}`, both null when there is none, with
 * `mayNotify`, the `locationStatus` and `isUnsaved`. It feeds the clock to the pure logic and carries out what that
 * decides.
 */
export function createJourneyStore({ storage, clock, notifications, locator, vibrate }) {
    const stored = createStoredList(storage, 'journey', Journey);
    const store = createStore(() => ({ ...NO_JOURNEY, mayNotify: true, locationStatus: null, isUnsaved: false }));
    const ringer = createRinger({ clock, notifications, vibrate, onFail: () => store.setState({ mayNotify: false }) });

    function save(journey) {
        const done = isUnsaved => () => store.setState({ isUnsaved });
        stored.update(() => (journey ? [journey] : [])).then(done(false), done(true));
    }

    /** Brings a journey up to the present and makes it the current one. */
    function commit(changed, fix) {
        const before = store.getState();
        const nowMs = clock.now();
        const journey = changed && advance(changed, { nowMs, fix });
        const guidance = journey && guidanceOf(journey, nowMs);
        const after =
            !journey || guidance.isOver
                ? NO_JOURNEY
                : { journey, guidance: isEqual(guidance, before.guidance) ? before.guidance : guidance };
        store.setState(after);
        ringer.follow(before, after);
        const isSameData = ['itinerary', 'reports'].every(part => before.journey?.[part] === after.journey?.[part]);
        if (!isSameData || !isEqual(essenceOf(before.journey), essenceOf(after.journey))) {
            save(after.journey);
        }
    }

    /** The rider can change either permission in the phone's settings at any time. */
    async function checkPermissions({ mayAsk }) {
        const check = mayAsk ? notifications.requestPermission : notifications.hasPermission;
        store.setState({ mayNotify: await check(JOURNEY_CHANNEL).catch(() => false) });
        ringer.restore(store.getState().journey);
        store.setState({ locationStatus: (await locator.locate({ mayAsk })).status });
    }

    return Object.assign(store, {
        async load() {
            await stored.load();
            const [journey] = stored.getState().items;
            if (journey) {
                store.setState({ journey, guidance: guidanceOf(journey, clock.now()) });
                commit(journey);
            }
        },

        /** Replaces any other journey. Returns false, changing nothing, for one that is already over. */
        start(journey) {
            const nowMs = clock.now();
            if (guidanceOf(advance(journey, { nowMs }), nowMs).isOver) {
                return false;
            }
            commit(null);
            commit(journey);
            checkPermissions({ mayAsk: true });
            return true;
        },

        /** Applies `change(journey, nowMs)`, if there is a journey. */
        change(change) {
            const { journey } = store.getState();
            commit(journey && change(journey, clock.now()));
        },

        tick: fix => commit(store.getState().journey, fix),
        end: () => commit(null),
        checkPermissions
    });
}
