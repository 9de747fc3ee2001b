import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { waitFor } from '@testing-library/react-native';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';
import { fileSystem } from '../device/expo-file-system';
import { secureStore } from '../device/expo-secure-store';
import {
  addFakeAccount,
  addFakeTransaction,
  createFakeApi,
  fill,
  launch,
  screen,
  sees,
  signIn,
  tap,
} from '../support/app';
import { resetDevice } from '../support/device-state';
import { unlock } from '../support/lock';
import { setOffline } from '../support/network';
import { leaveTransferUnconfirmed } from '../support/transfer';

const RELEASES = join(__dirname, '../releases');

/** A signed-in phone with a passcode, saved lists, an unconfirmed transfer, and an unsent note and photo. */
async function useThePhone() {
  const api = createFakeApi();
  addFakeTransaction(api.bank, addFakeAccount(api.bank, '2000.00'), { description: 'Café Émile' });
  addFakeAccount(api.bank, '34.50', { type: 'savings', nickname: 'Savings', last4: '7305' });
  await signIn(api);
  await tap('Checking');
  await tap('Café Émile');
  await setOffline(api, true);
  await fill({ Note: 'Typed offline 👩‍🍳' });
  await tap('Add photo');
  await tap(/Library/);
  for (let depth = 0; depth < 2; depth++) await tap('Back');
  await sees('2 items not sent');
  await setOffline(api, false);
  await leaveTransferUnconfirmed(api);
  return {
    bank: api.bank,
    idempotencyKey: api.calls.find(({ name }) => name === 'POST /movements').input.idempotencyKey,
    entries: [...asyncStorage.items],
    secrets: [...secureStore.items],
    folders: [...fileSystem.folders],
    files: [...fileSystem.files]
      .filter(([uri]) => uri.includes('/documents/'))
      .map(([uri, bytes]) => [uri, Buffer.from(bytes).toString('base64')]),
  };
}

async function expectToOpenWhole(phone) {
  resetDevice();
  asyncStorage.items = new Map(phone.entries);
  secureStore.items = new Map(phone.secrets);
  fileSystem.folders = new Set(phone.folders);
  fileSystem.files = new Map(
    phone.files.map(([uri, bytes]) => [uri, new Uint8Array(Buffer.from(bytes, 'base64'))]),
  );
  const api = Object.assign(createFakeApi(), { offline: true });
  Object.assign(api.bank, phone.bank);
  // The bank was upgraded too.
  api.bank.transactions = phone.bank.transactions.map((row) => ({ seq: 1, attachments: [], ...row }));
  await launch(api);
  await unlock();
  await sees(/outcome .* is unknown/);
  await tap('Back');
  await sees('$2,034.50');
  await tap('Checking');
  await tap('Café Émile');
  expect(await screen.findByDisplayValue('Typed offline 👩‍🍳')).toBeOnTheScreen();
  for (let depth = 0; depth < 2; depth++) await tap('Back');

  await setOffline(api, false);
  await tap('Send now');
  await waitFor(() =>
    expect(api.bank.transactions[0]).toMatchObject({ note: 'Typed offline 👩‍🍳', attachmentCount: 1 }),
  );
  await waitFor(() => expect([...asyncStorage.items.keys()].join()).not.toMatch(/cache:(accounts|recent)/));
  await launch(api);
  await unlock();
  await tap('Send again');
  await waitFor(() =>
    expect(api.bank.movements).toMatchObject([{ amount: '20.00', idempotencyKey: phone.idempotencyKey }]),
  );
}

if (process.env.KEEP_RELEASE) {
  test("this release's storage is kept", async () => {
    const phone = JSON.stringify(await useThePhone());
    await expectToOpenWhole(JSON.parse(phone));
    writeFileSync(join(RELEASES, `${process.env.KEEP_RELEASE}.json`), phone);
  });
} else {
  test.each(readdirSync(RELEASES))('what a release stored on the phone opens whole: %s', (file) =>
    expectToOpenWhole(JSON.parse(readFileSync(join(RELEASES, file), 'utf8'))),
  );
}
