import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  MAX_PENDING_NOTIFICATION_COUNT,
  type LocalNotification,
  type NotificationPermission,
  type Notifications,
} from '../src/services/cueServices';
import type { AppLifecycle } from '../src/services/services';
import type { CancelTimeout, Clock } from '../src/utils/clock';

export interface FakeNotification extends Omit<LocalNotification, 'delaySec'> {
  dueAtMs: number;
}

interface NotificationSettings {
  notificationPermission: NotificationPermission;
  /** The answer to the first request. */
  refusesNotifications: boolean;
}

export interface FakeNotifications extends Notifications {
  /** The notifications that were shown and not dismissed, oldest first. */
  deliveredStore: StoreApi<{ delivered: FakeNotification[] }>;
  configure(changes: Partial<NotificationSettings>): void;
  /** Soonest first. */
  listPending(): FakeNotification[];
}

/** `clock` is the system's: a notification is also delivered while the app is suspended or terminated. */
export function createFakeNotifications(
  clock: Clock,
  lifecycle: AppLifecycle,
): FakeNotifications {
  const deliveredStore = createStore(() => ({
    delivered: [] as FakeNotification[],
  }));
  const pendingById = new Map<
    string,
    { notification: FakeNotification; cancelTimeout: CancelTimeout }
  >();
  let settings: NotificationSettings = {
    notificationPermission: 'granted',
    refusesNotifications: false,
  };
  let isShownInForeground = false;

  function removePending(id: string): void {
    pendingById.get(id)?.cancelTimeout();
    pendingById.delete(id);
  }

  function deliverNotification(notification: FakeNotification): void {
    removePending(notification.id);
    if (settings.notificationPermission !== 'granted') return;
    if (lifecycle.isForeground() && !isShownInForeground) return;
    deliveredStore.setState(({ delivered }) => ({
      delivered: [...delivered, notification],
    }));
  }

  return {
    deliveredStore,
    configure: changes => void (settings = { ...settings, ...changes }),
    listPending: () =>
      [...pendingById.values()]
        .map(({ notification }) => notification)
        .sort((first, second) => first.dueAtMs - second.dueAtMs),

    getPermission: async () => settings.notificationPermission,
    async requestPermission() {
      if (settings.notificationPermission === 'notDetermined')
        settings.notificationPermission = settings.refusesNotifications
          ? 'denied'
          : 'granted';
      return settings.notificationPermission;
    },
    async scheduleNotification({ delaySec, ...content }) {
      if (delaySec <= 0)
        throw new RangeError(`delaySec must be positive, received ${delaySec}`);
      removePending(content.id);
      if (pendingById.size >= MAX_PENDING_NOTIFICATION_COUNT)
        throw new RangeError(`${pendingById.size} notifications are pending`);
      const delayMs = Math.round(delaySec * 1000);
      const notification = { ...content, dueAtMs: clock.getNowMs() + delayMs };
      pendingById.set(content.id, {
        notification,
        cancelTimeout: clock.setTimeout(
          () => deliverNotification(notification),
          delayMs,
        ),
      });
    },
    cancelNotification: async id => removePending(id),
    cancelAllNotifications: async () =>
      [...pendingById.keys()].forEach(removePending),
    dismissAllNotifications: async () =>
      deliveredStore.setState({ delivered: [] }),
    setShownInForeground: isShown => void (isShownInForeground = isShown),
  };
}
