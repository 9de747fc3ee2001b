import { readFileSync } from 'node:fs';
import { expoExport } from '../../../../scripts/lib/expo-export.js';

/** Every setting is given, so that none comes from the shell or from a developer's .env file. */
export const RELEASE = {
  EXPO_NO_DOTENV: '1',
  NODE_ENV: 'production',
  APP_ENV: '',
  API_URL: 'https://bank.example',
  BANK_NAME: '',
  BANK_COLOR: '',
  BANK_ICON: '',
  IOS_BUNDLE_ID: '',
  ANDROID_PACKAGE: '',
  BUILD_NUMBER: '',
  IOS_APP_STORE_ID: '',
  ANDROID_MAPS_API_KEY: '',
};

/** Exports release bundles with source maps. The result gives a platform's files, relative to `output`. */
export async function exportBundles(output, platforms, ...flags) {
  await expoExport(output, { platforms, env: RELEASE, flags: ['--source-maps', ...flags] });
  return JSON.parse(readFileSync(`${output}/metadata.json`, 'utf8')).fileMetadata;
}

export const readSourceMap = (bundle) => JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));

/** Each distinct asset of a platform's export. */
export const assetFiles = (output, { assets }) =>
  [...new Set(assets.map(({ path }) => path))].map((path) => ({
    path,
    content: readFileSync(`${output}/${path}`),
  }));
