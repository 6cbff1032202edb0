import { TERMINAL } from './DevRun.js';
import { expect, test } from './Fixtures.js';

test('a timetable says how late its next bus is, and a card names a line that has no number', async ({ rider }) => {
    await rider.open();
    await rider.openTimetable(TERMINAL, /^8 /);
    await expect(rider.text('9:00発は 約2分遅れ')).toBeVisible();
    await rider.clip(TERMINAL, /^工業団地シャトル、.*1番のりば$/);
    await rider.tab('My時刻表');
    await expect(rider.find('button', / 行、/)).toHaveText([/^みなと駅前工業団地シャトル・1番のりば.*17:30/]);
});
