import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { DAY_MINUTES, minuteAt, msOfMinute } from '../../functions/common/Time.js';
import { t } from '../../includes/text/Text.js';
import { Dialog } from '../ui/Dialogs.js';

const wholeMinute = date => msOfMinute(minuteAt(date.getTime()));

const inJapan = ({ firstDay, lastDay }) => ({
    timeZoneName: 'Asia/Tokyo',
    minimumDate: firstDay && new Date(msOfMinute(firstDay * DAY_MINUTES)),
    maximumDate: lastDay && new Date(msOfMinute((lastDay + 1) * DAY_MINUTES - 1))
});

/** Android has no picker for a date and a time together, so it shows one dialog after the other. */
function AndroidPicker({ mode, valueMs, onPick, onClose, ...range }) {
    function ask([step, ...laterSteps], value) {
        function onValueChange(_event, date) {
            if (laterSteps.length > 0) {
                return ask(laterSteps, date);
            }
            onClose();
            onPick(wholeMinute(date));
        }
        DateTimePickerAndroid.open({
            ...inJapan(range),
            mode: step,
            value,
            is24Hour: true,
            positiveButton: { label: t('common.done') },
            negativeButton: { label: t('common.cancel') },
            onValueChange,
            onDismiss: onClose,
            // Left open in name only, the picker could never be opened again.
            onError: onClose
        });
    }
    const start = useEffectEvent(() => ask(mode === 'datetime' ? ['date', 'time'] : [mode], new Date(valueMs)));
    useEffect(() => start(), []);
    return null;
}

function IosPicker({ mode, valueMs, onPick, onClose, ...range }) {
    const { dark } = useTheme();
    const [value, setValue] = useState(new Date(valueMs));
    function confirm() {
        onClose();
        onPick(wholeMinute(value));
    }
    return (
        <Dialog
            title={t(mode === 'date' ? 'time.pickDate' : 'time.pick')}
            confirm={{ label: t('common.done'), onPress: confirm }}
            onClose={onClose}
        >
            <DateTimePicker
                {...inJapan(range)}
                mode={mode}
                value={value}
                display="spinner"
                locale="ja-JP"
                style={styles.wheels}
                themeVariant={dark ? 'dark' : 'light'}
                onValueChange={(_event, date) => setValue(date)}
            />
        </Dialog>
    );
}

/** Open while rendered. It picks a `date`, `time` or `datetime` on Japan's clock, from `firstDay` to `lastDay`. */
export default function SystemDatePicker(props) {
    return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
    // The wheels keep their own width, which on a small iPhone is more than the dialog's padding leaves.
    wheels: { alignSelf: 'center' }
});
