import FlatQueue from 'flatqueue';

import { longitudeScale } from '../common/Geo.js';
import { findText } from './TextColumn.js';

/**
 * The best rows of a text column for a folded text: exact matches, then prefixes, then the rest. Within each,
 * rows nearer to `position` come first, or without one those of greater `prominence(row)`.
 */
export function searchByName(column, text, { limit, position, lats, lons, prominence, accepts = () => true }) {
    const scale = position && longitudeScale(position.lat);
    const squaredDegrees = row => (lats[row] - position.lat) ** 2 + ((lons[row] - position.lon) * scale) ** 2;
    const worstFirst = new FlatQueue();
    findText(column, text, (row, match) => {
        // Between 0 and 1, so that it orders rows only within one kind of match.
        const appeal = position ? 1 / (2 + squaredDegrees(row)) : 1 - 1 / (2 + prominence(row));
        const score = appeal - match;
        if ((worstFirst.length < limit || score > worstFirst.peekValue()) && accepts(row)) {
            worstFirst.push(row, score);
            if (worstFirst.length > limit) {
                worstFirst.pop();
            }
        }
    });
    return Array.from({ length: worstFirst.length }, () => worstFirst.pop()).reverse();
}
