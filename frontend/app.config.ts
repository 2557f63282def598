import type { ExpoConfig } from 'expo/config';

const serverUrl = process.env.PUBLIC_URL?.replace(/\/$/, '');
const applicationId = process.env.APPLICATION_ID ?? 'app.foyer.mobile';
const buildNumber = process.env.BUILD_NUMBER ?? '1';
// Booking links on this host open in the app. The server confirms that under /.well-known.
const linkHosts = serverUrl ? [new URL(serverUrl).hostname] : [];

const FOYER_COLOR = '#0E7466';
const DARK_BACKGROUND_COLOR = '#0F1217';

/** The reasons in iOS permission prompts. Android words its own prompts. */
const locales = {
  en: {
    ios: {
      NSCameraUsageDescription: 'Foyer uses the camera to scan codes and to take ID card photos.',
      NSPhotoLibraryUsageDescription:
        'Foyer uses the photo that you choose as a logo or on an ID card.',
    },
  },
  'zh-Hant': {
    ios: {
      NSCameraUsageDescription: 'Foyer 會使用相機掃描 QR Code，以及拍攝識別證照片。',
      NSPhotoLibraryUsageDescription: 'Foyer 會將你選擇的照片用作品牌標誌或識別證照片。',
    },
  },
};

/** What the app sends to its server, in the terms of Apple's privacy manifest. */
const COLLECTED_DATA_TYPES = [
  'DeviceID',
  'EmailAddress',
  'EmailsOrTextMessages',
  'Name',
  'OtherFinancialInfo',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PurchaseHistory',
  'UserID',
];

/** Repeats the manifests of the native packages, which Apple can miss in a static library. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Foyer',
  slug: 'foyer',
  scheme: 'foyer',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it to take a photo before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/book/' }],
    })),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: FOYER_COLOR,
    },
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: locales.en.ios.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    'expo-font',
    // Without `supportsRTL: false`, a phone set to Arabic would mirror the English screens.
    ['expo-localization', { supportedLocales: Object.keys(locales), supportsRTL: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: FOYER_COLOR, defaultChannel: 'alerts' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: locales.en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: FOYER_COLOR,
        dark: { image: './assets/adaptive-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
  ],
  extra: { serverUrl, privacyPolicyUrl: process.env.PRIVACY_POLICY_URL },
};

export default config;
