export { default } from '../ui/HolidayNotice.js';
