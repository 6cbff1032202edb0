import { stillToCome } from '../buses/StillToCome.js';
import { useRefetchWhen } from '../hooks/useRefetchWhen.js';
import { useBusesNow } from '../live/useLiveBuses.js';
import { useServices } from '../Services.js';
import { ridesWithNextDay } from './ComingRides.js';
import { rideListOf } from './RideList.js';
import { overtakenWarnings } from './RideWords.js';

/** `rideListOf` a result, kept up with the clock, and `warningsOf(ride)`. */
export function useRideList(result, search) {
    const { clock } = useServices();
    const all = useBusesNow(ridesWithNextDay(result.answer));
    const list = rideListOf(result.answer, all, search, clock.now());
    useRefetchWhen(list.reason === 'runOut', result);
    return { ...list, warningsOf: overtakenWarnings(stillToCome(all, clock.now())) };
}
