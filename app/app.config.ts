// Lets this file import other TypeScript.
import 'tsx/cjs';

import { BACKUP_MAX_BYTES, LOCALES } from '@sonaluna/domain';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const IDENTIFIER = 'app.sonaluna';
const NIGHT = '#070C1F';

// Room for the largest backup to be restored beside the data it joins, and for SQLite's overhead.
const STORAGE_MEGABYTES = (4 * BACKUP_MAX_BYTES) / 2 ** 20;

const config: ExpoConfig = {
  name: 'Sonaluna',
  slug: 'sonaluna',
  description: 'A quiet place for your sky and your dreams.',
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      backgroundColor: NIGHT,
    },
    allowBackup: false,
    // Expo's template and libraries ask for these; backups go through the system's own pickers.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: NIGHT },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: NIGHT },
    ],
    [
      'expo-localization',
      {
        supportedLocales: {
          ios: LOCALES.map((locale) => (locale === 'zh' ? 'zh-Hans' : locale)),
          android: LOCALES.map((locale) => (locale === 'zh' ? 'zh-CN' : locale)),
        },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withoutDeviceTransfer.ts',
    ['./plugins/withStorageLimit.ts', { megabytes: STORAGE_MEGABYTES }],
  ],
};

export default config;
