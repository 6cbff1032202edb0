import { z } from 'zod';

import { CalendarDate, Id, WebLink } from './Basics.js';

export const Operator = z.object({
    id: Id,
    name: z.string(),
    region: z.string(),
    prefecture: z.string(),
    hasRealtime: z.boolean(),
    url: WebLink.nullable(),
    dataset: z.string(),
    publisher: z.string(),
    sourceUrl: WebLink.nullable(),
    licence: z.string(),
    lastDate: CalendarDate
});

export const OperatorsAnswer = z.object({ operators: z.array(Operator) });
