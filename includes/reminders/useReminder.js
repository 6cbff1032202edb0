import { useTicking } from '../hooks/useTicking.js';
import { useStored } from '../Services.js';
import { reminderIdOf, stateOf } from './Reminder.js';

/** A bus's `reminder` and its `state` now, both undefined if it has none. */
export function useReminder(stopId, bus) {
    const reminder = useStored('reminders').find(({ id }) => id === reminderIdOf(stopId, bus));
    return { reminder, state: useTicking(nowMs => reminder && stateOf(reminder, nowMs)) };
}
