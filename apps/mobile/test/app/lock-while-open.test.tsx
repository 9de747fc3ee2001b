import { act } from '@testing-library/react-native';
import { addFakePayee } from '../../src/core/api/fake/fake-rows';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';
import { appFiles } from '../device/expo-file-system';
import { imagePicker } from '../device/expo-image-picker';
import { SecurityLevel, sensor } from '../device/expo-local-authentication';
import { tapPush } from '../device/expo-notifications';
import {
  addFakeAccount,
  addFakeTransaction,
  appModule,
  createFakeApi,
  fill,
  launch,
  press,
  restart,
  screen,
  sees,
  signIn,
  submitCredentials,
  tab,
  tap,
} from '../support/app';
import { finishFirstSignIn, unlock } from '../support/lock';
import { MINUTE, movableClocks } from '../support/lock-phone';
import { setOffline } from '../support/network';

const pass = movableClocks();

function bankWithRow() {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '90.00', { nickname: 'Everyday' });
  addFakeTransaction(api.bank, account, { description: 'Corner Bakery' });
  return api;
}

/** Gives the lock's phase after that many more minutes with no touch. */
async function untouchedFor(minutes) {
  const { lock, useLock } = appModule('features/lock/application/lock');
  pass(minutes * MINUTE);
  await act(lock.checkIdle);
  return useLock.getState().phase;
}

test('biometrics confirm a first payment, and a lock or a tapped push in between calls it off', async () => {
  sensor.level = SecurityLevel.BIOMETRIC_STRONG;
  const api = bankWithRow();
  addFakePayee(api.bank, { kind: 'person', name: 'Ada Moss', email: 'ada@example.com', paidBefore: false });
  await launch(api);
  await submitCredentials(api.bank.users[0]);
  await finishFirstSignIn();
  await tap(/^Turn on/);
  Object.assign(sensor, { prompts: [], recognises: async () => false });
  await tab('Move money');
  await press('radio', 'Pay');
  await tap(/^Payee/);
  await press('radio', /^Ada Moss/);
  await fill({ Amount: '25' });
  await tap('Review');
  await screen.findByRole('button', { name: 'Confirm', busy: false });
  await tap('Confirm');
  await sees('Pay $25.00 to Ada Moss');

  expect(await untouchedFor(5)).toBe('locked');
  await unlock();
  expect([api.bank.movements, sensor.prompts]).toEqual([[], ['Pay $25.00 to Ada Moss']]);
  await tap('Confirm');
  await act(async () => tapPush({ accountId: api.bank.accounts[0].id }));
  await sees('Corner Bakery');
  await tap('Back');
  sensor.recognises = async () => true;
  await tap('Confirm');
  await sees('Payment sent');
});

test('reading a statement and aiming the camera hold the lock off, for 15 minutes at most', async () => {
  const api = bankWithRow();
  const statement = { periodMonth: '2026-12-01', openingBalance: '5.00', closingBalance: '5.00' };
  api.bank.statements.push({ id: 'december', accountId: api.bank.accounts[0].id, ...statement });
  api.scripted['GET /statements/:id/file'] = () => new Promise(() => {});
  await signIn(api);
  await tap('Statements');
  await tap('December 2026');
  expect([await untouchedFor(14), await untouchedFor(1)]).toEqual(['open', 'locked']);
  await unlock();
  await tap('Back');
  expect(await untouchedFor(5)).toBe('locked');
  await unlock();
  await tap('Back');

  await tab('Deposit');
  await fill({ Amount: '25' });
  await tap('Continue');
  expect(await untouchedFor(14)).toBe('open');
});

test('a picker holds the lock off, and Home says so when Android killed the app behind it', async () => {
  const api = bankWithRow();
  await signIn(api);
  await tap('Everyday');
  await tap('Corner Bakery');
  imagePicker.whileOpen = () => new Promise(() => {});
  await tap('Add photo');
  await tap('Library');
  expect(await untouchedFor(6)).toBe('open');

  await appModule('core/storage/temporary-files').writeTemporaryFile('shared.pdf', Uint8Array.of(1));
  await launch(api);
  await unlock();
  expect(appFiles().filter((uri) => uri.endsWith('shared.pdf'))).toEqual([]);
  await sees('No photo was added to Corner Bakery');
  await tap('Close');
  expect(screen.queryByText('No photo was added to Corner Bakery')).toBeNull();
});

test('an unsent note that cannot be read after unlocking is not written over, and returns', async () => {
  const api = bankWithRow();
  const openRow = () => tap('Everyday').then(() => tap('Corner Bakery'));
  await signIn(api);
  await openRow();
  await setOffline(api, true);
  await fill({ Note: 'Not sent yet' });
  await tap('Back');
  const [name, sealed] = [...asyncStorage.items].find(([key]) => key.startsWith('user:draft.'));

  asyncStorage.items.set(name, 'unreadable');
  await restart(api);
  await openRow();
  await sees('This phone could not read its unsent notes');
  await fill({ Note: 'Written over' });
  expect(asyncStorage.items.get(name)).toBe('unreadable');
  asyncStorage.items.set(name, sealed);
  await act(appModule('features/drafts/application/drafts').restoreDrafts);
  await screen.findByDisplayValue('Not sent yet');
});
