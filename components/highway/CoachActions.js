import { canBoard, rideOfCoach } from '../../includes/highway/Coaches.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { itineraryOfEnds } from '../../includes/journey/Itinerary.js';
import RideButton from '../journey/RideButton.js';
import SaveRouteButton from '../journey/SaveRouteButton.js';
import DepartureReminder from '../route/DepartureReminder.js';
import { Column } from '../ui/Layout.js';

/** Riding a coach, and before it leaves, saving it and being reminded of it. */
export default function CoachActions({ coach, line }) {
    const { bus, from, to } = rideOfCoach(coach);
    const isToCome = useTicking(nowMs => canBoard(coach, nowMs));
    return (
        <Column gap="s">
            <RideButton bus={bus} line={line} from={from} to={to} />
            {isToCome && (
                <>
                    <SaveRouteButton itinerary={itineraryOfEnds({ bus, line, from, to })} />
                    <DepartureReminder stopId={from.id} stopName={from.name} bus={bus} line={line} />
                </>
            )}
        </Column>
    );
}
