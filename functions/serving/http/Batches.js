import { setImmediate as nextTurn } from 'node:timers/promises';

let batch = null;

/**
 * Waits until all the requests that came in together have been read. They then go through each step side by side, which
 * keeps its code in the processor's caches. A lone request goes on at once.
 */
export const joinBatch = () => (batch ??= nextTurn().then(() => (batch = null)));
