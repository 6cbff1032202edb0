import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Appearance, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { createPhoneParts } from '../../components/phone/PhoneParts.js';
import SystemDatePicker from '../../components/phone/SystemDatePicker.js';
import { deviceLocator } from '../../includes/phone/Location.js';
import { createDeviceNotifications } from '../../includes/phone/Notifications.js';
import { THEMES } from '../../includes/Theme.js';
import { at } from './Fixtures.js';

jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: { open: jest.fn() }
}));
jest.mock('expo-location', () => ({
    Accuracy: {},
    getForegroundPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
    getLastKnownPositionAsync: jest.fn(async () => ({ coords: { latitude: 34.1, longitude: 138 } })),
    getCurrentPositionAsync: async () => ({ coords: { latitude: 34.2, longitude: 138 } })
}));
jest.mock('expo-notifications', () => ({
    AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
        .AndroidImportance,
    SchedulableTriggerInputTypes: jest.requireActual('expo-notifications/build/Notifications.types')
        .SchedulableTriggerInputTypes,
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: async () => ({ granted: true }),
    scheduleNotificationAsync: jest.fn()
}));

beforeEach(() => jest.clearAllMocks());

async function show(element) {
    render(<PaperProvider theme={THEMES.light.paper}>{element}</PaperProvider>);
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

test('a notification goes to the channel that Android was given', async () => {
    const notifications = createDeviceNotifications();
    expect(await notifications.requestPermission()).toBe(true);
    await notifications.schedule({ id: 'r', title: '', body: '', afterMs: 90_000 });
    expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
        Platform.OS === 'android' ? [['departures', { enableVibrate: true }]] : []
    );
    expect(Notifications.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
        identifier: 'r',
        trigger: { type: 'timeInterval', seconds: 90, channelId: 'departures' }
    });
});

test('on Android, a channel that the rider has turned off counts as a refusal', async () => {
    Notifications.setNotificationChannelAsync.mockResolvedValueOnce({
        importance: Notifications.AndroidImportance.NONE
    });
    expect(await createDeviceNotifications().requestPermission()).toBe(Platform.OS !== 'android');
});

test("the system's own views take the chosen theme, and can go back to the phone's", () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
    const { setSystemTheme } = createPhoneParts();
    setSystemTheme('dark');
    setSystemTheme('system');
    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

test("a launch starts from the phone's recent fix if it has one, and a refresh or a search waits for a new one", async () => {
    const latitude = async options => (await deviceLocator.locate(options)).position.lat;
    expect(await latitude({ mayAsk: true })).toBe(34.1);
    expect(await latitude({ mayAsk: false })).toBe(34.2);
    expect(await latitude({ mayAsk: true, isDeliberate: true })).toBe(34.2);
    Location.getLastKnownPositionAsync.mockResolvedValueOnce(null);
    expect(await latitude({ mayAsk: true })).toBe(34.2);
});

test.each([33, 34])('a reminder may ring late only from Android 14, here at level %i', level => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
    expect(createDeviceNotifications().mayRingLate).toBe(Platform.OS === 'android' && level === 34);
    version.mockRestore();
});
