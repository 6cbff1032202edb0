import { range } from '../../functions/common/Lists.js';
import { alarmWords } from './JourneyWords.js';

export const JOURNEY_CHANNEL = 'journey';

/** An alarm that rang longer ago than this rang in a pocket, where the notification's own vibration did the job. */
const JUST_NOW_MS = 5000;

const idOf = legIndex => `journey-${legIndex}`;

/** Keeps the phone's notifications in step with a journey's alarms, and vibrates. `onFail` hears of one not scheduled. */
export function createRinger({ clock, notifications, vibrate, onFail }) {
    const toldTroubles = new Set();

    function schedule(journey, legIndex) {
        const afterMs = Math.max(0, journey.progress[legIndex].alarmMs - clock.now());
        const words = alarmWords(journey, legIndex);
        notifications.schedule({ id: idOf(legIndex), channel: JOURNEY_CHANNEL, afterMs, ...words }).catch(onFail);
    }

    function followAlarm(before, journey, legIndex) {
        const was = before?.progress[legIndex];
        const { alarmMs = null, hasRung } = journey?.progress[legIndex] ?? {};
        const isCurrent = alarmMs !== null && clock.now() - alarmMs <= JUST_NOW_MS;
        if (isCurrent && alarmMs !== was?.alarmMs) {
            schedule(journey, legIndex);
        } else if (alarmMs === null && was?.alarmMs) {
            notifications.cancel(idOf(legIndex)).catch(onFail);
        }
        if (isCurrent && hasRung && !was?.hasRung) {
            vibrate();
        }
    }

    return {
        /** Both are `{journey, guidance}`. */
        follow(before, { journey, guidance }) {
            const legCount = Math.max(before.journey?.progress.length ?? 0, journey?.progress.length ?? 0);
            range(0, legCount).forEach(legIndex => followAlarm(before.journey, journey, legIndex));

            if (journey?.itinerary !== before.journey?.itinerary && !guidance?.trouble) {
                toldTroubles.clear();
            }
            // A margin that hovers around nothing breaks and mends many times, and is worth one buzz.
            const trouble = guidance?.trouble && JSON.stringify(guidance.trouble);
            if (trouble && !toldTroubles.has(trouble)) {
                toldTroubles.add(trouble);
                vibrate();
            }
        },

        /** Schedules the pending alarms again. A forced stop drops them, and so does a permission not yet given. */
        restore(journey) {
            journey?.progress.forEach(({ alarmMs, hasRung }, legIndex) => {
                if (!hasRung && alarmMs > clock.now()) {
                    schedule(journey, legIndex);
                }
            });
        }
    };
}
