import { MORNING } from './DevRun.js';
import { expect, test } from './Fixtures.js';

const TERMINAL = 'みなと駅前';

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

test('a timetable says how late its next bus is, and a card names a line that has no number', async ({ rider }) => {
    await rider.open();
    await rider.openTimetable(TERMINAL, /^8 /);
    await expect(rider.text('9:00発は 約2分遅れ')).toBeVisible();
    await rider.clip(TERMINAL, /^工業団地シャトル、.*1番のりば$/);
    await rider.tab('My時刻表');
    await expect(rider.find('button', / 行、/)).toHaveText([/^みなと駅前工業団地シャトル・1番のりば.*17:30/]);
});

test('a slow answer to an earlier text does not replace a later one', async ({ rider, page }) => {
    await rider.open();
    await rider.tap('バス停名・よみがなで検索');
    const held = new Promise(resolve => page.route(url => url.searchParams.get('q') === 'み', resolve));
    await rider.find('searchbox').fill('み');
    const slow = await held;
    await rider.find('searchbox').fill('水族');
    await expect(rider.find('button', /^水族館/)).toBeVisible();
    await slow.continue();
    await page.waitForTimeout(1000);
    await expect(rider.find('button', /静岡県/)).toHaveText([/水族館/]);
});

test('live data goes stale by itself when refreshes fail, and a hidden screen is not refreshed', async ({
    rider,
    page
}) => {
    await page.clock.install({ time: MORNING });
    await rider.open({ clock: 'device' });
    await rider.tap(/^市役所前、/);
    await expect(rider.text('このあとのバス')).toBeVisible();
    let calls = 0;
    await page.route('**/approach?*', route => route.fulfill({ status: 500, body: String(calls++) }));
    await page.clock.fastForward(125_000);
    await expect(rider.find('button', '再試行')).toBeVisible();
    await expect(rider.text(/個前/)).toBeHidden();
    await expect(rider.text('予定')).toBeVisible();
    await rider.tab('その他');
    await expect(rider.text('テーマ')).toBeVisible();
    await page.clock.fastForward(65_000);
    await page.waitForTimeout(500);
    expect(calls).toBe(2);
});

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

test('a reminder is set and cancelled, and a refused permission is explained', async ({ rider, page }) => {
    const pending = () =>
        page.evaluate(() => Object.values(window.scheduledNotifications).map(each => each.afterMs / 60_000));
    async function remind(choices) {
        await rider.open(choices);
        await rider.tap(/^みなと駅前、/);
        await rider.tap(/県立病院 行、あと18分、9:05発・2番のりば/);
        await rider.tap('10分前');
    }
    await remind();
    await expect.poll(pending).toEqual([8]);
    await rider.tab('その他');
    await rider.tap('設定中の通知');
    await rider.tap('6月2日(火) 9:05発の通知を取り消す');
    await expect.poll(pending).toEqual([]);
    await remind({ notifications: 'denied' });
    await expect(rider.text('通知が許可されていません')).toBeVisible();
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

test('coaches are found from today to day 60, and not for a past date or day 61', async ({ rider }) => {
    await rider.open();
    await rider.openCoachSearch('みなと', ['羽田空港', { typed: '羽田' }]);
    for (const [date, refusal] of [
        ['2026-06-01', '過去の日付は検索できません'],
        ['2026-08-02', '検索できるのは60日先までです']
    ]) {
        await rider.pickDate(/^日付を選ぶ/, { date });
        await rider.tap('検索');
        await expect(rider.text(refusal)).toBeVisible();
    }
    await rider.pickDate(/^日付を選ぶ/, { date: '2026-08-01' });
    await rider.tap('検索');
    await expect(rider.journeys).toHaveCount(5);
    await rider.tap(/^翌2:40発.*4,100円.*しおかぜ高速バス/);
    await expect(rider.find('button', 'バス会社のサイトで予約・確認')).toBeVisible();
});

test("today's coaches that have left say so, and come after the rest", async ({ rider }) => {
    await rider.open();
    await rider.openCoachSearch('みなと', ['羽田空港', { typed: '羽田' }]);
    await rider.tap('検索');
    await expect(rider.journeys).toHaveText([
        /^9:00発[^済]*$/,
        /^13:00発/,
        /^翌2:40発/,
        /^2:40発.*発車済み/,
        /^5:00発.*発車済み/
    ]);
});

test('an empty search leads to the operators, and before the first import data is said to be on its way', async ({
    rider,
    page
}) => {
    await page.route('**/stops/nearby?*', route =>
        route.fulfill({ status: 503, json: { error: { code: 'not_ready' } } })
    );
    await rider.open();
    await expect(rider.text('バスのデータを準備しています')).toBeVisible();
    await rider.tap('バス停名・よみがなで検索');
    await rider.find('searchbox').fill('存在しない');
    await expect(rider.text('このバス会社にはまだ対応していません')).toBeVisible();
    await rider.tap('対応バス会社を見る');
    await expect(rider.find('button', /^みなと交通、.*CC0.*接近情報あり$/)).toBeVisible();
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
