import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from './Banner';
import type { QueryState } from './QueryView';
import { isConnectionError } from '../../api/errors';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { formatDuration, getMinutesBetween } from '../../utils/time';

/** Gives the age of the data on screen while it cannot be refreshed. */
export function StaleDataBanner({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const now = useNow();

  if (query.data === undefined || (isOnline && !query.error)) {
    return null;
  }
  const age = formatDuration(Math.max(1, getMinutesBetween(new Date(query.dataUpdatedAt), now)));
  const isOffline = !isOnline || isConnectionError(query.error);
  return (
    <View style={styles.container}>
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t(isOffline ? 'common.states.offlineData' : 'common.states.staleData', { age })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
});
