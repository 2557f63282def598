import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from './adapters/types';
import { persistOptions } from './api/persistence';
import { createQueryClient } from './api/queryClient';
import { AppErrorBoundary } from './components/app/AppErrorBoundary';
import { BrandTheme } from './components/app/BrandTheme';
import { FeedbackProvider } from './components/app/FeedbackProvider';
import { PunchSync } from './components/attendance/PunchSync';
import { AccountProvider, useAccount } from './contexts/AccountContext';
import { AdaptersContext } from './contexts/AdaptersContext';
import { SessionProvider } from './contexts/SessionContext';
import { useAccountLanguage, useStoredLanguage } from './hooks/auth/useLanguage';
import { useRealtimeUpdates } from './hooks/useRealtimeUpdates';
import { AppNavigation } from './navigation/AppNavigation';
import { fontAssets } from './theme';

export function App({ adapters }: { adapters: Adapters }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLanguageLoaded = useStoredLanguage();

  useEffect(() => {
    onlineManager.setEventListener(adapters.networkMonitor.subscribe);
    // An "inactive" iOS app is still visible, behind a prompt or Control Center.
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, [adapters]);

  if (!isLanguageLoaded || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <StatusBar />
            <AppErrorBoundary>
              <DataProviders>
                <ThemedApp />
              </DataProviders>
            </AppErrorBoundary>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function DataProviders({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => queryClient.invalidateQueries()}
    >
      <SessionProvider>
        <AccountProvider>{children}</AccountProvider>
      </SessionProvider>
    </PersistQueryClientProvider>
  );
}

function ThemedApp() {
  useRealtimeUpdates();
  useAccountLanguage();
  const brandColor = useAccount().currentMembership?.brand.primary_color;

  return (
    <BrandTheme brandColor={brandColor}>
      <FeedbackProvider>
        <PunchSync />
        <AppNavigation />
      </FeedbackProvider>
    </BrandTheme>
  );
}
