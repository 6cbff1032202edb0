import { z } from 'zod';

import { Moment } from './Basics.js';

const Plan = z.enum(['monthly', 'yearly']);

export const Entitlement = z.object({
    premium: z.boolean(),
    plan: Plan.nullable(),
    expiresAt: Moment.nullable(),
    inTrial: z.boolean()
});
