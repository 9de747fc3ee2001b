import { Platform } from 'react-native';
import { requestCamera } from '../../src/core/device/camera';
import { saveDocument, shareDocument } from '../../src/core/device/documents';
import { createDownloadFile } from '../../src/core/device/download-file';
import { currentPosition } from '../../src/core/device/position';
import { sweepTemporaryFiles } from '../../src/core/storage/temporary-files';
import { removeUserFiles, userFile, userFileNames } from '../../src/core/storage/user-files';
import { createVault } from '../../src/core/storage/vault';
import { camera } from '../device/expo-camera';
import { appFiles, fileSystem, savedDocuments } from '../device/expo-file-system';
import { imageCache } from '../device/expo-image';
import { writePicture } from '../device/expo-image-manipulator';
import { location } from '../device/expo-location';
import { sharing } from '../device/expo-sharing';

const bytesOf = (text) => new Uint8Array(Buffer.from(text));
const textOf = (bytes) => Buffer.from(bytes).toString();
const report = (text) => ({ name: 'report.pdf', type: 'application/pdf', bytes: bytesOf(text) });
const fillDisk = () =>
  (fileSystem.fault = (call) => {
    if (call === 'write') throw new Error('No space left on device');
  });

afterEach(() => jest.useRealTimers());

test("a user's file is stored encrypted under any name, and survives a write that fails", async () => {
  await createVault();
  const file = userFile('photo:../é 100%');
  await file.write(bytesOf('secret'));
  expect(appFiles().map((uri) => textOf(fileSystem.files.get(uri)))).toEqual([
    expect.not.stringContaining('secret'),
  ]);
  fillDisk();
  await expect(file.write(bytesOf('other'))).rejects.toThrow('No space');
  expect(textOf(await file.read())).toBe('secret');
  expect(await userFileNames('photo:')).toEqual(['photo:../é 100%']);
  await file.remove();
  expect(await file.read()).toBeUndefined();
});

test('a sweep removes every plain copy, and the wipe leaves nothing', async () => {
  jest.useFakeTimers();
  await createVault();
  await userFile('draft').write(bytesOf('draft'));
  const kept = appFiles();
  for (const folder of ['ImagePicker', 'DocumentPicker', 'Camera', 'ImageManipulator', 'Contacts'])
    writePicture(folder, {});
  await shareDocument(report('shared'));
  await sweepTemporaryFiles();
  expect(appFiles()).toEqual(kept);

  await shareDocument(report('shared'));
  imageCache.onDisk.push('receipt');
  await removeUserFiles();
  expect([...appFiles(), ...imageCache.onDisk]).toEqual([]);
});

test('saving replaces nothing, and leaves nothing when it is canceled or fails', async () => {
  for (const text of ['first', 'second']) expect(await saveDocument(report(text))).toBe('saved');
  fillDisk();
  await expect(saveDocument(report('third'))).rejects.toThrow('No space');
  fileSystem.folderPicker = 'cancels';
  expect(await saveDocument(report('fourth'))).toBe('cancelled');
  expect(savedDocuments().map(({ name, bytes }) => [name, textOf(bytes)])).toEqual([
    ['report.pdf', 'first'],
    [expect.stringMatching(/^report \(\d\)\.pdf$/), 'second'],
  ]);
});

async function downloaded(text) {
  fileSystem.network = () => text;
  const file = createDownloadFile('Côte.csv', 'text/csv');
  await file.fill({ url: 'export', signal: new AbortController().signal });
  return file;
}

test('a silent download is a foreground task that ends when it is canceled, even if the phone never says so', async () => {
  fileSystem.network = jest.fn(() => new Promise(() => {}));
  const request = new AbortController();
  const filling = createDownloadFile('slow.csv', 'text/csv').fill({ url: 'export', signal: request.signal });
  request.abort();
  await expect(filling).rejects.toThrow('canceled');
  expect(fileSystem.network).toHaveBeenCalledWith(
    'export',
    expect.objectContaining({ sessionType: 'foreground' }),
  );
});

test('a download is saved beside its namesakes, and a failed copy leaves them whole', async () => {
  for (const text of ['first', 'second']) expect(await (await downloaded(text)).save()).toBe('saved');
  const third = await downloaded('third');
  fillDisk();
  await expect(third.save()).rejects.toThrow('No space');
  expect(savedDocuments().map(({ name, bytes }) => [name, textOf(bytes)])).toEqual([
    ['Côte.csv', 'first'],
    ['Côte (2).csv', 'second'],
  ]);
});

test('a shared copy goes at once on iOS, and on Android once the other app has had time to read it', async () => {
  jest.useFakeTimers();
  const file = await downloaded('rows');
  await file.share();
  file.discard();
  await shareDocument(report('shared'));
  expect(appFiles()).toHaveLength(Platform.OS === 'android' ? 2 : 0);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(appFiles()).toEqual([]);
});

test('a share that fails leaves no copy', async () => {
  sharing.fails = true;
  await expect(shareDocument(report('shared'))).rejects.toThrow();
  expect(appFiles()).toEqual([]);
});

test("a proxy's page is not taken for a download", async () => {
  await expect(downloaded('\n<!doctype html>')).rejects.toThrow('web page');
});

test('a position that never comes is given up on', async () => {
  Object.assign(location, { status: 'granted', fix: 'never' });
  jest.useFakeTimers();
  const position = currentPosition();
  await jest.advanceTimersByTimeAsync(8000);
  jest.useRealTimers();
  expect(await position).toEqual({ status: 'unavailable' });
});

test('the camera is not asked for once it is allowed, since each request pauses an Android app', async () => {
  expect([await requestCamera(), await requestCamera()]).toEqual([true, true]);
  expect(camera.asked).toBe(1);
});
