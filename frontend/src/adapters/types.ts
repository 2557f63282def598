/** Interfaces to the device. An entry point chooses the implementations. */
import type { ComponentType, Ref } from 'react';

import type { DeviceTokenRequest } from '../api/generated';

export interface Clock {
  getNow(): Date;
}

export interface TokenStore {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** The tokens of sign-outs that have not reached the server yet. */
  loadTokensToRevoke(): Promise<string[]>;
  saveTokensToRevoke(tokens: string[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Returns a function that ends the subscription. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** `blocked` can be lifted only in the phone's settings. `unavailable` means a build without push. */
export type PushPermission = 'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface PushNotifications {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Requires the `granted` permission. */
  getDeviceToken(): Promise<DeviceTokenRequest>;
  /** Invalidates the device token and dismisses delivered pushes. It never rejects. */
  unregisterDevice(): Promise<void>;
  /** Reports the data of each tapped push, also of the one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}

export interface PickedFile {
  uri: string;
  /** Undefined when the platform does not report it. */
  byteCount?: number;
  /** The value for `FormData.append`. React Native takes a file descriptor, not a Blob. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface PickedDocument extends PickedFile {
  name: string;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface ImagePicker {
  /** Resolves to null when the user cancels. */
  pickImage(): Promise<PickedFile | null>;
  /** Like `pickImage`. It needs the camera permission, which `Scanner` requests. */
  takePhoto(): Promise<PickedFile | null>;
}

/** A "denied" camera can be asked for again; a "blocked" one only in the phone's Settings. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

export interface ScannerPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a QR code is in view. */
  onScan(text: string): void;
  onError(): void;
}

export interface Scanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent, and holds the camera while it is mounted. */
  Preview: ComponentType<ScannerPreviewProps>;
}

export interface PrintableDocument {
  title: string;
  /** A whole page, with its images inlined. */
  html: string;
}

/** Pages are A4. Both methods also resolve when the user cancels. */
export interface Printer {
  printDocument(printable: PrintableDocument): Promise<void>;
  sharePdf(printable: PrintableDocument): Promise<void>;
}

export interface SharedFile {
  name: string;
  extension: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface SignaturePadHandle {
  clearSignature(): void;
}

/** Images are PNG data URIs. */
export interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  /** Must not change while the pad is mounted. */
  initialImage?: string;
  onDrawingChange(isDrawing: boolean): void;
  /** Called with the whole signature after each stroke. */
  onChange(image: string): void;
}

export interface Adapters {
  clock: Clock;
  documentPicker: DocumentPicker;
  imagePicker: ImagePicker;
  networkMonitor: NetworkMonitor;
  printer: Printer;
  scanner: Scanner;
  sharing: Sharing;
  /** Fills its parent. */
  SignaturePad: ComponentType<SignaturePadProps>;
  tokenStore: TokenStore;
  pushNotifications: PushNotifications;
  /** Rendered below the sign-in form. */
  SignInAccessory?: ComponentType;
}
