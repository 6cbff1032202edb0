import { z } from 'zod';

import { CalendarDate, DayType, Latitude, Longitude, Moment } from './Basics.js';

export const numeric = schema => z.string().trim().min(1).transform(Number).pipe(schema);
const thisCentury = schema => schema.refine(text => text.startsWith('20'), 'must be between 2000 and 2099');

export const Time = thisCentury(Moment);
export const Day = thisCentury(CalendarDate);
export const askedPosition = { lat: numeric(Latitude), lon: numeric(Longitude) };
export const optionalPosition = { lat: askedPosition.lat.optional(), lon: askedPosition.lon.optional() };
export const whichDay = { dayType: DayType.optional(), date: Day.optional() };
