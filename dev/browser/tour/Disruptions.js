/** What the demo town's live feed has to show, and then an answer that the app cannot draw. */
export async function disruptions(rider, look) {
    await rider.page.clock.install();
    await rider.open({ notifications: 'denied' });
    await rider.openStop('みなと駅前');
    await rider.tab('3番のりば');
    await look('cancelled', rider.find('button', /発.*運休/));
    await rider.tap(/^お知らせ/);
    await look('alerts', '車両点検のため');
    await rider.tap('閉じる');
    await rider.tab('1番のりば');
    await rider.scrollTo(rider.text('分遅れ'));
    await look('late', '分遅れ');
    await rider.tapRow(/ 行、あと\d\d分/);
    await rider.tap(/^\d+分前$/);
    await look('notifications-denied', '通知が許可されていません');

    await rider.open();
    await rider.openStop('みなと駅前');
    await rider.tapRow(/ 行、あと\d\d分/);
    await rider.tap(/^\d+分前$/);
    await rider.tab('その他');
    await rider.tap('設定中の通知');
    await look('reminder-set', rider.find('button', /通知を取り消す$/));
    await rider.openStop('棚田の里');
    await look('needs-booking', '要予約');

    await rider.page.route('**/stops/nearby*', async route =>
        route.fulfill({ json: { ...(await (await route.fetch()).json()), lines: [] } })
    );
    await rider.skipAhead(31_000);
    await rider.tab('接近情報');
    await look('recovery', '画面を表示できませんでした');
}

/** What becomes of live data as time passes. */
export async function agingData(rider, look, { now, trip }) {
    const { page } = rider;
    await page.clock.install({ time: now });
    await rider.open({ clock: 'device' });
    await rider.planRoute(...trip);
    await rider.journeys.nth(1).click();
    await rider.find('button', '地図').waitFor();
    await page.route('**/api/route', async route =>
        route.fulfill({ json: { ...(await (await route.fetch()).json()), routes: [], reason: 'no_service' } })
    );
    await rider.skipAhead(31_000);
    await look('route-changed', '運行状況が変わりました');

    await rider.openStop('みなと駅前');
    await rider.tab('1番のりば');
    await page.route('**/approach?*', route => route.fulfill({ status: 500 }));
    await rider.skipAhead(125_000);
    await look('stale', rider.find('button', '再試行'));
}
