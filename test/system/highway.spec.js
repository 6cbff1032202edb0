import { expect, test } from './Fixtures.js';

const coaches = rider => rider.find('button', /^\S+発 .+、\S+着 /);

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
    await expect(coaches(rider).first()).toHaveText(/^2:40発/);
    await rider.tapRow(/^翌2:40発.*しおかぜ高速バス.*4,100円/);
    await expect(rider.find('link', /^関連サイト/)).toBeVisible();
});

test("today's coaches that have left say so, and come after the rest", async ({ rider }) => {
    await rider.open();
    await rider.openCoachSearch('みなと', ['羽田空港', { typed: '羽田' }]);
    await rider.tap('検索');
    await coaches(rider).first().waitFor();
    await rider.scrollTo(coaches(rider).nth(4));
    await expect(coaches(rider)).toHaveText([
        /^9:00発[^済]*$/,
        /^13:00発/,
        /^翌2:40発/,
        /^2:40発.*発車済み/,
        /^5:00発.*発車済み/
    ]);
});

test('a coach is timed, shared and reminded of at the stop that the rider picks', async ({ rider, page }) => {
    await page.addInitScript(() => (navigator.share = async ({ text }) => (window.shared = text)));
    await rider.open();
    await rider.openCoachSearch('みなと', ['羽田空港', { typed: '羽田' }]);
    await rider.tap('検索');
    await rider.tap('乗車地を選ぶ');
    const stop = await rider.find('radio').last().getAttribute('aria-label');
    await rider.find('radio', stop).click();
    await rider.tap(new RegExp(`^13:\\d\\d発 ${stop}、`));
    await rider.tap('共有');
    expect(await page.evaluate(() => window.shared)).toMatch(new RegExp(`13:(?!00)\\d\\d発 ${stop}`));
    await rider.tap(/通知/);
    await rider.tap('10分前');
    await expect(rider.find('button', /10分前に通知/)).toBeVisible();
});
