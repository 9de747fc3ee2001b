import { cpSync, mkdirSync, mkdtempSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { getConfig } from 'expo/config';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { vi } from 'vitest';
import { mobileDir, root, run } from '../../../../scripts/lib/shell.js';
import { RELEASE } from './export';

/** What expo-constants gives the app. */
export function releaseConfig(dir, settings = {}) {
  for (const [name, value] of Object.entries({ ...RELEASE, ...settings })) vi.stubEnv(name, value);
  try {
    return JSON.parse(JSON.stringify(getConfig(dir, { isPublicConfig: true }).exp));
  } finally {
    vi.unstubAllEnvs();
  }
}

/** A copy of the app's configuration, under the root so that it finds the packages. Nothing is ever built in it. */
export function scratchProject({ version, files = {} }) {
  mkdirSync(join(root, '.cache'), { recursive: true });
  const dir = mkdtempSync(join(root, '.cache/native-'));
  for (const name of ['app.config.ts', 'react-native.config.js', 'index.ts', 'assets', 'bundling']) {
    cpSync(join(mobileDir, name), join(dir, name), { recursive: true });
  }
  symlinkSync(join(mobileDir, 'node_modules'), join(dir, 'node_modules'));
  const manifest = JSON.parse(readFileSync(join(mobileDir, 'package.json'), 'utf8'));
  for (const [name, text] of Object.entries({
    ...files,
    'package.json': JSON.stringify({ ...manifest, version }),
  })) {
    writeFileSync(join(dir, name), text);
  }
  const tool = (program, args, settings) =>
    run(program, args, { cwd: dir, env: { ...RELEASE, ...settings }, quiet: true });
  const json = async (output) => JSON.parse(/^\{.*\}$/m.exec(await output)[0]);
  return {
    dir,
    config: (settings?) => releaseConfig(dir, settings),
    prebuild: (settings?) => tool('expo', ['prebuild', '--no-install'], settings),
    /** The React Native libraries that a build would link. */
    async linked(platform) {
      const { dependencies } = await json(
        tool('expo-modules-autolinking', ['react-native-config', '--json', '--platform', platform]),
      );
      return Object.keys(dependencies);
    },
  };
}

export async function readGenerated(dir) {
  const text = (path) => readFileSync(join(dir, path), 'utf8');
  const parse = (path) => (plist.default ?? plist).parse(text(path));
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(dir, 'android/app/src/main/AndroidManifest.xml'),
  );
  const name = IOSConfig.XcodeUtils.getProjectName(dir);
  const [application] = manifest.application;
  return {
    text,
    manifest,
    application,
    metaData: Object.fromEntries(
      application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
    ),
    info: parse(`ios/${name}/Info.plist`),
    entitlements: parse(`ios/${name}/${name}.entitlements`),
    appDelegate: text(`ios/${name}/AppDelegate.swift`),
    xcodeProject: text(`ios/${name}.xcodeproj/project.pbxproj`),
  };
}
