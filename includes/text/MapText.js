export const map = {
    title: '地図',
    label: '地図。%{names}。',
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
