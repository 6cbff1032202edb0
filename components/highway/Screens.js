import AreaPicker from './AreaPickerScreen.js';
import CoachDetail from './CoachDetailScreen.js';
import HighwayResults from './HighwayResultsScreen.js';
import HighwaySearch from './HighwaySearchScreen.js';

export default { AreaPicker, CoachDetail, HighwayResults, HighwaySearch };
