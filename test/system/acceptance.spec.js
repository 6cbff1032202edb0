import { Rider } from '../../dev/browser/Rider.js';
import { positionAt } from '../../dev/demo/TownMap.js';
import { MORNING } from './DevRun.js';
import { APP_URL, expect, MOVES_CLOCK, test } from './Fixtures.js';

const TERMINAL = 'みなと駅前';
const cardsOf = rider => rider.find('button', / 行、/);

test('1. Nearby stops', async ({ rider, context }) => {
    const { lat, lon } = positionAt(-3600, 0);
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: lat, longitude: lon });
    await rider.open({ location: 'device' });
    await expect(cardsOf(rider)).toHaveText([/^西浜団地徒歩3分.*県立病院 行.*\d+分/, /^浜の宮徒歩8分.* 行.*発/]);
});

test('2. Permission denied', async ({ rider, context }) => {
    await context.grantPermissions([]);
    await rider.open({ location: 'device' });
    await expect(rider.text('位置情報が許可されていない')).toBeVisible();
    await expect(rider.find('button', '設定を開く')).toBeVisible();
    await rider.openStopSearch();
    await rider.search('市役所前', 'しやく');
    await expect(cardsOf(rider).first()).toBeVisible();
});

test('3. Live approach', MOVES_CLOCK, async ({ rider, page, setClock }) => {
    await page.clock.install({ time: MORNING });
    await rider.open({ clock: 'device' });
    await rider.openStop('文化会館');
    const bus = rider.find('button', /^12 県立病院 行、.*8:56発/);
    await expect(bus).toHaveAccessibleName(/あと9分、8:56発・県立病院 方面のりば、5個前/);
    await setClock('2026-06-02T08:48:30+09:00');
    await rider.skipAhead(30_000);
    await expect(bus).toHaveAccessibleName(/4個前/, { timeout: 15_000 });
});

test('4. Free clip limit', async ({ rider }) => {
    await rider.open();
    for (const line of [/^3 /, /^7 /, /^8 /, /^12 /]) {
        await rider.clip(TERMINAL, line);
    }
    await expect(rider.text('My時刻表は3件までです')).toBeVisible();
    await expect(rider.find('button', 'プレミアムを見る')).toBeVisible();
    await rider.tap('あとで');
    await rider.tab('My時刻表');
    await expect(cardsOf(rider)).toHaveCount(3);
});

test('5. Rename and delete', async ({ rider }) => {
    await rider.open();
    await rider.clip(TERMINAL, /^12 /);
    await rider.tab('My時刻表');
    await rider.tap('編集');
    await rider.tap(/の名前を変更$/);
    await rider.find('textbox', '名前').fill('あ'.repeat(31));
    await expect(rider.text('30文字以内')).toBeVisible();
    await rider.find('textbox', '名前').fill('通勤');
    await rider.tap('保存');
    await rider.back();
    await expect(cardsOf(rider)).toHaveText([/^通勤みなと駅前.*8:48.*あと1分/]);
    await rider.tap('編集');
    await rider.tap('通勤を削除');
    await rider.tap('削除');
    await rider.back();
    await expect(rider.text('My時刻表はまだありません')).toBeVisible();
});

test('6. Premium reorder', async ({ rider, page }) => {
    await rider.open({ rider: 'premium' });
    await rider.clip(TERMINAL, /^12 /);
    await rider.clip('川端', /^7 /);
    await rider.tab('My時刻表');
    await rider.tap('編集');
    const handle = rider.find('button', '川端を並べ替え');
    // The list ignores a press until it has measured its rows, which a finger is never quick enough to notice.
    await expect(async () => {
        await handle.hover();
        const { x, y } = await handle.boundingBox();
        await page.mouse.down();
        await page.waitForTimeout(700);
        for (let moved = 10; moved <= 100; moved += 10) {
            await page.mouse.move(x + 24, y + 24 - moved);
            await page.waitForTimeout(25);
        }
        await page.waitForTimeout(300);
        await page.mouse.up();
        expect((await handle.boundingBox()).y).toBeLessThan(y - 40);
    }).toPass({ timeout: 30_000 });
    await rider.back();
    await expect(cardsOf(rider)).toHaveText([/^川端/, /^みなと駅前/]);
    await rider.open({ rider: 'premium' });
    await rider.tab('My時刻表');
    await expect(cardsOf(rider)).toHaveText([/^川端/, /^みなと駅前/]);
});

test('7. Holiday tab', MOVES_CLOCK, async ({ rider, setClock }) => {
    await setClock('2026-11-03T10:00:00+09:00');
    await rider.open();
    await rider.openTimetable(TERMINAL, /^12 /);
    await expect(rider.find('tab', '休日、11月3日(火)')).toHaveAttribute('aria-selected', 'true');
});

test('8. Line cap', async ({ rider }) => {
    await rider.open({ rider: 'premium' });
    await rider.openLines(TERMINAL);
    for (const line of [/^3 /, /^7 /, /^8 /, /^12 /, /^15 /]) {
        await rider.tick(line);
    }
    await expect(rider.find('checkbox', /^24 /)).toBeEnabled();
    await rider.tick(/^21 /);
    await expect(rider.find('checkbox', /^24 /)).toBeDisabled();
});

test('9. Route result', async ({ rider }) => {
    await rider.open();
    await rider.planRoute(TERMINAL, '県立病院');
    await expect(rider.journeys.first()).toHaveAccessibleName(
        /^8:48発、9:08着、早、.*12、.*20分、乗換なし・徒歩0分、320円/
    );
    await rider.journeys.first().click();
    await rider.tap('みなと駅前のメニュー');
    await rider.tap('My時刻表に追加');
    await rider.tab('My時刻表');
    await expect(cardsOf(rider)).toHaveText([/^みなと駅前.*8:48.*県立病院 行.*1個前/]);
});

test('10. Home origin', async ({ rider }) => {
    await rider.open({ rider: 'premium' });
    await rider.tab('ルート検索');
    await rider.tap(/^出発地/);
    await expect(rider.find('button', '自宅')).toBeDisabled();
    await rider.tap('自宅を設定');
    await rider.pickEnd('自宅', '本町一丁目', { typed: 'みなと市本町1-2-3' });
    await rider.back();
    await rider.tap('自宅、本町一丁目');
    await expect(rider.find('button', '出発地、自宅（本町一丁目）')).toBeVisible();
});

test('11. Offline timetable', async ({ rider, context }) => {
    await rider.open();
    await rider.openTimetable(TERMINAL, /^12 /);
    await expect(rider.text('8:48発は 1個前')).toBeVisible();
    await rider.open();
    await context.setOffline(true);
    await rider.tab('時刻表');
    await rider.tap(/^みなと駅前、/);
    await rider.tick(/^12 /);
    await rider.tap('時刻表を見る');
    await expect(rider.find('button', '次のバス、8:48、12 病院線、県立病院 行')).toBeVisible();
    await expect(rider.find('button', 'オフライン・6月2日(火) 8:47 時点の情報')).toBeVisible();
    await expect(rider.text(/個前|出発前/)).toBeHidden();
    await context.setOffline(false);
    await expect(rider.text('8:48発は 1個前')).toBeVisible();
});

test('12. Restore', async ({ rider, browser }) => {
    const earlier = new Rider(await browser.newPage(), APP_URL);
    await earlier.open({ account: 'restorer' });
    await earlier.tab('その他');
    await earlier.tap(/^プレミアム/);
    await earlier.tap('無料体験を始める');
    await expect(earlier.find('button', /無料体験中/)).toBeVisible();
    await earlier.page.close();

    await rider.open({ account: 'restorer' });
    await rider.tab('その他');
    await expect(rider.text('無料プランを利用中')).toBeVisible();
    await rider.tap('購入を復元');
    await expect(rider.text('2026年6月9日まで有効')).toBeVisible();
    await rider.planRoute(['みなと駅', { kind: '駅' }], '県立病院');
    await expect(rider.journeys.first()).toBeVisible();
});
