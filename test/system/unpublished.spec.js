import { stopNamed } from '../../dev/demo/Stops.js';
import { TERMINAL } from './DevRun.js';
import { expect, MOVES_CLOCK, test } from './Fixtures.js';

const RURAL_STOP = stopNamed('不動滝');
const PARTLY_UNPUBLISHED = '一部の系統は、この日の時刻表がまだ公開されていません';

/** The demo town's feeds all end together, so answers are changed to say that some line's timetable has ended. */
const endSomeLine = page =>
    page.route('**/api/**', async route => {
        const response = await route.fetch();
        const body = (await response.text()).replaceAll('"published":true', '"published":false');
        await route.fulfill({ response, body });
    });

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a list of rides, a timetable and its card say when a line has no timetable', async ({ rider, page }) => {
    await endSomeLine(page);
    await rider.open();
    await rider.openRides(TERMINAL, '市役所前');
    await expect(rider.journeys.first()).toBeVisible();
    await expect(rider.text(PARTLY_UNPUBLISHED)).toBeVisible();
    await rider.clip(TERMINAL, /^12 /);
    await expect(rider.text(PARTLY_UNPUBLISHED)).toBeVisible();
    await rider.tab('My時刻表');
    await expect(rider.find('button', / 行、/)).toContainText(PARTLY_UNPUBLISHED);
});

test('a nearby card tells of a long gap only if every line has a timetable', async ({ rider, page }) => {
    const { name, lat, lon } = RURAL_STOP;
    const card = rider.find('button', new RegExp(`^${name}、`));
    await rider.open({ location: `${lat},${lon}` });
    await expect(card).toContainText('このあとは');
    await endSomeLine(page);
    await page.reload();
    await expect(card).not.toContainText('このあとは');
});

test(
    "on the feeds' last night a board speaks only for the published timetable",
    MOVES_CLOCK,
    async ({ rider, setClock }) => {
        await setClock('2028-01-01T03:59:00+09:00');
        await rider.open();
        await rider.openStop(RURAL_STOP.name);
        await expect(rider.text('公開済みの時刻表には、この先のバスがありません')).toBeVisible();

        await setClock('2028-01-05T08:00:00+09:00');
        await rider.tap('降りるバス停で絞り込む');
        await expect(rider.text('見つかりませんでした')).toBeVisible();
        await expect(rider.text('公開済みの時刻表には、この先のバスがありません')).toBeVisible();
    }
);
