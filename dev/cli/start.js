import { progress } from '../../scripts/Command.js';
import { startBackend } from './DevBackend.js';
import { signUpRider } from './Emulators.js';
import { exportApp, lanAddress, serveExport, serveWithMetro } from './Expo.js';
import { APP_PORT, assertFree, portsFrom } from './Ports.js';
import { supervise } from './Processes.js';

const text = { type: 'string' };
const OPTIONS = {
    'api-only': { type: 'boolean' },
    lan: { type: 'boolean' },
    release: { type: 'boolean' },
    exported: { type: 'boolean' },
    data: text,
    prefecture: text,
    places: text,
    streets: text,
    now: text,
    rider: text,
    port: { ...text, default: process.env.SOROBUS_PORT ?? String(APP_PORT) }
};

const untilInterrupted = () => new Promise(() => {});

async function start({ values: { 'api-only': apiOnly, lan, release, exported, port, ...choices } }, watch) {
    if (choices.data && choices.prefecture) {
        throw new Error('Give --data or --prefecture, not both.');
    }
    if (exported && lan) {
        throw new Error('--exported builds for the browser only. For a phone, give --lan --release.');
    }
    if (![undefined, 'free', 'premium', 'lapsed'].includes(choices.rider)) {
        throw new Error('--rider is free, premium or lapsed.');
    }
    const ports = portsFrom(Number(port));
    if (!apiOnly) {
        await assertFree(ports.app);
    }
    const host = lan ? '0.0.0.0' : '127.0.0.1';
    const { apiUrl } = await startBackend({ ...choices, ports, host, liftRateLimit: apiOnly }, { progress, watch });
    if (apiOnly) {
        return console.log(
            JSON.stringify({
                apiUrl,
                freeToken: await signUpRider(ports),
                premiumToken: await signUpRider(ports, 'yearly')
            })
        );
    }

    progress('Starting the app. Its first bundle takes a minute or so…');
    if (exported) {
        watch(await serveExport(await exportApp(`export-${port}`), ports.app));
    } else {
        await serveWithMetro({ port, lan, release }, { progress, watch });
    }
    console.log(`\nそろバス is ready: http://127.0.0.1:${port}`);
    console.log(
        lan
            ? `On a phone, open exp://${lanAddress()}:${port} in Expo Go. Ctrl-C stops everything.`
            : 'Ctrl-C stops everything.'
    );
}

await supervise({ options: OPTIONS }, (...input) => start(...input).then(untilInterrupted));
