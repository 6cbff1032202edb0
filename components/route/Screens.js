import RouteDetail from './RouteDetailScreen.js';
import RouteResults from './RouteResultsScreen.js';

export default { RouteDetail, RouteResults };
