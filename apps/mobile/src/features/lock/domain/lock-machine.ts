import type { Presence } from './absence';
import { createAutoLock } from './auto-lock';
import { createBiometricKey } from './biometric-key';
import { INITIAL_LOCK, type LockPorts } from './lock';
import { createOwnerChecks } from './owner-checks';
import { createPasscodePad } from './passcode-pad';
import { createScene } from './scene';

/** Moves the lock between its phases. The clock, the store and biometrics come in as ports, and screens only show the state. */
export function createLockMachine(ports: LockPorts) {
  const scene = createScene(ports);
  const { record } = scene;
  const pad = createPasscodePad(ports, scene, { proved, saved });
  const biometrics = createBiometricKey(ports, scene, proved);
  const checks = createOwnerChecks(ports, scene, pad, biometrics);
  const autoLock = createAutoLock(ports, scene, left);
  let passwordGiven = false;

  /** A task that the lock interrupted starts over. */
  const open = () => scene.enter('open', { step: scene.state.task && 'current' });

  const clearCount = () => record.amend({ failedAttempts: 0 });

  async function lock(autoPrompt: boolean): Promise<void> {
    biometrics.allowAutoPrompt(autoPrompt);
    passwordGiven = false;
    // The last try was saved and then cut short, and it counts.
    if (scene.attemptsLeft() <= 0) return ports.wipe('lockedOut');
    scene.enter('locked', { step: 'current' });
    checks.dropConfirmation();
  }

  async function left(how: 'away' | 'untouched'): Promise<void> {
    const { phase } = scene.state;
    passwordGiven = false;
    if (phase === 'setup') return ports.wipe('noPasscode');
    if (phase === 'locked' && how === 'untouched') return pad.clear();
    // Nobody is there to answer a prompt on an untouched phone.
    if (phase === 'open' || phase === 'offer' || phase === 'locked') await lock(how === 'away');
  }

  async function proved(): Promise<void> {
    const cleared = clearCount();
    autoLock.restart();
    if (scene.isOpen()) await checks.pass();
    else open();
    await cleared;
  }

  function saved(): void {
    if (scene.state.phase !== 'setup') checks.finishTask('done');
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

  /** Does whatever waits for the phone's storage. */
  const resume = () => (scene.state.phase === 'unavailable' ? load() : record.catchUp());

  return {
    resume,
    press: pad.press,
    erase: pad.erase,
    startOver: pad.startOver,
    promptBiometrics: biometrics.prompt,
    autoPrompt: biometrics.autoPrompt,
    disableBiometrics: biometrics.disable,
    confirm: checks.confirm,
    startTask: checks.startTask,
    leaveTask: checks.leaveTask,
    checkIdle: autoLock.checkIdle,
    setDelay: autoLock.setDelay,

    /** Call on every change of the sign-in: with how it was made, or with nothing when there is none. */
    async follow(signIn?: { byPassword: boolean }): Promise<void> {
      passwordGiven = signIn?.byPassword ?? false;
      record.adopt(undefined);
      scene.enter('idle', { ...INITIAL_LOCK, task: undefined, presence: scene.state.presence });
      checks.dropConfirmation();
      autoLock.restart();
      if (signIn) await load();
    },

    async setPresence(presence: Presence): Promise<void> {
      if (presence === 'background') pad.clear();
      // The privacy cover lifts only after this, so that no frame shows what the lock is about to hide.
      const judged = autoLock.follow(presence, scene.isOpen() || passwordGiven);
      scene.update({ presence });
      await Promise.all([judged, resume(), presence === 'active' && biometrics.detect()]);
    },

    /** No prompt follows, since a glance at the phone would undo the lock at once. */
    async lockNow(): Promise<void> {
      if (scene.isOpen()) await lock(false);
    },

    async answerOffer(accepted: boolean): Promise<void> {
      if (scene.state.phase !== 'offer' || (accepted && biometrics.isPrompting())) return;
      const current = scene.mark();
      const settled = !accepted || (await biometrics.turnOn());
      if (!current()) return;
      if (settled) open();
      else scene.update({ outcome: 'failed' });
    },
  };
}
