const BOARDING = '(?:のりば|乗り場|乗場|のり場|乗りば|番線|番ホーム)';
const PLATFORM_WORD = `(?:${BOARDING}|おりば|降り場|降車場|降車専用|乗車専用)`;
const NUMBER = '(?:[A-ZＡ-Ｚ]?[0-9０-９]+|[A-ZＡ-Ｚ]|[①-⑳])';

const PLATFORM_ENDINGS = [
    `\\s*[(（]([^()（）]*${PLATFORM_WORD}[^()（）]*|${NUMBER}番)[)）]`,
    `\\s+(\\S*${PLATFORM_WORD}\\S*)`,
    `\\s*(${NUMBER}番?${BOARDING}|${BOARDING}${NUMBER}番?|[①-⑳])`
].map(ending => new RegExp(`^(.+?)${ending}$`));

const NUMBERED = new RegExp(`^(?:${BOARDING} ?)?(\\d+(?:[・,-]\\d+)*)(?:\\.0+)?番? ?${BOARDING}?$`);
const NO_PLATFORM = new RegExp(`^(?:${BOARDING}|[\\p{Pd}ー]+|なし|無し|共通|nan|null|none|n/a)$`, 'iu');
const PLATFORM = new RegExp(`^(?:(?:${NUMBER}・)*${NUMBER}番?${PLATFORM_WORD}|${PLATFORM_WORD}${NUMBER}?番?)$`);

const POSITION = new RegExp(
    `(?:[前側横口東西南北①-⑳]|方面|方向|行き?|向き|向かい|通り|沿い|寄り|構内|上り|下り|${PLATFORM_WORD})$`
);
const LONGEST_POSITION = 16;

/** Whether a text is only a platform, such as `５番のりば`. */
export const isPlatform = text => PLATFORM.test(text);

/** A platform as riders read it: `2`, `2.0` and `２番乗り場` all become `2番のりば`. Feeds write 0 or のりば for "none". */
export function platformLabel(code) {
    const text = code.normalize('NFKC').trim();
    const [, number] = NUMBERED.exec(text) ?? [];
    if (number) {
        return Number(number) === 0 ? '' : `${number.replace(/^0+/, '')}番のりば`;
    }
    return NO_PLATFORM.test(text) ? '' : text;
}

/** A stop_desc that says where the pole stands, such as 広交叉点北 or 駅方面. Others hold remarks or list railways. */
export function descriptionLabel(description, name) {
    const isPosition =
        description.length <= LONGEST_POSITION && POSITION.test(description) && !/[ 。、:：]/.test(description);
    return isPosition && description !== name ? platformLabel(description) : '';
}

/** Moves platform wording out of a pole's name: `{name, label}`. */
export function splitPoleName(text) {
    for (const ending of PLATFORM_ENDINGS) {
        const [, name, label] = ending.exec(text) ?? [];
        if (name) {
            return { name, label: platformLabel(label) };
        }
    }
    return { name: text, label: '' };
}

/** What a pole's name adds to its station's, such as 上り. A bare `(2)` is a serial number, shown on no sign. */
export function labelWithinStation(poleName, stationName) {
    const added = poleName.startsWith(stationName) ? poleName.slice(stationName.length).normalize('NFKC') : '';
    const label = added.replace(/\(\d+\)|[()[\]]/g, '').trim();
    return NO_PLATFORM.test(label) ? '' : label;
}
