import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { BrandTheme } from './BrandTheme';
import { deleteStoredCache } from '../../api/persistence';
import { AppText, Button, EmptyState, Screen } from '../ui';

function AppErrorFallback({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  // An error during startup comes before the navigator has hidden the splash screen.
  useEffect(() => hideSplashScreen(), []);

  const footer = (
    <>
      <Button label={t('common.recovery.restart')} onPress={resetErrorBoundary} />
      <Button
        variant="secondary"
        label={t('common.recovery.clearCache')}
        onPress={() => deleteStoredCache().finally(resetErrorBoundary)}
      />
      <AppText variant="small" color="onSurfaceVariant" align="center">
        {t('common.recovery.clearCacheHint')}
      </AppText>
    </>
  );

  return (
    <BrandTheme>
      <Screen footer={footer}>
        <EmptyState
          illustration="construct"
          title={t('common.recovery.appTitle')}
          message={t('common.recovery.appMessage')}
        />
      </Screen>
    </BrandTheme>
  );
}

/** Catches what no screen's boundary does. Its children must own the query client. */
export function AppErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={AppErrorFallback}>{children}</ErrorBoundary>;
}
