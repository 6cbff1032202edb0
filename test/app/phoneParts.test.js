import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Appearance, Platform, Vibration } from 'react-native';

import JourneyKeeper from '../../components/journey/JourneyKeeper.js';
import { createPhoneParts } from '../../components/phone/PhoneParts.js';
import { createConnection } from '../../includes/api/Connection.js';
import { journeyOf } from '../../includes/journey/Journey.js';
import { createJourneyStore } from '../../includes/journey/JourneyStore.js';
import { deviceLocator } from '../../includes/phone/Location.js';
import { createDeviceNotifications } from '../../includes/phone/Notifications.js';
import { ServicesContext } from '../../includes/Services.js';
import { fixAt, itineraryOf, msOf } from '../support/Itineraries.js';

jest.mock('../../components/phone/GoogleMap.js', () => 'GoogleMap');
jest.mock('../../components/phone/SystemDatePicker.js', () => 'SystemDatePicker');
// The library keeps the screen on for as long as a component that uses this hook is mounted.
const mockAwakeTags = new Set();
jest.mock('expo-keep-awake', () => ({
    useKeepAwake: tag =>
        require('react').useEffect(() => {
            mockAwakeTags.add(tag);
            return () => void mockAwakeTags.delete(tag);
        }, [tag])
}));
jest.mock('expo-location', () => ({
    Accuracy: {},
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(),
    watchPositionAsync: jest.fn()
}));
jest.mock('expo-notifications', () => ({
    ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
    SchedulableTriggerInputTypes: jest.requireActual('expo-notifications/build/Notifications.types')
        .SchedulableTriggerInputTypes,
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn()
}));

const permission = granted => ({ granted, status: granted ? 'granted' : 'denied' });
const locationAt = ({ lat, lon }, accuracy, timestamp) => ({
    coords: { latitude: lat, longitude: lon, accuracy },
    timestamp
});

/** The phone's side of the two libraries, as their documentation and native sources describe it. */
let phone;

beforeEach(() => {
    jest.clearAllMocks();
    phone = { mayLocate: true, mayNotify: true, pending: new Map(), shown: [], watchers: new Set() };
    for (const ask of [Location.getForegroundPermissionsAsync, Location.requestForegroundPermissionsAsync]) {
        ask.mockImplementation(async () => permission(phone.mayLocate));
    }
    for (const ask of [Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync]) {
        ask.mockImplementation(async () => permission(phone.mayNotify));
    }
    Location.getLastKnownPositionAsync.mockResolvedValue(locationAt({ lat: 34.1, lon: 138 }, 20));
    Location.getCurrentPositionAsync.mockResolvedValue(locationAt({ lat: 34.2, lon: 138 }, 20));
    Location.watchPositionAsync.mockImplementation(async (_options, watcher) => {
        if (!phone.mayLocate) {
            throw new Error('Not authorized to use location services');
        }
        phone.watchers.add(watcher);
        return { remove: () => phone.watchers.delete(watcher) };
    });
    Notifications.scheduleNotificationAsync.mockImplementation(async request => {
        if (!phone.mayNotify) {
            throw new Error('Notifications are not allowed for this application');
        }
        return request.trigger.type ? phone.pending.set(request.identifier, request) : phone.shown.push(request);
    });
    Notifications.cancelScheduledNotificationAsync.mockImplementation(async id => phone.pending.delete(id));
    jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
});

describe('notifications', () => {
    test('one goes to the channel that Android was given, and shows while the app is in front', async () => {
        const notifications = createDeviceNotifications();
        expect(await notifications.requestPermission()).toBe(true);
        await notifications.schedule({ id: 'r', title: '', body: '', afterMs: 90_000 });
        expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
            Platform.OS === 'android' ? [['departures', { enableVibrate: true }]] : []
        );
        expect(phone.pending.get('r').trigger).toEqual({ type: 'timeInterval', seconds: 90, channelId: 'departures' });
        expect(phone.pending.get('r').content.interruptionLevel).toBe('timeSensitive');
        const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
        expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
    });

    test('on Android, a channel that the rider has turned off counts as a refusal', async () => {
        Notifications.setNotificationChannelAsync.mockResolvedValueOnce({
            importance: Notifications.AndroidImportance.NONE
        });
        expect(await createDeviceNotifications().requestPermission()).toBe(Platform.OS !== 'android');
    });

    test.each([33, 34])('one may ring late only from Android 14, here at level %i', level => {
        const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
        expect(createDeviceNotifications().mayRingLate).toBe(Platform.OS === 'android' && level === 34);
        version.mockRestore();
    });
});

describe('the position', () => {
    test("a launch starts from the phone's recent fix, and a refresh or a search waits for a new one", async () => {
        const latitude = async options => (await deviceLocator.locate(options)).position.lat;
        expect(await latitude({ mayAsk: true })).toBe(34.1);
        expect(await latitude({ mayAsk: false })).toBe(34.2);
        expect(await latitude({ mayAsk: true, isDeliberate: true })).toBe(34.2);
        Location.getLastKnownPositionAsync.mockResolvedValueOnce(null);
        expect(await latitude({ mayAsk: true })).toBe(34.2);
    });

    test('an approximate one is never given as exact, and Android is asked for a precise one only on purpose', async () => {
        Location.getForegroundPermissionsAsync.mockResolvedValue({
            ...permission(true),
            android: { accuracy: 'coarse' }
        });
        Location.getCurrentPositionAsync.mockResolvedValue(locationAt({ lat: 34.2, lon: 138 }, 2000));
        Location.getLastKnownPositionAsync.mockResolvedValue(null);
        expect(await deviceLocator.locate({ mayAsk: true })).toEqual({
            status: 'approximate',
            roughPosition: { lat: 34.2, lon: 138 },
            accuracyMeters: 2000
        });
        expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
        await deviceLocator.locate({ mayAsk: true, isDeliberate: true });
        expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
    });

    test('a watch drops old, invalid and too frequent fixes, and can be stopped before it has started', async () => {
        const fixes = [];
        const stop = deviceLocator.watch(fix => fixes.push(fix.accuracyMeters));
        const [watcher] = phone.watchers;
        const sent = [
            [5, -60_000],
            [-1, 0],
            [10, 0],
            [11, 1000],
            [12, 1990]
        ];
        sent.forEach(([accuracy, afterMs]) =>
            watcher(locationAt({ lat: 34, lon: 138 }, accuracy, Date.now() + afterMs))
        );
        expect(fixes).toEqual([10, 12]);
        await act(async () => stop());
        expect(phone.watchers.size).toBe(0);
    });
});

test("the system's own views take the chosen theme, and can go back to the phone's", () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
    const { setSystemTheme } = createPhoneParts();
    setSystemTheme('dark');
    setSystemTheme('system');
    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
});

describe('a journey with no signal', () => {
    const ITINERARY = itineraryOf('R1: A 8:00 0,0; B 8:03 600,0; C 8:06 1200,0');
    const pending = () => [...phone.pending.values()].map(({ content, trigger }) => [content.title, trigger.seconds]);
    const showApp = isInFront => act(async () => focusManager.setFocused(isInFront));

    async function launch(time) {
        const clock = { ms: msOf(time), now: () => clock.ms };
        const parts = { ...createPhoneParts(), clock };
        const journeys = createJourneyStore({ ...parts, storage: AsyncStorage });
        const services = {
            ...parts,
            journeys,
            connection: createConnection(),
            api: { rides: () => new Promise(() => {}) }
        };
        await journeys.load();
        const { unmount } = render(
            <ServicesContext value={services}>
                <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}>
                    <JourneyKeeper />
                </QueryClientProvider>
            </ServicesContext>
        );
        await showApp(true);
        return { clock, journeys, quit: unmount, start: () => act(async () => journeys.start(journeyOf(ITINERARY))) };
    }

    test('it notifies and vibrates once, after the stop before', async () => {
        const { clock, start } = await launch('8:00');
        await start();
        expect(pending()).toEqual([['まもなくCです', 180]]);
        for (let meters = 0; meters <= 1000; meters += 20) {
            clock.ms += 2000;
            const location = locationAt(fixAt(meters, 0), 10, Date.now() + meters * 100);
            await act(async () => phone.watchers.forEach(watcher => watcher(location)));
        }
        expect(phone.shown).toMatchObject([{ content: { title: '次で降ります' }, trigger: { channelId: 'journey' } }]);
        expect(pending()).toEqual([]);
        expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    });

    test('a relaunch puts back the notification that a forced stop dropped, but not one that has rung', async () => {
        const first = await launch('8:00');
        await first.start();
        first.quit();
        phone.pending.clear();
        const second = await launch('8:01');
        expect(pending()).toEqual([['まもなくCです', 120]]);
        second.quit();
        phone.pending.clear();
        await launch('8:04');
        expect([pending(), Vibration.vibrate.mock.calls]).toEqual([[], []]);
    });

    test('in the background only the notification stays, and ending the journey takes that away too', async () => {
        const { journeys, start } = await launch('8:00');
        await start();
        await act(async () => journeys.change(journey => ({ ...journey, keepsAwake: true })));

        const held = () => [phone.watchers.size, mockAwakeTags.size, phone.pending.size];
        expect(held()).toEqual([1, 1, 1]);
        await showApp(false);
        expect(held()).toEqual([0, 0, 1]);
        await showApp(true);
        expect(held()).toEqual([1, 1, 1]);
        await act(async () => journeys.end());
        expect(held()).toEqual([0, 0, 0]);
    });

    test('refused permissions are asked for once, and work as soon as they are given in the settings', async () => {
        Object.assign(phone, { mayLocate: false, mayNotify: false });
        const { journeys, start } = await launch('8:00');
        await start();
        expect(journeys.getState()).toMatchObject({
            mayNotify: false,
            locationStatus: 'denied',
            guidance: { stage: 'wait' }
        });
        await showApp(false);
        Object.assign(phone, { mayLocate: true, mayNotify: true });
        await showApp(true);
        expect([journeys.getState().mayNotify, phone.watchers.size, phone.pending.size]).toEqual([true, 1, 1]);
        expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    });
});
