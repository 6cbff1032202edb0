import AlightPicker from './AlightPickerScreen.js';
import Journey from './JourneyScreen.js';
import JustLeft from './JustLeftScreen.js';
import SavedRoute from './SavedRouteScreen.js';

export default { AlightPicker, Journey, JustLeft, SavedRoute };
