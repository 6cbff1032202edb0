import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { calendarDayAt } from '../../functions/common/Time.js';
import { useRideList } from '../../includes/rides/useRideList.js';
import { routeTimeOf } from '../../includes/rides/RideSearch.js';
import { useServices } from '../../includes/Services.js';
import { dayLabel } from '../../includes/text/Format.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import { SPACE } from '../../includes/Theme.js';
import EarlierButton from '../buses/EarlierButton.js';
import { useBusSheet } from '../buses/useBusSheet.js';
import Alerts from '../live/Alerts.js';
import Banner from '../ui/Banner.js';
import HolidayNotice from '../ui/HolidayNotice.js';
import { Button } from '../ui/Buttons.js';
import { HeadedList } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import { Column, Gap } from '../ui/Layout.js';
import { ResultError } from '../ui/Loaded.js';
import LockRow, { useLock } from '../ui/Lock.js';
import NoRides from './NoRides.js';
import RideRow from './RideRow.js';

/** The rides that a `result` has for a pair and a `search`, below the `form` that asked for them. */
export default function RideList({ result, pair, search, form, onShowAll }) {
    const { clock } = useServices();
    const { isLocked } = useLock();
    const { answer } = result;
    const { rides, earlier, nextDayRide, reason, warningsOf } = useRideList(result, search);
    const listKey = JSON.stringify([pair, search]);
    const [unfoldedKey, setUnfoldedKey] = useState(null);
    const isUnfolded = unfoldedKey === listKey;
    const { open, sheet } = useBusSheet([...earlier, ...rides, nextDayRide].filter(Boolean), result, pair);

    const best = rides.find(ride => isStillToCome(ride, clock.now()) && !isCalledOff(ride));
    function rowOf(ride) {
        const line = lineWithId(answer.lines, ride.lineId);
        const onPress = () => open({ bus: ride, line });
        return <RideRow ride={ride} line={line} warnings={warningsOf(ride)} isBest={ride === best} onPress={onPress} />;
    }
    const head = (
        <Column gap="s" style={styles.head}>
            {form}
            <ResultError {...result} />
            <Alerts alerts={answer?.alerts ?? []} lines={answer?.lines} fetchedAt={result.fetchedAt} />
            {reason !== 'runOut' && <HolidayNotice of={[answer, nextDayRide]} />}
            {reason && (
                <NoRides
                    result={result}
                    reason={reason}
                    hasRides={rides.length > 0 || Boolean(nextDayRide)}
                    when={routeTimeOf(search)}
                />
            )}
            {!reason && !answer.published && <Banner tone="late" text={t('timetable.partlyUnpublished')} />}
            {!isUnfolded && <EarlierButton buses={earlier} onPress={() => setUnfoldedKey(listKey)} />}
        </Column>
    );
    const foot = (
        <Column gap="xs">
            <Gap />
            {nextDayRide && (
                <>
                    <Heading
                        size="body"
                        title={t('clips.firstOn', { day: dayLabel(calendarDayAt(Date.parse(nextDayRide.departAt))) })}
                    />
                    {rowOf(nextDayRide)}
                </>
            )}
            {answer?.connected && <LockRow feature="between" />}
            {!isLocked && search.mode !== 'allDay' && rides.length < answer?.rideCount && (
                <Button kind="plain" label={t('between.showAll', { rides: answer.rideCount })} onPress={onShowAll} />
            )}
        </Column>
    );
    return (
        <>
            <HeadedList
                // A new mode starts at the top, also when the button at the foot chose it.
                key={search.mode}
                head={head}
                rows={isUnfolded ? [...earlier, ...rides] : rides}
                renderRow={rowOf}
                ListFooterComponent={foot}
                onRefresh={result.retry}
            />
            {sheet}
        </>
    );
}

const styles = StyleSheet.create({
    head: { paddingBottom: SPACE.s }
});
