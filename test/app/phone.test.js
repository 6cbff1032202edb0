import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Appearance, Platform } from 'react-native';
import MapView from 'react-native-maps';
import { PaperProvider } from 'react-native-paper';

import GoogleMap from '../../components/phone/GoogleMap.js';
import { createPhoneParts } from '../../components/phone/PhoneParts.js';
import SystemDatePicker from '../../components/phone/SystemDatePicker.js';
import { routeContent } from '../../includes/MapContent.js';
import { deviceLocator } from '../../includes/phone/Location.js';
import { createDeviceNotifications } from '../../includes/phone/Notifications.js';
import { THEMES } from '../../includes/Theme.js';
import { at, LINE } from './Fixtures.js';

jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: class MapView extends require('react').Component {
        animateToRegion = jest.fn();
        render = () => this.props.children;
    },
    Marker: 'Marker',
    Polyline: 'Polyline',
    PROVIDER_GOOGLE: 'google'
}));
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

const themed = (element, scheme = 'light') => <PaperProvider theme={THEMES[scheme].paper}>{element}</PaperProvider>;

async function show(element) {
    render(themed(element));
    await act(async () => {});
}

const propsOf = type => screen.UNSAFE_queryAllByType(type).map(element => element.props);

const [HOME, BOARD, ALIGHT] = [
    ['自宅', 34.6],
    ['駅前', 34.61],
    ['病院', 34.7]
].map(([label, lat]) => ({ label, lat, lon: 138, pole: null }));
const legOf = (from, to, rest) => ({ from, to, path: [from, to].map(({ lat, lon }) => [lat, lon]), ...rest });
const ROUTE = {
    legs: [
        legOf(HOME, BOARD, { type: 'walk', followsStreets: false }),
        legOf(BOARD, ALIGHT, { type: 'bus', lineId: LINE.id })
    ]
};
const contentFor = (showsWalks, road) =>
    routeContent(ROUTE, [LINE], { showsWalks, roadOf: () => road, walkColor: '#4C5565' });

test("the map draws a route's markers and paths on Google's tiles, all in view", async () => {
    await show(<GoogleMap {...contentFor(true)} />);
    expect(propsOf('Marker').map(({ title, coordinate }) => [title, coordinate.latitude])).toEqual([
        ['駅前', 34.61],
        ['病院', 34.7],
        ['自宅', 34.6]
    ]);
    expect(propsOf('Polyline')).toMatchObject([
        {
            lineDashPattern: Platform.OS === 'ios' ? [20, 14] : [8, 8],
            coordinates: [
                { latitude: 34.6, longitude: 138 },
                { latitude: 34.61, longitude: 138 }
            ]
        },
        { lineDashPattern: undefined, strokeColor: LINE.color }
    ]);
    const [{ provider, initialRegion }] = propsOf(MapView);
    expect([provider, initialRegion.latitude.toFixed(2), initialRegion.latitudeDelta > 0.1]).toEqual([
        'google',
        '34.65',
        true
    ]);
});

test("a free rider's map has no walks", async () => {
    await show(<GoogleMap {...contentFor(false)} />);
    expect(propsOf('Polyline').map(path => path.strokeColor)).toEqual([LINE.color]);
});

test('the map widens to a road that arrives later, unless the rider has moved it', async () => {
    const byWayOf = lat =>
        themed(
            <GoogleMap
                {...contentFor(false, [
                    [34.61, 138],
                    [lat, 138],
                    [34.7, 138]
                ])}
            />
        );
    await show(<GoogleMap {...contentFor(false)} />);
    const { instance: map } = screen.UNSAFE_getByType(MapView);
    const centre = () => map.animateToRegion.mock.lastCall[0].latitude;
    act(() => map.props.onMapLoaded());
    screen.rerender(byWayOf(34.82));
    expect(centre()).toBeCloseTo(34.71);
    act(() => map.props.onRegionChangeStart({}, { isGesture: true }));
    screen.rerender(byWayOf(35.5));
    expect(centre()).toBeCloseTo(34.71);
});

test("stops' markers are no longer tracked once the map has loaded, and a new theme makes a new map", async () => {
    const tracked = () => propsOf('Marker').map(marker => marker.tracksViewChanges);
    await show(<GoogleMap {...contentFor(false)} />);
    const { instance: lightMap } = screen.UNSAFE_getByType(MapView);
    act(() => lightMap.props.onMapLoaded());
    expect(tracked()).toEqual([false, false, false]);
    screen.rerender(themed(<GoogleMap {...contentFor(false)} />, 'dark'));
    const { instance: darkMap } = screen.UNSAFE_getByType(MapView);
    expect([darkMap === lightMap, darkMap.props.userInterfaceStyle, tracked()]).toEqual([
        false,
        'dark',
        [true, true, true]
    ]);
});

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
