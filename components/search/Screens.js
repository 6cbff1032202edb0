import PlaceSearch from './PlaceSearchScreen.js';
import StopSearch from './StopSearchScreen.js';
import StopsMap from './StopsMapScreen.js';

export default { PlaceSearch, StopSearch, StopsMap };
