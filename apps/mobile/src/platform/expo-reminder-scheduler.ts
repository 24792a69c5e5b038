import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationPermission, ReminderScheduler } from '../services/reminder-scheduler';

const CHANNEL_ID = 'reminders';

/** Sets no notification handler, so a reminder is not shown while the app is in the foreground. */
export function createExpoReminderScheduler(): ReminderScheduler {
  return {
    async configureChannel(name) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name,
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
    },
    getPermission,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
    },
    openSystemSettings: () => Linking.openSettings(),
    async schedule({ timestamp, title, body }) {
      await Notifications.scheduleNotificationAsync({
        identifier: String(timestamp),
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: timestamp,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (timestamp) => Notifications.cancelScheduledNotificationAsync(String(timestamp)),
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    subscribe(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) {
    // Android 13 reports the `status` 'denied' even before the first request.
    return canAskAgain ? 'requestable' : 'blocked';
  }
  // Android can disable the app's notifications, or one channel, while the permission is granted.
  const isDisabled =
    Platform.OS === 'android' &&
    (status === Notifications.PermissionStatus.DENIED || (await isChannelBlocked()));
  return isDisabled ? 'blocked' : 'granted';
}

async function isChannelBlocked(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
