import { z } from 'zod';

import { Id, optionalText, position } from './Basics.js';

export const Pole = z.object({ label: optionalText, ...position });

export const Line = z.object({
    id: Id,
    operatorId: Id,
    operatorName: z.string(),
    shortName: z.string(),
    longName: z.string(),
    color: optionalText,
    kind: z.enum(['local', 'highway', 'airport']),
    hasRealtime: z.boolean()
});

/** One way that a line leaves a Stop, named after the next Stop. */
export const Direction = z.object({
    id: Id,
    name: z.string(),
    headsigns: z.array(z.string()),
    poles: z.array(z.string())
});

export const lines = z.array(Line);
export const LineAtStop = Line.extend({ directions: z.array(Direction) });
