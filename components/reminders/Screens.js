import ReminderList from './ReminderListScreen.js';

export default { ReminderList };
