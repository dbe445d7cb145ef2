import type { ExpoConfig } from 'expo/config';
import palettes from './src/theme/palettes.json';

const APP_ID = 'app.kitcall';
const { background, foreground } = palettes.dark;

const COLLECTED_DATA_TYPES = ['EmailAddress', 'UserID', 'PhotosorVideos', 'OtherUserContent'];

/** Apple's reason codes for the APIs that React Native and the native modules call. */
const REASONS_BY_API_CATEGORY = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '3B52.1'],
  DiskSpace: ['E174.1'],
  SystemBootTime: ['35F9.1'],
};

/** Dependencies and Expo's template declare these, and the app uses none of them. */
const BLOCKED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.gms.permission.AD_ID',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const config: ExpoConfig = {
  name: 'Kitcall',
  slug: 'kitcall',
  version: '1.0.0',
  scheme: 'kitcall',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: background,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSCameraUsageDescription:
        'Kitcall photographs the serial labels of your gear, to check that you packed the right item.',
      // Never shown. The image libraries link PhotoKit, and App Store validation then requires the text.
      NSPhotoLibraryUsageDescription:
        'Kitcall only uses the photos that you take of your gear. It does not read your library.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_API_CATEGORY).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: background,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    './plugins/withLocalNotificationsOnly',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: foreground }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: background },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Kitcall uses Face ID to show lockbox codes and to export your data.' },
    ],
    'expo-apple-authentication',
    ['react-native-permissions', { iosPermissions: ['Camera'] }],
    './plugins/withTextRecognition',
  ],
};

export default config;
