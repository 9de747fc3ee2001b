import { notifyManager } from '@tanstack/react-query';
import { act, fireEvent, waitFor, within } from '@testing-library/react-native';
import { fakeAnswers } from '../../src/core/api/fake/fake-answers';
import { addFakeAttachment } from '../../src/core/api/fake/fake-rows';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';
import { allAppFiles, appFiles, fileSystem } from '../device/expo-file-system';
import { imageCache } from '../device/expo-image';
import { manipulator, readPicture, writePicture } from '../device/expo-image-manipulator';
import { imagePicker } from '../device/expo-image-picker';
import { linking } from '../device/expo-linking';
import { photoLibrary } from '../device/expo-media-library';
import { sharing } from '../device/expo-sharing';
import {
  addFakeAccount,
  addFakeTransaction,
  appModule,
  appState,
  button,
  createFakeApi,
  fill,
  press,
  restart,
  screen,
  sees,
  signIn,
  tab,
  tap,
} from '../support/app';
import { unlock } from '../support/lock';
import { expectNothingStored } from '../support/lock-phone';
import { setOffline } from '../support/network';

const SAVE = 'PATCH /transactions/:id/note';
const UPLOAD = 'POST /transactions/:id/attachments';

async function openPurchase(arrange = (_bank, _row) => {}) {
  const api = createFakeApi();
  const row = addFakeTransaction(api.bank, addFakeAccount(api.bank, '100.00', { nickname: 'Everyday' }));
  arrange(api.bank, row);
  const uploaded = [];
  api.scripted[UPLOAD] = async (bank, input) => {
    uploaded.push(await readPicture(input.files.file.uri));
    return fakeAnswers[UPLOAD](bank, input);
  };
  await signIn(api);
  await openRow();
  const writes = () => api.calls.filter(({ name }) => name === SAVE || name === UPLOAD);
  return { api, row, uploaded, writes };
}

async function openRow() {
  await tap('Everyday');
  await tap('Corner Pantry');
  await screen.findByLabelText('Note');
}

const noteField = () => screen.getByLabelText('Note');

/** Leaving the field saves at once, so no test waits for the pause. */
async function write(text) {
  await fill({ Note: text });
  await act(async () => fireEvent(noteField(), 'blur'));
}

async function addPhotos(source, ...pictures) {
  if (pictures.length > 0) imagePicker.next = pictures;
  await tap('Add photo');
  await tap(source);
}

/** For a tap whose work outlasts one `act`, and must end while the test is waiting for its result. */
async function tapUntil(name, text) {
  fireEvent.press(await button(name));
  await sees(text);
}

async function confirm(name) {
  const dialog = await screen.findByLabelText(/\?$/);
  await act(async () => fireEvent.press(within(dialog).getByRole('button', { name })));
}

/** Holds back the bank's handling of a call until `release`. */
function holdBack(api, name, handler, onCall = (_input) => {}) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  api.scripted[name] = (bank, input) => (onCall(input), held.then(() => handler(bank, input)));
  return () => act(async () => release());
}

async function stayAwayUntilLocked() {
  await appState('background');
  const now = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 6 * 60_000);
  await appState('active');
  await sees('Enter your passcode');
}

afterEach(() => jest.isMockFunction(Date.now) && Date.now.mockRestore());

const everythingOnDisk = () =>
  [
    ...[...asyncStorage.items.values()].flatMap((value) => [value, Buffer.from(value, 'base64')]),
    ...allAppFiles().map((uri) => Buffer.from(fileSystem.files.get(uri))),
  ].join();

const keptFiles = () => appFiles().filter((uri) => uri.includes('/user-cache/'));
const idOfFile = (uri) =>
  Buffer.from(uri.split('/').at(-1), 'base64url')
    .toString()
    .replace(/^photo-\w+-/, '');
const keptPhotoIds = () => [...new Set(keptFiles().map(idOfFile))];

test('a note saves by itself, a slow save never replaces newer text, and typing re-renders no row', async () => {
  const { api, row, writes } = await openPurchase();
  const release = holdBack(api, SAVE, fakeAnswers[SAVE]);
  // The list and the row are still arriving, and that renders them too.
  const { queryClient } = appModule('core/query/query-client');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await act(() => new Promise(notifyManager.schedule));
  // Every render of a row, or of the screen's facts, formats its day.
  const rowRenders = jest.spyOn(appModule('core/i18n/dates'), 'formatDay');
  await fill({ Note: 'Mi' });
  await write('Milk');
  await sees('Saving');
  await fill({ Note: 'Milk and eggs' });
  expect(rowRenders).not.toHaveBeenCalled();
  await release();
  expect(noteField()).toHaveDisplayValue('Milk and eggs');
  await sees('Saved');
  expect(rowRenders).toHaveBeenCalled();
  expect(writes().map(({ input }) => input.body)).toEqual([
    { note: 'Milk', baseVersion: 0 },
    { note: 'Milk and eggs', baseVersion: 1 },
  ]);

  const full = `${'a'.repeat(499)}👨‍👩‍👧‍👦`;
  await write(`${full}bc`);
  await sees('Remove 2 characters to save this note');
  expect(noteField()).toHaveDisplayValue(`${full}bc`);
  expect(row.note).toBe('Milk and eggs');
  await fill({ Note: full });
  await sees('500 / 500');
  await tap('Back');
  await waitFor(() => expect(row.note).toBe(full));
});

test("a lost answer is no conflict with the phone's own save, but another device's note is", async () => {
  const { api, row } = await openPurchase();
  api.loseNextAnswer(SAVE);
  await write('One');
  await sees(/could not be reached/);
  await fill({ Note: 'One two' });
  await setOffline(api, false);
  await tapUntil('Send now', 'Sent to the bank');
  expect(row.note).toBe('One two');

  api.failNext(SAVE, 500, { code: 'internal', message: 'The bank had a problem' });
  await write('Three');
  await sees('The bank had a problem');
  Object.assign(row, { note: 'From the tablet', noteVersion: row.noteVersion + 1 });
  await tap('Retry saving the note');
  await sees('From the tablet');
  expect(row.note).toBe('From the tablet');
  await tap('Keep mine');
  await sees('Saved');
  expect(row.note).toBe('Three');

  Object.assign(row, { note: 'Tablet again', noteVersion: row.noteVersion + 1 });
  await write('Four');
  await tap('Use theirs');
  await waitFor(() => expect(noteField()).toHaveDisplayValue('Tablet again'));
  expect(row.note).toBe('Tablet again');
});

test('offline drafts are encrypted, outlast Back, the lock and a restart, and wait for one tap', async () => {
  const { api, row, uploaded, writes } = await openPurchase();
  await setOffline(api, true);
  await write('Secret gift');
  await addPhotos('Camera', { name: 'secret-receipt', width: 900, height: 1200 });
  await sees('2 items not sent');
  await tap('Back');
  expect(await button('Corner Pantry')).toHaveTextContent(/Not sent/);
  await stayAwayUntilLocked();
  await unlock();
  expect(appFiles()).toHaveLength(1);
  expect(everythingOnDisk()).not.toMatch(/secret/i);

  writePicture('ImagePicker', { name: 'left by a crash' });
  await restart(api);
  expect(await button('Send now')).toBeDisabled();
  await setOffline(api, false);
  await tab('More');
  await tap('Sign out');
  await sees(/2 notes or photos have not been sent/);
  await confirm('Cancel');
  await tab('Home');
  expect(writes()).toEqual([]);
  await tapUntil('Send now', 'Sent to the bank');
  expect(row).toMatchObject({ note: 'Secret gift', attachmentCount: 1 });
  expect(uploaded).toEqual([{ name: 'secret-receipt', format: 'jpeg', width: 900, height: 1200 }]);
  await waitFor(() => expect([appFiles().length, keptFiles().length]).toEqual([1, 1]));
  expect(everythingOnDisk()).not.toMatch(/secret/i);
  expect(screen.queryByText(/not sent/)).toBeNull();
});

test('a denied camera offers Settings, and the library adds converted photos, with progress, up to 5', async () => {
  const { api, row, uploaded } = await openPurchase((bank, row) =>
    [1, 2, 3].map(() => addFakeAttachment(bank, row)),
  );
  await sees('3 of 5');
  imagePicker.cameraAllowed = false;
  await addPhotos('Camera', ...['a', 'b', 'c'].map((name) => ({ name, width: 4000, height: 3000 })));
  await tap('Open Settings');
  expect(linking.settingsOpened).toBe(1);

  let onProgress;
  const release = holdBack(api, UPLOAD, api.scripted[UPLOAD], (input) => ({ onProgress } = input));
  await press('radio', 'Check');
  await tap('Library');
  await waitFor(() => expect(onProgress).toBeDefined());
  await act(async () => onProgress(40, 100));
  expect(screen.getByLabelText('Uploading photo 4')).toHaveAccessibilityValue({ now: 40 });
  expect(screen.queryByLabelText('Add photo')).toBeNull();
  await release();
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  await button('Check photo 5');
  expect(uploaded).toEqual(['a', 'b'].map((name) => ({ name, format: 'jpeg', width: 1600, height: 1200 })));
  expect([row.attachmentCount, manipulator.held, imageCache.onDisk, photoLibrary.saved]).toEqual([
    5,
    0,
    [],
    [],
  ]);
});

test('a kill, a failed conversion or a failed upload keeps the photo, sends no original, and makes no duplicate', async () => {
  const { api, row, uploaded, writes } = await openPurchase();
  manipulator.hangs = true;
  await addPhotos('Library');
  await waitFor(() => expect(manipulator.held).toBe(1));
  expect(screen.getByLabelText('Preparing photo 1')).toBeOnTheScreen();

  await restart(api);
  Object.assign(manipulator, { hangs: false, failures: 1 });
  await tapUntil('Send now', '1 item could not be sent');
  await openRow();
  await sees(/could not be read as an image/);
  expect(writes()).toEqual([]);
  api.failNext(UPLOAD, 503, { code: 'storage_unavailable', message: 'The bank cannot store files' });
  await tap('Retry');
  await sees('The bank cannot store files');
  await button('Remove');
  api.loseNextAnswer(UPLOAD);
  await tap('Retry');
  await sees(/could not be reached/);

  api.offline = false;
  await restart(api);
  await tapUntil('Send now', 'Sent to the bank');
  expect(row.attachmentCount).toBe(1);
  expect(uploaded).toEqual([{ format: 'jpeg', width: 1200, height: 1600 }]);
});

test('a refused photo can be retried once there is room, and a phone with a full disk says so and still sends', async () => {
  const { api, row } = await openPurchase();
  await sees('0 of 5');
  api.failNext(UPLOAD, 422, { code: 'too_many_photos', message: 'A transaction can have at most 5 photos' });
  fileSystem.fault = (call, uri) => {
    if (call === 'write' && uri.includes('/documents/')) throw new Error('No space left on device');
  };
  await addPhotos('Library');
  await sees('A transaction can have at most 5 photos');
  await sees(/could not store it/);
  await tap('Retry');
  await waitFor(() => expect(row.attachments).toHaveLength(1));
});

test('a photo reaches its transaction although the app locks, or is destroyed, behind the picker', async () => {
  const { api, row } = await openPurchase();
  let close;
  imagePicker.whileOpen = () => new Promise((resolve) => (close = resolve));
  await addPhotos('Library');
  await stayAwayUntilLocked();
  await act(async () => close());
  await unlock();
  await button('Receipt photo 1');
  await waitFor(() => expect(row.attachmentCount).toBe(1));

  Object.assign(imagePicker, { whileOpen: async () => {}, destroysActivity: true });
  await addPhotos('Camera');
  await waitFor(() => expect(imagePicker.pending).not.toBeNull());
  await restart(api);
  await waitFor(() => expect(row.attachmentCount).toBe(2));
});

test('the viewer shares, saves only when asked, hides behind the lock, and deletes after asking', async () => {
  const { row } = await openPurchase((bank, row) => addFakeAttachment(bank, row));
  await tap('Receipt photo 1');
  await waitFor(async () => expect(await button('Share')).toBeEnabled());
  await tap('Share');
  await waitFor(() => expect(sharing.shared).toMatchObject([{ mimeType: 'image/jpeg' }]));
  photoLibrary.allowed = false;
  await tap('Save to library');
  await sees(/Allow adding photos in Settings/);
  photoLibrary.allowed = true;
  await tapUntil('Save to library', 'Saved to your photo library');
  expect(photoLibrary.saved).toEqual([sharing.shared[0].bytes]);

  await stayAwayUntilLocked();
  const buttons = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
  expect(buttons).toEqual([...'1234567890', 'Delete last digit', 'Forgot passcode']);
  expect(screen.queryByLabelText('Photo 1 of 1')).toBeNull();
  expect(screen.getByLabelText('Photo viewer', { includeHiddenElements: true })).not.toBeVisible();
  await unlock();
  expect(screen.getByLabelText('Photo viewer')).toBeVisible();
  await tap('Delete');
  expect(row.attachmentCount).toBe(1);
  await confirm('Delete');
  await sees('0 of 5');
  expect(row.attachmentCount).toBe(0);
  await waitFor(() => expect(keptFiles()).toEqual([]));
});

test('photos that were seen or sent show offline, and leave with the photo, its transaction or the sign-in', async () => {
  const { api, row } = await openPurchase((bank, row) => [1, 2].map(() => addFakeAttachment(bank, row)));
  await tap('Receipt photo 1');
  await waitFor(async () => expect(await button('Share')).toBeEnabled());
  await tap('Close');
  await addPhotos('Library');
  await waitFor(() => expect(row.attachmentCount).toBe(3));
  addFakeAttachment(api.bank, row);
  await tap('Back');
  await tap('Back');

  api.offline = true;
  await restart(api);
  await openRow();
  await sees('1 photo at the bank will show once you are online.');
  await tap('Receipt photo 3');
  await waitFor(async () => expect(await button('Share')).toBeEnabled());

  // Another device deletes the first two, and later the transaction.
  for (const { id } of row.attachments.slice(0, 2))
    fakeAnswers['DELETE /attachments/:id'](api.bank, { params: { id } });
  api.offline = false;
  await restart(api);
  await waitFor(() => expect(keptPhotoIds()).toEqual([row.attachments[0].id]));
  const rows = api.bank.transactions.splice(0);
  await restart(api);
  await waitFor(() => expect(keptFiles()).toEqual([]));

  api.bank.transactions = rows;
  await openRow();
  await waitFor(() => expect(keptFiles()).toHaveLength(2));
  await setOffline(api, true);
  await tap('Receipt photo 1');
  await sees(/A small preview/);
  expect(screen.getByLabelText('Photo 1 of 2')).toBeOnTheScreen();
  await act(() => appModule('features/session/application/session').signOut());
  expectNothingStored();
});

test('drafts of a transaction that is gone can still be read, and discarded', async () => {
  const { api } = await openPurchase();
  await setOffline(api, true);
  await write('Worth keeping');
  await addPhotos('Library');
  await sees('2 items not sent');
  api.bank.transactions = [];
  await setOffline(api, false);
  await restart(api);
  await tap('Review');
  await tapUntil('Send now', '2 items could not be sent');
  await sees('Worth keeping');
  await tap('Discard');
  await confirm('Discard');
  await sees('Nothing is waiting');
  await waitFor(() => expect(appFiles()).toEqual([]));
});
