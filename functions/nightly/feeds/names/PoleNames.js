const BOARDING = '(?:のりば|乗り場|乗場|のり場|乗りば|番線|番ホーム)';
const PLATFORM_WORD = `(?:${BOARDING}|おりば|降り場|降車場|降車専用|乗車専用)`;
const NUMBER = '(?:[A-ZＡ-Ｚ]?[0-9０-９]+|[A-ZＡ-Ｚ]|[①-⑳])';

const PLATFORM_ENDINGS = [
    `\\s*[(（]([^()（）]*${PLATFORM_WORD}[^()（）]*|${NUMBER}番)[)）]`,
    `\\s+(\\S*${PLATFORM_WORD}\\S*)`,
    `\\s*(${NUMBER}番?${BOARDING}|${BOARDING}${NUMBER}番?|[①-⑳])`
].map(ending => new RegExp(`^(.+?)${ending}$`));

/** A platform as riders read it: `2` and `２番乗り場` both become `2番のりば`. Feeds write 0 for "none". */
export function platformLabel(code) {
    const text = code.normalize('NFKC').trim();
    const [, number] = new RegExp(`^(\\d+(?:[・,-]\\d+)*)番?${BOARDING}?$`).exec(text) ?? [];
    if (number) {
        return Number(number) === 0 ? '' : `${number.replace(/^0+/, '')}番のりば`;
    }
    return text;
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
    return added.replace(/\(\d+\)|[()[\]]/g, '').trim();
}
