import { useBusesNow } from '../live/useLiveBuses.js';

/** CoachRides with the bus at each boarding as it stands now. */
export function useCoachRides(rides) {
    const calls = rides.flatMap(ride => ride.boardings);
    const buses = useBusesNow(calls.map(call => call.bus));
    const current = new Map(calls.map((call, at) => [call, { ...call, bus: buses[at] }]));
    return rides.map(ride => ({ ...ride, boardings: ride.boardings.map(call => current.get(call)) }));
}
