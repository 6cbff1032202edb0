import { fold } from '../Folding.js';

const KANJI = '\\u3400-\\u9fff';
export const KANA = 'ぁ-ゖ';

const ANY_KANJI = new RegExp(`[${KANJI}]`);
export const hasKanji = text => ANY_KANJI.test(text);

// Pairs of an old or variant character and the one that a phone's keyboard offers first.
const VARIANT_PAIRS = `
    髙高 﨑崎 嵜崎 碕崎 麴麹 澤沢 龍竜 瀧滝 濱浜 濵浜 邊辺 邉辺 嶋島 嶌島 嶽岳 峯峰 舘館 國国 學学 驛駅 廣広 櫻桜 榮栄
    圓円 會会 條条 藏蔵 寶宝 萬万 與与 當当 惠恵 德徳 黑黒 橫横 淺浅 瀨瀬 靜静 眞真 豐豊 關関 鹽塩 槇槙 檜桧 曾曽 籠篭
    藪薮 鶯鴬 竈釜 竃釜 冨富 桒桑 栁柳 𠮷吉 齋斎 齊斉 淵渕 渊渕 蘆芦 莊荘 縣県 區区 舊旧 臺台 鐵鉄 發発 淸清 靑青
    綠緑 樂楽 壽寿 禮礼 彌弥 來来 內内 兒児 稻稲 穗穂 龜亀 螢蛍 溫温 藥薬 醫医 戶戸 將将 巖巌 顯顕 驒騨 諫諌 頸頚 塲場
    應応 附付 廿二十 壱一 弐二 〇0 づず ぢじ ゐい ゑえ ゔぶ`;
const VARIANTS = new Map(
    VARIANT_PAIRS.trim()
        .split(/\s+/)
        .map(([variant, ...usual]) => [variant, usual.join('')])
);
const VARIANT = new RegExp([...VARIANTS.keys()].join('|'), 'g');

// Where one form does not begin the other, the short one is written out, so that half of the long one matches too.
const SYNONYMS = [
    [/高校/g, '高等学校'],
    [/中学校/g, '中学'],
    [/小(?=前|入口)/g, '小学校'],
    [/通り/g, '通'],
    [new RegExp(`(?<=[${KANJI}])えき`, 'g'), '駅'],
    [/け(?=[丘岡谷浜崎原森峰沢池台])/g, 'が'],
    [/大字(?=.)/g, ''],
    [/\bbt\b/g, 'ばすたみなる'],
    [/\bbc\b/g, 'ばすせんた'],
    [/\bic\b|いんたちぇんじ/g, 'いんた']
];

/** The particle or okurigana that a name is written with or without: 緑が丘, 虎ノ門, 四ツ谷, 堀之内, 入り口. */
const OPTIONAL_KANA = new RegExp(`(?<=[${KANJI}\\d])(?:[${KANA}之乃](?=[${KANJI}\\d(])|[${KANA}]$)`, 'g');

/** Punctuation, long-vowel marks, accents and invisible characters. A dash between digits is part of a number. */
const MARKS =
    /[^ -\uffff]|[\u200b-\u200f]|[\u0300-\u036f\ufe00-\ufe0f]|\udb40[\udd00-\uddef]|[!-'*-,./:-@[-`{-~、。「」『』・ー‐-‟]|(?<!\d)-|-(?!\d)/g;

const DIGITS = '一二三四五六七八九';
export const KANJI_NUMBER = `[${DIGITS.slice(1)}]?十[${DIGITS}]?|[${DIGITS}]`;
const EVERY_KANJI_NUMBER = new RegExp(KANJI_NUMBER, 'g');

/** The value of a number under 100 that is written in kanji. */
export function kanjiNumber(text) {
    const digit = character => (character ? DIGITS.indexOf(character) + 1 : 0);
    const [tens, ones] = text.split('十');
    return ones === undefined ? digit(tens) : (digit(tens) || 1) * 10 + digit(ones);
}

/** Makes a hyphen of each of the many dashes that people type between numbers. */
export const withPlainDashes = text => text.replace(/(?<=\d)[ー−‐‑–—―](?=\d)/g, '-');

/** One form for all the ways of writing a name: 緑ヶ丘三丁目 and 緑が丘３丁目 both give 緑丘3丁目. */
export function spellingOf(text) {
    const plain = withPlainDashes(fold(text))
        .replace(/[[【〈<]/g, '(')
        .replace(/[\]】〉>]/g, ')')
        .replace(MARKS, '')
        .replace(VARIANT, variant => VARIANTS.get(variant))
        .replace(/(.)[々ゝ]/g, '$1$1')
        .replace(EVERY_KANJI_NUMBER, kanjiNumber)
        .replace(OPTIONAL_KANA, '');
    return SYNONYMS.reduce((spelling, [form, usual]) => spelling.replace(form, usual), plain);
}
