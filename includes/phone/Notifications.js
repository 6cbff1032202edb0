import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { t } from '../text/Text.js';

/** Android's channels, each with the text that names it in the phone's settings. */
const CHANNEL_NAMES = { departures: 'reminder.channel', journey: 'journey.channel' };

/** False if the rider has turned the channel off, which leaves the app's own permission granted. */
async function openChannel(id) {
    const channel = await Notifications.setNotificationChannelAsync(id, {
        name: t(CHANNEL_NAMES[id]),
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true
    });
    return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function isAllowed(getPermission, channel = 'departures') {
    // Android 13 shows its permission dialog only once a channel exists.
    const hasChannel = Platform.OS !== 'android' || (await openChannel(channel));
    return (await getPermission()).granted && hasChannel;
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

        requestPermission: channel => isAllowed(Notifications.requestPermissionsAsync, channel),
        hasPermission: channel => isAllowed(Notifications.getPermissionsAsync, channel),

        /** Replaces any notification with the same id. */
        async schedule({ id, title, body, afterMs, channel: channelId = 'departures' }) {
            const seconds = Math.round(afterMs / 1000);
            // One that is due is shown directly, since Android may put off even an alarm for a second from now.
            const isDue = seconds < 1;
            if (isDue) {
                await Notifications.cancelScheduledNotificationAsync(id);
            }
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                // An iPhone's Focus, such as Sleep on a night coach, silences any other level.
                content: { title, body, sound: true, interruptionLevel: 'timeSensitive' },
                trigger: isDue
                    ? { channelId }
                    : { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, channelId }
            });
        },

        cancel: id => Notifications.cancelScheduledNotificationAsync(id)
    };
}
