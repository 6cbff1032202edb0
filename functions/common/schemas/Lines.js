import { z } from 'zod';

import { Id, optionalText, position } from './Basics.js';

// A field with a default is missing from the answers that release 0.2.0 saved on the phone.

export const Pole = z.object({
    label: optionalText,
    ...position,
    /** Where its buses go. Empty if they only set down. */
    toward: z.array(z.string()).nullable().default(null),
    /** The degrees clockwise from north in which they leave, or null if they leave both ways. */
    bearing: z.number().nullable().default(null)
});

/** What a bus's sign and its timetable's footnotes say at one call. */
export const sign = {
    direction: Id,
    headsign: z.string(),
    via: optionalText,
    pole: optionalText,
    /** Where its pole's buses go, if the Stop has other poles to tell it from. */
    poleToward: optionalText.default(null),
    needsBooking: z.boolean(),
    note: optionalText,
    /** It is listed only because Sunday service is assumed on a holiday that its feed says nothing of. */
    assumedHoliday: z.boolean().default(false)
};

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

/** The other ids that a clip may know a line or a direction by. */
const aliases = z.array(Id).default([]);

/** One way that a line leaves a Stop. Its `name` is the Stop that most of its buses leave for. Lists go commonest first. */
export const Direction = z.object({
    id: Id,
    aliases,
    name: z.string(),
    headsigns: z.array(z.string()),
    /** How many of them head its timetable. */
    mainHeadsigns: z.int().default(1),
    vias: z.array(z.string()).default([]),
    poles: z.array(z.string())
});

export const lines = z.array(Line);

/** A line as riders know it at a Stop, with its through buses and those of any operator that shares it. */
export const LineAtStop = Line.extend({ aliases, directions: z.array(Direction) });
