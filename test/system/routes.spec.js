import { TERMINAL } from './DevRun.js';
import { expect, test } from './Fixtures.js';

test('a journey with a transfer is planned, shared, and followed by the next', async ({ rider, page }) => {
    await page.addInitScript(() => (navigator.share = async ({ text }) => (window.shared = text)));
    await rider.open();
    await rider.planRoute(TERMINAL, '青葉小学校');
    await rider.journeys.first().click();
    await expect(rider.text('徒歩3分（161m）・待ち5分')).toBeVisible();
    await rider.tap('共有');
    expect(await page.evaluate(() => window.shared)).toContain(
        '28分・乗換1回・徒歩3分・460円\n\n8:48発 みなと駅前・2番のりば\n↓ 12 病院線 県立病院 行・200円'
    );
    await rider.back();
    await rider.tap('1本後');
    await expect(rider.journeys.first()).toHaveAccessibleName(/^9:02発/);
});

test('the same stop twice is an error, and the last bus runs past midnight', async ({ rider }) => {
    await rider.open();
    await rider.planRoute(TERMINAL, TERMINAL);
    await expect(rider.text('出発地と目的地が同じです')).toBeVisible();
    await rider.pickEnd('目的地', '桜台車庫');
    await rider.tab('最終便');
    await rider.tap('検索');
    await expect(rider.journeys.first()).toHaveAccessibleName(/^1:10発、\S+着、最終便、.*6月3日\(水\)発/);
});

test('a village with no bus today says so, and its route is found on the next day', async ({ rider }) => {
    await rider.open();
    await rider.openStop('棚田の里');
    await expect(rider.text('本日は、このあと出るバスがありません')).toBeVisible();
    await expect(rider.find('button', /明日9:30、9:30発、要予約、前日の17時までに/)).toBeVisible();
    await rider.planRoute('棚田の里', 'やまびこ町役場');
    await rider.tap('翌日で検索する');
    await expect(rider.journeys.first()).toHaveAccessibleName(/^9:30発.*要予約/);
});

test('from 720 px a list and its detail stand side by side', async ({ rider, page }) => {
    await page.setViewportSize({ width: 720, height: 800 });
    await rider.open();
    await rider.tap(/^市役所前、/);
    await expect(rider.find('heading', /近くのバス停|市役所前/)).toHaveCount(2);
    await rider.planRoute(TERMINAL, '県立病院');
    await expect(rider.find('button', '県立病院のメニュー')).toBeVisible();
    await expect(rider.journeys).toHaveCount(5);
});

test('a stop that a route only passes has its timetable too', async ({ rider }) => {
    await rider.open();
    await rider.planRoute(TERMINAL, '県立病院');
    await rider.journeys.first().click();
    await rider.tap(/^\d+停留所/);
    await rider.tap('市役所前のメニュー');
    await rider.tap('時刻表');
    await expect(rider.find('heading', '市役所前')).toBeVisible();
    await expect(rider.find('checkbox', /^12 /)).toBeVisible();
});
