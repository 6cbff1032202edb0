import FlatQueue from 'flatqueue';

import { longitudeScale } from '../common/Geo.js';
import { findAnywhere, findPrefix } from '../containers/TextColumn.js';

const MATCH = { exact: 0, prefix: 1, inside: 2 };

/**
 * The best rows of a text column for a folded text: exact matches, then prefixes, then the rest. Within each,
 * rows nearer to `position` come first, or without one those of greater `prominence(row)`.
 */
export function searchByName(column, text, { limit, position, lats, lons, prominence, accepts = () => true }) {
    const scale = position && longitudeScale(position.lat);
    const squaredDegrees = row => (lats[row] - position.lat) ** 2 + ((lons[row] - position.lon) * scale) ** 2;
    const worstFirst = new FlatQueue();
    const taken = new Set();
    function offer(row, match) {
        // Between 0 and 1, so that it orders rows only within one kind of match.
        const appeal = position ? 1 / (2 + squaredDegrees(row)) : 1 - 1 / (2 + prominence(row));
        const score = appeal - match;
        if ((worstFirst.length < limit || score > worstFirst.peekValue()) && !taken.has(row) && accepts(row)) {
            taken.add(row);
            worstFirst.push(row, score);
            if (worstFirst.length > limit) {
                worstFirst.pop();
            }
        }
    }
    findPrefix(column, text, (row, isWhole) => offer(row, isWhole ? MATCH.exact : MATCH.prefix));
    if (worstFirst.length < limit) {
        findAnywhere(column, text, row => offer(row, MATCH.inside));
    }
    return Array.from({ length: worstFirst.length }, () => worstFirst.pop()).reverse();
}
