import { focusManager, useQuery } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useSyncExternalStore } from 'react';

import { LIVE } from '../../functions/common/Limits.js';
import { answerQuery } from '../../includes/hooks/useAnswer.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { withoutForecasts, withReports, withTimetable } from '../../includes/journey/Changes.js';
import { rideKeysOf } from '../../includes/journey/Itinerary.js';
import { useJourney } from '../../includes/journey/useJourney.js';
import { useIsOffline, useServices } from '../../includes/Services.js';
import Deferred from '../ui/Deferred.js';

const TICK_MS = 1000;

const isAppInFront = () => focusManager.isFocused();

/** Hands each new answer about the journey's rides to `change`. Gives how to ask again. */
function useRides(params, change) {
    const services = useServices();
    const { data, refetch } = useQuery(answerQuery(services, 'rides', params));
    const found = data?.answer.rides;
    useEffect(() => {
        if (found) {
            services.journeys.change(journey => change(journey, found));
        }
    }, [services, change, found]);
    return refetch;
}

function LiveWatcher({ rides }) {
    const { journeys } = useServices();
    const refetch = useRides({ rides }, withReports);
    const period = useTicking(nowMs => Math.floor(nowMs / LIVE.refreshMs));
    const isOffline = useIsOffline();
    useEffect(() => {
        refetch({ cancelRefetch: false });
    }, [refetch, period]);
    useEffect(() => {
        if (isOffline) {
            journeys.change(withoutForecasts);
        }
    }, [journeys, isOffline]);
    return null;
}

function PositionWatcher() {
    const { journeys, locator } = useServices();
    // A watch that began before the permission was given stays silent, so it starts again.
    const locationStatus = useJourney(state => state.locationStatus);
    useEffect(() => locator.watch(journeys.tick), [journeys, locator, locationStatus]);
    return null;
}

function ScreenOn() {
    // Android rejects the release if its activity has already gone.
    useKeepAwake('journey', { suppressDeactivateWarnings: true });
    return null;
}

function Following({ itinerary }) {
    const { journeys } = useServices();
    const rides = rideKeysOf(itinerary);
    const keepsAwake = useJourney(({ journey }) => journey?.keepsAwake);
    const isNear = useJourney(({ guidance }) => guidance?.isRiding || guidance?.minutesLeft <= LIVE.dueMinutes);
    useRides({ rides, withPaths: true }, withTimetable);
    useEffect(() => {
        journeys.tick();
        journeys.checkPermissions({ mayAsk: false });
        const timer = setInterval(() => journeys.tick(), TICK_MS);
        return () => clearInterval(timer);
    }, [journeys]);
    return (
        <>
            {itinerary.rides.some(ride => ride.line.hasRealtime) && <LiveWatcher rides={rides} />}
            {isNear && <PositionWatcher />}
            {keepsAwake && <ScreenOn />}
        </>
    );
}

/** Feeds the journey with the time, the position and live data while the app is in front, whichever screen shows. */
export default function JourneyKeeper() {
    const itinerary = useJourney(({ journey }) => journey?.itinerary);
    const isInFront = useSyncExternalStore(focusManager.subscribe, isAppInFront);
    return itinerary && isInFront ? (
        <Deferred>
            <Following itinerary={itinerary} />
        </Deferred>
    ) : null;
}
