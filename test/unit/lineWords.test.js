import assert from 'node:assert/strict';
import { test } from 'node:test';

import { poleList, poleName, viaLabel } from '../../includes/text/LineWords.js';

test('a long via is cut after a whole place, never inside its brackets', () => {
    assert.deepEqual(
        ['本町・病院', '市役所前・中央駅東口・県立病院前・文化会館前（図書館・美術館・博物館）・港町'].map(viaLabel),
        ['本町・病院 経由', '市役所前・中央駅東口・県立病院前… 経由']
    );
});

test('numbered poles in a list share one 番のりば', () => {
    assert.equal(poleList(['3番のりば', '7番のりば', '西口', '1番のりば']), '3・7番のりば・西口・1番のりば');
});

test('a pole with only a letter is called a のりば', () => {
    assert.deepEqual(
        ['D', 'A1', '2番のりば', '西口'].map(pole => poleName({ pole })),
        ['Dのりば', 'A1のりば', '2番のりば', '西口']
    );
});
