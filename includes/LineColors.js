import { sumOf } from '../functions/common/Lists.js';

// For lines that name no colour. Each carries white text at 4.5:1 or better.
export const PALETTE = ['#28559B', '#B5441E', '#2E7048', '#6B4FA3', '#00707F', '#A8326E', '#8A5A00', '#4D6178'];

const NAMED_COLORS = { 青: PALETTE[0], 赤: PALETTE[1], 緑: PALETTE[2], 紫: PALETTE[3], 黄: PALETTE[6] };

/** A number without its branch: C1 for C1-2, 王40 for 王40甲. A line without a number goes by its name. */
const familyOf = ({ shortName, longName }) => /^\D*\d+/.exec(shortName)?.[0] ?? (shortName || longName);

/** The feed's colour, or the one in the line's name, or one that its whole family shares, whoever runs it. */
export function lineColor(line) {
    const named = NAMED_COLORS[/(.)(?:ルート|コース|バス)$/.exec(line.longName)?.[1]];
    const family = sumOf([...familyOf(line)], character => character.charCodeAt(0));
    return line.color ?? named ?? PALETTE[family % PALETTE.length];
}

const channelsOf = color => [1, 3, 5].map(at => parseInt(color.slice(at, at + 2), 16) / 255);

/** Black or white, whichever stands out more on a colour. By WCAG's measure one of them always reaches 4.5:1. */
export function inkOn(color) {
    const [red, green, blue] = channelsOf(color).map(channel =>
        channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue > 0.179 ? '#000000' : '#FFFFFF';
}

const WHITE_SHARE = 0.4;

/** A deep colour mixed with enough white to show as a thin line on a dark map. */
export function brightened(color) {
    const mix = channel => Math.round(255 * (channel + (1 - channel) * WHITE_SHARE)).toString(16);
    return inkOn(color) === '#FFFFFF' ? `#${channelsOf(color).map(mix).join('')}` : color;
}
