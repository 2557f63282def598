import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createChangeBatcher } from '../api/invalidation';
import { RealtimeConnection } from '../api/realtime';
import { useSession } from '../contexts/SessionContext';

/** Refetches what others change, for as long as the app is signed in, visible and online. */
export function useRealtimeUpdates(): void {
  const { token } = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (token === null) {
      return;
    }
    const batcher = createChangeBatcher(queryClient);
    const connection = new RealtimeConnection(token, {
      onEvent: (event) => batcher.addChange({ topic: event.topic, branchId: event.branch_id }),
      // Every topic depends on the account.
      onOutOfSync: () => batcher.addChange({ topic: 'account' }),
    });
    const updateConnection = () =>
      connection.setEnabled(focusManager.isFocused() && onlineManager.isOnline());
    const unsubscribeFromFocus = focusManager.subscribe(updateConnection);
    const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
    updateConnection();

    return () => {
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
      connection.setEnabled(false);
      batcher.cancel();
    };
  }, [queryClient, token]);
}
