import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fold } from '../../functions/common/Folding.js';

test('folding ignores width, case, spaces, script and ヶ', () => {
    assert.equal(fold('ＪＲ　ひばりヶ丘 ﾊﾞｽ'), fold('jrヒバリケ丘ばす'));
    assert.notEqual(fold('本町'), fold('元町'));
});
