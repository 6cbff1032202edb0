const [OPENING, CLOSING] = ['（＜<【[［〈《〔', '）＞>】]］〉》〕'];

/**
 * Calls `replace({inside, whole, isFirst, next})` for each outermost pair of brackets, and puts what it returns in
 * their place. It `isFirst` if no text is left before it, and `next` is the character after it.
 */
export function replaceBrackets(text, replace) {
    let [result, start, depth] = ['', 0, 0];
    for (let at = 0; at < text.length; at++) {
        if (OPENING.includes(text[at]) && depth++ === 0) {
            result += text.slice(start, at);
            start = at;
        } else if (CLOSING.includes(text[at]) && depth > 0 && --depth === 0) {
            const inside = text.slice(start + 1, at).trim();
            result += replace({
                inside,
                whole: text[start] + inside + text[at],
                isFirst: !result.trim(),
                next: text[at + 1]
            });
            start = at + 1;
        }
    }
    return (result + text.slice(start)).replace(/ +/g, ' ').trim();
}

export const withoutBrackets = text => replaceBrackets(text, () => '');
