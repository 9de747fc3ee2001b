import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const { API_URL, APP_ENV, BANK_NAME, IOS_BUNDLE_ID, ANDROID_PACKAGE } = process.env;

// The browser build talks to the origin that served it, so only phone builds take an address.
if (!['development', 'browser'].includes(APP_ENV ?? 'release') && !/^https:\/\/[^/\s]/.test(API_URL ?? '')) {
  throw new Error(
    'A release build needs API_URL to be an https:// address. For a debug build, set APP_ENV=development.',
  );
}

const name = BANK_NAME || 'Marigold Bank';

const config: ExpoConfig = {
  name,
  slug: 'personal-banking',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: IOS_BUNDLE_ID || 'com.example.personalbanking' },
  android: {
    package: ANDROID_PACKAGE || 'com.example.personalbanking',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#EF7725' },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#1E1F22' },
      },
    ],
  ],
  extra: { apiUrl: API_URL?.replace(/\/+$/, '') },
};

export default config;
