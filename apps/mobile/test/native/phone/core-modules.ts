import { moduleRegistry, standIn } from './engine';
import { SCREEN } from './views';

/** React Native's own networking, whose calls differ by platform. `request` is a `fetch`. */
function networking({ global, task }, platform, request) {
  const emit = (event, ...details) => task(() => global.__rctDeviceEventEmitter.emit(event, details))();
  async function send(method, url, id, headers, data, responseType) {
    try {
      const response = await request(url, { method, headers, body: data?.string });
      const body = Buffer.from(await response.arrayBuffer());
      emit('didReceiveNetworkResponse', id, response.status, Object.fromEntries(response.headers), url);
      emit('didReceiveNetworkData', id, body.toString(responseType === 'base64' ? 'base64' : 'utf8'));
      emit('didCompleteNetworkResponse', id, null);
    } catch (error) {
      emit('didCompleteNetworkResponse', id, error.message);
    }
  }
  let lastId = 0;
  function sendFromIos({ method, url, headers, data, responseType }, onId) {
    lastId += 1;
    onId(lastId);
    void send(method, url, lastId, headers, data, responseType);
  }
  return { sendRequest: platform === 'ios' ? sendFromIos : send };
}

function asyncStorage() {
  const items = new Map();
  const changing = (change) => (list, done) => {
    list.forEach(change);
    done();
  };
  return {
    getAllKeys: (done) => done(null, [...items.keys()]),
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, items.get(key) ?? null]),
      ),
    multiSet: changing(([key, value]) => items.set(key, value)),
    multiRemove: changing((key) => items.delete(key)),
  };
}

/** The TurboModules. What a screen reader is told to say goes into `spoken`. */
export function installCoreModules(engine, { platform, request, spoken }) {
  const { global, task } = engine;
  const size = { ...SCREEN, scale: 3, fontScale: 1 };
  const speak = (text) => void spoken.push(text);
  const screenReader = { announceForAccessibility: speak, announceForAccessibilityWithOptions: speak };
  const modules = {
    AccessibilityInfo: screenReader,
    AccessibilityManager: screenReader,
    AppState: { initialAppState: 'active' },
    DeviceInfo: { Dimensions: { window: size, screen: size } },
    NativeDOMCxx: {
      linkRootNode: () => ({}),
      getBoundingClientRect: () => Object.values(SCREEN),
      measureLayout: (_view, _from, _failed, done) => done(...Object.values(SCREEN)),
    },
    NativeMicrotasksCxx: { queueMicrotask: (work) => queueMicrotask(task(work)) },
    Networking: networking(engine, platform, request),
    PlatformConstants: {
      reactNativeVersion: { major: 0, minor: 86 },
      Version: 36,
      Release: '16',
      osVersion: '27.0',
    },
    RNCAsyncStorage: asyncStorage(),
    RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
    SourceCode: { scriptURL: 'file:///app/main.jsbundle' },
  };
  const absent =
    /^(UIManager|BlobModule|DevSettings|RNFB|EX|Expo|PlatformLocalStorage|RNC_|NativeUnimodule)|Performance|ObserverCxx|IdleCallbacks/;
  global.nativeModuleProxy = moduleRegistry(modules, absent, (given) => ({
    getConstants: () => given,
    ...given,
  }));
  // There is no second thread, so worklets are accepted and never run.
  global.__workletsModuleProxy = standIn({}, () => standIn(new global.Object()));
  global.__reanimatedModuleProxy = standIn();
}
