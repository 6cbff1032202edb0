import { useNavigation } from '@react-navigation/native';

import { identityOf } from '../../includes/journey/Itinerary.js';
import { MOST_SAVED_ROUTES } from '../../includes/journey/SavedRoutes.js';
import { useCheckedRoute } from '../../includes/journey/useCheckedRoute.js';
import { useServices, useStored } from '../../includes/Services.js';
import { t } from '../../includes/text/Text.js';
import { Button } from '../ui/Buttons.js';

/** Nothing without an `itinerary`, as for a route that is all on foot. */
export default function SaveRouteButton({ itinerary }) {
    const navigation = useNavigation();
    const { savedRoutes, notices } = useServices();
    const identity = itinerary && identityOf(itinerary);
    const saved = useStored('savedRoutes').find(each => identityOf(each.itinerary) === identity);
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
                onPress={saved ? () => navigation.push('SavedRoute', { id: saved.id }) : save}
            />
        )
    );
}
