import { TERMINAL } from './DevRun.js';
import { expect, MOVES_CLOCK, test } from './Fixtures.js';

test('a timetable says how late its next bus is, and a card names a line that has no number', async ({ rider }) => {
    await rider.open();
    await rider.openTimetable(TERMINAL, /^8 /);
    await expect(rider.text('9:00発は 約2分遅れ')).toBeVisible();
    await rider.clip(TERMINAL, /^工業団地シャトル /);
    await rider.tab('My時刻表');
    await expect(rider.find('button', / 行、/)).toHaveText([/^みなと駅前.*工業団地シャトル.*17:30/]);
});

test(
    "a premium rider's timetable opens on the next bus, and unfolds the hours before it",
    MOVES_CLOCK,
    async ({ rider, setClock }) => {
        const [earlier, dawnBus] = [/^これより前の\d+本を表示/, /^6:\d\d、/].map(name => rider.find('button', name));
        await setClock('2026-06-02T15:00:00+09:00');
        await rider.open({ rider: 'premium' });
        await rider.openTimetable(TERMINAL, /^12 県立病院/);
        await expect(rider.find('button', /^次のバス、15:/)).toBeInViewport();
        await expect(dawnBus).toHaveCount(0);
        await earlier.click();
        await expect(dawnBus.first()).toBeInViewport();
        await expect(earlier).toBeHidden();
    }
);

test('the chosen day stays when the lines or the direction change', async ({ rider }) => {
    const holiday = rider.find('tab', /^休日/);
    await rider.open();
    await rider.openTimetable(TERMINAL, /^12 /);
    await holiday.click();
    await rider.tap('方面を切り替える');
    await expect(holiday).toHaveAttribute('aria-selected', 'true');

    await rider.tap('系統と方面を選ぶ');
    await rider.tap('選択を解除');
    await expect(rider.find('button', '時刻表を見る')).toBeDisabled();
    await rider.find('searchbox').fill('しやくしょ');
    await rider.tick(/^24 .*市役所前に停車/);
    await rider.tap('時刻表を見る');
    await expect(holiday).toHaveAttribute('aria-selected', 'true');
});

test(
    'late on Friday an ended line names another, and offline says that it cannot',
    MOVES_CLOCK,
    async ({ rider, setClock, context }) => {
        await setClock('2026-06-05T23:50:00+09:00');
        await rider.open();
        await rider.openTimetable(TERMINAL, /^12 県立病院/);
        await expect(rider.text('この系統の本日の運行は終了しました')).toBeVisible();
        await expect(rider.text(/県立病院へは 深夜 の \d+:\d+発があります/)).toBeVisible();
        await rider.tab(/^土曜/);
        await expect(rider.text(/この日の始発便は \d+:\d+発/)).toBeVisible();

        await context.route('**/timetable/others*', route => route.abort());
        await rider.openTimetable(TERMINAL, /^15 /);
        await expect(rider.text('ほかの系統の運行は確認できません')).toBeVisible();
    }
);

test('the keyboard reaches the rows of a long list that are not drawn yet', async ({ rider, page }) => {
    await page.setViewportSize({ width: 390, height: 600 });
    await rider.open();
    await rider.openLines(TERMINAL);
    const drawnCount = await rider.find('checkbox').count();
    const reached = new Set();
    await rider.find('checkbox').first().focus();
    for (let step = 0; step < drawnCount + 2; step++) {
        await page.keyboard.press('Tab', { delay: 200 });
        reached.add(await page.locator('[role=checkbox]:focus').getAttribute('aria-label'));
    }
    expect(reached.size).toBe(drawnCount + 2);
});
