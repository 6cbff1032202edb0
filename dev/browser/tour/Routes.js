export async function routeScreens(rider, look, { trip, doorToDoor }) {
    await rider.planRoute(...trip);
    await look('route-results');
    await rider.journeys.first().click();
    await look('route-detail');
    await rider.tap(/のメニュー$/);
    await look('stop-menu');
    await rider.tap('閉じる');
    await rider.tab('ルート検索');
    await look('route-search');
    await rider.tap(/^日時を選ぶ/);
    await look('date-picker');
    await rider.tap('キャンセル');
    await rider.tap(/^出発地/);
    await look('place-search');
    await rider.tab('施設');
    await rider.find('searchbox').fill('病院');
    await look('place-results', rider.find('button', /・病院$/));
    await rider.planRoute(...doorToDoor);
    await rider.journeys.first().click();
    await look('door-to-door');
    await rider.tap('地図');
    await look('route-map');
}
