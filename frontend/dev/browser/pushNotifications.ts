import { randomUUID } from 'expo-crypto';

import type { PushNotifications, PushPermission } from '../../src/adapters/types';

// e2e/support/push.ts reads and writes these keys.
const PERMISSION_KEY = 'dev.pushPermission';
const DEVICE_TOKEN_KEY = 'dev.deviceToken';
/** Holds a tapped push's data. An event of the same name announces it to a running app. */
const TAP_KEY = 'dev.pushTap';

async function grantPermission(): Promise<void> {
  localStorage.setItem(PERMISSION_KEY, 'granted');
}

export const pushNotifications: PushNotifications = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) ?? 'requestable') as PushPermission,
  requestPermission: grantPermission,
  openSettings: grantPermission,
  async getDeviceToken() {
    const token = localStorage.getItem(DEVICE_TOKEN_KEY) ?? randomUUID();
    localStorage.setItem(DEVICE_TOKEN_KEY, token);
    return { token, platform: 'android' };
  },
  unregisterDevice: async () => localStorage.removeItem(DEVICE_TOKEN_KEY),
  subscribeToTaps(listener) {
    function deliverStoredTap(): void {
      const data = localStorage.getItem(TAP_KEY);
      localStorage.removeItem(TAP_KEY);
      if (data) {
        listener(JSON.parse(data));
      }
    }
    window.addEventListener(TAP_KEY, deliverStoredTap);
    deliverStoredTap();
    return () => window.removeEventListener(TAP_KEY, deliverStoredTap);
  },
};
