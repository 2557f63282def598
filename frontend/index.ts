import './src/i18n/polyfills';

import Constants from 'expo-constants';

import { createDeviceAdapters } from './src/adapters';
import { registerApp } from './src/registerApp';

const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
if (typeof serverUrl !== 'string') {
  throw new Error('PUBLIC_URL was not set when this app was built');
}

registerApp(serverUrl, createDeviceAdapters(serverUrl));
