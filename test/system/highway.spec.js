import { expect, test } from './Fixtures.js';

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
