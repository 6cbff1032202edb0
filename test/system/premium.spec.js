import { expect, test } from './Fixtures.js';

test('a free rider sees three hours, and buying from the lock returns to the whole day', async ({ rider }) => {
    await rider.open({ rider: 'free' });
    await rider.openTimetable('みなと駅前', /^12 /);
    await expect(rider.find('button', /^11:33、/)).toBeVisible();
    await expect(rider.find('button', /^(8:33|11:48)、/)).toHaveCount(0);
    await expect(rider.text('1日76本のうち、3時間分を表示中')).toBeVisible();
    await rider.tap(/^始発から最終まで/);
    await rider.tap('プレミアムを見る');
    await rider.tap('無料体験を始める');
    await expect(rider.find('button', /^(8:33|11:48)、/)).toHaveCount(2);
});

test('a lapsed rider keeps a clip of several lines, finds reordering locked, and can buy a year', async ({ rider }) => {
    await rider.open({ rider: 'premium' });
    await rider.clip('みなと駅前', /^12 /, /^15 /);
    await rider.tab('その他');
    await rider.tap('キャッシュを削除');
    await rider.tap('削除');
    await rider.open({ rider: 'lapsed' });
    await rider.tab('My時刻表');
    await rider.tap(/ 行、/);
    await expect(rider.find('button', /^9:05、.*15、.*モール線/)).toBeVisible();
    await rider.back();
    await rider.tap('編集');
    await rider.tap('みなと駅前を並べ替え（プレミアム）');
    await rider.tap('プレミアムを見る');
    await rider.find('radio', /^年額プラン/).click();
    await rider.tap('購入する');
    await expect(rider.find('button', 'みなと駅前を並べ替え')).toBeVisible();
    await rider.tab('その他');
    await expect(rider.text('年額プランを利用中・2027年6月2日まで有効')).toBeVisible();
});

for (const [purchase, message] of Object.entries({
    cancelled: '購入をキャンセルしました',
    failed: '購入を完了できませんでした'
})) {
    test(`a ${purchase} purchase says so and grants nothing`, async ({ rider }) => {
        await rider.open({ rider: 'free', purchase });
        await rider.tab('その他');
        await rider.tap(/^プレミアム/);
        await rider.tap('無料体験を始める');
        await expect(rider.text(message)).toBeVisible();
        await rider.tap('購入を復元');
        await expect(rider.text('復元できる有効な購入はありません')).toBeVisible();
    });
}

test('a purchase that the server has yet to confirm can be checked, and not bought again', async ({ rider, page }) => {
    let purchases = 0;
    page.on('request', request => (purchases += Number(request.url().endsWith('/purchase'))));
    await rider.open({ rider: 'free' });
    await rider.tab('その他');
    await rider.tap(/^プレミアム/);
    await page.route('**/entitlement', route => route.fulfill({ status: 500 }));
    await rider.tap('無料体験を始める');
    await rider.tap('購入を確認する');
    await expect(rider.find('button', '購入を確認する')).toBeEnabled();
    await page.unroute('**/entitlement');
    await rider.tap('購入を確認する');
    await expect(rider.text('プレミアムが有効になりました')).toBeVisible();
    expect(purchases).toBe(1);
});

test('premium written into AsyncStorage gains nothing from the server', async ({ rider, page }) => {
    await page.addInitScript(() => {
        const item = { premium: true, plan: 'yearly', expiresAt: '2099-01-01T00:00:00+09:00', inTrial: false };
        localStorage.setItem('sorobus.entitlement', JSON.stringify({ version: 1, item }));
        localStorage.setItem('dev.billing.cheat', JSON.stringify(item));
    });
    await page.route('**/entitlement', route => route.fulfill({ status: 500 }));
    await rider.open({ account: 'cheat' });
    await rider.tab('ルート検索');
    await rider.tap(/^出発地/);
    await rider.tab('駅');
    await rider.find('searchbox').fill('みなと');
    await expect(rider.text('プレミアムの登録を確認できませんでした')).toBeVisible();
});
