import { MORNING, TERMINAL } from './DevRun.js';
import { expect, MOVES_CLOCK, test } from './Fixtures.js';

const DESTINATION = '市役所前';
const API = '**/api/**';
const HOUR_MS = 3_600_000;

async function narrowBoard(rider) {
    await rider.tap(new RegExp(`^${TERMINAL}、`));
    await rider.tap('降りるバス停で絞り込む');
    await rider.search(DESTINATION, 'しやくしょ');
    await rider.text(`${DESTINATION}へ行く このあとのバス`).waitFor();
}

async function clipCommute(rider, choices) {
    await rider.open(choices);
    await narrowBoard(rider);
    await rider.tap('この区間をMy時刻表に追加');
    await rider.tab('My時刻表');
}

const cardFor = (rider, from, to) => rider.find('button', new RegExp(`${from} → ${to}.*発 → .*着`));

test('a board narrows to a destination, whose card then shows at launch and turns round', async ({ rider }) => {
    await clipCommute(rider);
    await rider.page.reload();
    await expect(cardFor(rider, TERMINAL, DESTINATION)).toHaveAccessibleName(
        /8:48発 → .*、2番のりば、1個前(.*のりば){2}/
    );
    await rider.tap(/^帰り/);
    await cardFor(rider, DESTINATION, TERMINAL).click();
    await expect(rider.journeys).toHaveCount(5);
});

test('the main card opens its own bus, and a premium rider goes on to its stops with times', async ({ rider }) => {
    await rider.open({ rider: 'premium' });
    await narrowBoard(rider);
    await rider.tap(/^12 県立病院 行.*のりば、2番、8:48発、.*着、.*円/);
    await expect(rider.find('heading', '6月2日(火) 8:48発')).toBeVisible();
    await rider.tap('このバスの停車バス停と時刻');
    await expect(rider.find('button', /文化会館.*8:56|8:56.*文化会館/)).toBeVisible();
});

for (const [plan, shown] of [
    ['free', /保存された予定はここまでです/],
    ['premium', /\d+:\d+発 → .*、予定/]
]) {
    test(`offline on the next day, a ${plan} rider's card shows what it has`, async ({ rider, page }) => {
        await page.clock.install({ time: MORNING });
        await clipCommute(rider, { rider: plan, clock: 'device' });
        await cardFor(rider, TERMINAL, DESTINATION).waitFor();
        await page.route(API, route => route.abort());
        await rider.skipAhead(26 * HOUR_MS);
        await page.reload();
        await expect(rider.find('button', new RegExp(`^${TERMINAL} → `))).toHaveAccessibleName(shown);
    });
}

test('a stop that is reopened hours later waits for a new answer, and never says that there are no buses', async ({
    rider,
    page
}) => {
    await page.clock.install({ time: MORNING });
    await rider.open({ clock: 'device' });
    await rider.tap(new RegExp(`^${TERMINAL}、`));
    await rider.text('このあとのバス').waitFor();
    await page.route(API, () => {});
    await rider.skipAhead(5 * HOUR_MS);
    await expect(rider.find('progressbar')).toBeVisible();
    await expect(rider.text('バスがありません')).toBeHidden();
});

test('offline, a board that has run out leads to the saved timetables of its stop', async ({ rider, page }) => {
    await page.clock.install({ time: MORNING });
    await rider.open({ clock: 'device' });
    await rider.openTimetable(TERMINAL, /^12 /);
    await page.route(API, route => route.abort());
    await rider.skipAhead(5 * HOUR_MS);
    await rider.openStop(TERMINAL);
    await rider.tap(/^12 県立病院/);
    await expect(rider.text('のダイヤ')).toBeVisible();
});

test(
    'at 23:50, 7:00 means the coming morning, and the pair can be opened again offline',
    MOVES_CLOCK,
    async ({ rider, page, setClock }) => {
        await setClock('2026-06-02T23:50:00+09:00');
        await rider.open();
        await rider.openRides(TERMINAL, DESTINATION);
        await rider.pickDate(/^日時を選ぶ/, { time: '07:00' });
        await expect(rider.text('6月3日(水) 7:00')).toBeVisible();
        await expect(rider.journeys.first()).toHaveAccessibleName(/^7:\d\d発/);

        await page.route(API, route => route.abort());
        await rider.page.reload();
        await rider.tap(/^区間時刻表/);
        await rider.tap(`${TERMINAL} → ${DESTINATION}`);
        await expect(rider.journeys.first()).toBeVisible();
    }
);
