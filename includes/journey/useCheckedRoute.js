import { useEffect } from 'react';

import { useAnswer } from '../hooks/useAnswer.js';
import { useServices } from '../Services.js';
import { rideKeysOf } from './Itinerary.js';

/** Holds a saved route, if there is one, against the timetable while the screen shows. Gives the result. */
export function useCheckedRoute(saved) {
    const { savedRoutes, notices } = useServices();
    const id = saved?.id;
    const result = useAnswer(
        'rides',
        { rides: saved && rideKeysOf(saved.itinerary), withPaths: true, orRetimed: true },
        { enabled: Boolean(saved) }
    );
    const found = result.answer?.rides;
    useEffect(() => {
        if (found) {
            notices.saving(savedRoutes.check(id, found));
        }
    }, [notices, savedRoutes, id, found]);
    return result;
}
