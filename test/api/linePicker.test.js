import assert from 'node:assert/strict';
import { test } from 'node:test';

import { stillOffered } from '../../includes/timetable/LineChoice.js';
import { filterRows, pickerRows, withHeadings } from '../../includes/timetable/PickerRows.js';
import { assertEach } from '../support/AssertEach.js';
import { startBackend } from '../support/TestBackend.js';
import { tinyFeed } from '../support/TinyFeed.js';

async function terminal(t) {
    const feed = tinyFeed(
        [
            '1: T_10 8:00, 通町筋 8:05, 菊池温泉 8:50',
            '2: T_10 8:00, 通町筋 8:05, 本町3丁目 8:10',
            '3: T_2 8:00, 熊本駅前 8:10',
            '4: T_10 9:00, 菊池温泉 9:40',
            '3/4: T_2 10:00, 熊本駅前 10:10'
        ],
        {
            at: { T_2: [0, 0], T_10: [60, 0] },
            translations: [{ trans_id: '熊本駅前', lang: 'ja-Hrkt', translation: 'くまもとえきまえ' }]
        }
    );
    feed.stops.forEach(pole => (pole.platform_code = pole.stop_id.split('_')[1] ?? ''));
    return (await startBackend(t, [feed])).detail('T');
}

test('the picker goes pole by pole, with the lines for one destination together', async t => {
    const items = withHeadings(pickerRows(await terminal(t)));
    assert.equal(
        items.map(({ line, pole }) => line?.shortName ?? pole.label).join(' '),
        '2番のりば 3 10番のりば 1 4 2'
    );
});

test('the filter matches later stops, their readings and signs, and a number only as a line', async t => {
    const answer = await terminal(t);
    const found = filter => filterRows(pickerRows(answer), answer.laterStops, filter);
    assertEach({ 通町筋: '1 2', くまもと: '3', 菊池温泉行: '1 4', '３': '3', 青葉台: '' }, filter =>
        found(filter)
            .map(row => row.line.shortName)
            .join(' ')
    );
    assert.equal(found('通町')[0].callsAt, '通町筋');
});

test("a choice made under a through bus's own id is ticked under the line that it runs as", async t => {
    const { lines } = await terminal(t);
    const { id, aliases, directions } = lines.find(line => line.shortName === '3');
    const ids = [directions[0].id];
    assert.deepEqual(stillOffered({ [aliases.at(-1)]: ids, gone: ids }, lines), { [id]: ids });
});
