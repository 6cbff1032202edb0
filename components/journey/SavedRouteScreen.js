import { useState } from 'react';

import { calendarDayAt, isoAt, MINUTE_MS } from '../../functions/common/Time.js';
import { withReports } from '../../includes/journey/Changes.js';
import { spanOf } from '../../includes/journey/Itinerary.js';
import { outlineOf } from '../../includes/journey/JourneyWords.js';
import { useCheckedRoute } from '../../includes/journey/useCheckedRoute.js';
import { tripTitle } from '../../includes/route/RouteWords.js';
import { useServices, useStored } from '../../includes/Services.js';
import { dayAndTime, dayLabel, dotted } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import { Fixed, Scroller } from '../ui/Content.js';
import { Dialog } from '../ui/Dialogs.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Column } from '../ui/Layout.js';
import { ResultError } from '../ui/Loaded.js';
import NothingHere from '../ui/NothingHere.js';
import Page from '../ui/Page.js';
import TimeSpan from '../ui/TimeSpan.js';
import FollowButton from './FollowButton.js';
import SavedRides from './SavedRides.js';

/** A revision may have moved the bus either way, so a new search starts this much sooner. */
const SEARCH_SOONER_MS = 15 * MINUTE_MS;

function SavedRoute({ saved, navigation }) {
    const { clock } = useServices();
    const { itinerary, revision, checkedAt } = saved;
    const { from, to } = itinerary;
    const { answer, error, retry } = useCheckedRoute(saved);
    const span = spanOf(itinerary);
    const day = calendarDayAt(Date.parse(span.departAt));
    function searchAgain() {
        const time = isoAt(Math.max(clock.now(), Date.parse(span.departAt) - SEARCH_SOONER_MS));
        navigation.push('RouteResults', { request: { from, to, mode: 'departure', time } });
    }
    return (
        <>
            <Scroller>
                {revision && (
                    <Banner
                        tone={revision === 'changed' ? 'late' : 'alarm'}
                        icon="calendar-alert"
                        text={t(`savedRoutes.revisionText.${revision}`)}
                        action={{ label: t('savedRoutes.searchAgain'), onPress: searchAgain }}
                    />
                )}
                <Column>
                    <Heading title={tripTitle(from, to)} />
                    <TimeSpan span={span} day={day} />
                    <Label tone="muted">{dotted(dayLabel(day), outlineOf(itinerary))}</Label>
                </Column>
                <SavedRides saved={saved} found={answer?.rides} day={day} />
                <ResultError error={error} retry={retry} answer={saved} />
                <Label size="small" tone="muted">
                    {checkedAt
                        ? t('savedRoutes.checkedAt', { time: dayAndTime(checkedAt) })
                        : t('savedRoutes.unchecked')}
                </Label>
            </Scroller>
            <Fixed>
                <FollowButton
                    itinerary={itinerary}
                    span={span}
                    prepare={journey => (answer ? withReports(journey, answer.rides) : journey)}
                />
            </Fixed>
        </>
    );
}

export default function SavedRouteScreen({ navigation, route: { params } }) {
    const { savedRoutes, notices } = useServices();
    const saved = useStored('savedRoutes').find(({ id }) => id === params.id);
    const [isRemoving, setRemoving] = useState(false);
    async function remove() {
        setRemoving(false);
        if (await notices.saving(savedRoutes.remove(params.id))) {
            navigation.goBack();
        }
    }
    const removal = { icon: 'trash-can-outline', label: t('savedRoutes.remove'), onPress: () => setRemoving(true) };
    return (
        <Page title={t('savedRoutes.title')} actions={saved ? [removal] : []}>
            {saved ? (
                <SavedRoute saved={saved} navigation={navigation} />
            ) : (
                <NothingHere icon="bookmark-off-outline" text={t('savedRoutes.removed')} />
            )}
            {isRemoving && (
                <Dialog
                    title={t('savedRoutes.removeTitle')}
                    confirm={{ label: t('common.delete'), onPress: remove }}
                    onClose={() => setRemoving(false)}
                />
            )}
        </Page>
    );
}
