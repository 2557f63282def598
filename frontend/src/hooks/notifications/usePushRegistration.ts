import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePushPermission } from './usePushPermission';
import { registerDeviceToken, removeDeviceToken } from '../../api/generated';
import { useAccount } from '../../contexts/AccountContext';
import { useAdapters } from '../../contexts/AdaptersContext';

// Android reports "not asked yet" and "declined once" alike.
const HAS_PROMPTED_KEY = 'foyer.hasPromptedForPush';

/** Asks for the push permission once, and keeps the server's copy of the device token current. */
export function usePushRegistration(): void {
  const { pushNotifications } = useAdapters();
  const { permission, enablePush } = usePushPermission();
  // The server stores the token per employee record, so joining an organization registers again.
  const employeeIds = useAccount().account?.memberships.map(({ employee }) => employee.id);

  useEffect(() => {
    async function promptOnce(): Promise<void> {
      if (!(await AsyncStorage.getItem(HAS_PROMPTED_KEY))) {
        await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
        enablePush();
      }
    }
    if (permission === 'requestable') {
      void promptOnce();
    }
  }, [enablePush, permission]);

  // A query, so that it waits for a connection, and picks up a rotated token in the foreground.
  useQuery({
    queryKey: ['deviceToken', permission, employeeIds],
    async queryFn() {
      if (permission === 'granted') {
        await registerDeviceToken({ body: await pushNotifications.getDeviceToken() });
      } else {
        await removeDeviceToken();
      }
      return null;
    },
    enabled: permission === 'granted' || permission === 'blocked',
    gcTime: 0,
  });
}
