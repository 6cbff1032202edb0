export const LICENCE_LINKS = {
    'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/deed.ja',
    'CC BY 2.1 JP': 'https://creativecommons.org/licenses/by/2.1/jp/',
    'CC0 1.0': 'https://creativecommons.org/publicdomain/zero/1.0/deed.ja',
    公共交通オープンデータ基本ライセンス: 'https://developer.odpt.org/terms/data_basic_license.html'
};

/** Whether an operator's data comes through the Public Transportation Open Data Center, which asks for its own notice. */
export const isFromOdpt = ({ sourceUrl }) => /\.odpt\.org$/.test(sourceUrl);

/** The data behind walks and places, under the names that its publishers ask for. */
export const DATA_CREDITS = {
    streets: ['© OpenStreetMap contributors（ODbL）', 'https://www.openstreetmap.org/copyright'],
    stations: ['Seo-4d696b75「駅データ」（CC BY-SA 4.0）', 'https://github.com/Seo-4d696b75/station_database'],
    addresses: ['Geolonia「住所データ」（CC BY 4.0）', 'https://geolonia.github.io/japanese-addresses/'],
    hospitals: ['厚生労働省「医療情報ネットのオープンデータ」（PDL 1.0）', 'https://www.mhlw.go.jp/'],
    facilities: [
        '国土地理院「指定緊急避難場所・指定避難所データ」（国土地理院コンテンツ利用規約）',
        'https://hinanmap.gsi.go.jp/'
    ],
    municipalities: ['Code for FUKUI「localgovjp」（CC0）', 'https://code4fukui.github.io/localgovjp/'],
    airports: ['国土交通省「国土数値情報 空港データ」（PDL 1.0）', 'https://nlftp.mlit.go.jp/ksj/']
};
