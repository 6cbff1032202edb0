import { useServices, useStored } from '../Services.js';
import { placeName } from '../text/PlaceWords.js';
import { t } from '../text/Text.js';
import { currentPlace } from './Searches.js';

/**
 * A function that gives a search's `{from, to}` with the current location, home and work as they are now.
 * If it cannot, it gives a `{problem}` of `{text, needsSettings}`.
 */
export function useCurrentEnds() {
    const { locator } = useServices();
    const userPlaces = useStored('userPlaces');

    async function locate(place) {
        const { status, position } = await locator.locate({ mayAsk: true, isDeliberate: true });
        return position
            ? { ...place, ...position, label: placeName(place) }
            : { problem: { text: t(`route.location.${status}`), needsSettings: status !== 'noFix' } };
    }

    function lookUp(picked) {
        const place = currentPlace(picked, userPlaces);
        if (!place) {
            return { problem: { text: t('place.isUnset', { name: placeName(picked) }) } };
        }
        // A home's address stays on the phone, but a stop keeps its name for the clips made from the route.
        return place.stopId ? place : { ...place, label: placeName(place) };
    }

    return async search => {
        const [from, to] = await Promise.all(
            [search.from, search.to].map(place => (place.kind === 'currentLocation' ? locate(place) : lookUp(place)))
        );
        return [from, to].find(end => end.problem) ?? { from, to };
    };
}
