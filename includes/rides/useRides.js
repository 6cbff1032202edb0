import { useMemo } from 'react';

import { MOST_RIDES } from '../../functions/common/schemas/Boards.js';
import { useAnswer } from '../hooks/useAnswer.js';
import { useIsRecent } from '../hooks/useIsRecent.js';
import { useToday } from '../hooks/useTicking.js';
import { useIsPremium } from '../premium/useIsPremium.js';
import { offlineRidesRequest, ridesRequest } from './RideRequests.js';
import { paramsOf } from './RideSearch.js';
import { dayOfRideWeek } from './RideWeek.js';

const WEEK_AHEAD_DAYS = 7;

/**
 * The result of a pair's rides: those of a `search`, or else the next ones. There are five, or more for a premium
 * rider. Until a premium rider has a recent answer, the pair's saved week stands in for it.
 */
export function useRides(pair, asked) {
    const today = useToday();
    const isPremium = useIsPremium();
    const search = asked ?? { mode: 'departure', day: today, minute: null };
    const { day } = search;
    // A busy pair's whole day is far larger than its packed week, so it is saved only when the week lacks it.
    const isInWeek = search.mode === 'allDay' && day <= today + WEEK_AHEAD_DAYS;
    const options = { isLive: day === today, ...(isInWeek && { cacheKey: undefined }) };
    const fetched = useAnswer(...ridesRequest(pair, paramsOf(search, isPremium ? MOST_RIDES : undefined), options));

    const isRecent = useIsRecent(fetched);
    const needsWeek = isPremium && !(options.isLive ? isRecent : fetched.answer);
    const saved = useAnswer(...offlineRidesRequest(pair, isPremium, { isUnused: !needsWeek }));
    const week = needsWeek && saved.answer;
    const standIn = useMemo(() => week && dayOfRideWeek(week, day), [week, day]);
    return standIn ? { ...fetched, answer: standIn, fetchedAt: saved.fetchedAt } : fetched;
}
