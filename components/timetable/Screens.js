import LineStops from './LineStopsScreen.js';
import LinePicker from './LinePickerScreen.js';
import Timetable from './TimetableScreen.js';

export default { LineStops, LinePicker, Timetable };
