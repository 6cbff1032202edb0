export const between = {
    from: '乗るバス停',
    to: '降りるバス停',
    sameStop: '乗るバス停と降りるバス停が同じです',
    startTitle: 'バス停を2つ選んでください',
    startText: '乗り換えなしで行けるバスの時刻と運賃を表示します。',
    allDay: '終日',
    noDirect: '直通のバスはありません',
    noDirectText: '乗り換えや徒歩を含めると、行ける場合があります。',
    noMore: 'この時刻より後のバスはありません',
    noEarlier: 'この時刻までに着くバスはありません',
    searchRoute: 'ルート検索で探す'
};
