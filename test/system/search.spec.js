import { expect, test } from './Fixtures.js';

test('a slow answer to an earlier text does not replace a later one', async ({ rider, page }) => {
    await rider.open();
    await rider.openStopSearch();
    const held = new Promise(resolve => page.route(url => url.searchParams.get('q') === 'み', resolve));
    await rider.find('searchbox').fill('み');
    const slow = await held;
    await rider.find('searchbox').fill('水族');
    await expect(rider.find('button', /^水族館/)).toBeVisible();
    await slow.continue();
    await page.waitForTimeout(1000);
    await expect(rider.find('button', /静岡県/)).toHaveText([/水族館/]);
});

test("the best match's board is fetched ahead, once, and opens without a further request", async ({ rider, page }) => {
    await rider.open();
    await rider.openStopSearch();
    const boards = [];
    page.on('request', request => request.url().includes('/approach?') && boards.push(request));
    await Promise.all([page.waitForResponse('**/approach?*'), rider.find('searchbox').fill('みなと駅前')]);
    await rider.tap(/^みなと駅前、/);
    await expect(rider.text('このあとのバス')).toBeVisible();
    expect(boards).toHaveLength(1);
});

test('a covered screen lists a newly picked stop once it is in front again', async ({ rider }) => {
    await rider.open();
    await rider.openLines('県立病院');
    await rider.tab('時刻表');
    await expect(rider.find('heading', '最近使ったバス停')).toBeVisible();
    await expect(rider.find('button', /^県立病院、/)).toBeVisible();
});

test('an empty search leads to the operators, and before the first import data is said to be on its way', async ({
    rider,
    page
}) => {
    await page.route('**/stops/nearby*', route =>
        route.fulfill({ status: 503, json: { error: { code: 'not_ready' } } })
    );
    await rider.open();
    await expect(rider.text('バスのデータを準備しています')).toBeVisible();
    await rider.openStopSearch();
    await rider.find('searchbox').fill('存在しない');
    await expect(rider.text('見つかりませんでした')).toBeVisible();
    await expect(rider.text('このバス会社にはまだ対応していません')).toBeVisible();
    await rider.tap('対応バス会社を見る');
    await expect(rider.find('button', /^みなと交通、.*CC0.*接近情報あり$/)).toBeVisible();
});

test('the route picker offers nearby stops and recents, and finds stops and places in one box', async ({ rider }) => {
    await rider.open({ rider: 'premium' });
    await rider.tab('ルート検索');
    await rider.tap(/^出発地/);
    await rider.tap(/^みなと駅前、みなとえきまえ、.*\d+m/);
    await rider.tap(/^目的地/);
    await rider.find('searchbox').fill('病院');
    await expect(rider.find('button', /^県立病院、/)).toBeVisible();
    await rider.tab('施設');
    await expect(rider.find('button', /^県立病院、/)).toBeHidden();
    await rider.tap(/^県立みなと病院、/);
    await expect(rider.find('button', '出発地、みなと駅前')).toBeVisible();
    await rider.tap('目的地、県立みなと病院');
    await expect(rider.find('button', /^県立みなと病院、/)).toBeVisible();
});

test('the map loads stops as it is moved, and ここへ and ここから fill in the route form', async ({ rider, page }) => {
    await rider.open();
    await rider.tap('地図でバス停を探す');
    await expect(rider.find('button', /^みなと駅前、/)).toBeVisible();
    await rider.tap('縮小');
    await rider.tap('縮小');
    await expect(rider.text('県立病院')).toBeHidden();
    for (let drag = 0; drag < 2; drag++) {
        await page.mouse.move(30, 150);
        await page.mouse.down();
        await page.mouse.move(30, 350, { steps: 4 });
        await page.mouse.up();
    }
    await rider.find('group', /^地図/).getByText('県立病院').click();
    await expect(rider.find('button', /^県立病院、/)).toBeVisible();
    await rider.tap(/^ここへ/);
    await rider.tap(/^出発地/);
    await rider.tap('地図から選ぶ');
    await rider.tap(/^ここから/);
    await expect(rider.find('button', /^(出発地|目的地)、/)).toHaveText([/みなと駅前/, /県立病院/]);
});

test("a stop picker's map hands its stop back to the form", async ({ rider }) => {
    await rider.open();
    await rider.tab('時刻表');
    await rider.tap(/^区間時刻表/);
    await rider.tap(/^乗るバス停/);
    await rider.tap('地図から選ぶ');
    await rider.tap('このバス停を選ぶ');
    await expect(rider.find('button', '乗るバス停、みなと駅前')).toBeVisible();
});

test('offline, a stop that was viewed is found by its reading after the history is cleared', async ({
    rider,
    context
}) => {
    await rider.open();
    await rider.openLines('県立病院');
    await rider.tab('時刻表');
    await rider.tap(/^履歴/);
    await context.setOffline(true);
    await rider.openStopSearch();
    await rider.search('県立病院', 'kenritsu');
    await expect(rider.find('checkbox').first()).toBeVisible();
});
