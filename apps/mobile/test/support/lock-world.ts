import { createLockMachine } from '../../src/features/lock/domain/lock-machine';
import { createSessionMachine } from '../../src/features/session/domain/session-machine';

const WIPE_ORDER = [
  'storageKey',
  'refreshToken',
  'accessToken',
  'userId',
  'passcode',
  'biometricSecret',
  'cache',
  'drafts',
];
const KEPT_WITH_UNSENT = ['storageKey', 'userId', 'drafts'];

/**
 * A phone that runs the real sign-in and lock machines. Storage calls, prompts and questions to the bank wait until the test lets
 * each go through or fail, so the app can be killed between any two. `witness` hears what the rules speak of.
 */
export function createWorld(witness, leavesViaInactive) {
  const world = {
    disk: {},
    marker: undefined,
    wall: 0,
    steady: 0,
    bank: 0,
    use: { lastAt: 0, absorbed: false },
    enrolment: 1,
    app: undefined,
    launch,
  };
  let secrets = 0;

  function launch() {
    const app = { calls: [], prompts: [], questions: [], session: undefined, lock: undefined };
    // A killed app's last promises still settle here, but on a phone they would not.
    const heard = () => (world.app === app ? witness : undefined);
    const waitIn = (queue, effect) =>
      new Promise((resolve, reject) =>
        queue.push((works) => (works ? resolve(effect()) : reject(new Error('Not now')))),
      );
    const io = (effect) => waitIn(app.calls, effect);
    const put = (name, value) => void (value === null ? delete world.disk[name] : (world.disk[name] = value));
    // As the vault does: what was asked before a wipe, or without a key, never lands.
    let vault;
    const inVault = async (effect) => {
      const opened = vault;
      if (!(await io(() => opened && opened === vault && (effect(), true)))) throw new Error('Closed');
    };

    async function erase(names) {
      heard()?.erasing();
      vault = undefined;
      let failed = false;
      for (const name of names) await io(() => put(name, null)).catch(() => (failed = true));
      if (failed) throw new Error('Something is left');
    }

    app.saveDraft = (userId) => inVault(() => put('drafts', userId));
    app.sessionMachine = createSessionMachine({
      readMarker: () => io(() => world.marker),
      writeMarker: (marker) => io(() => void (world.marker = marker)),
      readToken: (name) => io(() => world.disk[name] ?? null),
      writeToken: (name, value) => inVault(() => put(name, value)),
      openStorage: () => io(() => Boolean((vault = world.disk.storageKey && {}))),
      createStorage: () => io(() => void ((vault = {}), put('storageKey', 'key'), put('cache', 'balances'))),
      findUnsent: () => io(() => (world.disk.drafts ? ['drafts'] : [])),
      erase: () => erase(WIPE_ORDER),
      eraseAllButUnsent: () => erase(WIPE_ORDER.filter((name) => !KEPT_WITH_UNSENT.includes(name))),
      cancelCalls() {},
      endOnServer() {},
      publish(session) {
        app.session = session;
        heard()?.session(session);
        void app.lockMachine.follow(session.status === 'signedIn' ? session : undefined);
      },
    });

    app.lockMachine = createLockMachine({
      now: () => ({ wall: world.wall, steady: world.steady, bank: world.bank }),
      askBankTime: () => waitIn(app.questions, () => world.bank).catch(() => undefined),
      use: () => world.use,
      leavesViaInactive,
      readRecord: () => io(() => world.disk.passcode),
      writeRecord: (record) => inVault(() => put('passcode', record)),
      hash: async (passcode) => `hash of ${passcode}`,
      matches(passcode, hash) {
        if (app.lock.step === 'current') heard()?.guess(passcode);
        return hash === `hash of ${passcode}`;
      },
      biometrics: {
        kind: async () => 'fingerprint',
        enrol: () =>
          waitIn(app.prompts, () => {
            put('biometricSecret', { proof: `secret ${++secrets}`, enrolment: world.enrolment });
            return world.disk.biometricSecret.proof;
          }),
        release: () =>
          waitIn(app.prompts, () => {
            const secret = world.disk.biometricSecret;
            if (secret?.enrolment !== world.enrolment) return null;
            heard()?.recognised();
            return secret.proof;
          }),
        forget: () => io(() => put('biometricSecret', null)),
      },
      wipe: (reason) => app.sessionMachine.signOut(reason),
      publish(state) {
        app.lock = state;
        heard()?.lock(state);
      },
    });

    world.app = app;
    void app.lockMachine.setPresence('active');
    void app.sessionMachine.resume();
  }

  return world;
}
