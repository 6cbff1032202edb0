import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { functionsLock } from '../../scripts/FunctionsLock.js';

test('functions/ is deployed with the versions that are tested here. If not, run npm run functions:lock', () => {
    assert.deepEqual(
        JSON.parse(readFileSync(new URL('../../functions/package-lock.json', import.meta.url))),
        functionsLock()
    );
});
