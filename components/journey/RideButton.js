import { useNavigation } from '@react-navigation/native';

import { expectedMs, isCalledOff } from '../../functions/common/Buses.js';
import { DAY_MS, MINUTE_MS } from '../../functions/common/Time.js';
import { useBusy } from '../../includes/hooks/useBusy.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { runKeyOf } from '../../includes/journey/Itinerary.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';
import { useStartJourney } from './useStartJourney.js';

/** A rider on a bus that is later still finds it among those that have left their stop. */
const LATEST_MS = 60 * MINUTE_MS;

/** このバスに乗る. Without `toStopId` it asks where to get off. `onDone` hears when the screen is left. */
export default function RideButton({ bus, fromStopId, toStopId, onDone, ...rest }) {
    const navigation = useNavigation();
    const { startRide, question } = useStartJourney(onDone);
    const run = runKeyOf(bus, fromStopId);
    const [isBusy, follow] = useBusy(() => startRide({ ...run, toStopId, stopCount: bus.stopCount }));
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
                onPress={toStopId ? follow : askWhere}
                {...rest}
            />
            {question}
        </>
    ) : null;
}
