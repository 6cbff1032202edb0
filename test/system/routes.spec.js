import { MORNING, TERMINAL } from './DevRun.js';
import { expect, MOVES_CLOCK, test } from './Fixtures.js';

test('a journey with a transfer is sorted first, shared, and followed by the next', async ({ rider, page }) => {
    await page.addInitScript(() => (navigator.share = async ({ text }) => (window.shared = text)));
    await rider.open();
    await rider.planRoute(TERMINAL, '青葉小学校');
    await expect(rider.journeys.first()).toHaveAccessibleName(/^9:02発.*乗換なし/);
    await rider.tab('早い');
    await rider.journeys.first().click();
    await expect(rider.text('徒歩3分（161m）・待ち5分')).toBeVisible();
    await rider.tap('共有');
    expect(await page.evaluate(() => window.shared)).toContain(
        '28分・乗換1回・徒歩3分・460円\n\n8:48発 みなと駅前・2番のりば\n↓ 12 病院線 県立病院 行・200円'
    );
    await rider.back();
    await rider.tap('1本後');
    await expect(rider.journeys.first()).toHaveAccessibleName(/^9:10発/);
    await rider.tap('1本前');
    await expect(rider.journeys.first()).toHaveAccessibleName(/^9:02発/);
    await expect(rider.find('button', /出発、日時を変える$/)).toBeVisible();
});

test('the same stop twice is an error, and the last bus runs past midnight', async ({ rider }) => {
    await rider.open();
    await rider.planRoute(TERMINAL, TERMINAL);
    await expect(rider.text('出発地と目的地が同じです')).toBeVisible();
    await rider.pickEnd('目的地', '桜台車庫');
    await rider.tab('最終便');
    await rider.tap('検索');
    await expect(rider.journeys.first()).toHaveAccessibleName(/^翌1:10発、\S+着、最終便、.*6月3日\(水\)発/);
});

test('a village with no bus today says so, and its route is found on the next day', async ({ rider }) => {
    await rider.open();
    await rider.openStop('棚田の里');
    await expect(rider.text('本日は、このあと出るバスがありません')).toBeVisible();
    await expect(rider.text('前日の17時までに')).toBeVisible();
    await rider.planRoute('棚田の里', 'やまびこ町役場');
    await rider.tap('翌日で検索する');
    await expect(rider.journeys.first()).toHaveAccessibleName(/^翌?9:30発.*要予約/);
});

test('from 720 px a list and its detail stand side by side', async ({ rider, page }) => {
    await page.setViewportSize({ width: 720, height: 800 });
    await rider.open();
    await rider.tap(/^市役所前、/);
    await expect(rider.find('heading', '市役所前')).toBeVisible();
    await expect(rider.find('button', /^市役所前、/)).toBeVisible();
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
    await expect(rider.find('checkbox', /^12 /).first()).toBeVisible();
});

test('the way back starts after the arrival and names the last one', async ({ rider }) => {
    await rider.open();
    await rider.tab('ルート検索');
    await rider.tab('到着');
    await rider.pickDate(/^日時を選ぶ/, { time: '10:00' });
    await rider.planRoute(TERMINAL, '青葉小学校');
    await rider.tap('帰りを検索');
    await expect(rider.find('button', new RegExp(`^青葉小学校 → ${TERMINAL}、.* 10:00 出発`))).toBeVisible();
    await expect(rider.text(/^帰りの最終は \S+発/)).toBeVisible();
});

test('preferences are remembered and sent with each search', async ({ rider, page }) => {
    await rider.open();
    await rider.tab('ルート検索');
    await rider.tap('徒歩と乗換の設定');
    await rider.tab(/^ゆっくり/);
    await rider.tab('10分以上');
    await rider.tap('閉じる');
    await rider.open();
    const sent = page.waitForRequest(request => request.url().endsWith('/route') && request.method() === 'POST');
    await rider.planRoute(TERMINAL, '青葉小学校');
    expect((await sent).postDataJSON().preferences).toEqual({ pace: 'slow', lessWalking: false, transferMinutes: 10 });
    await expect(rider.text(/出発・ゆっくり歩く・乗換10分以上$/)).toBeVisible();
});

test('a route that has left says so, and hours later a search for now is made again', async ({ rider, page }) => {
    await page.clock.install({ time: MORNING });
    await rider.open({ clock: 'device' });
    await rider.planRoute(TERMINAL, '青葉小学校');
    await expect(rider.journeys.first()).toHaveAccessibleName(/あと\d+分/);
    await rider.skipAhead('08:00');
    await expect(rider.find('button', /^8:48発.*発車済み/)).toBeVisible();
    await rider.skipAhead('03:00:00');
    await expect(rider.find('button', /11:5\d 出発、日時を変える$/)).toBeVisible();
    await expect(rider.journeys.first()).toHaveAccessibleName(/^1[12]:/);
});

test(
    'an open route keeps its live data after its first bus has left',
    MOVES_CLOCK,
    async ({ rider, page, setClock }) => {
        await page.clock.install({ time: MORNING });
        await rider.open({ clock: 'device' });
        await rider.planRoute(TERMINAL, '青葉小学校');
        await rider.tap(/^8:48発/);
        await expect(rider.text('1個前')).toBeVisible();
        await setClock('2026-06-02T08:53:00+09:00');
        await rider.skipAhead('06:00');
        await expect(rider.text('発車済み')).toBeVisible();
        await expect(rider.text(/個前$|^出発前$/)).toBeVisible();
    }
);

test("a timetable opened from a route is that of the route's day", async ({ rider }) => {
    await rider.open({ rider: 'premium' });
    await rider.planRoute(TERMINAL, '県立病院');
    await rider.pickDate(/日時を変える$/, { date: '2026-06-13' });
    await rider.journeys.first().click();
    await rider.tap(`${TERMINAL}のメニュー`);
    await rider.tap('時刻表');
    await expect(rider.find('tab', /^土曜.*13/)).toHaveAttribute('aria-selected', 'true');
});

test("the form follows a changed home, and a home that is a stop keeps the stop's name", async ({ rider }) => {
    async function setHome(stop) {
        await rider.tab('その他');
        await rider.tab('その他');
        await rider.tap(/^自宅・勤務先/);
        await rider.tap(/^自宅、/);
        await rider.tab('バス停');
        await rider.search(stop);
    }
    await rider.open({ rider: 'premium' });
    await setHome('県立病院');
    await rider.tab('ルート検索');
    await rider.pickEnd('目的地', '県立病院');
    await rider.tap(/^出発地/);
    await rider.tap(/^自宅/);
    await expect(rider.text('出発地と目的地が同じです')).toBeVisible();
    await setHome(TERMINAL);
    await rider.tab('ルート検索');
    await expect(rider.find('button', `出発地、自宅（${TERMINAL}）`)).toBeVisible();
    await rider.tap('検索');
    await rider.journeys.first().click();
    await rider.tap(/のメニュー$/);
    await rider.tap('My時刻表に追加');
    await rider.find('checkbox').first().waitFor();
    await expect(rider.find('heading', TERMINAL)).toBeVisible();
});

test('a refused location leads to the settings', async ({ rider }) => {
    await rider.open({ rider: 'premium', location: 'denied' });
    await rider.tab('ルート検索');
    await rider.pickEnd('目的地', '県立病院');
    await rider.tap(/^出発地/);
    await rider.tap(/^現在地/);
    await rider.tap('検索');
    await expect(rider.find('button', '設定を開く')).toBeVisible();
});

test(
    'a time that cannot be met, and a last bus that has gone, are said plainly',
    MOVES_CLOCK,
    async ({ rider, setClock }) => {
        await setClock('2026-06-02T23:50:00+09:00');
        await rider.open();
        await rider.tab('ルート検索');
        await rider.tab('到着');
        await rider.pickDate(/^日時を選ぶ/, { time: '23:55' });
        await rider.planRoute('青葉小学校', TERMINAL);
        await expect(rider.text('今からでは23:55に間に合いません')).toBeVisible();
        await rider.tap('今から出発で検索');
        await expect(rider.text(/本日の最終便（\S+発）の時刻を過ぎました/)).toBeVisible();
        await expect(rider.journeys.first()).toHaveAccessibleName(/^翌\d:/);
    }
);

test('a leg shows its alert and an assumed holiday, and its two stops can be clipped', async ({ rider, page }) => {
    const alert = {
        id: 'works',
        title: '工事のため一部運休',
        text: '',
        url: null,
        scope: 'line',
        level: 'severe',
        lineIds: []
    };
    await page.route('**/route', async request => {
        const response = await request.fetch();
        const json = await response.json();
        Object.assign(json.routes[0].legs[0], { alertIds: [alert.id], assumedHoliday: true });
        await request.fulfill({ response, json: { ...json, alerts: [alert] } });
    });
    await rider.open();
    await rider.planRoute(TERMINAL, '県立病院');
    await rider.tap(/運休などのお知らせあり/);
    await expect(rider.find('button', /工事のため一部運休/)).toBeVisible();
    await expect(rider.text('この祝日のダイヤは未発表のため')).toBeVisible();
    await rider.tap('この区間をMy時刻表に追加');
    await rider.tab('My時刻表');
    await expect(rider.text(new RegExp(`^${TERMINAL} ?→ 県立病院`))).toBeVisible();
});
