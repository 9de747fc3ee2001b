import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { brandIcons } from './bundling/icons';
import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** A bank changes these, or sets BANK_NAME, BANK_COLOR and BANK_ICON. */
const BRAND = { name: 'Marigold Bank', color: '#EF7725', icon: 'assets/mark.svg' };

/** What iOS shows when it asks. Plugins that share a permission must be given the same sentence. */
const WHY = {
  camera: 'The camera photographs checks for deposit and receipts for your transactions.',
  choosePhotos: 'Photos that you choose are attached to your transactions.',
  savePhotos: 'A receipt photo is saved to your library when you ask for it.',
  faceId: 'Face ID unlocks the app in place of your passcode.',
  contacts: 'The contact that you choose fills in the details of a person to pay.',
  location: 'Your location sorts branches and ATMs by distance.',
  // Never shown. The location library links Apple's motion API, and the App Store rejects that without a sentence.
  motion:
    'The app does not read your motion. This comes with the library that finds nearby branches and ATMs.',
};

/** The template and the libraries add these by themselves, and nothing in the app uses them. */
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
].map((name) => `android.permission.${name}`);

const FIREBASE_PLUGINS: Plugins = [
  // Static frameworks cannot be linked with the Swift packages that Firebase otherwise comes as.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const FIREBASE_LINKING = { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] };

function setting(name: string, form: RegExp, expected: string): string | undefined {
  const value = process.env[name]?.trim();
  if (value && !form.test(value)) throw new Error(`${name} must be ${expected}, but is "${value}".`);
  return value || undefined;
}

function readSettings() {
  const stage =
    setting('APP_ENV', /^(release|development|browser)$/, 'release, development or browser') ?? 'release';
  const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '');
  // The browser build talks to the origin that served it, so only phone builds take an address.
  if (stage === 'release' && !/^https:\/\/[^/\s]\S*$/.test(apiUrl ?? '')) {
    throw new Error(
      'A release build needs API_URL to be an https:// address. For a debug build, set APP_ENV=development.',
    );
  }
  return {
    isRelease: stage === 'release',
    apiUrl,
    name: process.env.BANK_NAME?.trim() || BRAND.name,
    // In a .env file a # starts a comment, so it may be left out.
    color:
      setting('BANK_COLOR', /^#?[\da-f]{6}$/i, 'six hex digits, as in 0B3D91')?.replace(/^#?/, '#') ??
      BRAND.color,
    mark: process.env.BANK_ICON?.trim() || BRAND.icon,
    bundleId: process.env.IOS_BUNDLE_ID || 'com.example.personalbanking',
    androidPackage: process.env.ANDROID_PACKAGE || 'com.example.personalbanking',
    buildNumber: setting('BUILD_NUMBER', /^[1-9]\d{0,8}$/, 'a whole number above 0') ?? '1',
    appStoreId: setting('IOS_APP_STORE_ID', /^\d+$/, "the number after /id in the app's App Store address"),
    mapKey: setting('ANDROID_MAPS_API_KEY', /^[\w-]+$/, 'a Google Maps API key'),
  };
}

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { isRelease, apiUrl, name, color, mark, bundleId, androidPackage, buildNumber, appStoreId, mapKey } =
    readSettings();
  const icons = brandIcons(mark, color);
  const ifPresent = (file: string) => (existsSync(join(projectRoot, file)) ? file : undefined);
  const firebase = {
    ios: ifPresent('./GoogleService-Info.plist'),
    android: ifPresent('./google-services.json'),
  };
  const hasFirebase = Boolean(firebase.ios ?? firebase.android);
  return {
    name,
    slug: 'personal-banking',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: color,
    icon: icons.icon,
    ios: {
      bundleIdentifier: bundleId,
      buildNumber,
      appStoreUrl: appStoreId && `https://apps.apple.com/app/id${appStoreId}`,
      googleServicesFile: firebase.ios,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
      },
    },
    android: {
      package: androidPackage,
      versionCode: Number(buildNumber),
      allowBackup: false,
      predictiveBackGestureEnabled: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      googleServicesFile: firebase.android,
      adaptiveIcon: { foregroundImage: icons.foreground, backgroundColor: color },
    },
    web: { output: 'single', favicon: icons.tile },
    plugins: [
      // Built with the iOS 27 SDK, an app without scenes crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true, ...(hasFirebase && FIREBASE_LINKING) } }],
      [
        'expo-camera',
        {
          cameraPermission: WHY.camera,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-contacts', { contactsPermission: WHY.contacts }],
      // Its link scheme is how Metro opens a development build, so a release has no use for it.
      ['expo-dev-client', { addGeneratedScheme: !isRelease }],
      [
        'expo-image-picker',
        { cameraPermission: WHY.camera, photosPermission: WHY.choosePhotos, microphonePermission: false },
      ],
      ['expo-local-authentication', { faceIDPermission: WHY.faceId }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: WHY.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: WHY.motion,
        },
      ],
      [
        'expo-media-library',
        { photosPermission: WHY.choosePhotos, savePhotosPermission: WHY.savePhotos, granularPermissions: [] },
      ],
      [
        'expo-notifications',
        {
          icon: icons.foreground,
          color,
          defaultChannel: 'alerts',
          mode: isRelease ? 'production' : 'development',
        },
      ],
      ['expo-secure-store', { faceIDPermission: WHY.faceId }],
      [
        'expo-splash-screen',
        {
          image: icons.tile,
          imageWidth: 96,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: '#1E1F22' },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
      ...(hasFirebase ? FIREBASE_PLUGINS : []),
    ],
    extra: { apiUrl, hasFirebase, hasMapKey: mapKey !== undefined },
  };
}
