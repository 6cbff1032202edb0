import { DEFAULT_PREFERENCES } from '../../functions/common/RouteChoices.js';
import { useStored } from '../Services.js';

/** The `preferences` of a route request. */
export const useRoutePreferences = () => ({ ...DEFAULT_PREFERENCES, ...useStored('routePreferences')[0] });
