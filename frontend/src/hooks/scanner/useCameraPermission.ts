import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { CameraPermission } from '../../adapters/types';
import { useAdapters } from '../../contexts/AdaptersContext';

/** Asks for the camera on mount, and looks again when the app returns from the phone's Settings. */
export function useCameraPermission() {
  const { scanner } = useAdapters();
  const [permission, setPermission] = useState<CameraPermission>();

  useEffect(() => {
    void scanner.requestPermission().then(setPermission);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void scanner.getPermission().then(setPermission);
      }
    });
    return () => subscription.remove();
  }, [scanner]);

  return { permission, requestPermission: () => scanner.requestPermission().then(setPermission) };
}
