import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { mobileDir } from '../../../../scripts/lib/shell.js';
import { buildServer } from '../../../../scripts/lib/targets.js';
import { startSandbox } from '../../../server/test/support/process';
import { exportBundles, readSourceMap } from './export';
import { startPhone } from './phone/phone';
import { releaseConfig } from './project';
import { TOUR } from './tour';

const output = mkdtempSync(join(tmpdir(), 'bank-bundles-'));
let files, bank;

// Compiling and minifying take most of the time, and find no missing import.
beforeAll(async () => {
  files = await exportBundles(output, ['ios', 'android'], '--no-bytecode', '--no-minify');
  await buildServer();
  bank = await startSandbox();
});
afterAll(async () => {
  await bank?.discard();
  rmSync(output, { recursive: true, force: true });
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let map;
  beforeAll(() => void (map = readSourceMap(join(output, files[platform].bundle))));

  test('exports, with the screens and the native adapters', () => {
    const expected = [
      '/UpdateRequiredScreen.tsx',
      '/HomeScreen.tsx',
      '/storage/keystore.ts',
      '/@react-native-firebase/crashlytics/',
    ];
    expect(map.sources).toEqual(
      expect.arrayContaining(expected.map((part) => expect.stringContaining(part))),
    );
  });

  test('holds nothing that is meant for tests, the browser or the server', () => {
    const unwanted =
      /\/api\/fake\/|\/mobile\/test\/|\/mobile\/src\/.*\.web\.tsx?$|\/apps\/server\/|\/node_modules\/(zod|react-native-web|react-dom|pdfjs-dist)\/.*\.[cm]?js$/;
    expect(map.sources.filter((path) => unwanted.test(path))).toEqual([]);
  });

  test('holds no library in both its CommonJS and its ES build', () => {
    const modules = map.sources.map((path) =>
      path.replace(/[./](cjs|mjs|esm?|commonjs|module|js)(?=[./]|$)/g, ''),
    );
    expect(modules.filter((path, index) => modules.indexOf(path) !== index)).toEqual([]);
  });
});

describe.each(['ios', 'android'])('a tour of the %s bundle', (platform) => {
  let phone;

  async function signIn() {
    await phone.tap('Sign in');
    await phone.hears('Enter your username');
    await phone.type('Username', 'demo');
    await phone.type('Password', 'wrong');
    await phone.tap('Sign in');
    await phone.hears('Incorrect credentials');
    await phone.type('Password', 'demo-password');
    await phone.tap('Sign in');
  }

  async function enterPasscode(title) {
    await phone.sees(title);
    expect
      .soft(phone.focusedFields(), 'no keyboard covers the pad')
      .toMatchObject([{ showSoftInputOnFocus: false }]);
    await phone.tap('2');
    await phone.hears(/1 of 4/);
    for (const digit of '580') await phone.tap(digit);
  }

  async function visit({ taps, shows, view }) {
    for (const name of taps) await phone.tap(name);
    await phone.sees(shows);
    if (view) await phone.holds(view);
    for (const _screen of taps.slice(1)) await phone.tap('Back');
  }

  test('signs in, sets a passcode, opens each screen, unlocks and sends a transfer', async () => {
    const bundle = readFileSync(join(output, files[platform].bundle), 'utf8');
    const config = releaseConfig(mobileDir, { ANDROID_MAPS_API_KEY: 'map-key' });
    phone = startPhone({ platform, bundle, config, bankUrl: bank.url });
    onTestFinished(phone.stop);
    await signIn();
    await enterPasscode('Choose a passcode');
    await enterPasscode('Confirm your passcode');
    for (const stop of TOUR) await visit(stop);

    await phone.tap('More');
    await phone.tap('Sign out');
    await phone.hears('Sign out?');
    await phone.tap('Cancel');
    await phone.tap('Lock now');
    await enterPasscode('Enter your passcode');

    await phone.tap('Move money');
    // The two tours share a bank, which would ask about a repeated amount.
    await phone.type('Amount', platform === 'ios' ? '1.23' : '4.56');
    await phone.tap('Review');
    await phone.tap('Confirm');
    await phone.hears('Transfer sent');
  });
});
