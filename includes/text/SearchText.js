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
