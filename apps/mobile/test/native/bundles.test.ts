import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, posix } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { UNUSED_EXPORTS } from '../../bundling/unused-exports';
import { assetFiles, exportBundles, readSourceMap } from './export';
import { namesLeftOut, usersOf } from './left-out';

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

  test.each(UNUSED_EXPORTS)('neither holds nor uses what is left out of $library/$index', async (cut) => {
    const folder = posix.join(cut.library, posix.dirname(cut.index));
    const held = (part) => map.sources.filter((path) => path.includes(posix.join(folder, part)));
    expect(held(posix.basename(cut.index))).toHaveLength(1);
    expect(cut.from.flatMap(held)).toEqual([]);
    expect(usersOf(await namesLeftOut(cut), cut, map)).toEqual([]);
  });
});

test("Android's assets stay under 0.8 MB, with the icon font cut down and pdf.js packed", () => {
  const sizes = assetFiles(output, files.android).map(({ content }) => content.length);
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(800_000);
});
