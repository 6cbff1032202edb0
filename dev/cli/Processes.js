import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { progress, runCommand } from '../../scripts/Command.js';

/** These keep the tools from calling anything beyond this machine. */
export const OFFLINE_ENV = {
    METADATA_SERVER_DETECTION: 'none',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true'
};

const GRACE_MS = 15_000;

/**
 * Starts a tool and gives `{ready, died, stop}`. It has a process group of its own, so that Ctrl-C reaches it once,
 * through `stop`: a second signal would make the Firebase CLI quit without stopping its emulators.
 */
export function startTool(name, command, args, { cwd, env, readyLine, failedLine, onLine }) {
    const child = spawn(command, args, {
        cwd,
        env: { ...process.env, ...OFFLINE_ENV, ...env },
        detached: true,
        stdio: ['ignore', 'pipe', 'pipe']
    });
    const lines = [];
    const failure = () => new Error(`${name} stopped:\n${lines.slice(-12).join('\n')}`);
    const ended = new Promise(resolve => child.once('exit', resolve).once('error', resolve)).then(failure);
    const ready = new Promise((resolve, reject) => {
        ended.then(reject);
        for (const input of [child.stdout, child.stderr]) {
            createInterface({ input }).on('line', text => {
                const line = stripVTControlCharacters(text);
                lines.splice(0, lines.push(line) - 50);
                onLine(line);
                if (readyLine.test(line)) {
                    resolve();
                } else if (failedLine?.test(line)) {
                    reject(failure());
                }
            });
        }
    });

    function killGroup() {
        try {
            process.kill(-child.pid, 'SIGKILL');
        } catch {
            // Nothing was left of it.
        }
    }

    let stopping = null;
    async function interrupt() {
        const impatience = setTimeout(killGroup, GRACE_MS);
        child.kill('SIGINT');
        await ended;
        clearTimeout(impatience);
        killGroup();
    }

    const died = new Promise(resolve =>
        ready.then(
            () => ended.then(error => stopping ?? resolve(error)),
            () => {}
        )
    );
    return { ready, died, stop: () => (stopping ??= interrupt()) };
}

/** Runs a command, `main(args, watch)`. Every part given to `watch` is stopped when it ends, fails or is interrupted. */
export async function supervise(config, main) {
    const running = [];
    let stopping = null;
    const stopAll = () => (stopping ??= Promise.all(running.map(part => part.stop())).then(() => process.exit()));

    function watch(part) {
        running.push(part);
        part.died?.then(failure => {
            progress(failure.message);
            process.exitCode = 1;
            stopAll();
        });
        return part;
    }

    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, stopAll));
    await runCommand(config, args => main(args, watch));
    await stopAll();
}
