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

export const offline = {
    label: 'オフライン',
    since: 'オフライン・%{time} 時点の情報',
    saved: '端末に保存されている時刻表',
    noneSaved: 'このバス停の時刻表は保存されていません。一度開いた時刻表は、7日間オフラインでも見られます。',
    title: 'オフラインです',
    text: '7日以内に開いた時刻表とMy時刻表は、そのまま使えます。接近情報は表示されません。通信が戻ると自動で更新します。'
};

export const error = {
    offline: '通信できません。電波の届く場所でもう一度お試しください。',
    timeout: '通信に時間がかかっています。もう一度お試しください。',
    not_ready: 'バスのデータを準備しています。しばらくしてからお試しください。',
    not_found: '見つかりませんでした。ダイヤ改正で変わった可能性があります。検索し直してください。',
    rate_limited: 'アクセスが集中しています。1分ほど待ってからお試しください。',
    unavailable: 'いまはプレミアムの登録を確認できません。しばらくしてからお試しください。',
    premium_required: 'プレミアムの登録を確認できませんでした',
    unauthenticated: '利用者を確認できませんでした。アプリを開き直してください。',
    bad_request: 'この条件では検索できません。入力内容を確認してください。',
    other: '情報を取得できませんでした。もう一度お試しください。'
};
