import { useRefetchWhen } from '../hooks/useRefetchWhen.js';
import { useToday } from '../hooks/useTicking.js';
import { useBusesNow } from '../live/useLiveBuses.js';
import { useServices } from '../Services.js';
import { comingRides, ridesWithNextDay } from './ComingRides.js';

/** `comingRides` of a result, kept up with the clock. */
export function useComingRides(result) {
    const { clock } = useServices();
    const rides = useBusesNow(ridesWithNextDay(result.answer));
    // The state can change at 04:00 although no bus does.
    useToday();
    const coming = comingRides(result.answer, rides, clock.now());
    useRefetchWhen(coming.state === 'runOut', result);
    return coming;
}
