/** In the order of PREFECTURES. */
export const PREFECTURE_READINGS = `
    ほっかいどう あおもりけん いわてけん みやぎけん あきたけん やまがたけん ふくしまけん いばらきけん
    とちぎけん ぐんまけん さいたまけん ちばけん とうきょうと かながわけん にいがたけん とやまけん
    いしかわけん ふくいけん やまなしけん ながのけん ぎふけん しずおかけん あいちけん みえけん
    しがけん きょうとふ おおさかふ ひょうごけん ならけん わかやまけん とっとりけん しまねけん
    おかやまけん ひろしまけん やまぐちけん とくしまけん かがわけん えひめけん こうちけん ふくおかけん
    さがけん ながさきけん くまもとけん おおいたけん みやざきけん かごしまけん おきなわけん`
    .trim()
    .split(/\s+/);

export const withoutCounty = text => text.replace(/^.+?郡(?=.+[町村])/, '');

/** The ways of writing a municipality: 熊本市中央区, 熊本市 or 中央区; with or without its 郡. */
export function municipalityNames(name) {
    const [, city, ward] = /^(.+市)(.+区)$/.exec(name) ?? [];
    return [name, withoutCounty(name), city, ward].filter(Boolean);
}
