import { act, cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakeApi } from '../../src/core/api/fake/fake-client';
import { emitAppState, emitBack, startLifecycle } from './app-state';
import { finishFirstSignIn, unlock } from './lock';

export { addFakeAccount, addFakeTransaction } from '../../src/core/api/fake/fake-rows';
export { createFakeApi, screen };

configure({ asyncUtilTimeout: 10_000 });

/** React Native's exports load on first use, and must stay the same objects through a restart. */
function remembering(exports) {
  const seen = {};
  return new Proxy(exports, { get: (_, name) => (seen[name] ??= exports[name]) });
}

// A restart gives the app's own modules a fresh start. These libraries hold none of its state, and stay loaded.
const KEPT = [
  ...[
    'react',
    'react/jsx-runtime',
    'react/jsx-dev-runtime',
    'expo',
    'expo-modules-core',
    'yup',
    'react-hook-form',
  ],
  ...[
    'react-native-reanimated',
    'react-native-gesture-handler',
    'react-native-screens',
    'react-native-safe-area-context',
  ],
  ...['@react-navigation/native', '@react-navigation/native-stack', '@react-navigation/bottom-tabs'],
  ...['@tanstack/react-query', 'i18next', 'intl-pluralrules', '../../src/core/api/api-error'],
];
const kept = new Map(KEPT.map((name) => [name, require(name)])).set(
  'react-native',
  remembering(require('react-native')),
);
for (const [name, exports] of kept) jest.doMock(name, () => exports);

const { timeoutManager } = require('@tanstack/react-query');
// Otherwise the cache's clean-up timers keep Jest waiting for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref?.(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref?.(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

/** A module of the running app, by its path under `src`. */
export const appModule = (path) => require(`../../src/${path}`);

let disconnect;
afterEach(() => disconnect?.());

/** A cold start. The phone's storage and the fake bank are as the last run left them. */
export async function launch(api) {
  await cleanupAsync();
  disconnect?.();
  jest.resetModules();
  startLifecycle();
  // A killed app sends and hears nothing more.
  let alive = true;
  const ifAlive = (next) => (alive ? next() : new Promise(() => {}));
  const call = (...args) =>
    ifAlive(() => api.call(...args)).then(
      (answer) => ifAlive(() => answer),
      (error) => ifAlive(() => Promise.reject(error)),
    );
  const stop = appModule('start').startApp({ call });
  disconnect = () => {
    alive = false;
    stop();
  };
  const { App } = appModule('App');
  render(<App />);
  await act(async () => {});
}

export const button = (name) => screen.findByRole('button', { name });
export const press = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
export const tap = (name) => press('button', name);
export const tab = (name) => press('tab', name);
export const sees = async (text) => (await screen.findAllByText(text))[0];

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export async function appState(...events) {
  for (const event of events) await act(async () => emitAppState(event));
}

export async function pressBack() {
  let taken;
  await act(async () => (taken = emitBack()));
  return taken;
}

export async function submitCredentials({ username, password }) {
  await fill({ Username: username, Password: password });
  await tap('Sign in');
}

/** From a clean phone to Home. */
export async function signIn(api) {
  await launch(api);
  await submitCredentials(api.bank.users[0]);
  await finishFirstSignIn();
  await screen.findByRole('tab', { name: 'Home' });
}

/** Kills the app and opens it again, as far as Home. */
export async function restart(api) {
  await launch(api);
  await unlock();
  await screen.findByRole('tab', { name: 'Home' });
}
