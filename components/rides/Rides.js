import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { placeOfStop } from '../../functions/common/Places.js';
import { dayOfDate, isoAt } from '../../functions/common/Time.js';
import { busKey } from '../../includes/live/LiveBuses.js';
import { useBusesNow } from '../../includes/live/useLiveBuses.js';
import { useServices } from '../../includes/Services.js';
import { dayLabel } from '../../includes/text/Format.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import BusSheet from '../reminders/BusSheet.js';
import { Button } from '../ui/Buttons.js';
import { LongList } from '../ui/Content.js';
import { Gap } from '../ui/Layout.js';
import { Skeleton } from '../ui/Loaded.js';
import LockRow from '../ui/Lock.js';
import NothingHere from '../ui/NothingHere.js';
import RideRow from './RideRow.js';

function NoRides({ answer: { connected, published, nextServiceDate }, search: { from, to, mode, timeMs } }) {
    const navigation = useNavigation();
    const { clock } = useServices();
    const byMode = { departure: 'between.noMore', arrival: 'between.noEarlier', allDay: 'timetable.noServiceThatDay' };
    const nextService = nextServiceDate && t('timetable.nextServiceOn', { date: dayLabel(dayOfDate(nextServiceDate)) });

    function searchRoutes() {
        const request = {
            from: placeOfStop(from),
            to: placeOfStop(to),
            time: isoAt(timeMs ?? clock.now()),
            mode: mode === 'arrival' ? mode : 'departure'
        };
        navigation.push('RouteResults', { request });
    }

    return (
        <NothingHere
            icon="bus-clock"
            title={t(!connected ? 'between.noDirect' : published ? byMode[mode] : 'timetable.unpublished')}
            text={connected ? nextService : t('between.noDirectText')}
        >
            <Button icon="sign-direction" label={t('between.searchRoute')} onPress={searchRoutes} />
        </NothingHere>
    );
}

/** The rides of a stop-to-stop `search`, which is null until it is complete, below its form. */
export default function Rides({ call, search, form }) {
    const [openKey, setOpenKey] = useState(null);
    const answer = search && call.answer;
    const rides = useBusesNow(answer?.rides);
    const openRide = rides.find(ride => busKey(ride) === openKey);
    const whileEmpty = answer ? <NoRides answer={answer} search={search} /> : call.error ? null : <Skeleton />;
    return (
        <>
            <LongList
                data={rides}
                renderItem={({ item }) => (
                    <RideRow
                        ride={item}
                        line={lineWithId(answer.lines, item.lineId)}
                        onPress={() => setOpenKey(busKey(item))}
                    />
                )}
                ItemSeparatorComponent={Gap}
                ListHeaderComponent={form}
                ListEmptyComponent={
                    search ? (
                        whileEmpty
                    ) : (
                        <NothingHere
                            icon="ray-start-arrow"
                            title={t('between.startTitle')}
                            text={t('between.startText')}
                        />
                    )
                }
                ListFooterComponent={rides.length > 0 ? <LockRow feature="between" /> : null}
            />
            {openRide && (
                <BusSheet
                    stopId={search.from.id}
                    stopName={search.from.name}
                    bus={openRide}
                    line={lineWithId(answer.lines, openRide.lineId)}
                    onClose={() => setOpenKey(null)}
                />
            )}
        </>
    );
}
