import { useState } from 'react';

import { useBusy } from '../../includes/hooks/useBusy.js';
import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { usePosition } from '../../includes/hooks/usePosition.js';
import { useIsOffline } from '../../includes/Services.js';
import { clockTime } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { SearchButton } from '../search/SearchField.js';
import Unsupported from '../search/Unsupported.js';
import { usePicker } from '../search/usePicker.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import { Scroller } from '../ui/Content.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import Loaded, { Skeleton } from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import { Panes, useHasTwoPanes } from '../ui/Panes.js';
import NearbyCard from './NearbyCard.js';
import { StopApproachPane } from './StopApproachScreen.js';
import { useNearbyStops } from './useNearbyStops.js';

function WithoutPosition({ status, ask }) {
    const { openSettings } = useOpeners();
    const [isBusy, onPress] = useBusy(ask);
    if (status === 'locating') {
        return <Skeleton />;
    }
    if (status === 'denied') {
        return (
            <Banner
                tone="late"
                icon="map-marker-off-outline"
                text={t('approach.denied')}
                action={{ label: t('common.openSettings'), onPress: openSettings }}
            />
        );
    }
    const [topic, label] = status === 'noFix' ? ['noFix', t('common.retry')] : ['ask', t('approach.allow')];
    return (
        <NothingHere icon="crosshairs-gps" title={t(`approach.${topic}Title`)} text={t(`approach.${topic}Text`)}>
            <Button kind="main" label={label} isBusy={isBusy} onPress={onPress} />
        </NothingHere>
    );
}

export default function ApproachScreen({ navigation }) {
    const located = usePosition();
    const nearby = useNearbyStops(located.position);
    const isOffline = useIsOffline();
    const hasTwoPanes = useHasTwoPanes();
    const [chosen, setChosen] = useState(null);
    const openPicker = usePicker((_field, stop) => setChosen(stop));

    const showsStops =
        located.status === 'found' || (isOffline && located.status !== 'denied' && nearby.answer?.stops.length > 0);
    const shown = hasTwoPanes ? (chosen ?? (showsStops ? nearby.answer?.stops[0] : null)) : null;
    const open = stop =>
        hasTwoPanes ? setChosen(stop) : navigation.push('StopApproach', { stopId: stop.id, stopName: stop.name });
    const search = () =>
        hasTwoPanes ? openPicker('StopSearch', 'stop') : navigation.push('StopSearch', { next: 'StopApproach' });
    const detail = shown ? (
        <StopApproachPane key={shown.id} stopId={shown.id} stopName={shown.name} />
    ) : (
        <NothingHere icon="bus-clock" text={t('approach.pickStop')} />
    );

    return (
        <Page title={t('tabs.approach')} fetchedAt={showsStops ? nearby.fetchedAt : undefined}>
            <Panes detail={detail}>
                <Scroller onRefresh={() => Promise.all([located.refresh(), located.position && nearby.retry()])}>
                    <SearchButton onPress={search} />
                    {showsStops ? (
                        <>
                            <Heading
                                size="headline"
                                title={t(
                                    nearby.answer && nearby.isElsewhere ? 'approach.lastNearby' : 'approach.nearby'
                                )}
                            >
                                {nearby.answer && (
                                    <Label size="small" tone="muted">
                                        {t('approach.updated', { time: clockTime(nearby.fetchedAt) })}
                                    </Label>
                                )}
                            </Heading>
                            <Loaded call={nearby}>
                                {({ stops, lines }) =>
                                    stops.length === 0 ? (
                                        <Unsupported title={t('approach.noneTitle')} text={t('approach.noneText')} />
                                    ) : (
                                        stops.map(stop => (
                                            <NearbyCard
                                                key={stop.id}
                                                stop={stop}
                                                lines={lines}
                                                isSelected={stop.id === shown?.id}
                                                onPress={() => open(stop)}
                                            />
                                        ))
                                    )
                                }
                            </Loaded>
                        </>
                    ) : (
                        <WithoutPosition {...located} />
                    )}
                </Scroller>
            </Panes>
        </Page>
    );
}
