import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';

export const APP_PORT = 8081;
const FEED_SERVER_PORT = 8082;

export const EMULATOR_CONFIG = JSON.parse(readFileSync(new URL('../../test/firebase.json', import.meta.url)));

/** Every port by name. Moving the app's moves them all, so that two copies can run side by side. */
export function portsFrom(appPort) {
    const { emulators } = EMULATOR_CONFIG;
    const named = Object.entries(emulators)
        .filter(([, { port }]) => port)
        .map(([name, { port }]) => [name, port]);
    const all = [
        ['app', APP_PORT],
        ['feeds', FEED_SERVER_PORT],
        ['websocket', emulators.firestore.websocketPort],
        ...named
    ];
    return Object.fromEntries(all.map(([name, port]) => [name, port - APP_PORT + appPort]));
}

export function assertFree(port) {
    return new Promise((resolve, reject) => {
        const probe = createServer()
            .once('error', () =>
                reject(
                    new Error(
                        `Port ${port} is busy. Stop what is using it, or move every port with --port ${APP_PORT + 100}.`
                    )
                )
            )
            .listen(port, '127.0.0.1', () => probe.close(resolve));
    });
}
