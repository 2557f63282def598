import type { ExpoConfig } from 'expo/config';

const serverUrl = process.env.PUBLIC_URL?.replace(/\/$/, '');
const applicationId = process.env.APPLICATION_ID ?? 'app.foyer.mobile';
// Booking links on this host open in the app. The server confirms that under /.well-known.
const linkHosts = serverUrl ? [new URL(serverUrl).hostname] : [];

const config: ExpoConfig = {
  name: 'Foyer',
  slug: 'foyer',
  scheme: 'foyer',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/book/' }],
    })),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0E7466' },
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Foyer uses the camera to scan codes and to take ID card photos.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    'expo-font',
    'expo-localization',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#0E7466', defaultChannel: 'alerts' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Foyer uses the photo that you choose as a logo or on an ID card.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: '#0E7466' },
    ],
  ],
  extra: { serverUrl },
};

export default config;
