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
 * The two requests for a pair's rides. The first is for those of a `search`, or else the next ones: five, or more for
 * a premium rider. The second is for what is kept of the pair for offline use.
 */
export function useRideRequests(pair, asked) {
    const today = useToday();
    const isPremium = useIsPremium();
    const search = asked ?? { mode: 'departure', day: today, minute: null };
    // A busy pair's whole day is far larger than its packed week, so it is saved only when the week lacks it.
    const isInWeek = search.mode === 'allDay' && search.day <= today + WEEK_AHEAD_DAYS;
    const options = { isLive: search.day === today, ...(isInWeek && { cacheKey: undefined }) };
    return [
        ridesRequest(pair, paramsOf(search, isPremium ? MOST_RIDES : undefined), options),
        offlineRidesRequest(pair, isPremium)
    ];
}

/** The result of those requests. Until a premium rider has a recent answer, the pair's saved week stands in for it. */
export function useRides(pair, search) {
    const today = useToday();
    const isPremium = useIsPremium();
    const day = search?.day ?? today;
    const [request, offlineRequest] = useRideRequests(pair, search);
    const fetched = useAnswer(...request);
    const saved = useAnswer(...offlineRequest);

    const isRecent = useIsRecent(fetched);
    const week = isPremium && !(day === today ? isRecent : fetched.answer) && saved.answer;
    const standIn = useMemo(() => week && dayOfRideWeek(week, day), [week, day]);
    return standIn ? { ...fetched, answer: standIn, fetchedAt: saved.fetchedAt } : fetched;
}
