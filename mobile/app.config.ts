import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './plugins/firebase-files';

const { SERVER_URL, APP_ID = 'org.hypnotherapypractice.app', WEB_BASE_PATH } = process.env;
const server = new URL(SERVER_URL ?? 'http://localhost:8080');
const secure = server.protocol === 'https:';

const BACKGROUND = '#111318';
const cameraPermission = 'Your camera is used for video sessions, and only while you are joining or in one.';
const microphonePermission =
  'Your microphone is used for video sessions, and for recordings that you choose to make.';

const crashReports: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

const config: ExpoConfig = {
  name: 'Hypnotherapy',
  slug: 'hypnotherapy-practice',
  version: '0.1.0',
  scheme: 'hypnotherapy',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  icon: './assets/icon.png',
  extra: { serverUrl: server.origin, crashReports: firebaseFiles !== null },
  experiments: { baseUrl: WEB_BASE_PATH },
  web: { output: 'single', favicon: './assets/mark.png' },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseFiles?.ios,
    associatedDomains: secure ? [`applinks:${server.host}`] : undefined,
    infoPlist: {
      CADisableMinimumFrameDurationOnPhone: true,
      NSLocalNetworkUsageDescription:
        'A video session connects directly when you are both on the same network.',
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles?.android,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BACKGROUND,
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
    },
    intentFilters: secure
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: server.hostname, pathPrefix: '/invite/' },
          },
        ]
      : undefined,
    // Libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // First, because the changes of a plugin listed earlier are applied later.
    './plugins/with-local-notifications-only',
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 120, backgroundColor: BACKGROUND }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: '#968ff8' }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-audio',
      { microphonePermission, enableBackgroundPlayback: true, enableBackgroundRecording: false },
    ],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    './plugins/with-call-service',
    './plugins/with-headphone-pause',
    ...(firebaseFiles ? crashReports : []),
  ],
};

export default config;
