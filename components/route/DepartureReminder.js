import { useState } from 'react';

import ReminderChoices, { ReminderButton } from '../reminders/ReminderChoices.js';
import { Sheet } from '../ui/Dialogs.js';

/** The button for a bus's reminder, with the sheet that sets it. */
export default function DepartureReminder({ stopId, stopName, bus, line }) {
    const [isOpen, setOpen] = useState(false);
    const close = () => setOpen(false);
    return (
        <>
            <ReminderButton stopId={stopId} bus={bus} onPress={() => setOpen(true)} />
            {isOpen && (
                <Sheet title={stopName} onClose={close}>
                    <ReminderChoices stopId={stopId} stopName={stopName} bus={bus} line={line} onDone={close} />
                </Sheet>
            )}
        </>
    );
}
