import { rankByName } from '../../functions/common/matching/Matcher.js';
import { useAnswer } from '../hooks/useAnswer.js';
import { useIsOffline } from '../Services.js';
import { roughly } from './useKnownPosition.js';
import { useStopsOnPhone } from './useStopsOnPhone.js';

/**
 * The result of a stop search, with the matches `onPhone` while the backend cannot answer. Each text is a query of
 * its own, so a slow answer to an earlier one can never replace a later one's.
 */
export function useStopSearch(text, area) {
    const result = useAnswer('searchStops', { q: text, ...roughly(area) }, { keepsLast: true });
    const isUnanswered = (useIsOffline() || Boolean(result.error)) && !result.isCurrent;
    const known = useStopsOnPhone(isUnanswered);
    return { ...result, onPhone: rankByName(known, text, stop => [stop.name, stop.reading, stop.municipality]) };
}
