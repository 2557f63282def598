import { libraryImagePicker } from './imagePicker';
import { createNetworkMonitor } from './networkMonitor';
import { secureTokenStore } from './tokenStore';
import type { Adapters } from './types';

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    clock: { getNow: () => new Date() },
    imagePicker: libraryImagePicker,
    networkMonitor: createNetworkMonitor(apiUrl),
    tokenStore: secureTokenStore,
  };
}
