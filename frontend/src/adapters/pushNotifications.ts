import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PushNotifications, PushPermission } from './types';
import { i18n } from '../i18n';

// The server and app.config.ts name this channel too.
const ANDROID_CHANNEL_ID = 'alerts';

function parsePermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') {
    return 'granted';
  }
  // On Android `granted` can stay true while notifications are switched off in the settings.
  return canAskAgain && !granted ? 'requestable' : 'blocked';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('notifications.push.channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export function createPushNotifications(): PushNotifications {
  let lastTapId: string | undefined;

  // Without a handler, a push that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      // Expo Go throws for a device token on Android, and has another app's token on iOS.
      return isRunningInExpoGo()
        ? 'unavailable'
        : parsePermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      // Android shows no prompt for an app without a channel.
      await createAndroidChannel();
      await Notifications.requestPermissionsAsync();
    },
    openSettings: () => Linking.openSettings(),
    async getDeviceToken() {
      // Before Android 13 the permission is granted without a request.
      await createAndroidChannel();
      const { type, data } = await Notifications.getDevicePushTokenAsync();
      return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
    },
    async unregisterDevice() {
      if (!isRunningInExpoGo()) {
        await Promise.allSettled([
          Notifications.unregisterForNotificationsAsync(),
          Notifications.dismissAllNotificationsAsync(),
        ]);
      }
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const request = response?.notification.request;
        // The tap that launches the app can arrive both as the last response and as an event.
        if (request && request.identifier !== lastTapId) {
          lastTapId = request.identifier;
          Notifications.clearLastNotificationResponse();
          listener(request.content.data);
        }
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
