import assert from 'node:assert/strict';

export function assertEach(cases, read) {
    assert.deepEqual(Object.fromEntries(Object.keys(cases).map(text => [text, read(text)])), cases);
}
