export async function otherScreens(rider, look, { coach }) {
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
        await rider.tap(/^\S+発 .+、\S+着 /);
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
