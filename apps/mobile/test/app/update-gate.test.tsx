import { act, fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { answerError } from '../../src/core/api/api-error';
import { fakeAnswers } from '../../src/core/api/fake/fake-answers';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';
import { expoConfig } from '../device/expo-constants';
import { linking } from '../device/expo-linking';
import { tapPush } from '../device/expo-notifications';
import {
  addFakeAccount,
  addFakeTransaction,
  fill,
  appModule,
  appState,
  button,
  createFakeApi,
  launch,
  pressBack,
  screen,
  sees,
  signIn,
  tap,
} from '../support/app';
import { PASSCODE, unlock } from '../support/lock';
import { setOffline } from '../support/network';
import { leaveTransferUnconfirmed } from '../support/transfer';

const ios = Platform.OS === 'ios';
const STORE_BUTTON = ios ? 'Update in the App Store' : 'Update in Google Play';
const [STORE_APP, STORE_PAGE] = ios
  ? ['itms-apps://apps.apple.com/app/id1234567890', 'https://apps.apple.com/app/id1234567890']
  : [
      'market://details?id=com.example.personalbanking',
      'https://play.google.com/store/apps/details?id=com.example.personalbanking',
    ];
const REFUSAL = { code: 'update_required', message: 'Update', minVersion: '3.37.0' };

let api;
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  expoConfig.version = '3.36.0';
  api = createFakeApi();
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const policy = (config) => (api.bank.config = config);
const launchWith = (config) => (policy(config), launch(api));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const comeBack = () => appState('background', 'active');
const shown = (text) => screen.queryByText(text) !== null;
const showing = () =>
  shown('Update required') ? 'gate' : screen.queryByLabelText('Username') ? 'sign-in' : 'neither';
const checks = () => api.calls.filter(({ name }) => name === 'GET /config').length;

/** The next answer is made now, and arrives when the returned function is called. */
function holdNextAnswer() {
  let deliver;
  api.scripted['GET /config'] = (bank) => {
    delete api.scripted['GET /config'];
    const answer = fakeAnswers['GET /config'](bank);
    return new Promise((resolve) => (deliver = () => resolve(answer)));
  };
  return () => act(async () => deliver());
}

async function meetRefusal() {
  api.failNext('GET /accounts', 426, REFUSAL);
  await act(() =>
    appModule('core/api/api')
      .api.call('GET /accounts')
      .catch(() => {}),
  );
}

async function expectBackToLeave() {
  // The running app's copy.
  const exit = jest.spyOn(require('react-native').BackHandler, 'exitApp').mockImplementation(() => {});
  await pressBack();
  expect(exit).toHaveBeenCalledTimes(1);
}

function phoneRuns(version) {
  // The running app's copy, which a restart keeps.
  const { Platform } = require('react-native');
  if (ios) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  else jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ ...Platform.constants, Release: version });
}

describe('the block', () => {
  test('acceptance 1: Update required', async () => {
    await launchWith({ minVersion: '3.37.0', message: 'We fixed <b>security</b> & {{more}}.' });
    for (const text of ['Update required', 'We fixed <b>security</b> & {{more}}.', '3.36.0', '3.37.0'])
      await sees(text);
    expect(screen.queryByLabelText('Username')).toBeNull();
    await expectBackToLeave();
    for (const name of [STORE_BUTTON, 'Check again', 'Call the bank', "Visit the bank's website"])
      await tap(name);
    expect(screen.getAllByRole('button')).toHaveLength(4);
    expect(linking.opened).toEqual([STORE_APP, 'tel:8005550142', 'https://www.example.com/help']);
    await sees(/still required/);
  });

  test.each([
    ['3.10.0', '3.9.0', 'sign-in'],
    ['3.37.0+412', '3.37.0', 'sign-in'],
    ['3.37.0-rc.1', '3.37.0', 'gate'],
  ])('version %s with a minimum of %s opens on %s', async (version, minVersion, expected) => {
    expoConfig.version = version;
    await launchWith({ minVersion });
    expect(showing()).toBe(expected);
  });

  test('coming back from the store lifts nothing, and the button works again', async () => {
    await launchWith({ minVersion: '3.37.0' });
    await tap(STORE_BUTTON);
    await comeBack();
    await tap(STORE_BUTTON);
    expect([showing(), ...linking.opened]).toEqual(['gate', STORE_APP, STORE_APP]);
  });

  test("the button falls back to the store's web page, prefers the bank's address, and says when nothing opens", async () => {
    await launchWith({ minVersion: '3.37.0' });
    linking.canOpen = (url) => url.startsWith('https:');
    await tap(STORE_BUTTON);
    policy({ minVersion: '3.37.0', storeUrl: 'https://store.example/bank' });
    await comeBack();
    await tap(STORE_BUTTON);
    expect(linking.opened).toEqual([STORE_PAGE, 'https://store.example/bank']);
    linking.canOpen = () => false;
    await tap(STORE_BUTTON);
    await sees('The store did not open. Open it yourself and search for Marigold Bank.');
    await tap('Call the bank');
    await sees(/did not open on this device/);
  });

  test("a phone that is too old is told so, with the bank's phone and website in place of the store", async () => {
    phoneRuns('9.3');
    await launchWith({ minVersion: '3.37.0', minOsVersion: '10' });
    await sees(
      ios
        ? /needs iOS 10 or later, and this phone has iOS 9\.3/
        : /needs Android 10 or later, and this phone has Android 9\.3/,
    );
    expect(screen.queryByRole('button', { name: STORE_BUTTON })).toBeNull();
    for (const text of ['(800) 555-0142', 'example.com/help']) await sees(text);
    await launchWith({ minVersion: '3.37.0', minOsVersion: '9.3' });
    await button(STORE_BUTTON);
  });

  test('lifts by itself when the bank lowers the minimum, or at once with Check again', async () => {
    await launchWith({ minVersion: '3.37.0' });
    policy({});
    await pass(5000);
    expect(showing()).toBe('sign-in');

    await launchWith({ minVersion: '3.37.0' });
    await setOffline(api, true);
    await tap('Check again');
    await sees(/could not be reached/);
    policy({});
    api.offline = false;
    await tap('Check again');
    expect(showing()).toBe('sign-in');
  });
});

describe('checking', () => {
  test('a cached minimum decides at once, either way, while the bank says nothing', async () => {
    await launchWith({ minVersion: '3.37.0' });
    holdNextAnswer();
    await launch(api);
    expect(showing()).toBe('gate');
    expoConfig.version = '3.37.0';
    holdNextAnswer();
    await launch(api);
    expect(showing()).toBe('sign-in');
  });

  test('with nothing cached, launch waits 2 seconds at most, and the answer still counts', async () => {
    const deliver = holdNextAnswer();
    await launchWith({ minVersion: '3.37.0' });
    await pass(1999);
    expect(showing()).toBe('neither');
    await pass(1);
    expect(showing()).toBe('sign-in');
    await deliver();
    expect(showing()).toBe('gate');
  });

  test('a first check that fails is repeated, and a damaged cache counts as none', async () => {
    asyncStorage.items.set('device:update-policy', '{"version":1,"val');
    api.failNext('GET /config', 500, { code: 'internal', message: 'Failed' });
    await launchWith({ minVersion: '3.37.0' });
    expect(showing()).toBe('sign-in');
    await pass(5000);
    expect(showing()).toBe('gate');
  });

  test('asks on each return and on reconnecting, and not for Face ID or while all is well', async () => {
    await launch(api);
    await appState('inactive', 'active');
    await pass(60_000);
    expect(checks()).toBe(1);
    await appState('inactive', 'background', 'inactive', 'active');
    expect(checks()).toBe(2);
    await setOffline(api, true);
    policy({ minVersion: '3.37.0' });
    await setOffline(api, false);
    expect(showing()).toBe('gate');
  });

  test('a 426 blocks even when /config fails or hangs, but not when /config says that it is out of date', async () => {
    await launch(api);
    await meetRefusal();
    await pass(2000);
    expect(showing()).toBe('sign-in');
    api.failNext('GET /config', 426, REFUSAL);
    await meetRefusal();
    expect([showing(), checks()]).toEqual(['gate', 3]);

    await tap('Check again');
    holdNextAnswer();
    await meetRefusal();
    await pass(2000);
    expect(showing()).toBe('gate');
  });

  test('a malformed answer never replaces a good one, now or after a restart', async () => {
    await launchWith({ minVersion: '3.37.0' });
    for (const answer of [
      '<html>Wi-Fi sign-in</html>',
      null,
      {},
      { minVersion: '' },
      { minVersion: '1' },
      { minVersion: 1 },
    ]) {
      api.scripted['GET /config'] = () => answer;
      await comeBack();
      expect(showing()).toBe('gate');
    }
    await launch(api);
    expect(showing()).toBe('gate');
  });

  test('other malformed fields do not hold back a new minimum', async () => {
    await launch(api);
    policy({
      minVersion: '3.37.0',
      message: {},
      timeZone: 'Mars/Base',
      now: 'soon',
      upcoming: 7,
      minOsVersion: 'new',
      supportUrl: 'javascript:void(0)',
    });
    await comeBack();
    for (const text of [/no longer supported/, 'example.com/help', STORE_BUTTON]) await sees(text);
  });

  test.each([
    ['3.37.0', '1.0.0', 'sign-in'],
    ['1.0.0', '3.37.0', 'gate'],
  ])('a late %s does not replace a newer %s', async (earlier, later, expected) => {
    await launchWith({ minVersion: earlier });
    const deliver = holdNextAnswer();
    await comeBack();
    policy({ minVersion: later });
    await comeBack();
    await deliver();
    expect(showing()).toBe(expected);
    api.offline = true;
    await launch(api);
    expect(showing()).toBe(expected);
  });
});

describe('with a sign-in', () => {
  let checking;
  beforeEach(async () => {
    checking = addFakeAccount(api.bank, '1234.56');
    addFakeAccount(api.bank, '0.00', { type: 'savings', nickname: 'Savings' });
    addFakeTransaction(api.bank, checking, { amount: '-4.35', description: 'Corner Cafe' });
    await signIn(api);
    await sees('$1,234.56');
    policy({ minVersion: '3.37.0' });
  });

  async function updateAndUnlock() {
    expect(showing()).toBe('gate');
    expoConfig.version = '3.37.0';
    await launch(api);
    await unlock();
  }

  test('the block comes before Unlock, keeps an unconfirmed payment, and outlives the wipe', async () => {
    policy({ minVersion: '0.0.0' });
    await leaveTransferUnconfirmed(api);
    policy({ minVersion: '3.37.0' });
    api.failNext('POST /movements', 426, REFUSAL);
    await tap('Retry');
    await sees('Update required');
    await launch(api);
    expect(shown('Enter your passcode')).toBe(false);

    await updateAndUnlock();
    await tap('Send again');
    await sees('Transfer sent');
    const [refused] = api.calls.filter(({ name }) => name === 'POST /movements');
    expect(api.bank.movements).toMatchObject([
      { amount: '20.00', idempotencyKey: refused.input.idempotencyKey },
    ]);

    await act(() => appModule('features/session/application/session').signOut());
    expoConfig.version = '3.36.0';
    api.offline = true;
    await launch(api);
    expect(showing()).toBe('gate');
  });

  test('a note that was being typed is still there after the update', async () => {
    api.scripted['PATCH /transactions/:id/note'] = () => Promise.reject(answerError(426, REFUSAL));
    await tap(/^Checking/);
    await tap(/Corner Cafe/);
    await fill({ Note: 'Lunch with Ada' });
    await meetRefusal();
    await pass(3000);
    api.scripted = {};
    await updateAndUnlock();
    await tap(/^Checking/);
    await tap(/Corner Cafe/);
    await screen.findByDisplayValue('Lunch with Ada');
    expect(api.bank.transactions[0].note).toBeNull();
  });

  test('a half-filled form waits out of reach behind the block, and what was refused loads once it lifts', async () => {
    await tap('Add outside account');
    await fill({ Nickname: 'Half typed' });
    await meetRefusal();
    const announce = jest.spyOn(require('react-native').AccessibilityInfo, 'announceForAccessibility');
    announce.mockClear();
    await act(async () => appModule('components/feedback/toast').toast({ title: 'Paid $12.00' }));
    await expectBackToLeave();
    expect(announce).not.toHaveBeenCalled();
    expect([showing(), shown('Paid $12.00'), screen.queryByLabelText('Nickname')]).toEqual([
      'gate',
      false,
      null,
    ]);

    checking.availableBalance = '777.00';
    policy({});
    await tap('Check again');
    expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Half typed');
    expect(shown('Discard your changes?')).toBe(false);
    await screen.findAllByText('$777.00', { includeHiddenElements: true });
  });

  test('a tapped notification waits behind the block, and time away there still locks the app', async () => {
    await meetRefusal();
    await act(async () => tapPush({ accountId: checking.id }));
    await appState('background');
    jest.setSystemTime(Date.now() + 6 * 60_000);
    await appState('active');
    const keyboard = screen.getByTestId('hardware-keys', { includeHiddenElements: true });
    await act(async () => fireEvent.changeText(keyboard, PASSCODE));
    for (const text of ['Corner Cafe', 'Enter your passcode'])
      expect(screen.queryByText(text, { includeHiddenElements: true })).toBeNull();
    expect([showing(), shown('$1,234.56'), shown('Corner Cafe')]).toEqual(['gate', false, false]);
    policy({});
    await tap('Check again');
    await sees('Enter your passcode');
    expect(shown('$1,234.56')).toBe(false);
    await unlock();
    await sees('Corner Cafe');
  });
});

describe('warnings', () => {
  // Late on January 29 in New York.
  const upcoming = { minVersion: '3.37.0', from: '2027-01-30T03:00:00.000Z' };
  const on = async (today) => {
    api.bank.today = today;
    await comeBack();
  };

  test("a scheduled minimum counts down for 14 days by the bank's clock", async () => {
    jest.setSystemTime(Date.parse('2040-06-01'));
    await launchWith({ upcoming });
    await on('2027-01-14');
    expect(shown(/stops working/)).toBe(false);
    await on('2027-01-15');
    await sees('This version stops working on Jan 29, 2027');
    await sees(/^14 days left\. Update to 3\.37\.0/);
    await tap('Update');
    expect(linking.opened).toEqual([STORE_APP]);
    await on('2027-01-28');
    await sees(/^1 day left/);
    await on('2027-01-29');
    await sees('This version stops working today');
    expoConfig.version = '3.37.0';
    await launch(api);
    expect(shown(/stops working/)).toBe(false);
  });

  test("the phone's clock blocks nobody: only the bank's word does", async () => {
    await launchWith({ upcoming });
    api.offline = true;
    jest.setSystemTime(Date.now() + 400 * 86_400_000);
    await launch(api);
    expect(showing()).toBe('sign-in');
    policy({ minVersion: '3.37.0' });
    await setOffline(api, false);
    expect(showing()).toBe('gate');
  });

  test('a phone that is too old hears so in the countdown, and is not offered an optional update', async () => {
    phoneRuns('9');
    await launchWith({ upcoming, minOsVersion: '10' });
    await sees(/10 or later.*call the bank on \(800\) 555-0142/);
    await launchWith({ latestVersion: '3.37.0', minOsVersion: '10' });
    expect(shown(/is available/)).toBe(false);
  });

  test('an optional update is offered once per version', async () => {
    await launchWith({ latestVersion: '3.36.0' });
    expect(shown(/is available/)).toBe(false);
    await launchWith({ latestVersion: '3.37.0' });
    await sees('Version 3.37.0 is available');
    await tap('Not now');
    expect(shown(/is available/)).toBe(false);
    await launch(api);
    expect(shown(/is available/)).toBe(false);
    await launchWith({ latestVersion: '3.38.0' });
    await sees('Version 3.38.0 is available');
  });

  test("the bank's day turns at the bank's midnight", async () => {
    await launchWith({ now: '2027-01-16T04:59:00.000Z' });
    const { bankToday } = appModule('core/bank-day');
    expect(bankToday()).toBe('2027-01-15');
    await pass(60_000);
    expect(bankToday()).toBe('2027-01-16');
  });
});
