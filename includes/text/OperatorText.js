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
