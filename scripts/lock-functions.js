import { writeFileSync } from 'node:fs';

import { functionsLock } from './FunctionsLock.js';

writeFileSync('functions/package-lock.json', `${JSON.stringify(functionsLock(), null, 4)}\n`);
