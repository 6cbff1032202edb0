import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { functionsLock } from '../../scripts/FunctionsLock.js';

const readJson = path => JSON.parse(readFileSync(new URL(`../../${path}`, import.meta.url)));

test('functions/ is deployed with the versions that are tested here. If not, run npm run functions:lock', () => {
    assert.deepEqual(readJson('functions/package-lock.json'), functionsLock());
});

// `expo install` would choose an older one, which crashes on iOS when markers come and go.
test('react-native-maps is 1.29.5 or later', () => {
    const { version } = readJson('package-lock.json').packages['node_modules/react-native-maps'];
    assert(version.localeCompare('1.29.5', 'en', { numeric: true }) >= 0, version);
    assert(readJson('package.json').expo.install.exclude.includes('react-native-maps'));
});
