import { useSyncExternalStore } from 'react';

import { timetableDayAt } from '../../functions/common/Days.js';
import { useServices } from '../Services.js';

const listeners = new Set();
let timer = null;

function everySecond(listener) {
    listeners.add(listener);
    timer ??= setInterval(() => listeners.forEach(each => each()), 1000);
    return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
            clearInterval(timer);
            timer = null;
        }
    };
}

/** A number, text or flag that depends on the time. The component is redrawn only when that value changes. */
export function useTicking(valueAt) {
    const { clock } = useServices();
    return useSyncExternalStore(everySecond, () => valueAt(clock.now()));
}

export const useToday = () => useTicking(timetableDayAt);
