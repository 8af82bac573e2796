// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { DARK_THEME, LIGHT_THEME } from './constants/theme';
import { version } from './package.json';

const bundleId = process.env.APP_BUNDLE_ID || 'app.worthwhile.tracker';
const appleTeamId = process.env.APPLE_TEAM_ID || undefined;

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: bundleId,
  appleTeamId,
  supportsTablet: true,
  // Android follows the system appearance through its DayNight theme.
  userInterfaceStyle: 'automatic',
  config: { usesNonExemptEncryption: false },
  entitlements: {
    'com.apple.developer.family-controls': true,
    // The Swift code derives the same name from the bundle identifier.
    'com.apple.security.application-groups': [`group.${bundleId}`],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: [
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        // The app's own defaults, and those of its App Group.
        NSPrivacyAccessedAPITypeReasons: ['CA92.1', '1C8F.1'],
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  package: bundleId,
  adaptiveIcon: {
    backgroundColor: LIGHT_THEME.colors.trackerBackground,
    foregroundImage: './assets/adaptive-icon-foreground.png',
    monochromeImage: './assets/adaptive-icon-monochrome.png',
  },
  permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  // Declared by the template or by libraries, for features that the app does not use.
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
};

const config: ExpoConfig = {
  name: 'Worthwhile',
  slug: 'worthwhile',
  scheme: 'worthwhile',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  icon: './assets/icon.png',
  primaryColor: LIGHT_THEME.colors.accent,
  experiments: { typedRoutes: true, reactCompiler: true },
  ios,
  android,
  plugins: [
    'expo-router',
    // The interface is English only, so a right-to-left system language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_THEME.colors.screenBackground,
        dark: {
          image: './assets/splash-icon-dark.png',
          backgroundColor: DARK_THEME.colors.screenBackground,
        },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: LIGHT_THEME.colors.accent,
        enableRemoteNotifications: false,
      },
    ],
    './plugins/withAndroidAccentColor.ts',
    './plugins/withFirebaseDisabled.ts',
    './plugins/withOfflineRelease.ts',
    '@bacons/apple-targets',
  ],
};

export default config;
