import { portsFrom } from '../../dev/cli/Ports.js';

/** Away from the usual ports, so that the tests can run beside `npm run dev`. */
export const PORTS = portsFrom(Number(process.env.SOROBUS_PORT ?? 8281));

/** A Tuesday. */
export const MORNING = '2026-06-02T08:47:00+09:00';

export const TERMINAL = 'みなと駅前';
