import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { rideKeysOf } from '../../includes/journey/Itinerary.js';
import Alerts from '../live/Alerts.js';

/** The operators' notices about the journey's buses. JourneyKeeper fetches them. */
export default function JourneyAlerts({ itinerary }) {
    const { answer, fetchedAt } = useAnswer('rides', { rides: rideKeysOf(itinerary) }, { enabled: false });
    return answer ? <Alerts alerts={answer.alerts} fetchedAt={fetchedAt} isCompact /> : null;
}
