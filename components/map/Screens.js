import RouteMap from './RouteMapScreen.js';
import StopMap from './StopMapScreen.js';

export default { RouteMap, StopMap };
