import { useDeferredValue } from 'react';

/** Children that are first drawn after what is around them is on screen, unless they are urgent. */
export default function Deferred({ isUrgent = false, children }) {
    return useDeferredValue(true, isUrgent) && children;
}
