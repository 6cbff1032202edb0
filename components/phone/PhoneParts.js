import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { Appearance, Vibration } from 'react-native';

import { deviceLocator } from '../../includes/phone/Location.js';
import { createDeviceNotifications } from '../../includes/phone/Notifications.js';
import GoogleMap from './GoogleMap.js';
import SystemDatePicker from './SystemDatePicker.js';

// Android reads this as pauses and buzzes in turn. iOS buzzes for a fixed 400 ms after each entry.
const ALARM_PATTERN_MS = [0, 700, 500, 700];

/** The parts of App that only a phone has. */
export const createPhoneParts = () => ({
    persistence: getReactNativePersistence(AsyncStorage),
    locator: deviceLocator,
    notifications: createDeviceNotifications(),
    vibrate: () => Vibration.vibrate(ALARM_PATTERN_MS),
    // The keyboard, the date dialogs and Android's navigation bar follow this, and not the app's colours.
    setSystemTheme: choice => Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),
    MapCanvas: GoogleMap,
    DatePicker: SystemDatePicker
});
