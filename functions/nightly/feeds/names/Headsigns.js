import { unique } from '../../../common/Lists.js';
import { plainName } from './PlainText.js';
import { SignReader } from './SignReader.js';
import { LEADING_CODE } from './SignWords.js';
import { StopNames } from './StopNames.js';

// 行き and a code may stand on either side of the brackets.
const STEPS = [
    'dropBoundFor',
    'dropCode',
    'takeBrackets',
    'dropCode',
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
 * may be empty. The name of one of the bus's `stops` is never taken apart.
 */
export function splitHeadsign(text, stops = new StopNames([])) {
    const plain = /\p{L}/u.test(text) ? plainName(text).replaceAll('(', '（').replaceAll(')', '）') : '';
    const sign = new SignReader(plain.replace(/(?<=[ァ-ヶ])[−－](?=$|[ ・（前])/g, 'ー'), stops);
    for (const step of STEPS) {
        if (!stops.spelledBy(sign.text)) {
            sign[step]();
        }
    }
    const headsign = stops.spelledBy(sign.text) ?? sign.text;
    return { headsign, via: joined(sign.vias), note: joined(sign.notes.filter(note => note !== headsign)) };
}

/** The number at the start of a sign, such as the 62 of `62 駅`, or ''. */
export const signNumber = text => LEADING_CODE.exec(plainName(text))?.[0].replace(/[ ;；:：]/g, '') ?? '';
