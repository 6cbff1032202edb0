import { countdownMinutes } from '../../functions/common/Time.js';
import { createStoredList } from '../stores/StoredList.js';
import { clockTime } from '../text/Format.js';
import { boundFor } from '../text/LineWords.js';
import { t } from '../text/Text.js';
import { afterNewsOf, armed, bestDepartureOf, isListed, Reminder, reminderIdOf, ringMsOf } from './Reminder.js';

const bodyOf = ({ stopName, departAt, headsign }) =>
    t('reminder.body', { stop: stopName, time: clockTime(departAt), destination: boundFor(headsign) });

/** The stored reminders, each with its notification on the phone. */
export function createReminders({ storage, clock, notifications }) {
    const list = createStoredList(storage, 'reminders', Reminder);
    const without = id => reminders => reminders.filter(other => other.id !== id && isListed(other, clock.now()));
    const save = reminder => list.update(reminders => [...without(reminder.id)(reminders), reminder]);
    let following = Promise.resolve();

    function schedule(reminder) {
        const minutes = countdownMinutes(Date.parse(reminder.departAt), ringMsOf(reminder));
        return notifications.schedule({
            id: reminder.id,
            title: minutes > 0 ? t('reminder.title', { minutes }) : t('reminder.titleNow'),
            body: bodyOf(reminder),
            afterMs: Math.max(0, ringMsOf(reminder) - clock.now())
        });
    }

    async function followBus(stopId, bus) {
        const stored = list.getState().items.find(({ id }) => id === reminderIdOf(stopId, bus));
        const { reminder, news, isRearmed } = (stored && afterNewsOf(bus, stored, clock.now())) ?? {};
        if (news) {
            await notifications.cancel(reminder.id);
            const title = t(`reminder.${news}`);
            await notifications.schedule({ id: `${reminder.id} news`, title, body: bodyOf(reminder), afterMs: 0 });
        }
        if (isRearmed) {
            await schedule(reminder);
        }
        if (reminder) {
            await save(reminder);
        }
    }

    return Object.assign(list, {
        /** False if the rider does not allow notifications. */
        async set({ stopId, stopName, bus, minutesBefore }) {
            if (!(await notifications.requestPermission())) {
                return false;
            }
            const [id, departAt] = [reminderIdOf(stopId, bus), bestDepartureOf(bus)];
            const reminder = armed(
                { id, stopId, stopName, headsign: bus.headsign, departAt, minutesBefore, isCalledOff: false },
                clock.now()
            );
            await schedule(reminder);
            await save(reminder).catch(async error => {
                // A reminder that is not in the list could never be cancelled.
                await notifications.cancel(id);
                throw error;
            });
            return true;
        },

        async cancel(id) {
            await notifications.cancel(id);
            await list.update(without(id));
        },

        /** Brings the reminders at a stop into step with its buses. Calls take turns, so that no news is told twice. */
        follow(stopId, buses) {
            const followAll = () => Promise.all(buses.map(bus => followBus(stopId, bus)));
            return (following = following.then(followAll, followAll));
        }
    });
}
