import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { palette } from '../src/theme/palette';
import { PERMISSION_TEXTS } from './permission-texts';

const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

interface AppConfigOptions {
  name: string;
  scheme: string;
  iosBundleId: string;
  androidPackage: string;
  appleTeamId: string | undefined;
  /** The path of `phone/`, relative to the root of the Expo project. */
  phoneDirectory: string;
}

function listPlugins(phoneDirectory: string): ExpoConfig['plugins'] {
  return [
    'expo-router',
    'expo-background-task',
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-splash-screen',
      {
        image: `${phoneDirectory}/assets/splash-icon.png`,
        imageWidth: 180,
        backgroundColor: palette.chrome,
      },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: palette.action } } } },
    ],
    ['@bacons/apple-targets', { root: `${phoneDirectory}/targets` }],
    `${phoneDirectory}/config/with-backups-disabled.ts`,
    `${phoneDirectory}/config/with-restricted-manifest.ts`,
  ];
}

export function createAppConfig(options: AppConfigOptions): ExpoConfig {
  const adaptiveIconPath = `${options.phoneDirectory}/assets/adaptive-icon.png`;
  return {
    name: options.name,
    slug: options.scheme,
    scheme: options.scheme,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: palette.ground,
    primaryColor: palette.action,
    icon: `${options.phoneDirectory}/assets/icon.png`,
    locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
    ios: {
      bundleIdentifier: options.iosBundleId,
      appleTeamId: options.appleTeamId,
      infoPlist: {
        ...PERMISSION_TEXTS.en,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
      },
    },
    android: {
      package: options.androidPackage,
      adaptiveIcon: {
        foregroundImage: adaptiveIconPath,
        monochromeImage: adaptiveIconPath,
        backgroundColor: palette.chrome,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    plugins: listPlugins(options.phoneDirectory),
  };
}
