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
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) {
    // Android 13 reports 'denied' before the first request, so only `canAskAgain` tells them apart.
    return canAskAgain ? 'requestable' : 'blocked';
  }
  return Platform.OS === 'android' && (await isChannelBlocked()) ? 'blocked' : 'granted';
}

async function isChannelBlocked(): Promise<boolean> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
