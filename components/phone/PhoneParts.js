import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { deviceLocator } from '../../includes/phone/Location.js';
import { createDeviceNotifications } from '../../includes/phone/Notifications.js';
import GoogleMap from './GoogleMap.js';
import SystemDatePicker from './SystemDatePicker.js';

/** The parts of App that only a phone has. */
export const createPhoneParts = () => ({
    persistence: getReactNativePersistence(AsyncStorage),
    locator: deviceLocator,
    notifications: createDeviceNotifications(),
    MapCanvas: GoogleMap,
    DatePicker: SystemDatePicker
});
