export const common = {
    appName: 'そろバス',
    aside: '（%{text}）',
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    done: '決定',
    save: '保存',
    delete: '削除',
    retry: '再試行',
    loading: '読み込み中',
    openSettings: '設定を開く',
    cannotOpen: '開けませんでした',
    saveFailed: '保存できませんでした。端末の空き容量を確認してください。',
    clearHistory: '履歴を消去',
    crashTitle: '画面を表示できませんでした',
    crashText: 'My時刻表や設定は消えていません。もう一度お試しください。',
    restart: '最初の画面に戻る'
};

export const tabs = {
    approach: '接近情報',
    clips: 'My時刻表',
    route: 'ルート検索',
    timetable: '時刻表',
    other: 'その他'
};

export const time = {
    weekdays: '日月火水木金土',
    dayFormat: 'M月D日',
    dateFormat: 'YYYY年M月D日',
    hours: '%{hours}時間',
    minutes: '%{minutes}分',
    minuteUnit: '分',
    nextDay: '翌',
    dayBefore: '前日',
    tomorrow: '明日',
    thisMorning: '今朝',
    now: '現在時刻',
    backToNow: '現在時刻に戻す',
    pick: '日時を選ぶ',
    pickDate: '日付を選ぶ'
};

export const fare = { yen: '%{yen}円', unknown: '運賃不明' };

export const bus = {
    boundFor: '%{headsign} 行',
    toward: '%{name} 方面',
    via: '%{via} 経由',
    departs: '%{time}発',
    arrives: '%{time}着',
    departsMark: '発',
    arrivesMark: '着',
    stopsAway: '%{stops}個前',
    here: '停車中',
    in: 'あと',
    inTime: 'あと%{time}',
    arriving: 'まもなく到着',
    arrivingNarrow: 'まもなく\n到着',
    late: '約%{minutes}分遅れ',
    early: '約%{minutes}分早め',
    forecast: '%{time}発の見込み',
    onTime: '遅れなし',
    scheduled: '予定',
    scheduledAt: '予定%{time}',
    waiting: '出発前',
    cancelled: '運休',
    skipped: '停車しません',
    passed: '発車済み',
    mayBeLate: '遅れている可能性があります',
    needsBooking: '要予約',
    stopCount: '%{stops}停留所'
};

export const offline = {
    label: 'オフライン',
    since: 'オフライン・%{time} 時点の情報',
    title: 'オフラインです',
    text: '7日以内に開いた時刻表とMy時刻表は、そのまま使えます。接近情報は表示されません。通信が戻ると自動で更新します。'
};

export const error = {
    offline: '通信できません。電波の届く場所でもう一度お試しください。',
    timeout: '通信に時間がかかっています。もう一度お試しください。',
    not_ready: 'バスのデータを準備しています。しばらくしてからお試しください。',
    not_found: '見つかりませんでした。ダイヤ改正で変わった可能性があります。検索し直してください。',
    rate_limited: 'アクセスが集中しています。1分ほど待ってからお試しください。',
    premium_required: 'プレミアムの登録を確認できませんでした',
    unauthenticated: '利用者を確認できませんでした。アプリを開き直してください。',
    bad_request: 'この条件では検索できません。入力内容を確認してください。',
    other: '情報を取得できませんでした。もう一度お試しください。'
};

export const search = {
    stopTitle: 'バス停を検索',
    stopHint: 'バス停名・よみがなで検索',
    clear: '入力を消去',
    recentStops: '最近使ったバス停',
    startTitle: 'バス停の名前を入力',
    startText: '1文字から、ひらがなでも検索できます。',
    noStops: 'バス停が見つかりません',
    unsupported: 'このバス会社にはまだ対応していません',
    unsupportedText: '名前が正しい場合、このバス会社にはまだ対応していません。',
    seeOperators: '対応バス会社を見る',
    hasRealtime: '接近情報あり'
};

export const place = {
    currentLocation: '現在地',
    home: '自宅',
    work: '勤務先・学校',
    setHome: '自宅を設定',
    setWork: '勤務先を設定',
    unset: '未設定',
    isUnset: '%{name}が設定されていません',
    kinds: { stop: 'バス停', station: '駅', facility: '施設', address: '住所' },
    hints: { station: '駅名・よみがなで検索', facility: '病院・学校・公園などの名前', address: '市区町村・町名・丁目' },
    startTitle: '%{kind}を入力',
    startText: '名前の一部でも検索できます。',
    none: '見つかりませんでした',
    noneText: '名前の一部だけにするか、別の種類で検索してみてください。',
    approximate: '番地は検索できないため、この町・丁目の中心を使います',
    categories: {
        station: '駅',
        airport: '空港',
        townHall: '役所',
        hospital: '病院',
        university: '大学',
        sight: '観光',
        shop: 'お店',
        hotel: '宿泊',
        school: '学校',
        park: '公園',
        hall: '施設',
        address: '住所'
    }
};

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
