import { useQueries } from '@tanstack/react-query';

import { uniqueBy } from '../../functions/common/Lists.js';
import { answerQuery } from '../../includes/hooks/useAnswer.js';
import { weekCall } from '../../includes/timetable/useWeeks.js';
import { useServices, useStored } from '../../includes/Services.js';

/** Keeps every clip's coming week in the offline cache, even if My Timetable is never opened. */
export default function ClipKeeper() {
    const services = useServices();
    const calls = useStored('clips').flatMap(clip => (clip.lineIds ?? []).map(lineId => weekCall(clip.stopId, lineId)));
    useQueries({
        queries: uniqueBy(calls, JSON.stringify).map(call => answerQuery(services, ...call)),
        combine: () => null
    });
    return null;
}
