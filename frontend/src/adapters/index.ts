import { systemDocumentPicker } from './documentPicker';
import { systemImagePicker } from './imagePicker';
import { createNetworkMonitor } from './networkMonitor';
import { systemPrinter } from './printer';
import { createPushNotifications } from './pushNotifications';
import { cameraScanner } from './scanner';
import { systemSharing } from './sharing';
import { WebViewSignaturePad } from './signaturePad';
import { secureTokenStore } from './tokenStore';
import type { Adapters } from './types';

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    clock: { getNow: () => new Date() },
    documentPicker: systemDocumentPicker,
    imagePicker: systemImagePicker,
    networkMonitor: createNetworkMonitor(apiUrl),
    printer: systemPrinter,
    scanner: cameraScanner,
    sharing: systemSharing,
    SignaturePad: WebViewSignaturePad,
    tokenStore: secureTokenStore,
    pushNotifications: createPushNotifications(),
  };
}
