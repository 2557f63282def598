import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushNotifications } from './pushNotifications';
import { i18n } from '../i18n';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

function buildTap(identifier) {
  return { notification: { request: { identifier, content: { data: { id: identifier } } } } };
}

function subscribeToTaps() {
  const listener = jest.fn();
  createPushNotifications().subscribeToTaps(listener);
  const [[emitTap]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  return { listener, emitTap };
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => i18n.changeLanguage('en'));

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
])('the permission %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPushNotifications().getPermission()).toBe(expected);
});

test('push is unavailable in Expo Go', async () => {
  isRunningInExpoGo.mockReturnValue(true);

  expect(await createPushNotifications().getPermission()).toBe('unavailable');
});

test('Android gets its channel before the permission prompt', async () => {
  const steps = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async () => steps.push('channel'));
  Notifications.requestPermissionsAsync.mockImplementation(async () => steps.push('prompt'));

  await createPushNotifications().requestPermission();

  expect(steps).toEqual(Platform.select({ android: ['channel', 'prompt'], ios: ['prompt'] }));
});

test('the Android channel is named in the language of the app', async () => {
  await i18n.changeLanguage('zh-Hant');

  await createPushNotifications().requestPermission();

  const names = Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
  expect(names).toEqual(Platform.select({ android: ['通知'], ios: [] }));
});

test('the device token names its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

  expect(await createPushNotifications().getDeviceToken()).toEqual({
    token: 'abc',
    platform: Platform.OS,
  });
});

test('a push shows a banner while the app is open', async () => {
  createPushNotifications();

  const [[handler]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('delivered pushes are dismissed even if unregistering fails', async () => {
  Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('offline'));

  await createPushNotifications().unregisterDevice();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a tap while the app runs is delivered', () => {
  const { listener, emitTap } = subscribeToTaps();

  emitTap(buildTap('running'));

  expect(listener).toHaveBeenCalledWith({ id: 'running' });
});

test('the tap that launched the app is delivered on subscription', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildTap('launch'));

  expect(subscribeToTaps().listener).toHaveBeenCalledWith({ id: 'launch' });
});

test('a launch tap that also arrives as an event is delivered once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildTap('launch'));
  const { listener, emitTap } = subscribeToTaps();

  emitTap(buildTap('launch'));

  expect(listener).toHaveBeenCalledTimes(1);
});
