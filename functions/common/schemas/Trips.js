import { z } from 'zod';

import { Id, Path } from './Basics.js';
import { numeric } from './Requests.js';

const CallNumber = numeric(z.int().nonnegative());

export const TripPathQuery = z.object({ tripId: Id, from: CallNumber, to: CallNumber });

export const TripPathAnswer = z.object({ path: Path });
