import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import SystemDatePicker from '../../components/phone/SystemDatePicker.js';
import { calendarDayAt } from '../../functions/common/Time.js';
import { at } from './Fixtures.js';
import { THEMED } from './Themed.js';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() }
}));

async function show(element) {
    render(element, THEMED);
    await act(async () => {});
}

const propsOf = type => screen.UNSAFE_queryAllByType(type).map(element => element.props);

test("a date and a time are picked on Japan's clock: in two dialogs on Android, in one on iOS", async () => {
    const [onPick, onClose] = [jest.fn(), jest.fn()];
    await show(<SystemDatePicker mode="datetime" valueMs={at('02 08:47')} onPick={onPick} onClose={onClose} />);
    if (Platform.OS === 'android') {
        const dialog = number => DateTimePickerAndroid.open.mock.calls[number][0];
        dialog(0).onValueChange({}, new Date(at('05 08:47')));
        expect([dialog(0), dialog(1)]).toMatchObject([
            { mode: 'date', timeZoneName: 'Asia/Tokyo', positiveButton: { label: '決定' }, onError: onClose },
            { mode: 'time', timeZoneName: 'Asia/Tokyo', value: new Date(at('05 08:47')) }
        ]);
        dialog(1).onValueChange({}, new Date(at('05 18:30:25')));
    } else {
        expect(propsOf(DateTimePicker)).toMatchObject([
            { mode: 'datetime', timeZoneName: 'Asia/Tokyo', locale: 'ja-JP', style: { alignSelf: 'center' } }
        ]);
        act(() => propsOf(DateTimePicker)[0].onValueChange({}, new Date(at('05 18:30:25'))));
        fireEvent.press(screen.getByRole('button', { name: '決定' }));
    }
    expect(onPick.mock.calls).toEqual([[at('05 18:30')]]);
});

test('a picker offers whole days of Japan, and cancelling it picks nothing', async () => {
    const [onPick, onClose] = [jest.fn(), jest.fn()];
    const day = calendarDayAt(at('02 08:47'));
    const props = { valueMs: at('02 08:47'), firstDay: day, lastDay: day + 7, onPick, onClose };
    await show(<SystemDatePicker mode="date" {...props} />);
    const [picker] = Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall : propsOf(DateTimePicker);
    expect(picker).toMatchObject({ minimumDate: new Date(at('02 00:00')), maximumDate: new Date(at('09 23:59')) });
    if (Platform.OS === 'android') {
        picker.onDismiss();
    } else {
        fireEvent.press(screen.getByText('キャンセル'));
    }
    expect([onPick.mock.calls.length, onClose.mock.calls.length]).toEqual([0, 1]);
});
