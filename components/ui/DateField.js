import { useState } from 'react';

import { useServices } from '../../includes/Services.js';
import { spoken } from '../../includes/text/Format.js';
import { t } from '../../includes/text/Text.js';
import { IconButton } from './Buttons.js';
import { RowsCard } from './Card.js';
import ListRow from './ListRow.js';

/** A field that opens the date picker. Its value is in ms, and null means now. `mode` is `date`, `time` or `datetime`. */
export default function DateField({ mode, valueMs, title, detail, canReset = true, onChange, ...range }) {
    const { DatePicker, clock } = useServices();
    const [isOpen, setOpen] = useState(false);
    const reset = canReset && valueMs !== null && (
        <IconButton icon="restore" label={t('time.backToNow')} onPress={() => onChange(null)} />
    );
    return (
        <>
            <RowsCard>
                <ListRow
                    icon={mode === 'date' ? 'calendar-outline' : 'clock-outline'}
                    title={title}
                    detail={detail}
                    label={spoken(t(mode === 'date' ? 'time.pickDate' : 'time.pick'), title, detail)}
                    action={reset}
                    onPress={() => setOpen(true)}
                />
            </RowsCard>
            {isOpen && (
                <DatePicker
                    mode={mode}
                    valueMs={valueMs ?? clock.now()}
                    {...range}
                    onPick={onChange}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}
