import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useColors } from '../theme';

/** Returns the props of a `RefreshControl`. It spins for a pull only, not for a background refetch. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): RefreshControlProps {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    // Offline, a refetch stays pending until the connection returns.
    setIsRefreshing(onlineManager.isOnline());
    await refetch?.();
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.surface,
  };
}
