import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';
import { allAppFiles, appFiles, fileSystem, hasSavedCopy } from '../device/expo-file-system';
import { imagePicker } from '../device/expo-image-picker';
import { AuthenticationType, SecurityLevel, sensor } from '../device/expo-local-authentication';
import { tapPush } from '../device/expo-notifications';
import { screenCapture } from '../device/expo-screen-capture';
import { secureStore } from '../device/expo-secure-store';
import {
  addFakeAccount,
  addFakeTransaction,
  appModule,
  appState,
  button,
  createFakeApi,
  fill,
  launch,
  press,
  pressBack,
  screen,
  sees,
  signIn,
  submitCredentials,
  tab,
  tap,
} from '../support/app';
import { enterPasscode, finishFirstSignIn, PASSCODE, unlock } from '../support/lock';
import { expectNothingStored, MINUTE, movableClocks } from '../support/lock-phone';
import { setOffline } from '../support/network';
import { leaveTransferUnconfirmed } from '../support/transfer';

const ios = Platform.OS === 'ios';
const BALANCE = '$4,321.09';
const pass = movableClocks();

function bankWithData() {
  const api = createFakeApi();
  const account = addFakeAccount(api.bank, '4321.09', { nickname: 'Everyday' });
  addFakeTransaction(api.bank, account, { description: 'Corner Bakery', note: 'Birthday cake' });
  return api;
}

async function stayAway(minutes) {
  await appState('inactive', 'background');
  pass(minutes * MINUTE);
  await appState('active');
}

const everMounted = (text) => screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;

test('acceptance 3: Passcode lockout', async () => {
  const api = bankWithData();
  await signIn(api);
  await sees(BALANCE);

  await launch(api);
  await enterPasscode('1111');
  await sees('Wrong passcode. 4 attempts left.');
  await enterPasscode('11112222');
  expect(screen.queryByText(/more wrong passcode/)).toBeNull();
  await enterPasscode('3333');
  await sees(/One more wrong passcode/);
  expect(screen.queryByText(/not sent/)).toBeNull();
  expect(everMounted(BALANCE)).toBe(false);

  // A restart does not give the attempts back.
  await launch(api);
  await sees('1 attempt left.');
  await enterPasscode('4444');
  await sees(/signed out after 5 wrong passcodes/);
  await button('Sign in');
  await waitFor(expectNothingStored);
  expect(api.bank.signedIn).toBeUndefined();
});

test('unsent work outlives a lapsed sign-in, and a lockout warns before erasing it and says so after', async () => {
  const api = bankWithData();
  addFakeAccount(api.bank, '0.00', { type: 'savings', nickname: 'Savings' });
  await signIn(api);
  await tap('Everyday');
  await tap('Corner Bakery');
  api.failNext('PATCH /transactions/:id/note', 401, { code: 'session_expired', message: 'Expired' });
  await fill({ Note: 'Unsent secret' });
  await act(async () => fireEvent(screen.getByLabelText('Note'), 'blur'));
  await sees(/What you had not sent is kept for you/);
  await submitCredentials(api.bank.users[0]);
  await tap('Review');
  for (const text of ['Unsent secret', 'The last try was interrupted.']) await sees(text);
  await tap('Back');

  await leaveTransferUnconfirmed(api);
  await tap('Back');
  await tab('More');
  await tap('Sign out');
  await sees(/has not confirmed a payment/);

  await launch(api);
  await enterPasscode('111122223333');
  await sees(/^2 more wrong passcodes/);
  await enterPasscode('4444');
  for (const text of [/^One more wrong passcode/, /not sent to the bank will be lost/]) await sees(text);
  await enterPasscode('5555');
  await sees(/Notes and photos .* were erased.* payment, transfer or deposit was not confirmed/);
  await waitFor(expectNothingStored);
});

test('setup refuses weak and mismatched codes, and killing the app does not skip it', async () => {
  const api = bankWithData();
  await launch(api);
  await submitCredentials(api.bank.users[0]);
  for (const [digits, why] of [
    ['0000', /Four of the same digit/],
    ['7890', /Digits in a row/],
    ['1212', /A repeated pair/],
    ['25802581', /did not match/],
  ]) {
    await enterPasscode(digits);
    await sees(why);
  }
  await launch(api);
  await sees(/No passcode was set/);
  await waitFor(expectNothingStored);
});

test('no frame shows data before the lock is decided, and unlocking needs no network', async () => {
  const api = bankWithData();
  await signIn(api);
  await waitFor(() => expect(hasSavedCopy('store')).toBe(true));
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  secureStore.fault = (_call, key) => key === 'passcode' && slow;
  api.call = () => new Promise(() => {});
  await launch(api);
  expect([everMounted('Home'), everMounted('Enter your passcode')]).toEqual([false, false]);
  await act(async () => answer());
  await sees('Enter your passcode');
  expect(everMounted('Home')).toBe(false);

  const keyboard = screen.getByTestId('hardware-keys', { includeHiddenElements: true });
  for (const text of ['2', '29', '2', '2x', '2x5', '2x580'])
    await act(async () => fireEvent.changeText(keyboard, text));
  await sees(BALANCE);
});

test('a later lock hides sheets and toasts, holds Back and pushes, and keeps typed text', async () => {
  const api = bankWithData();
  await signIn(api);
  await tap('Add outside account');
  await fill({ Nickname: 'Half typed' });
  await pressBack();
  await sees('Discard your changes?');

  await appState('inactive');
  expect(screen.getByTestId('privacy-cover')).toBeTruthy();
  expect(screenCapture).toEqual(ios ? { secureFlag: false, switcherBlur: 1 } : { secureFlag: true });
  await stayAway(5);
  await sees('Enter your passcode');
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
  // The running app's own copies.
  const { AccessibilityInfo, BackHandler } = require('react-native');
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await act(async () => appModule('components/feedback/toast').toast({ title: 'Paid $12.00' }));
  expect(await pressBack()).toBe(true);
  expect([exit.mock.calls.length, announce.mock.calls.length]).toEqual([1, 0]);
  for (const text of ['Discard your changes?', 'Paid $12.00', BALANCE])
    expect(screen.queryByText(text)).toBeNull();

  await unlock();
  await tap('Keep editing');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Half typed');
});

test('a tapped push waits for the unlock, and a wipe drops it', async () => {
  const api = bankWithData();
  const push = { accountId: api.bank.accounts[0].id };
  await signIn(api);
  await stayAway(5);
  await act(async () => tapPush(push));
  expect(everMounted('Corner Bakery')).toBe(false);
  await unlock();
  await sees('Corner Bakery');

  await stayAway(5);
  await act(async () => tapPush(push));
  await tap('Forgot passcode');
  await tap('Sign out');
  await sees('Sign in to choose a new passcode.');
  await waitFor(expectNothingStored);
  await submitCredentials(api.bank.users[0]);
  await finishFirstSignIn();
  await button('Add outside account');
  expect(everMounted('Corner Bakery')).toBe(false);
});

test('nothing is stored in the clear, and a photo picked behind a killed app outlives the launch sweep', async () => {
  const api = bankWithData();
  await signIn(api);
  await tap('Everyday');
  await tap('Corner Bakery');
  await setOffline(api, true);
  await fill({ Note: 'Unsent secret' });
  imagePicker.next = [{ width: 800, height: 600, name: 'private-receipt' }];
  imagePicker.destroysActivity = true;
  await tap('Add photo');
  await tap('Library');
  await appState('background');

  await launch(api);
  await unlock();
  await waitFor(() => expect(appFiles().some((uri) => uri.includes('/documents/'))).toBe(true));
  await appModule('core/storage/temporary-files').writeTemporaryFile('left.pdf', Buffer.from('4321.09'));
  await launch(api);
  await sees('Enter your passcode');

  const stored = [...asyncStorage.items, ...allAppFiles().map((uri) => [uri, fileSystem.files.get(uri)])];
  expect(stored.filter(([name]) => /user[:-]/.test(name)).length).toBeGreaterThan(2);
  const readable = stored
    .flat()
    .flatMap((part) => [Buffer.from(part).toString(), Buffer.from(part, 'base64').toString()])
    .join('\n');
  const tokens = ['accessToken', 'refreshToken', 'storageKey'].map((name) => secureStore.items.get(name));
  for (const secret of [
    '4321.09',
    'Corner Bakery',
    'Birthday',
    'Unsent secret',
    'private-receipt',
    'pbkdf2',
    ...tokens,
  ])
    expect(readable).not.toContain(secret);
});

test('biometrics prompt once, use no attempt, and go off when a finger or face is added', async () => {
  const [name, type] = ios ? ['Face ID', 'FACIAL_RECOGNITION'] : ['fingerprint', 'FINGERPRINT'];
  Object.assign(sensor, { level: SecurityLevel.BIOMETRIC_STRONG, types: [AuthenticationType[type]] });
  const api = bankWithData();
  await launch(api);
  await submitCredentials(api.bank.users[0]);
  await finishFirstSignIn();
  await tap(`Turn on ${name}`);
  await sees(BALANCE);
  expect(sensor.prompts).toHaveLength(1);

  Object.assign(sensor, { prompts: [], recognises: async () => false });
  await launch(api);
  await button(`Unlock with ${name}`);
  await appState('inactive', 'active', 'background', 'active');
  expect(sensor.prompts).toHaveLength(1);
  expect(screen.queryByText(/attempts? left/)).toBeNull();
  sensor.recognises = async () => true;
  await tap(`Unlock with ${name}`);
  await sees(BALANCE);

  sensor.enrolment++;
  await stayAway(5);
  await sees(`Unlocking with ${name} was turned off`);
  await unlock();
  await tab('More');
  await press('switch', `Unlock with ${name}`);
  await enterPasscode('1111');
  await sees('Wrong passcode. 4 attempts left.');
  await enterPasscode(PASSCODE);
  expect(await screen.findByRole('switch', { name: `Unlock with ${name}` })).toBeChecked();

  sensor.prompts = [];
  await tap('Lock now');
  await sees('Enter your passcode');
  expect(sensor.prompts).toEqual([]);
});

test('More changes the passcode and the delay, and ends a sign-in', async () => {
  const api = bankWithData();
  const used = { appVersion: '1.0.0', createdAt: '2027-01-15T12:00Z', lastUsedAt: '2027-01-15T12:00Z' };
  api.bank.signIns.push(
    { id: 'other', platform: 'android', current: false, ...used },
    { id: 'own', platform: 'ios', current: true, ...used },
  );
  await signIn(api);
  await tab('More');
  await tap('Signed-in devices');
  await tap('Android phone');
  await tap('End sign-in');
  await sees('No other device is signed in');
  expect(api.bank.signIns.map(({ current }) => current)).toEqual([true]);
  await tap('Back');

  await tap('Auto-lock');
  await press('radio', 'After 1 minute');
  await tap('Change passcode');
  await enterPasscode(PASSCODE + PASSCODE);
  await sees(/That is your current passcode/);
  // Whoever comes after a lock has to give the current passcode again.
  await stayAway(1);
  await unlock();
  await sees('Enter your current passcode');
  await enterPasscode(`${PASSCODE}73917391`);
  await sees('Passcode changed');

  await tap('Change passcode');
  await enterPasscode(PASSCODE);
  await tap('Back');
  await tap('Lock now');
  await sees('4 attempts left.');
  await enterPasscode('7391');
  await sees('After 1 minute');
});

test('a keystore that is unavailable for now says so, and Retry leads to Unlock', async () => {
  const api = bankWithData();
  await signIn(api);
  secureStore.fault = () => Promise.reject(new Error('User interaction is not allowed'));
  await launch(api);
  await sees('Secure storage is not available');
  secureStore.fault = undefined;
  await tap('Retry');
  await unlock();
  await sees(BALANCE);
});
