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

export const about = {
    title: 'このアプリについて',
    tagline: 'そろそろ、バスが来る。',
    version: 'バージョン %{version}',
    caution:
        '時刻と運賃は、バス会社や自治体が公開するデータに基づいています。道路状況などにより、実際の運行と異なることがあります。このアプリの内容については、バス会社ではなく「お問い合わせ」からご連絡ください。',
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
