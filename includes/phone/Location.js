import {
    Accuracy,
    getCurrentPositionAsync,
    getForegroundPermissionsAsync,
    getLastKnownPositionAsync,
    requestForegroundPermissionsAsync
} from 'expo-location';

const FIX_WAIT_MS = 12_000;
const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 100 };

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

export const deviceLocator = {
    /**
     * `{status, position}`, where the status is `found`, `undetermined`, `denied` or `noFix`. The permission dialog
     * shows if `mayAsk`, but after a refusal only if the rider `isDeliberate` about it.
     */
    async locate({ mayAsk, isDeliberate = false }) {
        try {
            const held = await getForegroundPermissionsAsync();
            const asks = mayAsk && !held.granted && (held.status === 'undetermined' || isDeliberate);
            const { status } = asks ? await requestForegroundPermissionsAsync() : held;
            if (status !== 'granted') {
                return { status };
            }
            // A new fix takes seconds, so a launch starts from one that the phone already has.
            const recent =
                mayAsk && !isDeliberate ? await getLastKnownPositionAsync(RECENT_FIX).catch(() => null) : null;
            const { coords } = recent ?? (await currentFix(isDeliberate));
            return { status: 'found', position: { lat: rounded(coords.latitude), lon: rounded(coords.longitude) } };
        } catch {
            return { status: 'noFix' };
        }
    }
};
