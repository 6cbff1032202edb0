import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { identityOf, itineraryOfRoute } from '../../includes/journey/Itinerary.js';
import { MOST_SAVED_ROUTES } from '../../includes/journey/SavedRoutes.js';
import { useCheckedRoute } from '../../includes/journey/useCheckedRoute.js';
import { useServices, useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';

export default function SaveRouteButton({ route, lines, ...rest }) {
    const navigation = useNavigation();
    const { savedRoutes, notices } = useServices();
    const itinerary = useMemo(() => itineraryOfRoute(route, lines), [route, lines]);
    const id = itinerary && identityOf(itinerary);
    const saved = useStored('savedRoutes').find(each => each.id === id);
    // The check also brings the readings and the shape, which following it offline needs.
    useCheckedRoute(saved);
    async function save() {
        const done = await notices.saving(savedRoutes.add(itinerary));
        if (done) {
            notices.toast(done.result ? t('savedRoutes.added') : t('savedRoutes.full', { most: MOST_SAVED_ROUTES }));
        }
    }
    return (
        itinerary && (
            <Button
                icon={saved ? 'bookmark-check' : 'bookmark-plus-outline'}
                label={t(saved ? 'savedRoutes.saved' : 'savedRoutes.save')}
                onPress={saved ? () => navigation.push('SavedRoute', { id }) : save}
                {...rest}
            />
        )
    );
}
