import { useNavigation } from '@react-navigation/native';

import { expectedMs, isCalledOff } from '../../functions/common/Buses.js';
import { DAY_MS, MINUTE_MS } from '../../functions/common/Time.js';
import { useBusy } from '../../includes/hooks/useBusy.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { withDepartures } from '../../includes/journey/Changes.js';
import { itineraryOfEnds, runKeyOf } from '../../includes/journey/Itinerary.js';
import { journeyOf } from '../../includes/journey/Journey.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { useStartJourney } from './useStartJourney.js';

/** A rider on a bus that is later still finds it among those that have left their stop. */
const LATEST_MS = 60 * MINUTE_MS;

/** このバスに乗る, between two Stops, each `{id, name}`. Without `to` it asks where to get off. `onDone` hears when the screen is left. */
export default function RideButton({ bus, line, from, to, onDone }) {
    const navigation = useNavigation();
    const { startRide, question } = useStartJourney(onDone);
    const run = runKeyOf(bus, from.id);
    const lastExpectedAt = bus.realtimeTime ?? bus.staleTime ?? bus.scheduledTime;
    const withoutSignal = () => withDepartures(journeyOf(itineraryOfEnds({ bus, line, from, to })), [lastExpectedAt]);
    const [isBusy, follow] = useBusy(() =>
        startRide({ ...run, toStopId: to.id, stopCount: bus.stopCount }, { withoutSignal })
    );
    const isInTime = useTicking(nowMs => nowMs >= expectedMs(bus) - DAY_MS && nowMs <= expectedMs(bus) + LATEST_MS);
    function askWhere() {
        onDone?.();
        navigation.push('AlightPicker', { run });
    }
    return isInTime && !isCalledOff(bus) ? (
        <>
            <Button
                kind="main"
                icon="navigation-variant-outline"
                label={t('journey.ride')}
                isBusy={isBusy}
                onPress={to ? follow : askWhere}
            />
            {question}
        </>
    ) : null;
}
