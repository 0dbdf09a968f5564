import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const APP_ID = 'app.sixte.fencing';

/** A debug build needs the network to reach Metro. Every other build is offline. */
const isDebugVariant = process.env.APP_VARIANT === 'debug';

const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];
const UNUSED_PERMISSIONS = [
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];
const blockedPermissions = [...UNUSED_PERMISSIONS, ...(isDebugVariant ? [] : NETWORK_PERMISSIONS)];

const config: ExpoConfig = {
  name: 'Sixte',
  slug: 'sixte',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    userInterfaceStyle: 'automatic',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // Android's automatic backup would upload the logbook.
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // The contrast scrim follows the system theme, so it would be white under a live screen.
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#F6F8F9',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0F1729' },
      },
    ],
    './plugins/withAsyncStorageSize.js',
  ],
};

export default config;
