import { useState } from 'react';

import { useTicking } from '../../includes/hooks/useTicking.js';
import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { useServices, useStored } from '../../includes/Services.js';
import { REMINDER_MINUTES, reminderChoices, reminderIdOf } from '../../includes/reminders/Reminders.js';
import { expectedTime } from '../../includes/live/BusStatus.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';

const useReminder = (stopId, bus) => useStored('reminders').find(({ id }) => id === reminderIdOf(stopId, bus));

/** A button that says whether a bus has a reminder. */
export function ReminderButton({
    stopId,
    bus,
    isShort = false,
    label = t(isShort ? 'reminder.short' : 'reminder.ask'),
    ...rest
}) {
    const reminder = useReminder(stopId, bus);
    return (
        <Button
            icon={reminder ? 'bell-check' : 'bell-outline'}
            label={
                reminder
                    ? t(isShort ? 'reminder.choice' : 'reminder.armed', { minutes: reminder.minutesBefore })
                    : label
            }
            {...rest}
        />
    );
}

/** The reminder button of the first of some buses that is still far enough off to be reminded of. */
export function NextReminder({ stopId, buses, onOpen }) {
    const bus = buses[useTicking(nowMs => buses.findIndex(each => reminderChoices(each, nowMs).length > 0))];
    const label = bus && bus !== buses[0] ? t('reminder.askFor', { time: expectedTime(bus) }) : undefined;
    return bus && <ReminderButton stopId={stopId} bus={bus} label={label} onPress={() => onOpen(bus)} />;
}

export default function ReminderChoices({ stopId, stopName, bus, line, onDone }) {
    const { reminders, notices, notifications } = useServices();
    const { openSettings } = useOpeners();
    const [isDenied, setDenied] = useState(false);
    const reminder = useReminder(stopId, bus);
    const choiceCount = useTicking(nowMs => reminderChoices(bus, nowMs).length);
    const note = line.hasRealtime ? 'reminder.followNote' : 'reminder.fixedNote';

    async function choose(minutes) {
        const saved = await notices.saving(reminders.set({ stopId, stopName, bus, minutesBefore: minutes }));
        if (saved && !saved.result) {
            return setDenied(true);
        }
        if (saved) {
            notices.toast(t('reminder.armed', { minutes }));
        }
        onDone();
    }

    async function cancel() {
        await notices.saving(reminders.cancel(reminder.id), t('reminder.cancelled'));
        onDone();
    }

    return (
        <>
            <Heading size="body" title={t('reminder.ask')} />
            {isDenied && (
                <Banner
                    tone="alarm"
                    icon="bell-off-outline"
                    text={t('reminder.denied')}
                    action={{ label: t('common.openSettings'), onPress: openSettings }}
                />
            )}
            <Row wraps>
                {REMINDER_MINUTES.slice(0, choiceCount).map(minutes => {
                    const isSet = reminder?.minutesBefore === minutes;
                    return (
                        <Button
                            key={minutes}
                            kind={isSet ? 'main' : 'tonal'}
                            icon={isSet ? 'check' : undefined}
                            label={t('reminder.choice', { minutes })}
                            onPress={() => choose(minutes)}
                        />
                    );
                })}
            </Row>
            <Label size="small" tone="muted">
                {t(choiceCount > 0 ? note : 'reminder.tooLate')}
            </Label>
            {notifications.mayRingLate && choiceCount > 0 && !isDenied && (
                <Banner
                    text={t('reminder.mayRingLate')}
                    action={{ label: t('common.openSettings'), onPress: openSettings }}
                />
            )}
            {reminder && <Button kind="danger" icon="bell-off-outline" label={t('reminder.cancel')} onPress={cancel} />}
        </>
    );
}
