import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
} from 'expo-notifications';

import type { NotificationPermission, Notifications } from '../cueServices';

function convertPermission({
  status,
}: NotificationPermissionsStatus): NotificationPermission {
  return status === 'undetermined' ? 'notDetermined' : status;
}

export function createNotifications(): Notifications {
  let isShownInForeground = false;
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: isShownInForeground,
      shouldPlaySound: isShownInForeground,
      shouldShowList: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await getPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(
        await requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      ),
    async scheduleNotification({ id, title, body, delaySec }) {
      await scheduleNotificationAsync({
        identifier: id,
        // This level passes a Focus, such as the one that Apple's Workout app can turn on.
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: 'timeSensitive',
        },
        // A date trigger drops the fraction of a second.
        trigger: {
          type: SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: delaySec,
        },
      });
    },
    cancelNotification: cancelScheduledNotificationAsync,
    cancelAllNotifications: cancelAllScheduledNotificationsAsync,
    dismissAllNotifications: dismissAllNotificationsAsync,
    setShownInForeground: isShown => void (isShownInForeground = isShown),
  };
}
