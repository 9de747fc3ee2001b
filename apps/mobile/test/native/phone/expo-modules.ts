import { randomFillSync, randomUUID } from 'node:crypto';
import { moduleRegistry } from './engine';

class NativeObject {
  addListener = () => ({ remove() {} });
  removeAllListeners() {}
  release() {}
}

/** It encrypts nothing: the app's own tests cover that. */
const aes = {
  EncryptionKey: class {
    static generate = async () => ({ encoded: async () => 'key' });
  },
  SealedData: class {
    static fromCombined = (bytes) => bytes;
  },
  encryptAsync: async (bytes) => ({ combined: async () => bytes }),
  decryptAsync: async (bytes) => bytes,
};

function fileSystem() {
  const files = new Map();
  class Entry extends NativeObject {
    constructor(uri) {
      super();
      this.uri = uri;
    }
    get exists() {
      return files.has(this.uri);
    }
    validatePath() {}
    create() {}
    write = (content) => files.set(this.uri, content);
    delete = () => files.delete(this.uri);
    bytes = async () => files.get(this.uri);
    text = async () => Buffer.from(files.get(this.uri) ?? '').toString();
    async move({ uri }) {
      files.set(uri, files.get(this.uri));
      this.delete();
    }
  }
  return {
    FileSystemFile: Entry,
    FileSystemDirectory: Entry,
    cacheDirectory: 'file:///app/cache/',
    documentDirectory: 'file:///app/documents/',
  };
}

function secureStore() {
  const secrets = new Map();
  return {
    getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void secrets.set(key, value),
    deleteValueWithKeyAsync: async (key) => void secrets.delete(key),
  };
}

/** A phone with no biometrics, whose user allows everything but notifications. */
export function installExpoModules({ global }, config) {
  const allowed = async () => ({ granted: true });
  const modules = {
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoCamera: { getCameraPermissionsAsync: allowed },
    ExpoCrypto: { randomUUID: () => randomUUID(), getRandomValues: randomFillSync },
    ExpoCryptoAES: aes,
    ExpoDevice: { modelName: 'Test phone', manufacturer: 'Test' },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoLocalAuthentication: { supportedAuthenticationTypesAsync: async () => [] },
    ExpoLocation: {
      getForegroundPermissionsAsync: allowed,
      getLastKnownPositionAsync: async () => ({ coords: { latitude: 41.88, longitude: -87.63 } }),
    },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => ({ granted: false }) },
    ExpoSecureStore: secureStore(),
    ExponentConstants: { manifest: JSON.stringify(config), executionEnvironment: 'bare' },
    FileSystem: fileSystem(),
  };
  global.expo = {
    EventEmitter: NativeObject,
    NativeModule: NativeObject,
    SharedObject: NativeObject,
    SharedRef: class extends NativeObject {},
    uuidv4: () => randomUUID(),
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: moduleRegistry(modules, /ExpoUpdates|ExpoGo|DevLauncher|Observe/, (given) =>
      Object.assign(new NativeObject(), given),
    ),
  };
}
