import {
    Accuracy,
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    getLastKnownPositionAsync,
    requestForegroundPermissionsAsync,
    watchPositionAsync
} from 'expo-location';

const FIX_WAIT_MS = 12_000;
const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 100 };

/** With precise location turned off, a phone gives fixes that are kilometres wide. So does a cell tower alone. */
const WIDEST_EXACT_METERS = 200;

/** Android's fixes come a little sooner or later than asked. */
const WATCH = { everyMs: 2000, leastGapMs: 1500, oldestMs: 20_000 };

function currentFix(isDeliberate) {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(reject, FIX_WAIT_MS);
        // Android's dialog for turning location on would otherwise come back with every refresh.
        getCurrentPositionAsync({ accuracy: Accuracy.High, maximumAge: 0, mayShowUserSettingsDialog: isDeliberate })
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

/** To about 10 m, which is as much as the backend needs to know. */
const rounded = degrees => Number(degrees.toFixed(4));

function statusOfFix({ coords: { latitude, longitude, accuracy } }) {
    const position = { lat: rounded(latitude), lon: rounded(longitude) };
    return accuracy > WIDEST_EXACT_METERS
        ? { status: 'approximate', roughPosition: position, accuracyMeters: accuracy }
        : { status: 'found', position };
}

export const deviceLocator = {
    /**
     * A `status` of `found` with a `position`, of `approximate` with a `roughPosition` and its `accuracyMeters`, or of
     * `undetermined`, `denied` or `noFix`. The permission dialog shows if `mayAsk`, but after a refusal only if the
     * rider `isDeliberate` about it.
     */
    async locate({ mayAsk, isDeliberate = false }) {
        try {
            const held = await getForegroundPermissionsAsync();
            // Asked again, Android offers to change an approximate location to a precise one.
            const isLacking = !held.granted || held.android?.accuracy === 'coarse';
            const asks = mayAsk && isLacking && (held.status === 'undetermined' || isDeliberate);
            const { status } = asks ? await requestForegroundPermissionsAsync() : held;
            if (status !== 'granted') {
                return { status };
            }
            // A new fix takes seconds, so a launch starts from one that the phone already has.
            const recent =
                mayAsk && !isDeliberate ? await getLastKnownPositionAsync(RECENT_FIX).catch(() => null) : null;
            return statusOfFix(recent ?? (await currentFix(isDeliberate)));
        } catch {
            return { status: 'noFix' };
        }
    },

    /**
     * Gives `onFix` a `{lat, lon, accuracyMeters}` every few seconds, also while the phone stands still. It asks for
     * no permission, and stays silent without one. Returns how to stop.
     */
    watch(onFix) {
        let lastMs = -Infinity;
        function onLocation({ coords: { latitude, longitude, accuracy }, timestamp }) {
            // iOS ignores `timeInterval`, starts with its last fix however old, and gives a bad one an accuracy below 0.
            if (timestamp - lastMs >= WATCH.leastGapMs && Date.now() - timestamp <= WATCH.oldestMs && accuracy >= 0) {
                lastMs = timestamp;
                onFix({ lat: latitude, lon: longitude, accuracyMeters: accuracy });
            }
        }
        const watching = watchPositionAsync(
            {
                accuracy: Accuracy.High,
                timeInterval: WATCH.everyMs,
                distanceInterval: 0,
                mayShowUserSettingsDialog: false
            },
            onLocation
        ).catch(() => null);
        return () => {
            watching.then(subscription => subscription?.remove());
        };
    }
};
