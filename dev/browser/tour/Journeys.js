/** As fast as the page can go. */
const RIDE_SPEED = 1000;

/** Lets the `ride` option's clock run until a time such as `08:52` on the day of `now`, and waits for it. */
export async function rideUntil({ page }, now, time) {
    const untilMs = Date.parse(`${now.slice(0, 11)}${time}+09:00`);
    await page.evaluate(ms => (window.demoRide.untilMs = ms), untilMs);
    await page.waitForFunction(ms => window.demoRide.ms >= ms, untilMs, { timeout: 0 });
}

/** Opens the app on a demo ride that stands still, and opens the first route with one change of bus. */
export async function openRouteWithTransfer(rider, trip, choices) {
    await rider.open({ ride: RIDE_SPEED, ...choices });
    await rider.page.evaluate(() => (window.demoRide.untilMs = 0));
    await rider.planRoute(...trip);
    await rider.journeys.filter({ hasText: '乗換1回' }).first().click();
}

/** A journey from the pole to the last stop, with a jam that breaks its transfer. */
async function rideThrough(rider, look, { now, trip }) {
    await openRouteWithTransfer(rider, trip, { jam: 9 });
    await rider.tap('ルートを保存');
    await rider.tap('このルートで行く');
    await look('journey-wait', 'から乗ります');
    await rideUntil(rider, now, '08:50');
    await rider.text('追加しました').waitFor({ state: 'hidden' });
    await look('journey-ride', '現在地をもとに');
    await rider.tab('My時刻表');
    await look('journey-bar', rider.find('button', /^乗車中、/));
    await rider.tap(/^6月2日/);
    await look('saved-route', '時刻表と照合しました');
    await rider.tap(/^乗車中、/);
    await rideUntil(rider, now, '08:59');
    await look('journey-trouble', 'ここからの行き方');
    await rider.tap('このルートに変更');
    await rideUntil(rider, now, '09:02');
    await look('journey-alight', '次で降ります');
    await rideUntil(rider, now, '09:03:30');
    await look('journey-walk', 'へ歩きます');
    await rideUntil(rider, now, '09:37');
    await look('journey-arrive', '到着です');
    await rider.tap('案内を終了');
}

/** The ways into a journey, and what it shows with no position and no notifications. */
async function startWithoutPosition(rider, look, { now, stop, doorToDoor }) {
    await rider.open({ rider: 'premium', location: 'approximate', notifications: 'denied' });
    await rider.planRoute(...doorToDoor);
    await rider.journeys.last().click();
    await rider.tap('このルートで行く');
    await look('journey-leave', '分で出発');
    await look('journey-settings', '正確な位置情報');

    await rider.openStop(stop);
    await rider.tap('もう乗っている');
    await look('just-left', '新しい順');
    await rider.tapRow(/^山1 /);
    await look('where-off', rider.find('heading', '降りるバス停'));
    await rider.tapRow(/温泉/);
    await look('journey-replace', '案内を切り替えますか');
    await rider.tap('切り替える');
    await look('journey-estimate', '時刻表をもとに');
    await rider.setClock(`${now.slice(0, 11)}09:40:00+09:00`);
    await rider.open({ location: 'denied' });
    await rider.tap(/^乗車中、/);
    await look('journey-due', '到着予定の時刻です');
    await rider.tap('終了');
    await look('journey-end', '案内を終了しますか');
}

const puttingClockBack = tour => async (rider, look, sights) => {
    try {
        await tour(rider, look, sights);
    } finally {
        await rider.page.goto('about:blank');
        await rider.setClock(sights.now);
    }
};

export const journeyStages = puttingClockBack(rideThrough);
export const journeyStarts = puttingClockBack(startWithoutPosition);
