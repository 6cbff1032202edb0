export async function approachScreens(rider, look, { stop }) {
    await rider
        .find('button', /徒歩\d+分/)
        .first()
        .waitFor();
    await look('approach');
    await rider.openStopSearch();
    await rider.find('searchbox').fill(stop.slice(0, 1));
    await rider
        .find('button', new RegExp(`^${stop.slice(0, 1)}`))
        .first()
        .waitFor();
    await look('stop-search');
    await rider.search(stop);
    await rider.find('button', 'このバスに乗る').waitFor();
    await look('stop-approach');
    await rider.find('button', / 行、/).last().click();
    await look('bus-sheet');
    await rider.tap('閉じる');
    await rider.tap('のりばの地図');
    await look('stop-map');
}
