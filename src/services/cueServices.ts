export type ToneName = 'tick' | 'work' | 'rest' | 'end';

export interface Tones {
  /** Resolves once the tone has ended. It stays pending if the system interrupts the tone. */
  playTone(name: ToneName): Promise<void>;
}

export interface Speech {
  /** Resolves once `text` has been spoken or stopped. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export type NotificationPermission = 'notDetermined' | 'granted' | 'denied';

export interface LocalNotification {
  /** Replaces a pending notification with the same id. */
  id: string;
  title: string;
  body: string;
  /** Must be positive. */
  delaySec: number;
}

/** iOS keeps no more pending notifications of one app. */
export const MAX_PENDING_NOTIFICATION_COUNT = 64;

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** iOS asks the user only the first time. */
  requestPermission(): Promise<NotificationPermission>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Removes the delivered ones from the lock screen and the Notification Center. */
  dismissAllNotifications(): Promise<void>;
  /** Decides about a notification that falls due while the app is in the foreground. */
  setShownInForeground(isShown: boolean): void;
}

export interface KeepAwake {
  setScreenKeptAwake(isKeptAwake: boolean): Promise<void>;
}
