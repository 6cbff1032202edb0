import { useState } from 'react';

import { isCalledOff, isStillToCome } from '../../functions/common/Buses.js';
import { isoAt } from '../../functions/common/Time.js';
import { useTicking } from '../../includes/hooks/useTicking.js';
import { useOpeners } from '../../includes/hooks/useOpeners.js';
import { useServices } from '../../includes/Services.js';
import { leadsOf, reminderChoices, ringMsOf } from '../../includes/reminders/Reminder.js';
import { useReminder } from '../../includes/reminders/useReminder.js';
import { expectedTime } from '../../includes/live/BusStatus.js';
import { clockTime } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import Banner from '../ui/Banner.js';
import { Button } from '../ui/Buttons.js';
import Heading from '../ui/Heading.js';
import Label from '../ui/Label.js';
import { Row } from '../ui/Layout.js';

export const REMINDER_ICONS = {
    set: 'bell-check',
    rung: 'bell-ring-outline',
    calledOff: 'bell-cancel-outline',
    left: 'bell-cancel-outline'
};

/** A button that names a bus and says how its reminder stands. */
export function ReminderButton({ stopId, bus, onPress }) {
    const { reminder, state } = useReminder(stopId, bus);
    const [time, minutes] = [expectedTime(bus), reminder?.minutesBefore];
    const label = state
        ? t('reminder.stateFor', { time, state: t(`reminder.state.${state}`, { minutes }) })
        : t('reminder.askFor', { time });
    return <Button icon={REMINDER_ICONS[state] ?? 'bell-outline'} label={label} onPress={onPress} />;
}

function stateSentence(reminder, state) {
    const time = clockTime(isoAt(ringMsOf(reminder)));
    return t(`reminder.${{ set: 'willRing', rung: 'hasRung' }[state] ?? state}`, { time });
}

/** Sets, changes and cancels a bus's reminder. For a bus that is gone or called off it only tells what became of one. */
export default function ReminderChoices({ stopId, stopName, bus, line, onDone }) {
    const { reminders, notices, notifications } = useServices();
    const { openSettings } = useOpeners();
    const [isDenied, setDenied] = useState(false);
    const { reminder, state } = useReminder(stopId, bus);
    const isAhead = useTicking(nowMs => isStillToCome(bus, nowMs)) && !isCalledOff(bus);
    const choices = leadsOf(line).slice(
        0,
        useTicking(nowMs => reminderChoices(bus, nowMs, line).length)
    );
    const note = line.hasRealtime ? 'reminder.followNote' : 'reminder.fixedNote';
    if (!isAhead && !reminder) {
        return null;
    }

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
            {reminder && <Label>{stateSentence(reminder, state)}</Label>}
            {isDenied && (
                <Banner
                    tone="alarm"
                    icon="bell-off-outline"
                    text={t('reminder.denied')}
                    action={{ label: t('common.openSettings'), onPress: openSettings }}
                />
            )}
            <Row wraps>
                {choices.map(minutes => {
                    const isSet = state === 'set' && reminder.minutesBefore === minutes;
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
            {(choices.length > 0 || !reminder) && (
                <Label size="small" tone="muted">
                    {t(choices.length > 0 ? note : 'reminder.tooLate')}
                </Label>
            )}
            {notifications.mayRingLate && choices.length > 0 && !isDenied && (
                <Banner
                    text={t('reminder.mayRingLate')}
                    action={{ label: t('common.openSettings'), onPress: openSettings }}
                />
            )}
            {state === 'set' && (
                <Button kind="danger" icon="bell-off-outline" label={t('reminder.cancel')} onPress={cancel} />
            )}
        </>
    );
}
