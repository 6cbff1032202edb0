import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../Services.js';
import { answerQuery } from './useAnswer.js';

/** The best match changes with each letter, and those that a rider types past are not worth their data. */
const STEADY_MS = 400;

/** Makes once the `request`, if any, of the screen that a rider is likely to open next, so that it opens answered. */
export function usePrefetch(request) {
    const services = useServices();
    const key = JSON.stringify(request);
    const prefetch = useEffectEvent(() => request && services.queries.prefetchQuery(answerQuery(services, ...request)));
    useEffect(() => {
        const timer = setTimeout(() => prefetch(), STEADY_MS);
        return () => clearTimeout(timer);
    }, [key]);
}
