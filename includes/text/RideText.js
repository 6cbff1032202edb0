export const between = {
    from: '乗るバス停',
    to: '降りるバス停',
    sameStop: '乗るバス停と降りるバス停が同じです',
    startTitle: 'バス停を2つ選んでください',
    startText: '乗り換えなしで行けるバスの時刻と運賃を表示します。',
    allDay: '終日',
    recent: '最近見た区間',
    showAll: '終日の%{rides}本を見る',
    overtaken: '後の便が先着',
    reasons: {
        noDirect: '直通のバスはありません',
        unpublished: 'この日の時刻表はまだ公開されていません',
        ended: '直通バスは、最終便の時刻を過ぎました',
        calledOff: '本日の残りの直通バスは、運休または停車しません',
        noService: '直通バスは、本日は運行していません',
        noServiceThatDay: '直通バスは、この日は運行していません',
        noLater: 'この時刻より後のバスはありません',
        noEarlier: 'この時刻までに着くバスはありません'
    },
    mayConnect: '乗り換えや徒歩を含めると、行ける場合があります。',
    searchRoute: 'ルート検索で探す'
};
