import { deviceLocator } from '../../includes/phone/Location.js';

const FIX_EVERY_MS = 1000;
const ACCURACY_METERS = { precise: 10, approximate: 3000 };

/** A phone that is wherever `positionNow()` says. */
const locatorAt = (positionNow, accuracyMeters = ACCURACY_METERS.precise) => ({
    locate: async () => ({ status: 'found', position: positionNow() }),
    watch(onFix) {
        const timer = setInterval(() => onFix({ ...positionNow(), accuracyMeters }), FIX_EVERY_MS);
        return () => clearInterval(timer);
    }
});

/** The stand-in that the `location` option names. Without one, the rider stands at the region's own `position`. */
export function locatorFor({ location, position }) {
    if (['undetermined', 'denied', 'noFix'].includes(location)) {
        return { locate: async () => ({ status: location }), watch: () => () => {} };
    }
    if (location === 'approximate') {
        const accuracyMeters = ACCURACY_METERS.approximate;
        return {
            ...locatorAt(() => position, accuracyMeters),
            locate: async () => ({ status: location, roughPosition: position, accuracyMeters })
        };
    }
    const [lat, lon] = location?.split(',').map(Number) ?? [];
    const fixed = location ? { lat, lon } : position;
    return location === 'device' || !fixed ? deviceLocator : locatorAt(() => fixed);
}
