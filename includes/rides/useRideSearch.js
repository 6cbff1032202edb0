import { useState } from 'react';

import { MINUTE_MS } from '../../functions/common/Time.js';
import { useTicking, useToday } from '../hooks/useTicking.js';
import { useIsPremium } from '../premium/useIsPremium.js';
import { useServices } from '../Services.js';
import { dayMeantBy, minuteOfDayAt } from './RideSearch.js';

const ARRIVAL_LEAD_MS = 60 * MINUTE_MS;
const ROUND_MINUTES = 10;

/** The "when" of the stop-to-stop form: `{search, setMode, setDay, setTime}`. `setTime` takes ms, or null for now. */
export function useRideSearch() {
    const { clock } = useServices();
    const isPremium = useIsPremium();
    const today = useToday();
    const [chosen, setChosen] = useState({ mode: 'departure', day: null, minute: null });
    const mode = !isPremium && chosen.mode === 'allDay' ? 'departure' : chosen.mode;
    const impliedDay = useTicking(nowMs => dayMeantBy(mode === 'allDay' ? null : chosen.minute, nowMs));
    const day = isPremium && chosen.day >= today ? chosen.day : impliedDay;

    // "Now" makes sense only for leaving today, so any other choice starts from a time that the rider can then change.
    function choose(changes) {
        const next = { ...chosen, ...changes };
        const isArrival = next.mode === 'arrival';
        const needsTime = isArrival || (next.mode === 'departure' && next.day > today);
        const suggested = minuteOfDayAt(clock.now() + (isArrival ? ARRIVAL_LEAD_MS : 0));
        setChosen({ ...next, minute: next.minute ?? (needsTime ? suggested - (suggested % ROUND_MINUTES) : null) });
    }

    return {
        search: { mode, day, minute: chosen.minute },
        setMode: value => choose({ mode: value }),
        setDay: value => choose({ day: value }),
        setTime: ms =>
            choose(ms === null ? { mode: 'departure', day: null, minute: null } : { minute: minuteOfDayAt(ms) })
    };
}
