export const other = {
    homeWork: '自宅・勤務先の設定',
    homeWorkText: 'ルート検索の出発地や目的地に、1タップで選べます。この端末にだけ保存します。',
    unsetPlace: '%{name}の設定を削除',
    theme: 'テーマ',
    themes: { system: '自動', light: 'ライト', dark: 'ダーク' },
    clearCache: 'キャッシュを削除',
    clearCacheText: 'オフライン用に保存した時刻表を削除します。My時刻表と自宅・勤務先は消えません。',
    cacheCleared: 'キャッシュを削除しました'
};

export const operators = {
    title: '対応バス会社',
    hint: 'バス会社名・都道府県で検索',
    noneText: '対応するバス会社は、順次追加していきます。',
    credit: '%{publisher}「%{dataset}」（%{licence}）を加工して作成',
    shortCredit: '出典：%{publisher}（%{licence}）',
    until: '%{date}までの時刻表',
    site: 'バス会社のサイト',
    source: 'データの提供元',
    licence: 'ライセンス：%{licence}'
};

export const lock = {
    title: 'プレミアムの機能です',
    spoken: '%{label}（プレミアム）',
    see: 'プレミアムを見る',
    later: 'あとで',
    clips: {
        title: 'これ以上追加できません',
        label: 'My時刻表を20件まで保存',
        text: '無料で保存できるMy時刻表は3件までです。プレミアムなら20件まで保存できます。'
    },
    reorder: { label: 'My時刻表を並べ替える', text: 'プレミアムなら、My時刻表を好きな順に並べ替えられます。' },
    lines: { label: '最大6系統をまとめて表示', text: 'プレミアムなら、6系統までを1つの時刻表にまとめて表示できます。' },
    hours: {
        label: '始発から最終まで表示',
        text: '無料で見られるのは、今から3時間分です。プレミアムなら、終日の時刻表を好きな日付で見られます。'
    },
    between: {
        label: '終日・曜日別の区間時刻表',
        text: '無料で見られるのは、今日の5本です。プレミアムなら、平日・土曜・休日のすべての便を見られます。'
    },
    places: {
        label: '現在地や駅、住所から検索',
        text: 'プレミアムなら、現在地・駅・施設・住所・自宅・勤務先を、出発地や目的地に選べます。'
    },
    walks: { label: '徒歩ルートを地図に表示', text: 'プレミアムなら、バス停や目的地までの道順を地図で確認できます。' },
    lineStops: {
        label: '系統のバス停の一覧と地図',
        text: 'プレミアムなら、系統のすべてのバス停と走行中のバスを、一覧と地図で見られます。'
    }
};

export const premium = {
    title: 'プレミアム',
    lead: '玄関から目的地まで、\nバスで迷わない',
    free: '無料プランを利用中',
    plans: { monthly: '月額プラン', yearly: '年額プラン' },
    prices: { monthly: '%{price}／月', yearly: '%{price}／年' },
    trial: '無料体験 %{days}日間',
    inTrial: '%{plan}を無料体験中',
    active: '%{plan}を利用中',
    until: '%{date}まで有効',
    lapsed: '%{plan}は%{date}に終了しました',
    buy: '購入する',
    startTrial: '無料体験を始める',
    trialTerms: '%{days}日間の無料体験が終わると、%{price}の課金が始まります。',
    terms: '期間が終わる24時間前までに解約しない限り、%{price}で自動更新されます。解約はストアのサブスクリプション設定からいつでもできます。',
    bought: 'プレミアムが有効になりました',
    pending: '購入をまだ確認できません。少し待ってから「購入を復元」を押してください。',
    cancelled: '購入をキャンセルしました',
    failed: '購入を完了できませんでした。もう一度お試しください。',
    unavailable: '現在、プレミアムの購入はご利用いただけません',
    restore: '購入を復元',
    restored: '購入を復元しました',
    nothingToRestore: '復元できる有効な購入はありません',
    restoreFailed: '購入を復元できませんでした。通信状況を確認してください。'
};

export const about = {
    title: 'このアプリについて',
    tagline: 'そろそろ、バスが来る。',
    version: 'バージョン %{version}',
    caution:
        '時刻と運賃は、バス会社や自治体が公開するデータに基づいています。道路状況などにより、実際の運行と異なることがあります。このアプリの内容について、バス会社へのお問い合わせはご遠慮ください。',
    locationTitle: '位置情報の取り扱い',
    locationText:
        '位置情報は、アプリを開いている間だけ使います。近くのバス停の表示、検索結果の並べ替え、ルート検索のためにサーバーへ送りますが、移動の履歴としては保存しません。自宅・勤務先は端末にだけ保存し、ルート検索に選んだときだけ送ります。',
    credits: 'データ提供元',
    busData: 'バスの時刻表・運賃・接近情報',
    busDataText: '各バス会社・自治体のGTFSデータ',
    adapted: 'いずれも加工して利用しています。',
    libraries: 'オープンソースライセンス',
    sources: {
        streets: '道路・店舗・観光地',
        stations: '駅',
        addresses: '住所',
        hospitals: '病院',
        facilities: '学校・公園・公共施設',
        municipalities: '市区町村',
        airports: '空港'
    }
};
