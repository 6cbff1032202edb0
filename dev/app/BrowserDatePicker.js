import { useState } from 'react';
import { useTheme } from 'react-native-paper';

import { Dialog } from '../../components/ui/Dialogs.js';
import { dateOfDay, isoAt } from '../../functions/common/Time.js';
import { t } from '../../includes/text/Text.js';
import { FONT } from '../../includes/Theme.js';

/** The phone's date picker as the browser's own inputs, on Japan's clock. */
export default function BrowserDatePicker({ mode, valueMs, firstDay, lastDay, onPick, onClose }) {
    const { colors } = useTheme();
    const [date, setDate] = useState(isoAt(valueMs).slice(0, 10));
    const [time, setTime] = useState(isoAt(valueMs).slice(11, 16));
    const pickedMs = Date.parse(`${date}T${time}:00+09:00`);
    const style = {
        font: `18px ${FONT.regular}`,
        padding: 12,
        borderRadius: 12,
        border: `1px solid ${colors.border}`
    };

    function confirm() {
        onClose();
        onPick(pickedMs);
    }

    return (
        <Dialog
            title={t(mode === 'date' ? 'time.pickDate' : 'time.pick')}
            confirm={{ label: t('common.done'), disabled: !pickedMs, onPress: confirm }}
            onClose={onClose}
        >
            {mode !== 'time' && (
                <input
                    type="date"
                    aria-label="日付"
                    style={style}
                    value={date}
                    min={firstDay && dateOfDay(firstDay)}
                    max={lastDay && dateOfDay(lastDay)}
                    onChange={event => setDate(event.target.value)}
                />
            )}
            {mode !== 'date' && (
                <input
                    type="time"
                    aria-label="時刻"
                    style={style}
                    value={time}
                    onChange={event => setTime(event.target.value)}
                />
            )}
        </Dialog>
    );
}
