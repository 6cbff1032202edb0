const CALLS = '**/api/**';

export async function failedCalls(rider, look, { stop, trip }) {
    const { page } = rider;
    const answerWith = (status, code) => page.route(CALLS, call => call.fulfill({ status, json: { error: { code } } }));
    await page.clock.install();
    await page.route(CALLS, () => {});
    await rider.open();
    await look('loading', rider.find('progressbar'));
    await answerWith(503, 'not_ready');
    await rider.open();
    await look('not-ready', 'バスのデータを準備しています');
    await answerWith(500, 'internal');
    await rider.tap('再試行');
    await look('error', '情報を取得できませんでした');

    await page.unroute(CALLS);
    await rider.openStop(stop);
    await rider.text('更新').waitFor();
    await rider.planRoute(...trip);
    await rider.journeys.first().waitFor();
    await answerWith(500, 'internal');
    await rider.tap('帰りを検索');
    await look('route-error', '情報を取得できませんでした');
    await rider.skipAhead(31_000);
    await rider.tab('接近情報');
    await look('refresh-error', '情報を取得できませんでした');
}

export async function offline(rider, look, { stop, lines }) {
    const disconnect = () => rider.page.route(CALLS, call => call.abort());
    await disconnect();
    await rider.open();
    await look('offline-uncached', '通信できません');

    await rider.page.unroute(CALLS);
    await rider.tap('再試行');
    await rider
        .find('button', /徒歩\d+分/)
        .first()
        .click();
    await rider.text('更新').waitFor();
    await rider.settled();
    await rider.clip(stop, lines[0]);
    await rider.text('追加しました').waitFor();
    await disconnect();
    await rider.open();
    await rider.tab('接近情報');
    await look('offline-nearby', '時点の情報');
    await rider.tap(/徒歩\d+分/);
    await look('offline-stop', rider.find('button', '時刻表を見る'));
    await rider.tab('My時刻表');
    await look('offline-clips');
    await rider.tap(new RegExp(`^${stop}、`));
    await look('offline-timetable', 'のダイヤ');
    await rider.tap(/^オフライン/);
    await look('offline-explained', 'オフラインです');
}
