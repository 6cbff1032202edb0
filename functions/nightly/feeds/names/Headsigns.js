import { unique } from '../../../common/Lists.js';
import { plainName } from './PlainText.js';
import { isPlatform, splitPoleName } from './PoleNames.js';
import {
    BOUND_FOR,
    ENDS_HERE,
    LEADING_CODE,
    LEADING_LINE,
    LEADING_REMARK,
    LINE_NAME,
    NONSTOP_STRETCH,
    ONLY_CODE,
    REMARK,
    SPACED_OUT,
    TRAILING_REMARK
} from './SignWords.js';

const [OPENING, CLOSING] = ['（＜<【[［〈《〔', '）＞>】]］〉》〕'];

/** Calls `replace(inside, whole, at)` for each outermost pair of brackets, and puts what it returns in their place. */
function replaceBrackets(text, replace) {
    let [result, start, depth] = ['', 0, 0];
    for (let at = 0; at < text.length; at++) {
        if (OPENING.includes(text[at]) && depth++ === 0) {
            result += text.slice(start, at);
            start = at;
        } else if (CLOSING.includes(text[at]) && depth > 0 && --depth === 0) {
            result += replace(text.slice(start + 1, at).trim(), text.slice(start, at + 1), result.trim().length);
            start = at + 1;
        }
    }
    return (result + text.slice(start)).replace(/ +/g, ' ').trim();
}

/** A sign being taken apart. Each step moves words out of `text`, which ends up as the destination. */
class SignReader {
    vias = [];
    notes = [];

    constructor(text) {
        this.text = text;
    }

    dropCode() {
        this.text = this.text.replace(LEADING_CODE, '');
    }

    takeBrackets() {
        let destination;
        const rest = replaceBrackets(this.text, (inside, whole, at) => {
            if (/経由$/.test(inside)) {
                this.#addVia(inside.slice(0, -2));
            } else if (/.(?:行き|ゆき)$/.test(inside)) {
                destination = inside;
            } else if (isPlatform(inside) || ENDS_HERE.test(inside) || (at === 0 && ONLY_CODE.test(inside))) {
                return ' ';
            } else if (REMARK.test(inside) || LINE_NAME.test(inside) || whole.startsWith('【')) {
                this.notes.push(inside);
            } else if (at === 0 && inside.length > 1) {
                this.#addVia(inside);
            } else {
                return whole;
            }
            return ' ';
        });
        this.text = destination ?? rest;
    }

    takeRemarks() {
        for (const remark of [/ ?[※：](.*)$/, NONSTOP_STRETCH, LEADING_REMARK, TRAILING_REMARK]) {
            this.notes.unshift(remark.exec(this.text)?.[1] ?? '');
            this.text = this.text.replace(remark, '');
        }
    }

    dropBoundFor() {
        this.text = this.text.replace(BOUND_FOR, '');
    }

    dropPadding() {
        this.text = this.text.replace(SPACED_OUT, name => name.replaceAll(' ', ''));
    }

    takeVia() {
        const [, via = '', rest] = /^(?:(.*)経由[ ・]*)?(.*)$/.exec(this.text.replace(LEADING_LINE, ''));
        const places = rest.split(/ ?[→⇒] ?/);
        this.text = places.pop();
        [via, ...places].forEach(place => this.#addVia(place));
    }

    dropPlatform() {
        const { name, label } = splitPoleName(this.text);
        this.text = isPlatform(label) ? name : this.text;
    }

    /** A line's name is no destination. */
    takeLineName() {
        if (LINE_NAME.test(this.text)) {
            this.notes.unshift(this.text);
            this.text = '';
        }
    }

    /** Some producers put 経由 after anything at all, such as お盆のみの臨時便. */
    #addVia(text) {
        const [, remark = '', via] = /^(※[^・]*・?)?(.*)$/.exec(text.trim().replace(/^（([^（）]*)）$/, '$1'));
        this.notes.push(remark);
        (REMARK.test(replaceBrackets(via, () => '')) ? this.notes : this.vias).push(via);
    }
}

// 行き may stand after the brackets or before them.
const STEPS = [
    'dropBoundFor',
    'dropCode',
    'takeBrackets',
    'takeRemarks',
    'dropBoundFor',
    'dropPadding',
    'takeVia',
    'dropPlatform',
    'takeLineName'
];

const joined = parts => unique(parts.map(part => part.replace(/^[※・ ]+|[・ ]+$/g, '')).filter(Boolean)).join('・');

/**
 * Takes a sign such as `62 急行 駅行き（公園前 経由）` apart: `{headsign: '駅', via: '公園前', note: '急行'}`. Any of them
 * may be empty. `stopNamed(text)` gives the name of the bus's stop that a text spells, and that is never taken apart.
 */
export function splitHeadsign(text, stopNamed = () => undefined) {
    const plain = plainName(text).replaceAll('(', '（').replaceAll(')', '）');
    const sign = new SignReader(plain.replace(/(?<=[ァ-ヶ])[−－](?=$|[ ・（前])/g, 'ー'));
    for (const step of STEPS) {
        if (!stopNamed(sign.text)) {
            sign[step]();
        }
    }
    return { headsign: stopNamed(sign.text) ?? sign.text, via: joined(sign.vias), note: joined(sign.notes) };
}

/** The number at the start of a sign, such as the 62 of `62 駅`, or ''. */
export const signNumber = text => LEADING_CODE.exec(plainName(text))?.[0].replace(/[ ;；:：]/g, '') ?? '';
