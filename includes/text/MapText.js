export const map = {
    title: '地図',
    label: '地図。%{names}。',
    stopsTitle: '地図でバス停を探す',
    toRider: '現在地に戻る',
    chooseStop: 'このバス停を選ぶ',
    notices: {
        zoomIn: '地図を拡大すると、バス停を表示します',
        loading: 'バス停を探しています',
        none: 'この範囲に対応するバス停がありません',
        middleOnly: '中心に近いバス停だけを表示しています',
        savedOnly: '保存済みのバス停だけを表示しています'
    },
    heading: '次のバス停は%{point}の方向',
    compass: ['北', '北東', '東', '南東', '南', '南西', '西', '北西'],
    list: '一覧',
    lineStops: '停車するバス停',
    course: '%{origin} → %{headsign}',
    chooseCourse: '経路を選ぶ',
    ride: '乗車%{time}',
    thisStop: '選んだバス停',
    busHere: '走行中 %{destination}',
    straightWalks: '点線の徒歩は直線距離による目安です',
    streetCredit: '徒歩ルート © OpenStreetMap contributors'
};
