import PlaceSearch from './PlaceSearchScreen.js';
import StopSearch from './StopSearchScreen.js';

export default { PlaceSearch, StopSearch };
