import { useEffect, useEffectEvent, useState } from 'react';

import { isSamePlace } from '../../functions/common/Places.js';
import { useBusy } from '../../includes/hooks/useBusy.js';
import { useEndsForm } from '../../includes/hooks/useEndsForm.js';
import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { currentPlace, isHomeOrWork, searchTimeAt } from '../../includes/route/Searches.js';
import { preferencesLabel } from '../../includes/route/SearchWords.js';
import { useCurrentEnds } from '../../includes/route/useCurrentEnds.js';
import { useRoutePreferences } from '../../includes/route/useRoutePreferences.js';
import { useServices, useStored } from '../../includes/Services.js';
import { placeName } from '../../includes/text/PlaceWords.js';
import { t } from '../../includes/text/Text.js';
import EndsCard from '../search/EndsCard.js';
import { usePicker } from '../search/usePicker.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import { Scroller } from '../ui/Content.js';
import { useLock } from '../ui/Lock.js';
import Page from '../ui/Page.js';
import PreferencesSheet from './PreferencesSheet.js';
import RecentSearches from './RecentSearches.js';
import WhenFields from './WhenFields.js';

/** A form whose home and work are those set now, and not those of when they were picked. */
function useRouteForm() {
    const userPlaces = useStored('userPlaces');
    function isSame(...ends) {
        const [from, to] = ends.map(place => currentPlace(place, userPlaces));
        return Boolean(from && to) && isSamePlace(from, to);
    }
    function nameOf(place) {
        const text = currentPlace(place, userPlaces)?.label ?? t('place.unset');
        return placeName(place) + (isHomeOrWork(place) ? t('common.aside', { text }) : '');
    }
    const form = useEndsForm({ isSame, defaults: { mode: 'departure', timeMs: null } });
    const onPlacesChange = useEffectEvent(form.check);
    useEffect(() => onPlacesChange(), [userPlaces]);
    return { form, nameOf };
}

function RouteForm({ onSearch }) {
    const { recentTrips, notices } = useServices();
    const { isLocked } = useLock();
    const { openSettings } = useOpeners();
    const { form, nameOf } = useRouteForm();
    const currentEnds = useCurrentEnds();
    const [isLocating, locateEnds] = useBusy(currentEnds);
    const preferences = preferencesLabel(useRoutePreferences());
    const [problem, setProblem] = useState();
    const [isTuning, setTuning] = useState(false);
    const openPicker = usePicker((field, place) => {
        setProblem(undefined);
        form.set(field, place);
    });

    const search = form.submit(async ({ from, to, mode, timeMs }) => {
        if (isLocked && (from.kind !== 'stop' || to.kind !== 'stop')) {
            return notices.showLock('places');
        }
        // Only finding the phone's position takes long enough for the button to show a spinner.
        const needsPosition = [from, to].some(place => place.kind === 'currentLocation');
        const ends = await (needsPosition ? locateEnds : currentEnds)({ from, to });
        setProblem(ends.problem);
        if (!ends.problem) {
            onSearch({ ...ends, mode, time: timeMs && searchTimeAt(timeMs) });
            recentTrips.remember({ from, to });
        }
    });

    function searchAgain({ from, to }) {
        form.set('from', from);
        form.set('to', to);
        search();
    }

    return (
        <Scroller>
            <EndsCard
                form={form}
                nameOf={nameOf}
                onPick={(field, title) => openPicker('PlaceSearch', field, { title })}
            />
            {problem && (
                <Banner
                    tone="alarm"
                    icon="map-marker-off-outline"
                    text={problem.text}
                    action={problem.needsSettings && { label: t('common.openSettings'), onPress: openSettings }}
                />
            )}
            <WhenFields form={form} />
            <Button kind="main" icon="magnify" label={t('route.search')} isBusy={isLocating} onPress={search} />
            <Button
                kind="plain"
                icon="tune-variant"
                label={preferences || t('route.preferences.title')}
                onPress={() => setTuning(true)}
            />
            <RecentSearches onPick={searchAgain} />
            {isTuning && <PreferencesSheet onClose={() => setTuning(false)} />}
        </Scroller>
    );
}

export default function RouteSearchScreen({ navigation }) {
    return (
        <Page title={t('tabs.route')}>
            <RouteForm onSearch={request => navigation.push('RouteResults', { request })} />
        </Page>
    );
}
