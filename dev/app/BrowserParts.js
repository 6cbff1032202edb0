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

/** A phone detaches the tabs that are not in front. A browser only stacks them behind, where the Tab key finds them. */
export function hideTabsBehind() {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync('[style*="z-index: -1"] > [aria-hidden="true"] { visibility: hidden }');
    document.adoptedStyleSheets.push(sheet);
}

export const createBrowserParts = ({ notifications }) => ({
    persistence: browserLocalPersistence,
    notifications: createBrowserNotifications(notifications !== 'denied'),
    // Tests read the count.
    vibrate() {
        window.vibrations = (window.vibrations ?? 0) + 1;
    },
    setSystemTheme(choice) {
        document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
    },
    MapCanvas: SketchMap,
    DatePicker: BrowserDatePicker
});
