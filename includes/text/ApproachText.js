export const approach = {
    lastNearby: '前回表示したバス停',
    updated: '%{time} 更新',
    askTitle: '近くのバス停を表示します',
    askText: '位置情報を許可すると、800m以内のバス停と次のバスがすぐに分かります。',
    allow: '位置情報を許可する',
    denied: '位置情報が許可されていないため、近くのバス停を表示できません。バス停は名前で検索できます。',
    noFixTitle: '現在地を取得できません',
    noFixText: '端末の位置情報がオンになっているか確認してください。バス停は名前でも検索できます。',
    approximateTitle: 'おおよその位置しか分かりません',
    approximateText:
        '近くのバス停を表示するには、端末の設定で「正確な位置情報」をオンにしてください。屋内や地下では、オンでも位置がずれることがあります。',
    searchByName: 'バス停を名前で探す',
    noneTitle: '近くに対応するバス停がありません',
    noneText: '800m以内に見つかりませんでした。名前で検索するか、対応バス会社をご確認ください。',
    pickStop: 'バス停を選ぶと、接近情報がここに表示されます',
    states: {
        noBuses: '公開済みの時刻表には、この先のバスがありません',
        noMoreToday: '本日は、このあと出るバスがありません',
        noneKnownToday: '本日このあとのバスは確認できません。時刻表がまだ公開されていない系統があります',
        suspended: '運休・休止のため、ここから乗れるバスはありません',
        unpublished: 'この日の時刻表はまだ公開されていません',
        setDownOnly: 'このバス停は降車専用です'
    },
    inSmallHours: {
        noMoreToday: '今朝の始発まで、バスはありません',
        noneKnownToday: '今朝までのバスは確認できません。時刻表がまだ公開されていない系統があります'
    },
    setDownText: 'ここから乗れるバスはありません。',
    noneInFilter: '表示中のバスに、該当するものはありません',
    reachable: '歩いて間に合うのは %{time}発',
    afterGap: 'このあとは %{time}',
    otherWayRunOut: 'ほかの方面は、保存された予定がここまでです',
    listsUntil: '%{time}までのバスと、各方面の次のバスを表示しています',
    listsPublished: '%{extent}（時刻表がまだ公開されていない系統を除く）',
    listsDay: '本日の残りのバスをすべて表示しています',
    listsNext: '次の%{rides}本を表示しています',
    pole: 'のりば',
    departure: '発車時刻',
    narrow: '降りるバス停で絞り込む',
    showAll: '絞り込みを解除',
    feedSilent: '接近情報を取得できないため、時刻表の時刻を表示しています',
    noLive: 'この路線の接近情報はありません',
    spokenTrack: '%{names} の順に進み、今は%{reached}まで来ています',
    all: 'すべて',
    following: 'このあとのバス',
    followingTo: '%{name}へ行く\nこのあとのバス',
    seeRides: '区間時刻表を見る',
    seeTimetable: '時刻表を見る',
    seeMap: 'のりばの地図'
};

export const destinations = {
    from: '%{stopName}から乗換なし',
    hint: 'バス停名・よみがな',
    takes: '約%{time}',
    after: '%{name}の次',
    noneTitle: '見つかりませんでした',
    noneText:
        'ここでは、%{name}から乗換なしで行けるバス停だけを選べます。乗り換える行き方は「ここから」で検索できます。'
};

export const busCard = {
    cancelled: '%{time}発 %{sign}は運休',
    skipped: '%{time}発 %{sign}は停車しません',
    moreCalledOff: '（ほか%{others}本）',
    refreshFailed: '更新できませんでした',
    runOut: '保存された予定はここまでです',
    runOutText: 'このあとのバスは、通信できるようになると表示されます。'
};

export const busSheet = { stops: 'このバスの停車バス停と時刻' };
