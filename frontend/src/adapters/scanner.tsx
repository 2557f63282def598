import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { StyleSheet } from 'react-native';

import type { CameraPermission, Scanner, ScannerPreviewProps } from './types';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'denied' : 'blocked';
}

function CameraPreview({ isTorchOn, onScan, onError }: ScannerPreviewProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const cameraScanner: Scanner = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  openSettings,
  Preview: CameraPreview,
};
