import { browserLocalPersistence } from 'firebase/auth';

import BrowserDatePicker from './BrowserDatePicker.js';
import SketchMap from './SketchMap.js';

/** Rings with the browser's own alert while the page is open. Tests read `window.scheduledNotifications`. */
function createBrowserNotifications(isAllowed) {
    const scheduled = (window.scheduledNotifications = {});
    async function cancel(id) {
        clearTimeout(scheduled[id]?.timer);
        delete scheduled[id];
    }
    async function schedule({ id, title, body, afterMs }) {
        await cancel(id);
        scheduled[id] = { title, body, afterMs, timer: setTimeout(() => window.alert(`${title}\n${body}`), afterMs) };
    }
    return { requestPermission: async () => isAllowed, schedule, cancel };
}

export const createBrowserParts = ({ notifications }) => ({
    persistence: browserLocalPersistence,
    notifications: createBrowserNotifications(notifications !== 'denied'),
    setSystemTheme(choice) {
        document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
    },
    MapCanvas: SketchMap,
    DatePicker: BrowserDatePicker
});
