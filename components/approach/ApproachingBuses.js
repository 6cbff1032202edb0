import { useState } from 'react';

import { expectedMs, isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { busFilters } from '../../includes/approach/BusFilters.js';
import { busKey } from '../../includes/live/LiveBuses.js';
import { useBusesNow } from '../../includes/live/useLiveBuses.js';
import { useIsOffline, useServices } from '../../includes/Services.js';
import { laterDayLabel } from '../../includes/text/Format.js';
import { lineWithId } from '../../includes/text/LineWords.js';
import { t } from '../../includes/text/Text.js';
import Alerts from '../live/Alerts.js';
import BusSheet from '../reminders/BusSheet.js';
import { NextReminder } from '../reminders/ReminderChoices.js';
import Banner from '../ui/Banner.js';
import { Chips } from '../ui/Choices.js';
import { LongList } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import { Column, Rule } from '../ui/Layout.js';
import NothingHere from '../ui/NothingHere.js';
import BusRow from './BusRow.js';
import FirstBusCard from './FirstBusCard.js';

export default function ApproachingBuses({ stopId, answer, footer, onRefresh }) {
    const { stop, lines, alerts, directions, published } = answer;
    const { clock } = useServices();
    const isOffline = useIsOffline();
    const [filterValue, setFilterValue] = useState(null);
    const [openKey, setOpenKey] = useState(null);

    const coming = useBusesNow(answer.buses)
        .filter(bus => isStillToCome(bus, clock.now()))
        .sort((a, b) => expectedMs(a) - expectedMs(b));
    const filters = busFilters(coming, directions, filterValue);
    const filter = filters.find(each => each.value === filterValue) ?? filters[0];
    const buses = coming.filter(filter.accepts);
    const first = buses.find(bus => !isCalledOff(bus));
    const others = buses.filter(bus => bus !== first);
    const isOverForToday = coming.length > 0 && laterDayLabel(coming[0].scheduledTime, clock.now()) !== null;
    const openBus = coming.find(bus => busKey(bus) === openKey);
    const propsOf = bus => ({ bus, line: lineWithId(lines, bus.lineId), onPress: () => setOpenKey(busKey(bus)) });
    const emptyReason =
        coming.length > 0
            ? 'approach.noBusesHere'
            : isOffline
              ? 'offline.title'
              : published
                ? 'approach.noBuses'
                : 'timetable.unpublished';

    const head = (
        <Column gap="m">
            {(filters.length > 2 || filter !== filters[0]) && (
                <Chips options={filters} value={filter.value} onChange={setFilterValue} />
            )}
            {!isOffline && alerts.length > 0 && <Alerts alerts={alerts} />}
            {buses.length === 0 && <NothingHere icon="bus-clock" title={t(emptyReason)} />}
            {isOverForToday && <Banner text={t('approach.noMoreToday')} />}
            {first && <FirstBusCard {...propsOf(first)} stopName={stop.name} />}
            <NextReminder
                stopId={stopId}
                buses={buses.filter(bus => !isCalledOff(bus))}
                onOpen={bus => setOpenKey(busKey(bus))}
            />
            {others.length > 0 && <Heading size="body" title={t('approach.following')} />}
        </Column>
    );
    return (
        <>
            <LongList
                data={others}
                renderItem={({ item }) => <BusRow {...propsOf(item)} isAmongLive={stop.hasRealtime} />}
                ItemSeparatorComponent={Rule}
                ListHeaderComponent={head}
                ListFooterComponent={footer}
                onRefresh={onRefresh}
            />
            {openBus && (
                <BusSheet {...propsOf(openBus)} stopId={stopId} stopName={stop.name} onClose={() => setOpenKey(null)} />
            )}
        </>
    );
}
