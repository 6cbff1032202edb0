import { z } from 'zod';

import { CalendarDate, Id, WebLink } from './Basics.js';

const Operator = z.object({
    id: Id,
    name: z.string(),
    region: z.string(),
    prefecture: z.string(),
    /** The names and readings of the municipalities that it serves, for searching. */
    keywords: z.array(z.string()).default([]),
    hasRealtime: z.boolean(),
    url: WebLink.nullable(),
    dataset: z.string(),
    publisher: z.string(),
    sourceUrl: WebLink.nullable(),
    licence: z.string(),
    lastDate: CalendarDate,
    /** When its timetable was downloaded. */
    fetchedDate: CalendarDate.nullable().default(null)
});

export const OperatorsAnswer = z.object({ operators: z.array(Operator) });
