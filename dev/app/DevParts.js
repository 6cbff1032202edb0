import axios from 'axios';
import Constants from 'expo-constants';
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { openAuth, startSession } from '../../includes/SignIn.js';
import { createBrowserParts, hideScreensBehind } from './BrowserParts.js';
import { createDemoRide } from './DemoRide.js';
import { LocalBilling } from './LocalBilling.js';
import { locatorFor } from './Locators.js';

const isBrowser = Platform.OS === 'web';
if (isBrowser) {
    hideScreensBehind();
}

// Required only on a phone, because react-native-maps fails on import in a browser.
const createPlatformParts = choices =>
    isBrowser ? createBrowserParts(choices) : require('../../components/phone/PhoneParts.js').createPhoneParts();

/** App's parts for a dev run. The launcher's settings come first, and a browser's query string overrides them. */
export async function createDevParts() {
    const { hostname, port, searchParams } = new URL(
        isBrowser ? window.location.href : `http://${Constants.expoConfig.hostUri}`
    );
    const { data: settings } = await axios.get(`http://${hostname}:${Number(port) + 1}/app-settings`);
    const choices = { ...settings, ...Object.fromEntries(searchParams) };
    const { ports, projectId, rider, nowMs } = choices;
    const functionsUrl = `http://${hostname}:${ports.functions}/${projectId}/asia-northeast1`;

    const { persistence, ...platformParts } = createPlatformParts(choices);
    // A named rider is a new one at each launch, so that nothing bought earlier carries over.
    const auth = openAuth({
        options: { apiKey: 'dev', projectId },
        persistence: rider ? inMemoryPersistence : persistence
    });
    connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
    const session = startSession(auth);

    const demoRide =
        Number(choices.ride) > 0 &&
        createDemoRide({
            speed: Number(choices.ride),
            jamMinutes: Number(choices.jam ?? 0),
            startMs: nowMs ?? Date.now(),
            position: choices.position,
            // A ride goes on without a signal too.
            setBackendClock: time => axios.post(`http://${hostname}:${ports.feeds}/clock/${time}`).catch(() => {})
        });

    return {
        ...platformParts,
        clock: nowMs && choices.clock !== 'device' ? { now: () => nowMs } : { now: () => Date.now() },
        apiUrl: `${functionsUrl}/api`,
        session,
        billing:
            choices.purchase === 'unavailable'
                ? null
                : new LocalBilling({ ...choices, session, storeUrl: `${functionsUrl}/store` }),
        locator: locatorFor(choices),
        ...demoRide
    };
}
