import { NOT_LIVE } from '../../functions/common/Buses.js';
import { MORNING } from './DevRun.js';
import { expect, test } from './Fixtures.js';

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
    await rider.skipAhead(125_000);
    await expect(rider.find('button', '再試行')).toBeVisible();
    await expect(rider.text(/個前/)).toBeHidden();
    await expect(rider.text('予定')).toBeVisible();
    await rider.tab('その他');
    await expect(rider.text('テーマ')).toBeVisible();
    await rider.skipAhead(65_000);
    await page.waitForTimeout(500);
    expect(calls).toBe(2);
});

test('a cancelled bus stays so after a relaunch, when the backend has forgotten it', async ({ rider, page }) => {
    async function expectCancelled() {
        await rider.open();
        const answered = page.waitForResponse('**/approach?*');
        await rider.tap(/^みなと駅前、/);
        await answered;
        await rider.tab(/^3番のりば/);
        await expect(rider.find('button', /発.*運休（\d+:\d\d確認）/).first()).toBeVisible();
    }
    await expectCancelled();
    await page.route('**/approach?*', async route => {
        const answer = await (await route.fetch()).json();
        const buses = answer.buses.map(({ checkedAt, calledOffAt, ...bus }) => ({ ...bus, ...NOT_LIVE }));
        await route.fulfill({ json: { ...answer, buses } });
    });
    await expectCancelled();
    // By now the saved answer is the forgetful one too.
    await expectCancelled();
});

test('a reminder is set and cancelled, and a refused permission is explained', async ({ rider, page }) => {
    const pending = () =>
        page.evaluate(() => Object.values(window.scheduledNotifications).map(each => each.afterMs / 60_000));
    async function remind(choices) {
        await rider.open(choices);
        await rider.tab('接近情報');
        await rider.tap(/^みなと駅前、/);
        await rider.tapRow(/県立病院 行、あと18分、9:05発・2番のりば/);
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

test('a route list says that its live data has stopped, and leads to a bus that may still come', async ({
    rider,
    page
}) => {
    let overdueOf = () => null;
    await page.route('**/api/route', async route => {
        const answer = JSON.parse(await (await route.fetch()).text(), (_key, value) =>
            value?.type === 'bus' ? { ...value, ...NOT_LIVE, checkedAt: undefined } : value
        );
        await route.fulfill({ json: { ...answer, overdueBus: overdueOf(answer.routes[0].legs[0]) } });
    });
    await rider.open();
    await rider.planRoute('みなと駅前', '県立病院');
    await expect(rider.text('時刻表の時刻で検索しています')).toBeVisible();

    const stopOf = ({ stopId, label }) => ({ id: stopId, name: label });
    const times = { scheduledTime: '2026-06-02T08:40:00+09:00', staleTime: '2026-06-02T08:49:00+09:00' };
    overdueOf = leg => ({ ...leg, ...times, from: stopOf(leg.from), to: stopOf(leg.to) });
    await rider.open();
    await rider.planRoute('みなと駅前', '県立病院');
    await expect(rider.text(/みなと駅前 8:40発の.*まだ来ていない可能性があります/)).toBeVisible();
    await rider.tap('接近情報を見る');
    await expect(rider.text('県立病院へ行く このあとのバス')).toBeVisible();
});
