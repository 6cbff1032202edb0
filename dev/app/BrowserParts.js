import { browserLocalPersistence } from 'firebase/auth';

import BrowserDatePicker from './BrowserDatePicker.js';
import SketchMap from './SketchMap.js';

const CHECK_EVERY_MS = 1000;

/** A demo ride has a clock of its own, which runs fast and can stand still. */
const nowMs = () => window.demoRide?.ms ?? Date.now();

/** Rings with the browser's own alert while the page is open. Tests read `window.scheduledNotifications`. */
function createBrowserNotifications(isAllowed) {
    const scheduled = (window.scheduledNotifications = {});
    async function cancel(id) {
        clearInterval(scheduled[id]?.timer);
        delete scheduled[id];
    }
    async function schedule({ id, title, body, afterMs }) {
        const dueMs = nowMs() + afterMs;
        const timer = setInterval(() => {
            if (isAllowed && nowMs() >= dueMs) {
                clearInterval(timer);
                window.alert(`${title}\n${body}`);
            }
        }, CHECK_EVERY_MS);
        clearInterval(scheduled[id]?.timer);
        scheduled[id] = { title, body, afterMs, timer };
    }
    return { requestPermission: async () => isAllowed, hasPermission: async () => isAllowed, schedule, cancel };
}

/**
 * Hides screens as a phone does. A browser only stacks the other tabs behind, where the Tab key finds them. It also
 * takes a covered screen out of the layout, so that its list measures each row as 0 px and draws them all.
 * `visibility` would hide them too, but by restyling every element of both screens at each change.
 */
export function hideScreensBehind() {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`
        [style*="z-index: -1"] > [aria-hidden="true"] { content-visibility: hidden }
        [aria-hidden="true"][style*="display: none"] { display: flex !important; content-visibility: hidden }
    `);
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
