import { CLASS } from './SignWords.js';

// A set of rules is `{tidy, onlyNumber, leadingNumber, withoutVariant}`. `tidy` rewrites a text before it is read,
// and `withoutVariant` drops what tells one variant of a line from another.

const plain = text => text.normalize('NFKC').replace(/\s+/g, ' ').trim().slice(0, 200);
const replacing = replacements => text =>
    replacements.reduce((done, [from, to]) => done.replace(from, to), text).trim();

const LINE_WORD = '(?:線|号|ルート|コース|バス|ライン|ライナー)';

/** Patterns that capture a `number` that is a whole text, and one that leads a name. */
const numberPatterns = (number, wholeNumber = number) => ({
    onlyNumber: new RegExp(`^[【[(]?(${wholeNumber}|\\d{4})[】\\])]?(?:系統|番)?$`),
    leadingNumber: new RegExp(`^(?:[【[(](${number})[】\\])]|(${number})(?:系統|番(?=[\\s:])|(?=[\\s:])))[\\s:]*`)
});

const FIRST_CODE = '[^\\d\\s:第(【\\[]{0,2}\\d{1,3}[A-Za-z]?(?:-\\d{1,2})?';

const FIRST_VARIANT_WORDING = [
    [/^.*発.*行き\((.+)\)$/, '$1'],
    [/^(?:-:|【[^】]*】\s*)|★/g, ''],
    [/\s*\[[^\]]*\]$/, ''],
    [new RegExp(`^(.+?${LINE_WORD})\\s*[:(].*$`), '$1'],
    [new RegExp(`^(\\S+${LINE_WORD})\\s.*→.*$`), '$1'],
    [/\s*\([^()]*(?:経由|行き?|便|回り|まわり|上り|下り|往路|復路)\)$/, ''],
    [new RegExp(`(${LINE_WORD})\\s*(?:[右左内外](?:回り|まわり)|上り|下り|往路|復路)$`), '$1']
];

/** The rules of release 0.2.0. Riders' clips hold ids that were made by them, so they must never change. */
export const FIRST_RULES = {
    tidy: plain,
    ...numberPatterns(`${FIRST_CODE}(?:/${FIRST_CODE})?|[A-Z]{1,3}`),
    withoutVariant: replacing(FIRST_VARIANT_WORDING)
};

/** Without brackets ① would become a bare digit that runs into the name. */
const plainCodes = text =>
    plain(text.replace(/^\s*([①-⑳㉑-㉟㊱-㊿])/, '($1)')).replace(/(?<=[A-Z\d])[‐―—−ー](?=[A-Z\d])/g, '-');

const BRANCH = '[A-Za-z]?(?:-(?:\\d{1,2}|[A-Z]))?(?:[甲乙丙丁戊]|出入|折返)?';
const codeAfter = prefix => `(?:[A-Z]{1,3}-?|${prefix})\\d{1,3}${BRANCH}`;
const severalOf = code => `${code}(?:[/・]${code}){0,3}|[A-Z]{1,3}`;
const CODE = codeAfter('[^\\d\\s:第()【】\\[\\]]{0,2}');
const WHOLE_CODE = codeAfter('[^\\d\\s:第()【】\\[\\]/・]{0,3}');

/** Such as 寺91央. */
const KANJI_BRANCH_CODE = '(?!第)[一-龠]\\d\\d(?![線号番便区])[一-龠]';

/** A kind of service beside a line's number, as in 武31深夜 or 【急行】92系統. Its buses are still that line's. */
const SERVICE = `(${CLASS}|深夜(?:バス|便)?)`;
const SERVICE_BESIDE_NUMBER = new RegExp(
    `^[【(]${SERVICE}[】)] ?(?=${WHOLE_CODE}(?:系統)?$)|(?<=^${WHOLE_CODE}(?:系統)?) ?[【(]?${SERVICE}[】)]?$`
);

export const serviceBesideNumber = text => SERVICE_BESIDE_NUMBER.exec(plainCodes(text))?.slice(1).join('') ?? '';

const respell = replacing([
    [/^[-‐―—−ー*・.]+$|^(?:なし|無し?|無番)$/, ''],
    [/^[△▲▽▼☆●◎■□◆◇]+/, ''],
    [SERVICE_BESIDE_NUMBER, ''],
    // Kyoto writes 市バス9, and 市バス9乙号系統(復路) as the long name of one of its variants.
    [/^市バス(\D{0,3}\d+|臨).*号系統\S*/, '$1'],
    [/^市バス(?=\D{0,3}\d|臨)/, ''],
    [/^(?:系統(?:番号)?|No\.?)\s?:?(?=\d)/i, ''],
    [/^第?(\d+)[号番]?系統/, '$1系統'],
    [/^\d+(?:\s*[,、]\s*\d+)+$/, list => list.split(/\D+/).join('・')],
    // Toei adds a romanised twin, 都01(T01), and others the way that a variant takes.
    [new RegExp(`^(${WHOLE_CODE})\\s*\\((?:[A-Z]+-?\\d+|[^()]*(?:→[^()]*|経由))\\)`), '$1'],
    [/^([【[(]?)0+(?=\d+(?:$|[】\])\s:系番]))/, '$1'],
    [/^\d+_/, ''],
    [/^(.+)【(\d{1,3})】$/, '$2 $1'],
    [/^(.+→.+) (\p{sc=Han}{1,2}\d\d)$/u, '$2 $1'],
    [/【[\d,・-]+】$/, ''],
    [/^\[([^\]]*予約[^\]]*)\](.+)$/, '$2〔$1〕']
]);

export const RULES = {
    tidy: text => respell(plainCodes(text)),
    ...numberPatterns(severalOf(CODE), `${severalOf(WHOLE_CODE)}|${KANJI_BRANCH_CODE}`),
    withoutVariant: replacing([
        [/^.*発.*行\((.+)\)$/, '$1'],
        ...FIRST_VARIANT_WORDING,
        [new RegExp(`(${LINE_WORD})[\\s・]*[右左内外東西](?:[回廻周]り|まわり)$`), '$1']
    ])
};
