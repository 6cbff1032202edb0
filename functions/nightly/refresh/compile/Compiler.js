import { fork } from 'node:child_process';

import { inMegabytes, MEGABYTE } from '../../../download/Sizes.js';
import { FeedError } from '../../feeds/FeedError.js';

/** Starting a process takes longer than compiling most feeds, so one is kept for the next feed for this long. */
const KEEP_MS = 5000;

/** A process that holds more than this share of its cap is not kept, so that the next feed has nearly all of it. */
const KEEP_UNDER = 0.25;

/** The heap's share of the cap. Told of it, V8 collects garbage before the watchdog has to act. */
const HEAP_SHARE = 0.7;

/** The processes that wait for work, each `{child, maxBytes, timer}`. */
const idle = new Set();

function leaveIdle(worker) {
    clearTimeout(worker.timer);
    idle.delete(worker);
    return worker;
}

function takeWorker(maxBytes) {
    const kept = [...idle].find(worker => worker.maxBytes === maxBytes && worker.child.connected);
    if (kept) {
        return leaveIdle(kept);
    }
    const child = fork(new URL('CompileProcess.js', import.meta.url), [maxBytes], {
        execArgv: [`--max-old-space-size=${Math.round((maxBytes * HEAP_SHARE) / MEGABYTE)}`],
        serialization: 'advanced',
        stdio: ['ignore', 'ignore', 'ignore', 'ipc']
    });
    child.on('error', () => child.kill('SIGKILL')).unref();
    child.channel.unref();
    return { child, maxBytes };
}

function outcomeOf(child, job) {
    const { compileMs, compileBytes } = job.limits;
    return new Promise(resolve => {
        const timer = setTimeout(finish, compileMs, { failure: `reading it took more than ${compileMs / 1000} s` });
        const onExit = (code, signal) =>
            finish({
                failure: signal
                    ? `reading it needs more than ${inMegabytes(compileBytes)} of memory`
                    : `the process that reads it ended with code ${code}`
            });
        function finish(outcome) {
            clearTimeout(timer);
            child.off('exit', onExit).off('message', finish);
            resolve(outcome);
        }
        child.on('exit', onExit).on('message', finish).send(job);
    });
}

/**
 * Compiles a zip in another process, which is ended if it passes `limits.compileMs` or `limits.compileBytes`. Gives
 * `{firstDay, lastDay, publisher, omissions, trips, linkedBytes, packedParts}`, or throws why the feed is refused.
 */
export async function compileCapped(bytes, feed, limits) {
    const worker = takeWorker(limits.compileBytes);
    const { compiled, failure, heldBytes = Infinity } = await outcomeOf(worker.child, { bytes, feed, limits });
    const end = () => leaveIdle(worker).child.kill('SIGKILL');
    if (heldBytes < limits.compileBytes * KEEP_UNDER) {
        idle.add(Object.assign(worker, { timer: setTimeout(end, KEEP_MS).unref() }));
    } else {
        end();
    }
    if (!compiled) {
        throw new FeedError(failure);
    }
    return compiled;
}
