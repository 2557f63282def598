/** Development entry point: real adapters on a phone, stand-ins in the browser, and test logins. */
import '../src/i18n/polyfills';

import { Platform } from 'react-native';

import { browserAdapters } from './browser';
import { serverUrl } from './serverUrl';
import { TestLogins } from './TestLogins';
import { createDeviceAdapters } from '../src/adapters';
import { registerApp } from '../src/registerApp';

const adapters = Platform.OS === 'web' ? browserAdapters : createDeviceAdapters(serverUrl);

registerApp(serverUrl, { ...adapters, SignInAccessory: TestLogins });
