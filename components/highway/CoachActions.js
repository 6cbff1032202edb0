import { NOT_LIVE } from '../../functions/common/Buses.js';
import { hasLeft, routeOfCoach } from '../../includes/highway/Coaches.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import RideButton from '../journey/RideButton.js';
import SaveRouteButton from '../journey/SaveRouteButton.js';
import DepartureReminder from '../route/DepartureReminder.js';
import { Column } from '../ui/Layout.js';

/** Riding a coach, and before it leaves, saving it and being reminded of it. */
export default function CoachActions({ coach, line }) {
    const { ride, from, to } = coach;
    const isGone = useTicking(nowMs => hasLeft(from, nowMs));
    const bus = { ...NOT_LIVE, lineId: ride.lineId, headsign: ride.headsign, scheduledTime: from.time };
    return (
        <Column gap="s">
            <RideButton bus={bus} fromStopId={from.stopId} toStopId={to.stopId} />
            {!isGone && (
                <>
                    <SaveRouteButton route={routeOfCoach(coach)} lines={[line]} />
                    <DepartureReminder stopId={from.stopId} stopName={from.name} bus={bus} line={line} />
                </>
            )}
        </Column>
    );
}
