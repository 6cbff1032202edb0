import { useTicking } from '../hooks/useTicking.js';
import { useServices, useStored } from '../Services.js';

export function useIsPremium() {
    const { entitlement } = useServices();
    useStored('entitlement');
    return useTicking(() => entitlement.current().premium);
}
