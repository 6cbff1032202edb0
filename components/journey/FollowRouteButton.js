import { useMemo } from 'react';

import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { withDepartures } from '../../includes/journey/Changes.js';
import { itineraryOfRoute, rideKeysOf, withFoundRides } from '../../includes/journey/Itinerary.js';
import { busLegsOf } from '../../includes/route/Routes.js';
import FollowButton, { useIsInTime } from './FollowButton.js';

/** A route's itinerary, or null. Its roads and readings are fetched now, as the signal may be gone at the bus stop. */
function useItinerary(route, lines) {
    const bare = useMemo(() => itineraryOfRoute(route, lines), [route, lines]);
    const enabled = useIsInTime(route) && Boolean(bare);
    const { answer } = useAnswer('rides', { rides: bare && rideKeysOf(bare), withPaths: true }, { enabled });
    return useMemo(() => (answer ? withFoundRides(bare, answer.rides) : bare), [bare, answer]);
}

export default function FollowRouteButton({ route, lines, ...rest }) {
    const itinerary = useItinerary(route, lines);
    const departures = busLegsOf(route).map(leg => leg.departAt);
    const prepare = journey => withDepartures(journey, departures);
    return itinerary && <FollowButton itinerary={itinerary} span={route} prepare={prepare} {...rest} />;
}
