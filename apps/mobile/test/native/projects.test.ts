import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { isVersion } from '@bank/contract/versions';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { mobileDir, root } from '../../../../scripts/lib/shell.js';
import manifest from '../../package.json';
import { readGenerated, scratchProject } from './project';

const FIREBASE = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

function useProject(contents, settings = {}) {
  const project = {};
  beforeAll(async () => {
    Object.assign(project, scratchProject(contents));
    await project.prebuild(settings);
    Object.assign(project, await readGenerated(project.dir), { constants: project.config(settings) });
  });
  afterAll(() => rmSync(project.dir, { recursive: true, force: true }));
  return project;
}

/** Gradle merges these into the app's manifest, so prebuild's output does not show them. */
function permissionsOfLibraries() {
  return Object.keys(manifest.dependencies).flatMap((name) =>
    [root, mobileDir]
      .map((folder) => join(folder, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((file) => [
        ...readFileSync(file, 'utf8').matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g),
      ])
      .map(([, permission]) => permission),
  );
}

function testIosKeys(project) {
  test('iOS starts the app in a scene', () => {
    const { UISceneConfigurations } = project.info.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: expect.stringContaining('SceneDelegate') },
    ]);
    expect(project.appDelegate).not.toContain('startReactNative');
  });

  test('iOS gets just the permissions that the app needs, each with a plain sentence', () => {
    const { NSLocalNetworkUsageDescription: _debugOnly, ...info } = project.info;
    const usages = Object.entries(info).flatMap(([key, sentence]) => {
      const name = /^NS(\w+)UsageDescription$/.exec(key)?.[1];
      return name ? [[name, sentence]] : [];
    });
    expect(Object.fromEntries(usages)).toEqual({
      Camera: expect.stringContaining('checks'),
      Contacts: expect.stringContaining('person to pay'),
      FaceID: expect.stringContaining('unlocks'),
      LocationWhenInUse: expect.stringContaining('ATMs'),
      Motion: expect.stringContaining('does not read'),
      PhotoLibrary: expect.stringContaining('attached'),
      PhotoLibraryAdd: expect.stringContaining('saved'),
    });
    expect(info.UIBackgroundModes).toBeUndefined();
    // The development client's own entry is deleted from every build but a debug one.
    expect(project.xcodeProject).toContain('Delete :NSLocalNetworkUsageDescription');
  });
}

test("the app's own version is one that the gate can compare", () => {
  expect(isVersion(manifest.version)).toBe(true);
});

describe('a release with no keys', () => {
  const project = useProject({ version: '7.8.9' }, { BUILD_NUMBER: '412' });

  test('the version in package.json reaches the iOS project, the Android project and the running app', () => {
    expect(project.info).toMatchObject({ CFBundleShortVersionString: '7.8.9', CFBundleVersion: '412' });
    expect(project.text('android/app/build.gradle')).toMatch(/versionCode 412\s+versionName "7\.8\.9"/);
    expect(project.constants.version).toBe('7.8.9');
  });

  test('nothing can replace the code over the air, and so change its version', () => {
    expect(project.metaData['expo.modules.updates.ENABLED']).toBe('false');
    expect(project.text('ios/MarigoldBank/Supporting/Expo.plist')).toMatch(
      /EXUpdatesEnabled<\/key>\s*<false/,
    );
  });

  test('Android gets just the permissions that the app needs', () => {
    const listed = project.manifest['uses-permission'].map(({ $ }) => $);
    const removed = listed
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    const asked = new Set([...listed.map((entry) => entry['android:name']), ...permissionsOfLibraries()]);
    const kept = [...asked]
      .filter((name) => !removed.includes(name))
      .map((name) => name.replace('android.permission.', ''));
    expect(kept.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  testIosKeys(project);

  test('backups are off, and the Files app cannot see into the app', () => {
    expect(project.application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
    expect(project.info.UIFileSharingEnabled).toBeFalsy();
  });

  test('plain HTTP is not allowed', () => {
    expect(project.application.$['android:usesCleartextTraffic']).toBeUndefined();
    expect(project.info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('alerts have their channel and their entitlement', () => {
    expect(project.metaData['com.google.firebase.messaging.default_notification_channel_id']).toBe('alerts');
    expect({ ...project.entitlements }).toEqual({ 'aps-environment': 'production' });
  });

  test("the map, Firebase and the camera's barcode service are left out", async () => {
    expect(project.constants.extra).toEqual({
      apiUrl: 'https://bank.example',
      hasFirebase: false,
      hasMapKey: false,
    });
    expect(project.metaData['com.google.android.geo.API_KEY']).toBeUndefined();
    expect(project.appDelegate).not.toContain('Firebase');
    expect(project.text('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
    for (const linked of await Promise.all(['ios', 'android'].map(project.linked))) {
      expect(linked).toContain('react-native-maps');
      expect(linked.filter((name) => FIREBASE.includes(name))).toEqual([]);
    }
  });

  test.each([
    [{ API_URL: 'http://bank.example' }, 'needs API_URL to be an https:// address'],
    [{ API_URL: '' }, 'needs API_URL to be an https:// address'],
    [{ BANK_COLOR: 'navy' }, 'BANK_COLOR must be six hex digits'],
    [{ BANK_ICON: 'gone.svg' }, 'there is no such file'],
    [{ BANK_ICON: 'index.ts' }, 'BANK_ICON must be an SVG or PNG file'],
    [{ APP_ENV: 'prod' }, 'APP_ENV must be release, development or browser'],
    [{ IOS_APP_STORE_ID: 'id123' }, 'IOS_APP_STORE_ID must be the number'],
  ])('%o is refused', (settings, reason) => {
    expect(() => project.config(settings)).toThrow(reason);
  });

  test('a development build may use plain HTTP', () => {
    const { extra, ios } = project.config({
      APP_ENV: 'development',
      API_URL: 'http://127.0.0.1:3000/',
    });
    expect(extra.apiUrl).toBe('http://127.0.0.1:3000');
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
  });
});

describe('a release with the Firebase files, a map key, a store number and a brand of its own', () => {
  const files = {
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
    'logo.svg':
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 1"><rect width="2" height="1" fill="#FFCC00"/></svg>',
  };
  const project = useProject(
    { version: '1.0.0', files },
    {
      ANDROID_MAPS_API_KEY: 'map-key',
      IOS_APP_STORE_ID: '1234567890',
      BANK_NAME: 'Harbor & Pine',
      BANK_COLOR: '0B3D91',
      BANK_ICON: 'logo.svg',
    },
  );

  testIosKeys(project);

  test('the name, color and mark reach both projects and the running app', async () => {
    expect(project.constants).toMatchObject({ name: 'Harbor & Pine', primaryColor: '#0B3D91' });
    expect(project.info.CFBundleDisplayName).toBe('Harbor & Pine');
    expect(project.text('android/app/src/main/res/values/colors.xml')).toContain('"iconBackground">#0B3D91');
    for (const path of [
      'ios/HarborPine/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
      'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.webp',
    ]) {
      const pixels = await sharp(join(project.dir, path))
        .resize(9, 9, { kernel: 'nearest' })
        .removeAlpha()
        .raw()
        .toBuffer();
      const colors = pixels.toString('hex').match(/.{6}/g);
      expect({ top: colors[4], middle: colors[40] }).toEqual({ top: '0b3d91', middle: 'ffcc00' });
    }
  });

  test('Crashlytics is linked and started on both platforms', async () => {
    expect(project.constants.extra.hasFirebase).toBe(true);
    expect(project.text('android/app/build.gradle')).toContain('com.google.firebase.crashlytics');
    expect(project.text('android/app/google-services.json')).toBe('{}');
    expect(project.appDelegate).toContain('FirebaseApp.configure()');
    expect(project.text('ios/Podfile')).toContain('$RNFirebaseDisableSPM = true');
    expect(JSON.parse(project.text('ios/Podfile.properties.json'))['ios.useFrameworks']).toBe('static');
    for (const linked of await Promise.all(['ios', 'android'].map(project.linked)))
      expect(linked).toEqual(expect.arrayContaining(FIREBASE));
  });

  test('the map key reaches the manifest, and the app knows that there is one', () => {
    expect(project.metaData['com.google.android.geo.API_KEY']).toBe('map-key');
    expect(project.constants.extra.hasMapKey).toBe(true);
  });

  test('the app knows its App Store page', () => {
    expect(project.constants.ios.appStoreUrl).toBe('https://apps.apple.com/app/id1234567890');
  });
});
