const KATAKANA_TO_HIRAGANA = 'あ'.charCodeAt(0) - 'ア'.charCodeAt(0);

/** The form in which names are compared: blind to width, case, spaces, kana script and ヶ against ケ. */
export function fold(text) {
    return text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\s\u200b]/g, '')
        .replace(/〜/g, '~')
        .replace(/[ァ-ヶ]/g, kana => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
        .replace(/ゖ/g, 'け');
}
