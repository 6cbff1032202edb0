import { expect, test } from './Fixtures.js';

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

test('an empty search leads to the operators, and before the first import data is said to be on its way', async ({
    rider,
    page
}) => {
    await page.route('**/stops/nearby', route =>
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
