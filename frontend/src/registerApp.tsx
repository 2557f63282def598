import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Adapters } from './adapters/types';
import { configureApiClient } from './api/client';
import { App } from './App';
import { setDateClock } from './i18n';

/** Starts the app. An entry point calls this once, after importing the Intl polyfills. */
export function registerApp(apiUrl: string, adapters: Adapters): void {
  void preventAutoHideAsync();
  configureApiClient(apiUrl);
  setDateClock(adapters.clock);
  registerRootComponent(() => <App adapters={adapters} />);
}
