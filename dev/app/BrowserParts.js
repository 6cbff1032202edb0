import { browserLocalPersistence } from 'firebase/auth';

import BrowserDatePicker from './BrowserDatePicker.js';
import SketchMap from './SketchMap.js';

/** Lets the screen be drawn before the alert stops the page. */
const LEAST_WAIT_MS = 1000;

/** A longer timeout overflows and fires at once. */
const LONGEST_TIMEOUT_MS = 2 ** 31 - 1;

/** Rings with the browser's own alert while the page is open. Tests read `window.scheduledNotifications`. */
function createBrowserNotifications(isAllowed, speed) {
    const scheduled = (window.scheduledNotifications = {});
    async function cancel(id) {
        clearTimeout(scheduled[id]?.timer);
        delete scheduled[id];
    }
    async function schedule({ id, title, body, afterMs }) {
        await cancel(id);
        const ring = () => isAllowed && window.alert(`${title}\n${body}`);
        scheduled[id] = {
            title,
            body,
            afterMs,
            timer: setTimeout(ring, Math.min(LONGEST_TIMEOUT_MS, Math.max(LEAST_WAIT_MS, afterMs / speed)))
        };
    }
    return { requestPermission: async () => isAllowed, hasPermission: async () => isAllowed, schedule, cancel };
}

/**
 * Hides screens as a phone does. A browser only stacks the other tabs behind, where the Tab key finds them. It also
 * takes a covered screen out of the layout, so that its list measures each row as 0 px and draws them all.
 */
export function hideScreensBehind() {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`
        [style*="z-index: -1"] > [aria-hidden="true"] { visibility: hidden }
        [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }
    `);
    document.adoptedStyleSheets.push(sheet);
}

export const createBrowserParts = ({ notifications, ride = 1 }) => ({
    persistence: browserLocalPersistence,
    notifications: createBrowserNotifications(notifications !== 'denied', Number(ride)),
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
