// Names and notes are repeated on every row of a timetable, so their length decides the size of an answer.
const LONGEST_NAME = 120;
const LONGEST_NOTE = 200;

/** Text on one line, with single spaces and full-width kana, and cut with an ellipsis if it is too long. */
function plainText(text, longest) {
    const plain = text
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .replace(/[｡-ﾟ]+/g, kana => kana.normalize('NFKC'))
        .replaceAll('\u200b', '')
        .normalize('NFC')
        .trim();
    return plain.length > longest ? `${plain.slice(0, longest - 1).toWellFormed()}…` : plain;
}

export const plainName = text => plainText(text, LONGEST_NAME);
export const plainNote = text => plainText(text, LONGEST_NOTE);
