import { route as routeText } from '../../../includes/text/RouteText.js';

const OUT_AT_SEA = '33.5,137.5';

export async function withoutStops(rider, look, { stop }) {
    await rider.page.context().grantPermissions([]);
    await rider.open({ location: 'device' });
    await look('location-denied', '位置情報が許可されていない');
    await rider.open({ location: 'undetermined' });
    await look('location-ask', '位置情報を許可する');
    await rider.open({ location: 'noFix' });
    await look('location-no-fix', '現在地を取得できません');
    await rider.open({ location: OUT_AT_SEA, rider: 'premium' });
    await look('none-nearby', '近くに対応するバス停がありません');
    await rider.tab('ルート検索');
    await rider.tap(/^出発地/);
    await rider.tap('現在地');
    await rider.pickEnd('目的地', stop);
    await rider.tap('検索');
    await look('no-stop-near-origin', '出発地から1km以内');
    await rider.back();
    await rider.tap('入れ替え');
    await rider.tap('検索');
    await look('no-stop-near-destination', '目的地から1km以内');
}

export async function emptySearches(rider, look, { stop, trip }) {
    await rider.page.clock.install();
    await rider.open();
    await rider.openStopSearch();
    await rider.find('searchbox').fill('存在しない');
    await look('no-stop-found', '見つかりませんでした');
    await rider.openLines(stop);
    await rider.find('searchbox').fill('存在しない');
    await look('no-line-found', '該当する系統がありません');
    await rider.planRoute(stop, stop);
    await look('same-ends', '出発地と目的地が同じです');
    for (const reason of ['not_connected', 'no_service']) {
        const json = { routes: [], lines: [], earlierTime: null, laterTime: null, reason };
        await rider.page.route('**/api/route', call => call.fulfill({ json }));
        await rider.skipAhead(31_000);
        await rider.planRoute(...trip);
        await look(reason.replace('_', '-'), routeText.reasons[reason]);
    }
}

export async function afterTheLastBus(rider, look, { now, stop, lines, trip, coach }) {
    try {
        await rider.setClock(now.replace(/T[\d:]+/, 'T23:58:00'));
        await rider.open();
        await rider.clip(stop, lines[0]);
        await look('timetable-ended', '本日の運行は終了しました');
        await rider.tab('My時刻表');
        await look('clip-ended', '明日の始発');
        await rider.openStop(trip[1]);
        await look('stop-ended', 'このあと出るバスがありません');
        await rider.planRoute(...trip);
        await look('route-tomorrow', rider.journeys);
        await rider.openRides(...trip);
        await look('no-rides', 'ルート検索で探す');

        await rider.setClock(now.replace(/^\d+/, year => Number(year) + 5));
        await rider.open();
        await look('nearby-unpublished', 'まだ公開されていません');
        await rider.openStop(stop);
        await look('stop-unpublished', 'まだ公開されていません');
        await rider.tab('My時刻表');
        await look('clip-unpublished', 'まだ公開されていません');
        await rider.tap(/まだ公開されていません/);
        await look('timetable-unpublished', 'のダイヤ');
        await rider.planRoute(...trip);
        await look('route-unpublished', 'まだ公開されていません');
        if (coach) {
            await rider.openCoachSearch(...coach);
            await rider.tap('検索');
            await look('highway-unpublished', 'まだ公開されていません');
        }
    } finally {
        await rider.setClock(now);
    }
}

export async function lapsedPremium(rider, look, { stop, lines }) {
    await rider.open({ rider: 'premium' });
    await rider.clip(stop, lines[0], lines[1]);
    await rider.tab('My時刻表');
    await rider.tap('編集');
    await rider.tap(/を並べ替え$/);
    await look('clip-move', '上へ移動');
    await rider.loseClippedLine(0);
    await rider.open({ rider: 'lapsed' });
    await rider.tab('その他');
    await rider.tap(/^プレミアム/);
    await look('premium-lapsed', rider.find('radio'));
    await rider.tab('My時刻表');
    await look('clip-partly-gone', '一部の系統・方面がなくなりました');
    await rider.tap(new RegExp(`^${stop}、`));
    await look('timetable-partly-gone', 'のダイヤ');
    await rider.loseClippedLine(1);
    await rider.open();
    await rider.tab('My時刻表');
    await look('clip-gone', 'この系統・方面はなくなりました');
}
