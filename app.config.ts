import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** The variants differ in identifier and scheme, so both can be installed on one phone. */
const VARIANTS = {
  development: { name: 'Offing Dev', identifier: 'app.offing.dev', scheme: 'offing-dev' },
  production: { name: 'Offing', identifier: 'app.offing', scheme: 'offing' },
};

/** The map's background in each colour scheme, so that the splash screen fades into the map. */
const SPLASH_BACKGROUNDS = { light: '#D3DFEE', dark: '#060C18' };

/** Permissions that the project template or a library declares and the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_LOCATION_BUTTON',
  'WRITE_EXTERNAL_STORAGE',
];

/** The reason codes that React Native and the installed libraries declare. */
const REQUIRED_REASON_APIS = {
  DiskSpace: ['E174.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** What the server keeps of a report: its blurred area, its content and a hash of the device key. */
const COLLECTED_DATA_TYPES = ['CoarseLocation', 'OtherUserContent', 'DeviceID'];

function assertHttpsUrl(apiUrl = ''): void {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in production; got "${apiUrl}"`);
  }
}

function readVariant() {
  const environment: Record<string, string | undefined> = process.env;
  const variantName = environment.APP_VARIANT ?? 'development';
  if (variantName !== 'development' && variantName !== 'production') {
    throw new Error(`APP_VARIANT must be "development" or "production"; got "${variantName}"`);
  }
  if (variantName === 'production') assertHttpsUrl(environment.EXPO_PUBLIC_API_URL);
  return VARIANTS[variantName];
}

export default function createAppConfig(): ExpoConfig {
  const { name, identifier, scheme } = readVariant();
  return {
    name,
    slug: 'offing',
    scheme,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/brand/icon.png',
    ios: {
      bundleIdentifier: identifier,
      icon: {
        light: './assets/brand/icon.png',
        dark: './assets/brand/icon-dark.png',
        tinted: './assets/brand/icon-tinted.png',
      },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // The share dialog offers "Save Image" only to an app that has this text.
        NSPhotoLibraryAddUsageDescription: 'Offing saves the share cards you choose to Photos.',
        // AsyncStorage holds the saved spots and settings, which belong in a backup.
        RCTAsyncStorageExcludeFromBackup: false,
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([api, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${api}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
      },
    },
    android: {
      package: identifier,
      adaptiveIcon: {
        foregroundImage: './assets/brand/adaptive-foreground.png',
        backgroundImage: './assets/brand/adaptive-background.png',
        monochromeImage: './assets/brand/adaptive-monochrome.png',
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map(
        (permission) => `android.permission.${permission}`,
      ),
    },
    plugins: [
      'expo-router',
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Offing uses your location to center the map, list the waters near you and check that a report comes from the shore. Your exact location is never stored or shown.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      './plugins/withAndroidBackupRules',
      [
        'expo-splash-screen',
        {
          image: './assets/brand/splash.png',
          imageWidth: 120,
          backgroundColor: SPLASH_BACKGROUNDS.light,
          dark: { image: './assets/brand/splash.png', backgroundColor: SPLASH_BACKGROUNDS.dark },
        },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
  };
}
