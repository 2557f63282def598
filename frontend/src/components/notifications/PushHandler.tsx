import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';

import { zNotificationReference } from '../../api/generated/zod.gen';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { usePushRegistration } from '../../hooks/notifications/usePushRegistration';

/** Registers the phone for push and opens tapped pushes. It wraps the tabs, which stay mounted. */
export function PushHandler({ children }: PropsWithChildren): ReactNode {
  const { pushNotifications } = useAdapters();
  const openNotification = useOpenNotification();
  usePushRegistration();

  const handleTap = useEffectEvent((data: unknown) => {
    const notification = zNotificationReference.safeParse(data).data;
    if (notification) {
      openNotification(notification);
    }
  });
  useEffect(() => pushNotifications.subscribeToTaps(handleTap), [pushNotifications]);

  return children;
}
