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
    await rider.tab('接近情報');
    await expect(rider.find('button', /^オフライン・6月2日\(火\) 8:47/)).toBeVisible();
    await expect(rider.find('button', /徒歩.*、予定/)).toHaveCount(3);
    await rider.tab('My時刻表');
    await expect(rider.find('button', /8:48発、あと1分、12 県立病院 行、2番のりば、予定/)).toBeVisible();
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

test('cards are saved again after the cache is cleared, and tell a failing server from a missing timetable', async ({
    rider,
    page
}) => {
    async function clearCache() {
        await rider.tab('その他');
        await rider.tap('キャッシュを削除');
        await rider.tap('削除');
        await rider.text('キャッシュを削除しました').waitFor();
    }
    const card = rider.find('button', /12 県立病院 行/);
    await rider.open();
    await rider.clip(TERMINAL, /^12 /);
    const refetched = page.waitForResponse('**/timetable/week?*');
    await clearCache();
    await refetched;
    await rider.tab('My時刻表');
    await page.route('**/api/**', route => route.abort());
    await rider.page.reload();
    await expect(card).toBeVisible();

    await page.route('**/api/**', route => route.fulfill({ status: 500, json: { error: { code: 'internal' } } }));
    await clearCache();
    await rider.page.reload();
    await rider.tab('My時刻表');
    await expect(rider.text('情報を取得できませんでした')).toBeVisible();
    await expect(rider.text('保存されていません')).toBeHidden();
    await page.unroute('**/api/**');
    await rider.tap('再試行');
    await expect(card).toBeVisible();
});

test('two lines clipped at one stop each name their line when edited', async ({ rider }) => {
    await rider.open();
    await rider.clip(TERMINAL, /^12 /);
    await rider.clip(TERMINAL, /^15 /);
    await rider.tab('My時刻表');
    await rider.tap('編集');
    await expect(rider.text(/^12・県立病院/)).toBeVisible();
    await expect(rider.find('button', /^みなと駅前（15・.*を削除$/)).toBeVisible();
});
