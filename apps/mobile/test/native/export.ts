import { readFileSync } from 'node:fs';
import { mobileDir, run } from '../../../../scripts/lib/shell.js';

/** Every setting is given, so that none comes from the shell or from a developer's .env file. */
export const RELEASE = {
  EXPO_NO_DOTENV: '1',
  NODE_ENV: 'production',
  APP_ENV: '',
  API_URL: 'https://bank.example',
  BANK_NAME: '',
  IOS_BUNDLE_ID: '',
  ANDROID_PACKAGE: '',
  BUILD_NUMBER: '',
  IOS_APP_STORE_ID: '',
  ANDROID_MAPS_API_KEY: '',
};

/** Exports release bundles with source maps. The result gives a platform's files, relative to `output`. */
export async function exportBundles(output, platforms, ...flags) {
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  await run('expo', ['export', ...targets, '--source-maps', '--output-dir', output, ...flags], {
    cwd: mobileDir,
    env: RELEASE,
    quiet: true,
  });
  return JSON.parse(readFileSync(`${output}/metadata.json`, 'utf8')).fileMetadata;
}

export const readSourceMap = (bundle) => JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
