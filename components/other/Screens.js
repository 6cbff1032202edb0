import AppInfo from './AppInfoScreen.js';
import Credits from './CreditsScreen.js';
import HomeWork from './HomeWorkScreen.js';
import Libraries from './LibrariesScreen.js';
import Operators from './OperatorsScreen.js';

export default { AppInfo, Credits, HomeWork, Libraries, Operators };
