// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { ios as ENGLISH_PERMISSION_PROMPTS } from './locales/native/en.json';
import { version } from './package.json';
import { LANGUAGES } from './src/lib/languages';
import { DARK_COLORS, LIGHT_COLORS } from './src/lib/theme/colors';

/** The stores require a higher number for every upload. */
const BUILD_NUMBER = 1;

const variant =
  process.env.APP_VARIANT === 'development'
    ? { name: 'Hitzontzi Dev', identifier: 'eus.hitzontzi.app.dev', scheme: 'hitzontzi-dev' }
    : { name: 'Hitzontzi', identifier: 'eus.hitzontzi.app', scheme: 'hitzontzi' };

const config: ExpoConfig = {
  name: variant.name,
  slug: 'hitzontzi',
  scheme: variant.scheme,
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_COLORS.primary,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/native/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: variant.identifier,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...ENGLISH_PERMISSION_PROMPTS, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: variant.identifier,
    versionCode: BUILD_NUMBER,
    // Auto Backup would upload the history and the cache to the user's Google account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT_COLORS.primary,
    },
    permissions: ['INTERNET', 'ACCESS_NETWORK_STATE', 'RECORD_AUDIO'],
    // Expo's template and the libraries' manifests declare these for features that the app omits.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    // `microphonePermission: false` would also remove the RECORD_AUDIO that voice input needs.
    ['expo-image-picker', { cameraPermission: false }],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      {
        // Android crops the image to a circle of 192 dp.
        imageWidth: 180,
        image: './assets/splash.png',
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    './plugins/with-async-storage-size',
  ],
};

export default config;
