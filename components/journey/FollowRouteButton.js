import { useMemo } from 'react';

import { withDepartures } from '../../includes/journey/Changes.js';
import { itineraryOfRoute } from '../../includes/journey/Itinerary.js';
import { busLegsOf } from '../../includes/route/Routes.js';
import FollowButton from './FollowButton.js';

export default function FollowRouteButton({ route, lines, ...rest }) {
    const itinerary = useMemo(() => itineraryOfRoute(route, lines), [route, lines]);
    const departures = busLegsOf(route).map(leg => leg.departAt);
    const prepare = journey => withDepartures(journey, departures);
    return itinerary && <FollowButton itinerary={itinerary} span={route} prepare={prepare} {...rest} />;
}
