import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { asyncStorage } from '../device/@react-native-async-storage+async-storage';
import { SecurityLevel, sensor } from '../device/expo-local-authentication';
import { secureStore } from '../device/expo-secure-store';
import { appModule, createFakeApi } from '../support/app';
import { emitAppState, startLifecycle } from '../support/app-state';
import { expectNothingStored, MINUTE, movableClocks } from '../support/lock-phone';

// The lock and the sign-in on the phone's real adapters, without screens.

const ios = Platform.OS === 'ios';
const pass = movableClocks();
const settle = () => new Promise(jest.requireActual('node:timers').setImmediate);
const refuse = () => Promise.reject(new Error('User interaction is not allowed'));
const phase = () => appModule('features/lock/application/lock').useLock.getState().phase;
const session = () => appModule('features/session/application/session').useSession.getState();
const signOut = () => appModule('features/session/application/session').signOut();
const draft = () => appModule('core/storage/user-storage').userEntry('draft');
let api;

let stopApp;
afterEach(() => stopApp());

async function coldStart() {
  stopApp?.();
  jest.resetModules();
  startLifecycle();
  stopApp = appModule('start').startApp(api);
  await settle();
}

async function type(digits) {
  for (const digit of digits) await appModule('features/lock/application/lock').lock.press(digit);
  await settle();
}

async function signIn(user = api.bank.users[0]) {
  await appModule('features/session/application/sign-in').signIn(user);
  await settle();
}

/** A number is that many minutes passing. */
async function replay(...events) {
  for (const event of events) {
    if (typeof event === 'number') pass(event * MINUTE);
    else emitAppState(event);
  }
  await settle();
}

async function reconnect() {
  api.offline = false;
  await appModule('core/api/api').api.call('GET /health');
  await settle();
}

const refuseNextCheck = (code, reason?) => api.failNext('GET /me', 401, { code, reason, message: '' });

async function bankAnswers(code, reason?) {
  refuseNextCheck(code, reason);
  await expect(appModule('core/api/api').api.call('GET /me')).rejects.toThrow();
  await settle();
}

beforeEach(async () => {
  api = createFakeApi();
  await coldStart();
  await signIn();
  await type('25802580');
  await draft().write('unsent');
});

describe('what the phone reports', () => {
  const away = ['background', 'WAIT', 'active'];
  const paused = ['inactive', 'WAIT', 'active'];
  const blurred = ['blur', 'WAIT', 'focus'];
  test.each([
    ['Home, or another app', ['inactive', ...away], away],
    ['a biometric prompt', paused, blurred],
    ['a biometric prompt that pauses the activity', paused, away],
    ['a permission dialog', paused, away],
    ['a picker or the share sheet', ['WAIT'], away],
    ['the app switcher, without leaving', paused, blurred],
    ['the app switcher, with a late background', paused, ['blur', ...away, 'focus']],
    ['our own modal', ['WAIT'], blurred],
    [
      'the screen locked, with a stray active',
      ['inactive', 'background', 'active', 'WAIT', 'background', 'active'],
      away,
    ],
  ])('%s locks only after 5 minutes in the background', async (_name, onIos, onAndroid) => {
    const events = ios ? onIos : onAndroid;
    const lasting = (minutes) => events.map((event) => (event === 'WAIT' ? minutes : event));
    await replay(...lasting(4.9), ...lasting(4.9));
    expect(phase()).toBe('open');
    await replay(...lasting(5));
    expect(phase()).toBe(events.includes('background') ? 'locked' : 'open');
  });

  test.each([
    ['sleep', 5 * MINUTE, 0],
    ['setting the clock back', -MINUTE, 0],
  ])('%s locks', async (_name, wall, steady) => {
    await replay('background');
    pass(wall, steady);
    await replay('active');
    expect(phase()).toBe('locked');
  });
});

describe("a clock that is set to hide the phone's sleep", () => {
  const lockState = () => appModule('features/lock/application/lock').useLock.getState();

  test.each([0, 30_000])("to %i ms after leaving is caught by the bank's", async (shown) => {
    await replay('background');
    pass(shown, 0);
    api.bank.config = { now: `${api.bank.today}T17:06:00.000Z` };
    await replay('active');
    expect(phase()).toBe('locked');
  });

  test.each([
    [false, 'open'],
    [true, 'locked'],
  ])('cannot be told from a short sleep, so the app stays covered. Offline: %s', async (offline, end) => {
    await replay('background');
    pass(MINUTE, 0);
    api.offline = offline;
    emitAppState('active');
    expect(lockState()).toMatchObject({ presence: 'active', inDoubt: true });
    await settle();
    expect(lockState()).toMatchObject({ phase: end, inDoubt: false });
  });

  test('is not suspected when the phone stayed awake', async () => {
    api.offline = true;
    await replay('background', 4, 'active');
    expect(phase()).toBe('open');
  });
});

describe('a sign-in that was ended elsewhere is wiped with no passcode given', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['at launch', coldStart],
    ['on return', () => replay('background', 'active')],
    ['on reconnecting', reconnect],
    ['within 30 seconds on Unlock', () => jest.advanceTimersByTimeAsync(30_000).then(settle)],
  ])('%s', async (_when, event) => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'Date', 'performance'] });
    api.offline = event === reconnect;
    await coldStart();
    expect(phase()).toBe('locked');
    refuseNextCheck('session_revoked');
    await event();
    expect(session().reason).toBe('revoked');
    expectNothingStored();
  });
});

test('every cold start is locked', async () => {
  await coldStart();
  expect(phase()).toBe('locked');
});

test('setup that is left for 5 minutes signs out', async () => {
  await signOut();
  await signIn();
  await replay('background', 5, 'active');
  expect(session().reason).toBe('noPasscode');
});

test('weak biometrics are not offered, and the pad works under a prompt that never answers', async () => {
  const { lock } = appModule('features/lock/application/lock');
  for (const [level, next] of [
    [SecurityLevel.BIOMETRIC_WEAK, 'open'],
    [SecurityLevel.BIOMETRIC_STRONG, 'offer'],
  ]) {
    sensor.level = level;
    await signOut();
    await signIn();
    await type('25802580');
    expect(phase()).toBe(next);
  }
  await lock.answerOffer(true);
  Object.assign(sensor, { prompts: [], recognises: () => new Promise(() => {}) });
  await lock.lockNow();
  void lock.promptBiometrics();
  void lock.promptBiometrics();
  await type('2580');
  expect([phase(), sensor.prompts.length]).toEqual(['open', 1]);
  await signOut();
  expectNothingStored();
});

test('a code is not checked unless its attempt was saved', async () => {
  await coldStart();
  secureStore.fault = refuse;
  await type('2580'.repeat(6));
  expect(phase()).toBe('locked');
  secureStore.fault = undefined;
  await type('2580');
  expect(phase()).toBe('open');
});

test('an unavailable keystore wipes nothing, and is read again on return', async () => {
  secureStore.fault = refuse;
  await coldStart();
  expect([session().status, phase()]).toEqual(['unavailable', 'idle']);
  secureStore.fault = undefined;
  await replay('background', 'active');
  await type('2580');
  expect([phase(), await draft().read()]).toEqual(['open', 'unsent']);
});

test('a rotated token works from memory until its write succeeds', async () => {
  const { tokenSource } = appModule('features/session/infrastructure/tokens');
  secureStore.fault = refuse;
  await tokenSource.replace({ ...tokenSource.current(), refreshToken: 'rotated' });
  expect(tokenSource.current().refreshToken).toBe('rotated');
  secureStore.fault = undefined;
  await replay('background');
  expect(secureStore.items.get('refreshToken')).toBe('rotated');
});

describe('the wipe', () => {
  test.each(['storageKey', 'refreshToken', 'passcode'])(
    'killed at %s finishes at the next launch',
    async (name) => {
      secureStore.fault = (call, key) => call === 'delete' && key === name && new Promise(() => {});
      void signOut();
      await settle();
      secureStore.fault = undefined;
      await coldStart();
      expect(session()).toEqual({ status: 'signedOut', reason: 'signedOut' });
      expectNothingStored();
    },
  );

  test('notices a delete that failed silently, and tries again on return', async () => {
    secureStore.ignoresDeletes = true;
    await signOut();
    secureStore.ignoresDeletes = false;
    await replay('background', 'active');
    expectNothingStored();
  });

  test('follows a sign-in ended from elsewhere, and refuses late writes', async () => {
    const { tokenSource } = appModule('features/session/infrastructure/tokens');
    const tokens = tokenSource.current();
    await bankAnswers('session_revoked');
    await tokenSource.replace(tokens);
    await expect(draft().write('late')).rejects.toThrow();
    expect([session().reason, tokenSource.current()]).toEqual(['revoked', undefined]);
    expectNothingStored();
  });

  test('that the user did not ask for is explained, with what it cost, until the next sign-in', async () => {
    await appModule('features/drafts/infrastructure/saved-drafts').saveDraft({ id: 'photo', type: 'photo' });
    await bankAnswers('session_revoked');
    const explained = { status: 'signedOut', reason: 'revoked', unsent: ['drafts'] };
    expect(session()).toEqual(explained);
    for (let launches = 0; launches < 2; launches++) {
      await coldStart();
      expect(session()).toEqual(explained);
    }
    await signIn();
    // As after restoring a backup, which brings back no keystore.
    secureStore.items.clear();
    await coldStart();
    expect(session()).toEqual({ status: 'signedOut' });
  });

  test.each([
    ['once it is back', reconnect],
    ['after a restart', coldStart],
  ])('made offline reaches the bank %s, and keeps no usable token meanwhile', async (_when, event) => {
    const token = secureStore.items.get('refreshToken');
    api.offline = true;
    await signOut();
    await settle();
    expect([...asyncStorage.items.values()].join()).not.toContain(token);
    api.offline = false;
    await event();
    await coldStart();
    const logouts = api.calls.filter(({ name }) => name === 'POST /auth/logout');
    const tokenHash = createHash('sha256').update(token).digest('hex');
    expect(logouts.map(({ input }) => input.body)).toEqual([{ tokenHash }]);
  });

  test('clears the keychain that outlived an uninstall', async () => {
    asyncStorage.items.clear();
    await coldStart();
    expect(session()).toEqual({ status: 'signedOut' });
    expectNothingStored();
  });

  test.each([
    ['storageKey', 'damaged'],
    ['passcode', 'noPasscode'],
  ])('follows the loss of %s', async (name, reason) => {
    secureStore.items.delete(name);
    await coldStart();
    expect(session().reason).toBe(reason);
    expectNothingStored();
  });
});

describe('after a sign-in lapses', () => {
  beforeEach(async () => {
    await bankAnswers('session_expired');
    await coldStart();
    expect(session().reason).toBe('expired');
  });

  test('the same user goes straight in, with the passcode and drafts kept', async () => {
    await signIn();
    expect([phase(), await draft().read()]).toEqual(['open', 'unsent']);
    await coldStart();
    await type('2580');
    expect(phase()).toBe('open');
  });

  test('another user gets the wipe, then setup', async () => {
    api.bank.users.push({ id: 'other', username: 'other', password: 'another horse' });
    await signIn(api.bank.users[1]);
    expect([phase(), await draft().read(), secureStore.items.has('passcode')]).toEqual([
      'setup',
      undefined,
      false,
    ]);
  });
});

describe('after the bank changes the password', () => {
  const entry = (name) => appModule('core/storage/user-storage').userEntry(name);
  const file = (name) => appModule('core/storage/user-files').userFile(name);
  const changePassword = () => bankAnswers('session_revoked', 'credentials_changed');
  const unsent = () => [entry('draft.1'), entry('unsettled:deposit'), file('draft-1'), file('check-front')];
  const accountData = () => [entry('cache:accounts'), file('ledger')];
  const countKept = async (stores) =>
    (await Promise.all(stores.map(({ read }) => read()))).filter(Boolean).length;

  async function changeWithUnsentWork() {
    for (const { write } of [...unsent(), ...accountData()]) await write(Uint8Array.of(7));
    await changePassword();
  }

  test.each([
    ['at once', async () => {}],
    ['after a restart', coldStart],
    ['after a setup that was cut short', () => signIn().then(coldStart)],
  ])('the same user gets back the unsent work and nothing else, %s', async (_when, event) => {
    await changeWithUnsentWork();
    expect([...secureStore.items.keys()].sort()).toEqual(['storageKey', 'userId']);
    await expect(entry('cache:accounts').write('late')).rejects.toThrow();
    await event();
    expect(session()).toMatchObject({ status: 'signedOut', unsent: ['drafts', 'submission'], kept: true });
    await signIn();
    expect([phase(), await countKept(unsent()), await countKept(accountData())]).toEqual(['setup', 4, 0]);
    await type('25802580');
    await coldStart();
    expect(phase()).toBe('locked');
  });

  test('an erasing that is killed finishes at the next launch', async () => {
    secureStore.fault = (call) => call === 'delete' && new Promise(() => {});
    await changeWithUnsentWork();
    secureStore.fault = undefined;
    api.offline = true;
    await coldStart();
    expect([session().kept, asyncStorage.items.has('user:cache:accounts')]).toEqual([true, false]);
  });

  test('another user gets none of it', async () => {
    await changeWithUnsentWork();
    api.bank.users.push({ id: 'other', username: 'other', password: 'another horse' });
    await signIn(api.bank.users[1]);
    expect(await countKept(unsent())).toBe(0);
  });

  test('with nothing unsent, nothing stays', async () => {
    await changePassword();
    expect(session().reason).toBe('credentialsChanged');
    expectNothingStored();
  });
});
