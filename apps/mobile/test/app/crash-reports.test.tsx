import { act } from '@testing-library/react-native';
import { answerError, networkError } from '../../src/core/api/api-error';
import { crashlytics } from '../device/@react-native-firebase+crashlytics';
import { expoConfig } from '../device/expo-constants';
import {
  addFakeAccount,
  appModule,
  createFakeApi,
  launch,
  sees,
  submitCredentials,
  tap,
} from '../support/app';
import { finishFirstSignIn } from '../support/lock';

const SECRET = /Ada|1,?234|Rent/;
const original = ErrorUtils.getGlobalHandler();
let nativeCrash, rejections;

beforeEach(() => {
  jest.resetModules();
  expoConfig.extra.hasFirebase = true;
  nativeCrash = jest.fn();
  ErrorUtils.setGlobalHandler(nativeCrash);
  globalThis.HermesInternal = { enablePromiseRejectionTracker: (options) => (rejections = options) };
});
afterEach(() => {
  ErrorUtils.setGlobalHandler(original);
  delete globalThis.HermesInternal;
  jest.restoreAllMocks();
});

const start = () => appModule('features/crash/application/crash-reports').startCrashReports();
const messages = () => crashlytics.uploads.map(({ message }) => message);

test.each([
  ['TypeError', new TypeError('Cannot pay Ada $1,234.00')],
  ['Error', new Error('Bad note:\n    at Rent (Ada:12:34)')],
  ['Error', Object.assign(new Error('Ada', { cause: 'Rent' }), { name: 'Ada Lovelace', code: '1234' })],
  ['Error', Object.assign(new Error('changed'), { stack: 'Error: first\n    at Rent (Ada:12:34)' })],
  ['Error ERR_FILE_MISSING', Object.assign(new Error('No Rent.pdf'), { code: 'ERR_FILE_MISSING' })],
  ['Thrown string', 'Ada owes 1234'],
  ['Thrown object', { note: 'Rent' }],
])('an unhandled %s is reported with no account data, here or in the native crash', (label, thrown) => {
  start();
  ErrorUtils.getGlobalHandler()(thrown, true);
  rejections.onUnhandled(1, thrown);
  expect(messages()).toEqual([label, label]);
  const [[passedOn, isFatal]] = nativeCrash.mock.calls;
  expect(isFatal).toBe(true);
  const sent = [...crashlytics.uploads, passedOn].flatMap(({ message, stack, cause }) => [
    message,
    stack,
    cause,
  ]);
  // Real frames hold the checkout's path and line numbers, which could match by chance.
  expect(sent.join('\n').replace(/^ +at .*[/\\].*$/gm, '')).not.toMatch(SECRET);
});

test('a report keeps where the error happened', () => {
  start();
  const frames = '    at drawRow (address at index.android.bundle:1:84213)\n    at map (native)';
  rejections.onUnhandled(1, Object.assign(new RangeError('Ada'), { stack: `RangeError: Ada\n${frames}` }));
  expect(crashlytics.uploads[0].stack).toBe(`Error: RangeError\n${frames}`);
});

test("the bank's failures are reported by code, and its refusals and lost connections are not", () => {
  start();
  const body = (code) => ({ code, message: 'Ada has $1,234.00' });
  for (const error of [networkError(), answerError(422, body('limit')), answerError(500, body('internal'))])
    rejections.onUnhandled(1, error);
  expect(messages()).toEqual(['ApiError unexpected 500 internal']);
});

test.each([
  ['without the Firebase files', () => (expoConfig.extra.hasFirebase = false)],
  ['without the native module', () => (crashlytics.linked = false)],
  ['in a debug build', () => (crashlytics.collecting = false)],
])('%s the app runs, nothing is sent, and errors keep their messages', (_, arrange) => {
  arrange();
  start();
  const error = new Error('For the developer');
  appModule('core/monitoring/reporter').reportError(error);
  ErrorUtils.getGlobalHandler()(error, false);
  expect([crashlytics.uploads, nativeCrash.mock.calls]).toEqual([[], [[error, false]]]);
});

test('a screen that throws is reported with the user id, and there is a way back', async () => {
  const api = createFakeApi();
  const [user] = api.bank.users;
  addFakeAccount(api.bank, '1234.00');
  await launch(api);
  await submitCredentials(user);
  await finishFirstSignIn();
  await sees('$1,234.00');

  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest
    .spyOn(appModule('features/update-gate/domain/advice'), 'adviceFor')
    .mockImplementation(() => {
      throw new TypeError('Cannot draw $1,234.00');
    });
  await act(() => appModule('features/update-gate/application/policy').checkPolicy());
  await sees('Something went wrong');
  expect(crashlytics.uploads).toMatchObject([{ message: 'TypeError', userId: user.id }]);

  fault.mockRestore();
  await tap('Back to the app');
  await sees('$1,234.00');
  await act(() => appModule('features/session/application/session').signOut());
  expect(crashlytics.userId).toBe('');
});
