import { useMemo } from 'react';

import { withDelaysOf } from '../../includes/journey/Changes.js';
import { itineraryOfRoute } from '../../includes/journey/Itinerary.js';
import FollowButton from './FollowButton.js';

export default function FollowRouteButton({ route, lines, ...rest }) {
    const itinerary = useMemo(() => itineraryOfRoute(route, lines), [route, lines]);
    const prepare = journey => withDelaysOf(journey, route);
    return itinerary && <FollowButton itinerary={itinerary} span={route} prepare={prepare} {...rest} />;
}
