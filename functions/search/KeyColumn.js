import { EDGE, keysOf } from '../common/matching/Keys.js';
import { packTexts } from '../containers/TextColumn.js';

/** A text column that holds the matcher's keys for each list of names. */
export const packKeys = rows => packTexts(rows.map(names => keysOf(names).split(EDGE)));
