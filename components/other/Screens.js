import AppInfo from './AppInfoScreen.js';
import Contact from './ContactScreen.js';
import Credits from './CreditsScreen.js';
import HomeWork from './HomeWorkScreen.js';
import Legal from './LegalScreen.js';
import Libraries from './LibrariesScreen.js';
import Operators from './OperatorsScreen.js';

export default { AppInfo, Contact, Credits, HomeWork, Legal, Libraries, Operators };
