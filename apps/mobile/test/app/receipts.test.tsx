import { act, fireEvent, waitFor, within } from '@testing-library/react-native';
import { addFakeAttachment } from '../../src/core/api/fake/fake-rows';
import { documentPicker } from '../device/expo-document-picker';
import { appFiles, File } from '../device/expo-file-system';
import { manipulator } from '../device/expo-image-manipulator';
import { imagePicker } from '../device/expo-image-picker';
import {
  addFakeAccount,
  addFakeTransaction,
  button,
  createFakeApi,
  restart,
  screen,
  sees,
  signIn,
  tap,
} from '../support/app';
import { setOffline } from '../support/network';

async function openPurchase() {
  const api = createFakeApi();
  const row = addFakeTransaction(api.bank, addFakeAccount(api.bank, '100.00', { nickname: 'Everyday' }));
  addFakeAttachment(api.bank, row);
  await signIn(api);
  await tap('Everyday');
  await tap('Corner Pantry');
  return { api, row };
}

async function add(control, source) {
  await tap(control);
  await tap(source);
}

test('receipts added offline outlast a restart, and reach the bank once each, a long one still readable', async () => {
  const api = createFakeApi();
  const [receipts, files] = [[], []];
  // As a part of the bank, a change to them shows in its feed.
  Object.assign(api.bank, { receipts });
  api.scripted['GET /receipts'] = (_bank, { query }) => ({
    items: receipts.filter(({ state }) => query.state.includes(state)),
  });
  api.scripted['POST /receipts'] = async (_bank, { body, files: { file } }) => {
    files.push(Buffer.from(await new File(file.uri).bytes()).toString());
    receipts.push({
      ...body,
      state: 'waiting',
      total: '1.00',
      charges: [],
      createdAt: '2027-01-15T17:00:00Z',
    });
    return receipts.at(-1);
  };
  await signIn(api);
  await setOffline(api, true);
  imagePicker.next = [{ width: 1080, height: 9000 }];
  await add('Add receipt', 'Camera');
  documentPicker.next = { name: 'invoice.pdf', content: '%PDF-1.7 invoice' };
  await add('Add receipt', 'PDF');
  await sees('2 items not sent');

  await restart(api);
  await setOffline(api, false);
  api.loseNextAnswer('POST /receipts');
  fireEvent.press(await button('Send now'));
  await sees(/could not be sent/);
  api.offline = false;
  await restart(api);
  await sees('1 item not sent');
  fireEvent.press(await button('Send now'));
  await sees('Sent to the bank');
  await sees('2 receipts wait for their charges');
  expect(files).toEqual(['{"format":"jpeg","width":720,"height":6000}', '%PDF-1.7 invoice']);
  await waitFor(() => expect(appFiles()).toEqual([]));
});

test('a photo whose answer was lost, and that is removed offline, ends up removed at the bank', async () => {
  const { api, row } = await openPurchase();
  api.loseNextAnswer('POST /transactions/:id/attachments');
  await add('Add photo', 'Camera');
  await sees(/could not be reached/);
  await setOffline(api, true);
  await tap('Remove');
  const dialog = await screen.findByLabelText('Remove this photo?');
  await act(async () => fireEvent.press(within(dialog).getByRole('button', { name: 'Remove' })));
  await sees('1 of 5');
  expect(row.attachmentCount).toBe(2);

  await restart(api);
  await setOffline(api, false);
  await waitFor(() => expect(row.attachmentCount).toBe(1));
});

test('a pick names each file that was left out, and none of them takes a slot', async () => {
  const { row } = await openPurchase();
  documentPicker.next = { name: 'notes.pdf', content: 'Plain words' };
  await add('Add photo', 'PDF');
  await sees('notes.pdf is not a PDF.');

  imagePicker.next = [...'abcde'].map((name) => ({ fileName: `${name}.jpg`, width: 900, height: 1200 }));
  manipulator.failures = 1;
  await add('Add photo', 'Library');
  await sees('2 files were left out');
  await sees(/^a\.jpg is not an image.*\se\.jpg: there was room for only 4/);
  await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
  await sees('4 of 5');
  expect(row.attachmentCount).toBe(4);
});
