import { useState } from 'react';

import { timetableDayAt } from '../../functions/common/Days.js';
import { usePosition } from '../../includes/hooks/usePosition.js';
import { useToday } from '../../includes/hooks/useTicking.js';
import { useIsOffline } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { SearchButton } from '../search/SearchField.js';
import Unsupported from '../search/Unsupported.js';
import { usePicker } from '../search/usePicker.js';
import { Scroller } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import HolidayNotice from '../ui/HolidayNotice.js';
import Loaded from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import { Panes, useHasTwoPanes } from '../ui/Panes.js';
import { Updated } from './BoardFooter.js';
import NearbyCard from './NearbyCard.js';
import { StopApproachPane } from './StopApproachScreen.js';
import { useNearbyStops } from './useNearbyStops.js';
import WithoutPosition from './WithoutPosition.js';

function NearbyStops({ result, selected, onOpen }) {
    const { stops } = result.answer;
    const today = useToday();
    const isAhead = time => timetableDayAt(Date.parse(time)) >= today;
    const buses = stops.flatMap(stop => stop.ways.map(([first]) => first)).filter(bus => isAhead(bus.scheduledTime));
    if (stops.length === 0) {
        return <Unsupported title={t('approach.noneTitle')} text={t('approach.noneText')} />;
    }
    return (
        <>
            {result.isElsewhere && <Heading size="body" title={t('approach.lastNearby')} />}
            <HolidayNotice of={isAhead(result.fetchedAt) ? [...stops, ...buses] : buses} />
            {stops.map(stop => (
                <NearbyCard
                    key={stop.id}
                    stop={stop}
                    result={result}
                    isSelected={stop.id === selected?.id}
                    onPress={() => onOpen(stop)}
                />
            ))}
            <Updated result={result} buses={buses} />
        </>
    );
}

export default function ApproachScreen({ navigation }) {
    const located = usePosition();
    const nearby = useNearbyStops(located.position);
    const isOffline = useIsOffline();
    const hasTwoPanes = useHasTwoPanes();
    const [chosen, setChosen] = useState(null);
    const openPicker = usePicker((field, stop) => field === 'stop' && setChosen(stop));

    const showsStops =
        located.status === 'found' || (isOffline && located.status !== 'denied' && nearby.answer?.stops.length > 0);
    const shown = hasTwoPanes ? (chosen ?? (showsStops ? nearby.answer?.stops[0] : null)) : null;
    const open = stop =>
        hasTwoPanes ? setChosen(stop) : navigation.push('StopApproach', { stopId: stop.id, stopName: stop.name });
    const search = () =>
        hasTwoPanes ? openPicker('StopSearch', 'stop') : navigation.push('StopSearch', { next: 'StopApproach' });
    const showMap = { icon: 'map-outline', label: t('map.stopsTitle'), onPress: () => navigation.push('StopsMap') };
    const detail = shown ? (
        <StopApproachPane key={shown.id} stopId={shown.id} stopName={shown.name} />
    ) : (
        <NothingHere icon="bus-clock" text={t('approach.pickStop')} />
    );

    return (
        <Page title={t('tabs.approach')} actions={[showMap]} fetchedAt={showsStops ? nearby.fetchedAt : undefined}>
            <Panes detail={detail}>
                <Scroller onRefresh={() => Promise.all([located.refresh(), located.position && nearby.retry()])}>
                    <SearchButton onPress={search} />
                    {showsStops ? (
                        <Loaded result={nearby}>
                            {() => <NearbyStops result={nearby} selected={shown} onOpen={open} />}
                        </Loaded>
                    ) : (
                        <WithoutPosition {...located} onSearch={search} />
                    )}
                </Scroller>
            </Panes>
        </Page>
    );
}
