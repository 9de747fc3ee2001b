import { act } from '@testing-library/react-native';
import { addFakePayee } from '../../src/core/api/fake/fake-rows';
import { appFiles } from '../device/expo-file-system';
import { imagePicker } from '../device/expo-image-picker';
import { SecurityLevel, sensor } from '../device/expo-local-authentication';
import {
  addFakeAccount,
  addFakeTransaction,
  appModule,
  createFakeApi,
  fill,
  launch,
  press,
  screen,
  sees,
  signIn,
  submitCredentials,
  tab,
  tap,
} from '../support/app';
import { finishFirstSignIn, unlock } from '../support/lock';
import { MINUTE, movableClocks } from '../support/lock-phone';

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

test('biometrics confirm a first payment, and a lock in between calls it off', async () => {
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
  await tap('Confirm');
  await sees('Pay $25.00 to Ada Moss');

  expect(await untouchedFor(5)).toBe('locked');
  await unlock();
  expect([api.bank.movements, sensor.prompts]).toEqual([[], ['Pay $25.00 to Ada Moss']]);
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
