import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { CameraPermission, Scanner, ScannerPreviewProps } from '../../src/adapters/types';
import { typography } from '../../src/theme';

/** Storing "denied" or "blocked" under this key simulates a refused camera. */
const PERMISSION_KEY = 'dev.cameraPermission';

async function getPermission(): Promise<CameraPermission> {
  return (localStorage.getItem(PERMISSION_KEY) ?? 'granted') as CameraPermission;
}

/** Reports the text that is entered in its field as scanned. */
function SimulatedCamera({ onScan }: ScannerPreviewProps) {
  const [text, setText] = useState('');

  function submitText(): void {
    onScan(text);
    setText('');
  }

  return (
    <TextInput
      aria-label="Simulated camera"
      placeholder="Simulated camera: paste a code, press Enter"
      placeholderTextColor="white"
      value={text}
      onChangeText={setText}
      onSubmitEditing={submitText}
      style={styles.field}
    />
  );
}

export const scanner: Scanner = {
  getPermission,
  requestPermission: getPermission,
  /** Acts as a user who allows the camera in Settings and returns to the app. */
  async openSettings() {
    localStorage.removeItem(PERMISSION_KEY);
    document.dispatchEvent(new Event('visibilitychange'));
  },
  Preview: SimulatedCamera,
};

const styles = StyleSheet.create({
  field: {
    ...typography.small,
    position: 'absolute',
    top: 60,
    left: 20,
    right: 20,
    padding: 10,
    color: 'white',
    textAlign: 'center',
  },
});
