import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { exportBundles, readSourceMap } from './export';

const output = mkdtempSync(join(tmpdir(), 'bank-bundles-'));
let files;

// Compiling and minifying take most of the time, and find no missing import.
beforeAll(async () => {
  files = await exportBundles(output, ['ios', 'android'], '--no-bytecode', '--no-minify');
});
afterAll(() => rmSync(output, { recursive: true, force: true }));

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
