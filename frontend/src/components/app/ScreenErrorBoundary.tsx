import { useNavigation } from '@react-navigation/native';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { removeInactiveQueries } from '../../api/persistence';
import { EmptyState, Screen, ScreenHeader } from '../ui';

function ScreenErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  function reloadScreen(): void {
    // The cached response may be the cause. Offline it stays, because nothing could replace it.
    if (onlineManager.isOnline()) {
      removeInactiveQueries(queryClient);
    }
    resetErrorBoundary();
  }

  return (
    <Screen header={navigation.canGoBack() && <ScreenHeader />}>
      <EmptyState
        illustration="construct"
        title={t('common.recovery.screenTitle')}
        message={t('common.recovery.screenMessage')}
        action={{ label: t('common.actions.tryAgain'), onPress: reloadScreen }}
      />
    </Screen>
  );
}

/** Confines a rendering error to one screen, so that Back and the tabs keep working. */
export function ScreenErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={ScreenErrorFallback}>{children}</ErrorBoundary>;
}
