import { isoOfMinute, minuteNotBefore } from '../../functions/common/Time.js';
import { useServices, useStored } from '../../includes/Services.js';
import { placeName } from '../../includes/text/PlaceWords.js';
import { t } from '../../includes/text/Text.js';
import { useLock } from '../ui/Lock.js';

/**
 * Turns the form's values into a request, with the current location, home and work as they are now.
 * Gives null, having told the rider why, if that cannot be done.
 */
export function useRouteRequest() {
    const { locator, notices, clock } = useServices();
    const { isLocked } = useLock();
    const userPlaces = useStored('userPlaces');

    async function settle(place) {
        if (place.kind === 'currentLocation') {
            const { status, position } = await locator.locate({ mayAsk: true, isDeliberate: true });
            return position
                ? { ...place, ...position }
                : notices.toast(t(status === 'noFix' ? 'approach.noFixTitle' : 'approach.deniedShort'));
        }
        if (place.kind === 'home' || place.kind === 'work') {
            return (
                userPlaces.find(saved => saved.kind === place.kind) ??
                notices.toast(t('place.isUnset', { name: placeName(place) }))
            );
        }
        return place;
    }

    return async ({ mode, timeMs, ...ends }) => {
        if (isLocked && (ends.from.kind !== 'stop' || ends.to.kind !== 'stop')) {
            notices.showLock('places');
            return null;
        }
        const [from, to] = (await Promise.all([ends.from, ends.to].map(settle))).map(
            place => place && { ...place, label: placeName(place) }
        );
        return from && to ? { from, to, mode, time: isoOfMinute(minuteNotBefore(timeMs ?? clock.now())) } : null;
    };
}
