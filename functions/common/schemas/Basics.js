import { z } from 'zod';

import { DAY_TYPES } from '../Days.js';

export const Id = z.string().regex(/^[\w-]{1,64}$/);
export const Moment = z.iso.datetime({ offset: true });
export const CalendarDate = z.iso.date();
export const DayType = z.enum(DAY_TYPES);
export const WebLink = z.url({ protocol: /^https?$/ });
export const Latitude = z.number().min(-90).max(90);
export const Longitude = z.number().min(-180).max(180);
export const Path = z.array(z.tuple([Latitude, Longitude]));

export const position = { lat: Latitude, lon: Longitude };
export const optionalText = z.string().nullable();
export const Yen = z.int().nonnegative().nullable();
export const span = { departAt: Moment, arriveAt: Moment };
export const fare = { fareYen: Yen, lowestFareYen: Yen };
