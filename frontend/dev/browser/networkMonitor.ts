import type { NetworkMonitor } from '../../src/adapters/types';

/** End-to-end tests set this key. A browser that is really offline could not reload the app. */
const AIRPLANE_MODE_KEY = 'dev.airplaneMode';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () =>
      listener(navigator.onLine && localStorage.getItem(AIRPLANE_MODE_KEY) !== 'true');
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};
