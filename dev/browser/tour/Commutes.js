/** From a stop's board to a clipped pair of stops and its timetable. */
export async function commuteScreens(rider, look, { stop, neighbour }) {
    await rider.open({ rider: 'premium' });
    await rider.openStop(stop);
    await rider.tap('降りるバス停で絞り込む');
    await look('destinations', rider.find('button', /約\d+分/));
    await rider.find('searchbox').fill('どこにもない');
    await look('destinations-none', '見つかりませんでした');
    await rider.search(neighbour);
    await look('stop-narrowed', 'へ行く このあとのバス');
    await rider.tap(/着、\d+停留所/);
    await look('ride-sheet');
    await rider.tap('閉じる');
    await rider.tap('この区間をMy時刻表に追加');
    await rider.tab('My時刻表');
    await rider.text('追加しました').waitFor({ state: 'hidden' });
    await look('clips-pair', rider.find('button', /発 → /));
    await rider.tap(/発 → /);
    await rider.tab('終日');
    await look('rides-all-day', '発車済み');
}
