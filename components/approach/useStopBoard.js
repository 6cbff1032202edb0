import { stopRequest, useAnswer } from '../../includes/hooks/useAnswer.js';
import { usePrefetch } from '../../includes/hooks/usePrefetch.js';
import { approachRequest } from '../../includes/live/useLiveBuses.js';
import { useRides } from '../../includes/rides/useRides.js';
import { usePickedValue } from '../search/usePicker.js';

/**
 * The state of a stop's board: the Stop that buses leave `from`, the one it is narrowed `to` (or undefined), the
 * `result` that it shows, and the full `stop` once an answer has described it.
 */
export function useStopBoard({ stopId, stopName, to: givenTo }) {
    // On a tablet the board shares its screen, and so its pickers, with the list of stops.
    const { value: to, open, clear } = usePickedValue(`destination ${stopId}`, givenTo);
    const from = { id: stopId, name: stopName };
    const approach = useAnswer(...approachRequest(stopId, !to));
    const rides = useRides(to && { from, to });
    // The title bar's timetable and map both start from this.
    usePrefetch(approach.isCurrent && stopRequest(stopId));
    return {
        from,
        to,
        result: to ? rides : approach,
        stop: approach.answer?.stop ?? rides.answer?.from,
        chooseDestination: () => open('DestinationPicker', { stopId, stopName }),
        clearDestination: clear
    };
}
