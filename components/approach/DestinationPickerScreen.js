import { useMemo, useState } from 'react';

import { suggestDestinations } from '../../includes/approach/Destinations.js';
import { useAnswer } from '../../includes/hooks/useAnswer.js';
import { savedPartners } from '../../includes/offline/SavedStops.js';
import { destinationsRequest } from '../../includes/rides/RideRequests.js';
import { useServices, useStored } from '../../includes/Services.js';
import { dotted, duration } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import RouteFromHere from '../search/RouteFromHere.js';
import SearchField from '../search/SearchField.js';
import { usePickerAnswer } from '../search/usePicker.js';
import { Fixed, LongList } from '../ui/Content.js';
import { Rule } from '../ui/Layout.js';
import ListRow from '../ui/ListRow.js';
import { ResultError, Skeleton } from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';

const aboutStop = ({ reading, minutes, after, hasNamesake }) =>
    dotted(
        reading,
        minutes !== undefined && t('destinations.takes', { time: duration(Math.max(1, minutes)) }),
        hasNamesake && t('destinations.after', { name: after })
    );

const NotReached = ({ from, stops }) => (
    <>
        <NothingHere
            icon="bus-stop"
            title={t('destinations.noneTitle')}
            text={t(stops.length > 0 ? 'destinations.noneText' : 'approach.states.noBuses', from)}
        />
        <RouteFromHere stop={from} />
    </>
);

/** Hands back one of the Stops that a bus from `stopId` reaches. */
export default function DestinationPickerScreen({ route: { params } }) {
    const { cache } = useServices();
    const pick = usePickerAnswer();
    const [text, setText] = useState('');
    const result = useAnswer(...destinationsRequest(params.stopId));
    const { answer, error } = result;
    const partners = useMemo(() => savedPartners(cache, params.stopId), [cache, params.stopId]);
    const recents = [...partners, ...useStored('recentStops')];
    // Without the list, as when offline, the pairs that were viewed before can still be opened.
    const stops = suggestDestinations(answer?.stops ?? (error ? partners : []), recents, text);
    return (
        <Page title={t('between.to')} subtitle={t('destinations.from', params)} fetchedAt={result.fetchedAt}>
            <Fixed>
                <SearchField autoFocus hint={t('destinations.hint')} onSearch={setText} />
                <ResultError {...result} />
            </Fixed>
            <Fixed fills>
                <LongList
                    key={text}
                    data={stops}
                    keyExtractor={stop => stop.id}
                    renderItem={({ item: stop }) => (
                        <ListRow
                            icon={stop.isRecent ? 'history' : 'bus-stop'}
                            title={stop.name}
                            detail={aboutStop(stop)}
                            leadsOn={false}
                            onPress={() => pick({ id: stop.id, name: stop.name })}
                        />
                    )}
                    ItemSeparatorComponent={Rule}
                    ListEmptyComponent={answer ? <NotReached {...answer} /> : error ? null : <Skeleton />}
                />
            </Fixed>
        </Page>
    );
}
