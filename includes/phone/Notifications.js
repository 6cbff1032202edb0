import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../text/Text.js';

const DEPARTURES_CHANNEL = 'departures';

/** False if the rider has turned the channel off, which leaves the app's own permission granted. */
async function openChannel() {
    const channel = await Notifications.setNotificationChannelAsync(DEPARTURES_CHANNEL, {
        name: t('reminder.channel'),
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true
    });
    return channel?.importance !== Notifications.AndroidImportance.NONE;
}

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
        /** From Android 14 an alarm is exact only if the rider allows it, and the library cannot tell whether they have. */
        mayRingLate: Platform.OS === 'android' && Platform.Version >= 34,

        async requestPermission() {
            // Android 13 shows its permission dialog only once a channel exists.
            const hasChannel = Platform.OS !== 'android' || (await openChannel());
            return (await Notifications.requestPermissionsAsync()).granted && hasChannel;
        },

        /** Replaces any notification with the same id. */
        schedule: ({ id, title, body, afterMs }) =>
            Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, sound: true },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
                    seconds: Math.max(1, Math.round(afterMs / 1000)),
                    channelId: DEPARTURES_CHANNEL
                }
            }),

        cancel: id => Notifications.cancelScheduledNotificationAsync(id)
    };
}
