import { flushMicrotasks } from '../../../../dev/manualClock';
import { createNativeModule, mockNativeModules } from './mockNativeModules';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
}));

const scheduler = {
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
};
const permissions = {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
};
const presenter = { dismissAllNotificationsAsync: jest.fn() };
const handler = createNativeModule({
  // A native Expo module has this field. Without it, the library listens to React Native's own emitter.
  __expo_module_name__: 'ExpoNotificationsHandlerModule',
  handleNotificationAsync: jest.fn(),
});
mockNativeModules({
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationPresenter: presenter,
  ExpoNotificationsHandlerModule: handler,
});
const notifications = require('../notifications').createNotifications();

test.each([
  ['undetermined', 'notDetermined'],
  ['granted', 'granted'],
  ['denied', 'denied'],
])('reads the status %s as %s', async (status, expectedPermission) => {
  permissions.getPermissionsAsync.mockResolvedValue({ status });

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('asks for alerts and sounds, and not for badges', async () => {
  permissions.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await notifications.requestPermission();

  expect(permissions.requestPermissionsAsync).toHaveBeenCalledWith({
    allowAlert: true,
    allowSound: true,
  });
});

test('schedules a time-sensitive notification to the fraction of a second', async () => {
  const content = { title: 'Recover', body: '1:30' };

  await notifications.scheduleNotification({
    ...content,
    id: '2/0',
    delaySec: 22.4,
  });

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    '2/0',
    { ...content, sound: true, interruptionLevel: 'timeSensitive' },
    { type: 'timeInterval', seconds: 22.4, repeats: false },
  );
});

test('cancels a notification by its id', async () => {
  await notifications.cancelNotification('2/0');

  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    '2/0',
  );
});

test('cancels all pending notifications', async () => {
  await notifications.cancelAllNotifications();

  expect(scheduler.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('dismisses all delivered notifications', async () => {
  await notifications.dismissAllNotifications();

  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([true, false])(
  'answers a notification in the foreground, with isShown %s',
  async isShown => {
    handler.handleNotificationAsync.mockClear();
    notifications.setShownInForeground(isShown);

    handler.emit('onHandleNotification', {
      id: '2/0',
      notification: { request: { content: {} } },
    });
    await flushMicrotasks();

    expect(handler.handleNotificationAsync.mock.calls).toMatchObject([
      ['2/0', { shouldShowBanner: isShown, shouldPlaySound: isShown }],
    ]);
  },
);
