import { TERMINAL } from './DevRun.js';
import { expect, test } from './Fixtures.js';

test('launched without a connection, nearby stops and cards come from the cache with nothing live', async ({
    rider,
    page
}) => {
    await rider.open();
    await expect(rider.text(/個前/)).toBeVisible();
    await rider.clip(TERMINAL, /^12 /);
    await page.route('**/api/**', route => route.abort());
    await rider.open();
    await expect(rider.find('button', /^オフライン・6月2日\(火\) 8:47/)).toBeVisible();
    await expect(rider.find('button', /徒歩.*、予定$/)).toHaveCount(3);
    await rider.tab('My時刻表');
    await expect(rider.find('button', /県立病院 行、予定、8:48、あと1分/)).toBeVisible();
});

test("a clip whose line is gone says so, and takes another of its stop's lines", async ({ rider }) => {
    await rider.open();
    await rider.clip(TERMINAL, /^12 /);
    await expect(rider.text('追加しました')).toBeVisible();
    await rider.loseClippedLine(0);
    await rider.open();
    await rider.tab('My時刻表');
    await rider.tap(/この系統・方面はなくなりました/);
    await rider.tick(/^15 /);
    await rider.tap('時刻表を見る');
    await expect(rider.find('button', 'My時刻表に追加済み')).toBeVisible();
    await rider.tab('My時刻表');
    await expect(rider.find('button', / 行、/)).toHaveText([/みなとモール 行/]);
});
