import type { LockDelay, Presence } from './absence';
import { createAutoLock } from './auto-lock';
import { createBiometricKey } from './biometric-key';
import { INITIAL_LOCK, type Confirmation, type LockPorts, type LockState, type Task } from './lock';
import { createPasscodePad } from './passcode-pad';
import { createScene } from './scene';

/** Moves the lock between its phases. The clock, the store and biometrics come in as ports, and screens only show the state. */
export function createLockMachine(ports: LockPorts) {
  const scene = createScene(ports);
  const { record } = scene;
  const pad = createPasscodePad(ports, scene, { proved, saved });
  const biometrics = createBiometricKey(ports, scene, proved);
  const autoLock = createAutoLock(ports, scene, left);
  let passwordGiven = false;
  let mayAutoPrompt = false;
  let tellAsker: ((confirmed: boolean) => void) | undefined;

  function endConfirmation(confirmed: boolean): void {
    if (!tellAsker) return;
    tellAsker(confirmed);
    tellAsker = undefined;
    scene.update({ confirming: undefined });
  }

  function finishTask(outcome: LockState['outcome']): void {
    scene.enter('open', { task: undefined, outcome });
    endConfirmation(false);
  }

  /** A task that the lock interrupted starts over. */
  const open = () => scene.enter('open', { step: scene.state.task && 'current' });

  const clearCount = () => record.amend({ failedAttempts: 0 });

  async function lock(autoPrompt: boolean): Promise<void> {
    mayAutoPrompt = autoPrompt;
    passwordGiven = false;
    // The last try was saved and then cut short, and it counts.
    if (scene.attemptsLeft() <= 0) return ports.wipe('lockedOut');
    scene.enter('locked', { step: 'current' });
    endConfirmation(false);
  }

  async function left(how: 'away' | 'untouched'): Promise<void> {
    const { phase } = scene.state;
    passwordGiven = false;
    if (phase === 'setup') return ports.wipe('noPasscode');
    if (phase === 'locked' && how === 'untouched') return pad.clear();
    // Nobody is there to answer a prompt on an untouched phone.
    if (phase === 'open' || phase === 'offer' || phase === 'locked') await lock(how === 'away');
  }

  async function enableBiometrics(): Promise<void> {
    const current = scene.mark();
    const enrolled = await biometrics.turnOn();
    if (current()) finishTask(enrolled ? 'done' : 'failed');
  }

  async function proved(): Promise<void> {
    const { phase, task } = scene.state;
    const cleared = clearCount();
    autoLock.restart();
    if (phase !== 'open' || !task) {
      open();
      endConfirmation(true);
    } else if (task === 'changePasscode') pad.askForNew();
    else await enableBiometrics();
    await cleared;
  }

  function saved(): void {
    if (scene.state.phase !== 'setup') finishTask('done');
    else if (scene.state.biometricKind) scene.enter('offer');
    else open();
  }

  async function load(): Promise<void> {
    scene.enter(scene.state.phase);
    const current = scene.mark();
    const [read] = await Promise.allSettled([ports.readRecord(), biometrics.detect()]);
    if (!current()) return;
    if (read.status === 'rejected') return scene.enter('unavailable');
    record.adopt(read.value);
    // Whoever finds a sign-in without a passcode must not get to choose one.
    if (!passwordGiven) return read.value ? lock(true) : ports.wipe('noPasscode');
    if (!read.value) return scene.enter('setup', { step: 'choose' });
    const cleared = clearCount();
    open();
    await cleared;
  }

  async function promptBiometrics(): Promise<void> {
    if (!biometrics.canPrompt()) return;
    mayAutoPrompt = false;
    await biometrics.prompt();
  }

  /** Does whatever waits for the phone's storage. */
  const resume = () => (scene.state.phase === 'unavailable' ? load() : record.catchUp());

  const isOpen = () => scene.state.phase === 'open';

  return {
    resume,
    promptBiometrics,
    press: pad.press,
    erase: pad.erase,
    startOver: pad.startOver,
    checkIdle: () => autoLock.checkIdle(),

    /** Call on every change of the sign-in: with how it was made, or with nothing when there is none. */
    async follow(signIn?: { byPassword: boolean }): Promise<void> {
      passwordGiven = signIn?.byPassword ?? false;
      record.adopt(undefined);
      scene.enter('idle', { ...INITIAL_LOCK, task: undefined, presence: scene.state.presence });
      endConfirmation(false);
      autoLock.restart();
      if (signIn) await load();
    },

    async setPresence(presence: Presence): Promise<void> {
      if (presence === 'background') pad.clear();
      // The privacy cover lifts only after this, so that no frame shows what the lock is about to hide.
      const judged = autoLock.follow(presence, isOpen() || passwordGiven);
      scene.update({ presence });
      await Promise.all([judged, resume(), presence === 'active' && biometrics.detect()]);
    },

    /** No prompt follows, since a glance at the phone would undo the lock at once. */
    async lockNow(): Promise<void> {
      if (isOpen()) await lock(false);
    },

    /** For the Unlock screen to call whenever it could prompt. It does so once for each lock. */
    async autoPrompt(): Promise<void> {
      if (mayAutoPrompt) await promptBiometrics();
    },

    async answerOffer(accepted: boolean): Promise<void> {
      if (scene.state.phase !== 'offer' || (accepted && biometrics.isPrompting())) return;
      const current = scene.mark();
      const settled = !accepted || (await biometrics.turnOn());
      if (!current()) return;
      if (settled) open();
      else scene.update({ outcome: 'failed' });
    },

    /** Asks for the passcode or biometrics, for one action. False if the user cancels, or the app locks or wipes first. */
    confirm(confirming: Confirmation): Promise<boolean> {
      if (!isOpen() || scene.state.step) return Promise.resolve(false);
      return new Promise((resolve) => {
        tellAsker = resolve;
        scene.enter('open', { confirming, step: 'current' });
        void promptBiometrics();
      });
    },

    startTask(task: Task): void {
      if (!isOpen()) return;
      scene.enter('open', { task, step: 'current' });
      endConfirmation(false);
    },

    /** Also cancels a confirmation. */
    async leaveTask(): Promise<void> {
      if (!isOpen()) return scene.update({ task: undefined });
      finishTask(undefined);
      // Leaving while the last try is being saved is no way round it.
      if (scene.attemptsLeft() <= 0) await ports.wipe('lockedOut');
    },

    async disableBiometrics(): Promise<void> {
      if (isOpen()) await biometrics.turnOff();
    },

    /** False if the choice could not be saved. */
    async setDelay(delay: LockDelay): Promise<boolean> {
      const stored = record.get();
      const kept = isOpen() && stored !== undefined && (await record.commit({ ...stored, delay }));
      scene.update();
      return kept;
    },
  };
}
