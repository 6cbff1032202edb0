async function approach(rider, look, { stop }) {
    await rider
        .find('button', /徒歩\d+分/)
        .first()
        .waitFor();
    await look('approach');
    await rider.tap('バス停名・よみがなで検索');
    await rider.find('searchbox').fill(stop.slice(0, 1));
    await rider
        .find('button', new RegExp(`^${stop.slice(0, 1)}`))
        .first()
        .waitFor();
    await look('stop-search');
    await rider.search(stop);
    await rider.find('button', /通知する$/).waitFor();
    await look('stop-approach');
    await rider.tap(/通知する$/);
    await look('reminder');
    await rider.tap('閉じる');
    await rider.tap('のりばの地図');
    await look('stop-map');
}

async function timetables(rider, look, { stop, lines, neighbour }) {
    await rider.tab('My時刻表');
    await look('clips-empty');
    await rider.openTimetable(stop, lines[0]);
    await look('timetable');
    await rider.tap('この系統のバス停');
    await look('line-stops');
    await rider.tab('地図');
    await look('line-map');
    await rider.back();
    await rider.tap('系統と方面を選ぶ');
    for (const line of lines.slice(1)) {
        await rider.tick(line);
    }
    await look('line-picker');
    await rider.tap('時刻表を見る');
    await look('timetable-lines');
    await rider.tab('時刻表');
    await look('timetable-home');
    await rider.openRides(stop, neighbour);
    await look('stop-to-stop');
}

async function routes(rider, look, { trip, doorToDoor }) {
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

async function other(rider, look, { coach }) {
    await rider.tab('その他');
    await look('other');
    if (coach) {
        await rider.tap(/^高速バス/);
        await rider.pickEnd('出発地', coach[0]);
        await rider.tap(/^目的地/);
        await look('highway-areas');
        await rider.search(coach[1]);
        await look('highway-search');
        await rider.tap('検索');
        await look('highway-results');
        await rider.journeys.first().click();
        await look('highway-detail');
    }
    const pages = {
        operators: [/^対応バス会社/],
        reminders: [/^設定中の通知/],
        'home-work': [/^自宅/],
        about: [/^このアプリ/],
        credits: [/^このアプリ/, /^データ/],
        libraries: [/^このアプリ/, /^オープン/]
    };
    for (const [name, taps] of Object.entries(pages)) {
        await rider.tab('その他');
        for (const label of taps) {
            await rider.tap(label);
        }
        await look(name);
    }
    await rider.tab('その他');
    await rider.tap(/^対応バス会社/);
    await rider.tap(/出典/);
    await look('operator');
}

export async function premiumScreens(rider, look, sights) {
    await rider.open({ rider: 'premium' });
    for (const tab of [approach, timetables, routes, other]) {
        await tab(rider, look, sights);
    }
}

export async function freeScreens(rider, look, { stop, lines, neighbour }) {
    await rider.open({ rider: 'free', purchase: 'failed' });
    for (const line of lines.slice(0, 3)) {
        await rider.clip(stop, line);
    }
    await rider.text('追加しました').waitFor({ state: 'hidden' });
    await look('timetable-free');
    await rider.tab('My時刻表');
    await look('clips');
    await rider.tap('編集');
    await look('clips-edit');
    await rider.tap(/の名前を変更$/);
    await look('rename');
    await rider.tap('キャンセル');
    await rider.tap(/を削除$/);
    await look('delete');
    await rider.tap('キャンセル');
    await rider.tap(/並べ替える/);
    await look('lock');
    await rider.tap('プレミアムを見る');
    await look('premium');
    await rider.tap('無料体験を始める');
    await look('purchase-failed', '購入を完了できませんでした');
    await rider.clip(neighbour, /./);
    await look('clip-limit', 'My時刻表は3件までです');
}
