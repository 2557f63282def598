import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from './Banner';
import type { QueryState } from './QueryView';
import type { Clock } from '../../adapters/types';
import { isConnectionError } from '../../api/errors';
import { useClockTime } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { formatDuration, getMinutesBetween, MINUTES_PER_DAY } from '../../utils/time';

// TanStack Query stamps `dataUpdatedAt` with this clock, not with the app's clock adapter.
const systemClock: Clock = { getNow: () => new Date() };

interface StaleDataBannerProps {
  query: QueryState;
  /** Leaves out the page margin, for a parent that has its own. */
  isInline?: boolean;
}

/** Gives the age of the data on screen while it cannot be refreshed. */
export function StaleDataBanner({ query, isInline }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const now = useClockTime(systemClock);

  if (query.data === undefined || query.isPlaceholderData || (isOnline && !query.error)) {
    return null;
  }
  const ageMinutes = Math.max(1, getMinutesBetween(new Date(query.dataUpdatedAt), now));
  const days = Math.floor(ageMinutes / MINUTES_PER_DAY);
  const age = days > 1 ? t('common.duration.days', { days }) : formatDuration(ageMinutes);
  const isOffline = !isOnline || isConnectionError(query.error);
  return (
    <View style={!isInline && styles.container}>
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t(isOffline ? 'common.states.offlineData' : 'common.states.staleData', { age })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
