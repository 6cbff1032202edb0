import { useState } from 'react';

import { useAnswer } from '../hooks/useAnswer.js';
import { regionOfCircle } from '../map/Regions.js';
import { useStored } from '../Services.js';

const FIRST_VIEW_METERS = 450;
const JAPAN = regionOfCircle({ lat: 37, lon: 137 }, 800_000);

/** Upright like a phone's map, so that the first request brings every Stop that the map will show. */
function viewAround(centre) {
    const square = regionOfCircle(centre, FIRST_VIEW_METERS);
    return { ...square, latitudeDelta: 1.5 * square.latitudeDelta };
}

/** The region that the map of stops opens on: around the rider, or else their last Stop, or else the busiest station. */
export function useFirstView({ area, isLocating }) {
    const [lastStop] = useState(useStored('recentStops')[0]);
    const known = area ?? lastStop;
    const stations = useAnswer('searchStops', { q: '駅' }, { enabled: !known && !isLocating });
    const centre = known ?? stations.answer?.stops[0];
    return centre ? viewAround(centre) : JAPAN;
}
