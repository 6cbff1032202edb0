import { useQueries } from '@tanstack/react-query';

import { uniqueBy } from '../../functions/common/Lists.js';
import { bothWaysOf, isPair } from '../../includes/clips/Targets.js';
import { answerQuery } from '../../includes/hooks/useAnswer.js';
import { useIsPremium } from '../../includes/premium/useIsPremium.js';
import { offlineRidesRequest } from '../../includes/rides/RideRequests.js';
import { useServices, useStored } from '../../includes/Services.js';
import { weekRequest } from '../../includes/timetable/useWeeks.js';

/** Keeps what every clip shows in the offline cache, even if My Timetable is never opened. */
export default function ClipKeeper() {
    const services = useServices();
    const isPremium = useIsPremium();
    const requests = useStored('clips').flatMap(clip =>
        isPair(clip)
            ? bothWaysOf(clip).map(pair => offlineRidesRequest(pair, isPremium))
            : clip.lineIds.map(lineId => weekRequest(clip.stopId, lineId))
    );
    useQueries({
        queries: uniqueBy(requests, JSON.stringify).map(request => answerQuery(services, ...request)),
        combine: () => null
    });
    return null;
}
