/** Searching by name and on the map, in the demo town. */
export async function searchScreens(rider, look) {
    const type = text => rider.find('searchbox').fill(text);
    await rider.open();
    await rider.openStopSearch();
    await look('search-start', '地図から選ぶ');
    await type('shiyakusho');
    await look('search-romaji', rider.find('button', /^市役所/));
    await type('すいそくかん');
    await look('search-similar', 'もしかして');
    await type('県立みなと病院');
    await look('search-landmark', '県立みなと病院の近くのバス停');
    await rider.back();
    await rider.tap('地図でバス停を探す');
    await look('stops-map', 'ここから');
    for (let step = 0; step < 5; step++) {
        await rider.tap('縮小');
    }
    await look('stops-map-far', '地図を拡大すると');

    await rider.open({ rider: 'premium' });
    await rider.tab('ルート検索');
    await rider.tap(/^目的地/);
    await type('みなと');
    await look('search-mixed', 'バス停をもっと見る');
}
