import DestinationPicker from './DestinationPickerScreen.js';
import StopApproach from './StopApproachScreen.js';

export default { DestinationPicker, StopApproach };
