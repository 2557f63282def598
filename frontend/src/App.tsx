import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from './adapters/types';
import { persistOptions } from './api/persistence';
import { createQueryClient } from './api/queryClient';
import { BrandTheme } from './components/app/BrandTheme';
import { FeedbackProvider } from './components/app/FeedbackProvider';
import { PunchSync } from './components/attendance/PunchSync';
import { AccountProvider, useAccount } from './contexts/AccountContext';
import { AdaptersContext } from './contexts/AdaptersContext';
import { SessionProvider } from './contexts/SessionContext';
import { useLanguageSync } from './hooks/auth/useLanguageSync';
import { useRealtimeUpdates } from './hooks/useRealtimeUpdates';
import { AppNavigation } from './navigation/AppNavigation';
import { fontAssets } from './theme';

export function App({ adapters }: { adapters: Adapters }) {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    onlineManager.setEventListener(adapters.networkMonitor.subscribe);
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [adapters]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <PersistQueryClientProvider
              client={queryClient}
              persistOptions={persistOptions}
              onSuccess={() => queryClient.invalidateQueries()}
            >
              <SessionProvider>
                <AccountProvider>{(areFontsLoaded || fontError) && <ThemedApp />}</AccountProvider>
              </SessionProvider>
            </PersistQueryClientProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  useRealtimeUpdates();
  const isLanguageLoaded = useLanguageSync();
  const brandColor = useAccount().currentMembership?.brand.primary_color;

  if (!isLanguageLoaded) {
    return null;
  }
  return (
    <BrandTheme brandColor={brandColor}>
      <FeedbackProvider>
        <StatusBar />
        <PunchSync />
        <AppNavigation />
      </FeedbackProvider>
    </BrandTheme>
  );
}
