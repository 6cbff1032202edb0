import { initializeApp } from 'firebase/app';
import { initializeAuth, signInAnonymously } from 'firebase/auth';

/** Firebase Auth from its settings: `{options, persistence}`. */
export const openAuth = ({ options, persistence }) => initializeAuth(initializeApp(options), { persistence });

/**
 * Signs the rider in anonymously, once a launch. If that fails `getToken` gives null until the next launch,
 * and the backend treats the calls as a free rider's.
 */
export function startSession(auth) {
    const user = auth
        .authStateReady()
        .then(async () => auth.currentUser ?? (await signInAnonymously(auth)).user)
        .catch(() => null);
    return { getToken: async (refresh = false) => (await (await user)?.getIdToken(refresh).catch(() => null)) ?? null };
}
