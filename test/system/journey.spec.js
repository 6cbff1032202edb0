import { DEMO_SIGHTS } from '../../dev/browser/Tour.js';
import { openRouteWithTransfer, rideUntil } from '../../dev/browser/tour/Journeys.js';
import { MORNING } from './DevRun.js';
import { expect, MOVES_CLOCK, test } from './Fixtures.js';

const { trip } = DEMO_SIGHTS;
const loseSignal = page => page.route('**/api/**', request => request.abort());
const alarmTitles = page => page.evaluate(() => Object.values(window.scheduledNotifications).map(({ title }) => title));

test(
    'a jam breaks the transfer, the way on is taken in one tap, and the journey ends by itself',
    MOVES_CLOCK,
    async ({ rider, page, setClock }) => {
        await setClock(MORNING);
        const until = time => rideUntil(rider, MORNING, time);
        const vibrations = () => page.evaluate(() => window.vibrations ?? 0);
        await openRouteWithTransfer(rider, trip, { jam: 9 });
        await rider.tap('このルートで行く');
        await expect(rider.text('余裕5分')).toBeVisible();
        await expect(rider.text('逃すと次は 9:20発')).toBeVisible();
        expect(await alarmTitles(page)).toContain('まもなく中央公園です');

        await until('08:53');
        await expect(rider.text('余裕2分')).toBeVisible();
        await rider.tab('その他');
        await expect(rider.find('button', /^乗車中、中央公園まで あと3停留所/)).toBeVisible();
        await until('08:59');
        await rider.tap(/^乗車中、乗換に間に合わない見込み/);
        expect(await vibrations()).toBe(1);
        await rider.tap('このルートに変更');
        await expect(rider.text(/^余裕\d+分$/)).toBeVisible();

        await until('09:02');
        await expect(rider.text('次で降ります')).toBeVisible();
        expect(await alarmTitles(page)).toContain('次で降ります');
        expect(await vibrations()).toBe(2);

        await loseSignal(page);
        await until('09:37');
        await expect(rider.text('到着です')).toBeVisible();
        expect(await vibrations()).toBe(3);
        await page.evaluate(() => (window.demoRide.untilMs = Infinity));
        await expect(rider.text('案内は終了しました')).toBeVisible();
    }
);

test('a journey and a saved route open after a relaunch with no signal, on the tab that was last used', async ({
    rider,
    page
}) => {
    await rider.open({ location: 'denied' });
    await rider.planRoute(...trip);
    await rider.journeys.filter({ hasText: '乗換1回' }).first().click();
    await rider.tap('ルートを保存');
    await rider.tap('このルートで行く');
    await expect(rider.text('接近情報をもとに')).toBeVisible();
    await rider.tab('My時刻表');
    await expect(rider.find('heading', '保存したルート')).toBeVisible();

    await loseSignal(page);
    await page.reload();
    await rider.tap(/^案内中、みなと駅前/);
    await expect(rider.text('みなとえきまえ')).toBeVisible();
    await expect(rider.text('時刻表をもとに')).toBeVisible();
    expect(await alarmTitles(page)).toHaveLength(2);
    await rider.back();
    await rider.tab('その他');
    await rider.tab('My時刻表');
    await rider.tap(/^案内中、/);
    await rider.tap('終了');
    await rider.tap('案内を終了');
    await expect.poll(() => alarmTitles(page)).toEqual([]);

    await rider.tap(/^6月2日\(火\) 8:48発/);
    await rider.tap('このルートで行く');
    await expect(rider.text('このあとの乗換')).toBeVisible();
});

test('a route that was opened with a signal starts without one, and still knows the next bus', async ({
    rider,
    page
}) => {
    await rider.open();
    await rider.planRoute(...trip);
    const fetched = page.waitForEvent('requestfinished', request => request.url().endsWith('/rides'));
    await rider.journeys.filter({ hasText: '乗換1回' }).first().click();
    await fetched;
    await loseSignal(page);
    await rider.tap('このルートで行く');
    await expect(rider.text(/逃すと次は \d+:\d+発/)).toBeVisible();
});

test('a bus from the stop board asks where to get off', async ({ rider }) => {
    await rider.open({ location: 'denied' });
    await rider.openStop('みなと駅前');
    await rider.tapRow(/県立病院 行.*9:05発/);
    await rider.page.getByRole('dialog').getByRole('button', { name: 'このバスに乗る' }).click();
    await rider.tap(/^城下町/);
    await expect(rider.text(/^9:05発・\d+円$/)).toBeVisible();
    await rider.back();
    await expect(rider.find('button', 'もう乗っている')).toBeAttached();
});

test('a ride can be started with no signal, and gets its stops when the signal is back', async ({ rider, page }) => {
    await rider.open({ location: 'denied' });
    await rider.openStop('みなと駅前');
    await rider.tap('降りるバス停で絞り込む');
    await rider.search('県立病院');
    await expect(rider.text('へ行く このあとのバス')).toBeVisible();
    await loseSignal(page);
    await rider.tap('このバスに乗る');
    await expect(rider.text('到着の3分前にお知らせ')).toBeVisible();
    expect(await alarmTitles(page)).toEqual(['まもなく県立病院です']);

    await page.unrouteAll();
    await page.reload();
    await rider.tap(/^案内中、/);
    await expect(rider.text('1つ前のバス停でお知らせ')).toBeVisible();
});
