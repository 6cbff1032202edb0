import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../text/Text.js';

const CHANNEL_ID = 'departures';

export function createDeviceNotifications() {
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: true,
            shouldSetBadge: false
        })
    });
    return {
        async requestPermission() {
            // Android 13 shows its permission dialog only once a channel exists.
            if (Platform.OS === 'android') {
                await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
                    name: t('reminder.channel'),
                    importance: Notifications.AndroidImportance.HIGH
                });
            }
            return (await Notifications.requestPermissionsAsync()).granted;
        },

        /** Replaces any notification with the same id. */
        schedule: ({ id, title, body, afterMs }) =>
            Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, sound: true },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
                    seconds: Math.max(1, Math.round(afterMs / 1000)),
                    channelId: CHANNEL_ID
                }
            }),

        cancel: id => Notifications.cancelScheduledNotificationAsync(id)
    };
}
