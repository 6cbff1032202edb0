import { replaceBrackets, withoutBrackets } from './Brackets.js';
import { isPlatform, splitPoleName } from './PoleNames.js';
import {
    BOUND_FOR,
    LEADING_CODE,
    LEADING_LINE,
    LEADING_REMARK,
    LINE_NAME,
    NONSTOP_STRETCH,
    ONLY_CODE,
    REMARK,
    SAYS_NOTHING,
    SPACED_OUT,
    TOWARD,
    TRAILING_REMARK
} from './SignWords.js';

const isRemark = ({ inside, whole }) =>
    REMARK.test(withoutBrackets(inside)) || LINE_NAME.test(inside) || whole.startsWith('【');

/** A sign being taken apart. Each step moves words out of `text`, which ends up as the destination. */
export class SignReader {
    vias = [];
    notes = [];

    constructor(text, stops) {
        this.text = text;
        this.stops = stops;
    }

    dropCode() {
        this.text = this.text.replace(LEADING_CODE, '').replace(/ ?[;；] ?/g, '・');
        // Only the stops tell 1西荻窪駅 from 3丁目.
        const rest = this.text.replace(/^\p{Nd}+/u, '');
        if (rest !== this.text && this.stops.beginsName(rest) && !this.stops.beginsName(this.text)) {
            this.text = rest;
        }
    }

    takeBrackets() {
        let destination;
        const rest = replaceBrackets(this.text, bracket => {
            const { inside, whole, isFirst } = bracket;
            if (/.(?:行き|ゆき)$/.test(inside)) {
                destination = inside;
            } else if (isPlatform(inside) || SAYS_NOTHING.test(inside) || (isFirst && ONLY_CODE.test(inside))) {
                return ' ';
            } else if (this.#isVia(bracket)) {
                this.#addVia(inside.replace(/方面$/, ''));
            } else if (isRemark(bracket) || REMARK.test(inside)) {
                this.notes.push(inside);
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
        const places = TOWARD.test(withoutBrackets(rest)) ? rest.split(TOWARD) : [rest];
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

    /** Not every via says 経由: it may also stand before the destination, or name stops on the way after it. */
    #isVia(bracket) {
        const { inside, whole, isFirst, next } = bracket;
        const namesStops = () => next !== '・' && this.stops.isOnTheWay(inside) && !this.stops.isInName(whole);
        const looksLikeVia = (isFirst && inside.length > 1) || !withoutBrackets(inside) || /経由|方面$/.test(inside);
        return inside.endsWith('経由') || (!isRemark(bracket) && (looksLikeVia || namesStops()));
    }

    /** A via may hold remarks, and some producers put 経由 after anything at all, such as お盆のみの臨時便. */
    #addVia(text) {
        const unwrapped = text
            .replace(/(?: ?経由)+$/, '')
            .trim()
            .replace(/^（([^（）]*)）$/, '$1');
        const [, remark = '', rest] = /^(※[^・]*・?)?(.*)$/.exec(unwrapped);
        const via = replaceBrackets(rest, bracket => this.#takeFromVia(bracket));
        this.notes.push(remark);
        if (REMARK.test(withoutBrackets(via))) {
            this.notes.push(via);
        } else {
            const isSpacedList = via.split(' ').every(place => this.stops.beginsName(place));
            this.vias.push(...via.split(isSpacedList ? /[ ・]/ : /経由|・/));
        }
    }

    #takeFromVia(bracket) {
        if (bracket.inside.endsWith('経由')) {
            this.#addVia(bracket.inside);
        } else if (isRemark(bracket) && !this.stops.isInName(bracket.whole)) {
            this.notes.push(bracket.inside);
        } else {
            return bracket.whole;
        }
        return '';
    }
}
