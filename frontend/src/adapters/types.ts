/** Interfaces to the device. An entry point chooses the implementations. */
import type { ComponentType } from 'react';

export interface Clock {
  getNow(): Date;
}

export interface TokenStore {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Returns a function that ends the subscription. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface PickedFile {
  uri: string;
  /** The value for `FormData.append`. React Native takes a file descriptor, not a Blob. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface ImagePicker {
  /** Resolves to null when the user cancels. */
  pickImage(): Promise<PickedFile | null>;
}

export interface Adapters {
  clock: Clock;
  imagePicker: ImagePicker;
  networkMonitor: NetworkMonitor;
  tokenStore: TokenStore;
  /** Rendered below the sign-in form. */
  SignInAccessory?: ComponentType;
}
