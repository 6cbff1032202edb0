// V8's heap limit leaves out typed arrays, and a compiling thread is too busy to watch them. This thread does.
import { workerData as maxBytes } from 'node:worker_threads';

setInterval(() => process.memoryUsage.rss() > maxBytes && process.kill(process.pid, 'SIGKILL'), 50);
