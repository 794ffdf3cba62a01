import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.shortlinkchecker';
const BRAND_COLOR = '#2A35DC';
const DARK_BACKGROUND_COLOR = '#0C0D1A';

/** Throws unless `blogUrl` is an https URL that the API's paths can be appended to. */
function validateBlogUrl(blogUrl = ''): void {
  if (!/^https:\/\/[^\s?#@/][^\s?#@]*$/.test(blogUrl) || !URL.canParse(blogUrl)) {
    throw new Error(
      'A release build requires EXPO_PUBLIC_BLOG_URL to be an https URL with no userinfo, query ' +
        `or fragment. Its value is "${blogUrl}".`,
    );
  }
}

const config: ExpoConfig = {
  name: 'Short Link Checker',
  slug: 'short-link-checker',
  scheme: 'shortlinkchecker',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    allowBackup: false,
    permissions: ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'],
    // Expo's template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Allows checking http:// links. iOS ignores this key if NSAllowsLocalNetworking is present.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/icon-foreground.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-sharing',
      {
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
        ios: {
          enabled: true,
          appGroupId: `group.${APPLICATION_ID}`,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
      },
    ],
    './plugins/withNoDataExtraction.ts',
    './plugins/withShareExtensionName.ts',
  ],
};

/**
 * Expo CLI sets NODE_ENV before it bundles for `expo export`, Gradle or Xcode, and so for EAS. It
 * may have loaded this module earlier, so the validation cannot be at the top level.
 */
export default function getConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') validateBlogUrl(process.env.EXPO_PUBLIC_BLOG_URL);
  return config;
}
