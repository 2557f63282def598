import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { buildMembership } from './builders';
import { clock } from './clock';
import type { Adapters } from '../src/adapters/types';
import type { Membership } from '../src/api/generated';
import { createQueryClient } from '../src/api/queryClient';
import { BrandTheme } from '../src/components/app/BrandTheme';
import { FeedbackProvider } from '../src/components/app/FeedbackProvider';
import { AdaptersContext } from '../src/contexts/AdaptersContext';
import { BranchContext, buildCurrentBranch } from '../src/contexts/BranchContext';
import { renderSheetHost } from '../src/navigation/screenLayouts';

// A component's first render also transforms its imports, which takes seconds with a cold cache.
configure({ asyncUtilTimeout: 60_000 });

const Stack = createNativeStackNavigator();

interface RenderOptions {
  adapters?: Partial<Adapters>;
  membership?: Partial<Membership>;
}

/** Renders `element` as a screen at a Taipei branch, at 08:00 on 2027-03-02. */
export function renderScreen(element: ReactElement, { adapters, membership }: RenderOptions = {}) {
  const queryClient = createQueryClient();
  // A finite gcTime starts a timer that would keep Jest from exiting.
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  return renderAsync(
    <GestureHandlerRootView>
      <AdaptersContext value={{ clock, ...adapters } as Adapters}>
        <QueryClientProvider client={queryClient}>
          <BranchContext value={buildCurrentBranch(buildMembership(membership))}>
            <BrandTheme>
              <FeedbackProvider>
                <NavigationContainer>
                  <Stack.Navigator
                    screenOptions={{ headerShown: false }}
                    screenLayout={renderSheetHost}
                  >
                    <Stack.Screen name="Test">{() => element}</Stack.Screen>
                  </Stack.Navigator>
                </NavigationContainer>
              </FeedbackProvider>
            </BrandTheme>
          </BranchContext>
        </QueryClientProvider>
      </AdaptersContext>
    </GestureHandlerRootView>,
  );
}
