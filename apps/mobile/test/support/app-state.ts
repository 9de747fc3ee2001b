import { deviceState } from './device-state';

const lifecycle = deviceState('lifecycle', () => ({ listeners: [], backListeners: [] }));

const librariesView = require('react-native');

/** After a restart the app and the libraries that stayed loaded hold different copies of these objects. */
const views = () => [librariesView, require('react-native')];

function subscribe(list, item) {
  lifecycle[list].push(item);
  return { remove: () => (lifecycle[list] = lifecycle[list].filter((other) => other !== item)) };
}

/** A new process: in the foreground, with nothing listening. */
export function startLifecycle() {
  Object.assign(lifecycle, { listeners: [], backListeners: [] });
  for (const { AppState, BackHandler } of views()) {
    AppState.currentState = 'active';
    AppState.addEventListener = (type, listener) => subscribe('listeners', { type, listener });
    BackHandler.addEventListener = (_type, listener) => subscribe('backListeners', listener);
  }
}

/** One of `active`, `inactive` and `background`, or Android's `blur` and `focus`. */
export function emitAppState(event) {
  const type = ['blur', 'focus'].includes(event) ? event : 'change';
  if (type === 'change') for (const { AppState } of views()) AppState.currentState = event;
  for (const subscription of [...lifecycle.listeners])
    if (subscription.type === type) subscription.listener(event);
}

/** Android's Back. False means that nothing took it, so the app goes to the background. */
export const emitBack = () => [...lifecycle.backListeners].reverse().some((listener) => listener());
