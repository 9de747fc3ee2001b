import { createAbsenceTimer, LONGEST_DELAY, type LockDelay, type Presence } from './absence';
import {
  INITIAL_LOCK,
  type LockPorts,
  type LockRecord,
  type LockState,
  type Problem,
  type Task,
} from './lock';
import { MAX_ATTEMPTS, PASSCODE_LENGTH, weaknessOf } from './passcode';
import { createRecordKeeper } from './record-keeper';

/** Every rule of the lock. The clock, the store and biometrics come in as ports, and screens only show the state. */
export function createLockMachine(ports: LockPorts) {
  const record = createRecordKeeper(ports.writeRecord);
  const absence = createAbsenceTimer(ports.now, ports.leavesViaInactive);
  let state = INITIAL_LOCK;
  let digits = '';
  let chosen = '';
  let passwordGiven = false;
  let mayAutoPrompt = false;
  let prompting = false;
  /** Goes up whenever the scene changes, so that an answer that was on its way is dropped. */
  let scene = 0;

  function update(change: Partial<LockState> = {}): void {
    const stored = record.get();
    state = {
      ...state,
      ...change,
      typed: digits.length,
      delay: stored?.delay ?? LONGEST_DELAY,
      biometricsOn: stored?.biometricProof !== undefined,
    };
    ports.publish(state);
  }

  function enter(phase: LockState['phase'], change: Partial<LockState> = {}): void {
    scene++;
    digits = chosen = '';
    update({
      phase,
      step: undefined,
      problem: undefined,
      outcome: undefined,
      attemptsLeft: attemptsLeft(),
      ...change,
    });
  }

  const attemptsLeft = () => MAX_ATTEMPTS - (record.get()?.failedAttempts ?? 0);

  /** Returns a check of whether the scene is still the one of this moment. */
  function thisScene(): () => boolean {
    const started = scene;
    return () => scene === started;
  }

  function ask(step: LockState['step']): void {
    digits = '';
    update({ step, problem: undefined });
  }

  function refuse(problem: Problem, step = state.step): void {
    digits = '';
    update({ step, problem, refusals: state.refusals + 1, attemptsLeft: attemptsLeft() });
  }

  const finishTask = (outcome: LockState['outcome']) => enter('open', { task: undefined, outcome });

  function open(): void {
    absence.restart();
    prompting = false;
    // A task that the lock interrupted starts over.
    enter('open', { step: state.task && 'current' });
  }

  async function admit(): Promise<void> {
    const cleared = record.amend({ failedAttempts: 0 });
    open();
    await cleared;
  }

  async function checkBiometrics(): Promise<void> {
    update({ biometricKind: await ports.biometrics.kind().catch(() => undefined) });
  }

  async function lock(autoPrompt: boolean): Promise<void> {
    mayAutoPrompt = autoPrompt;
    // A prompt that never answered must not block this lock's.
    prompting = false;
    if (attemptsLeft() > 0) enter('locked', { step: 'current' });
    // The last try was saved and then cut short, and it counts.
    else await ports.wipe('lockedOut');
  }

  async function load(): Promise<void> {
    enter(state.phase);
    const current = thisScene();
    const [read] = await Promise.allSettled([ports.readRecord(), checkBiometrics()]);
    if (!current()) return;
    if (read.status === 'rejected') return enter('unavailable');
    record.adopt(read.value);
    if (read.value) return passwordGiven ? admit() : lock(true);
    // Whoever finds a sign-in without a passcode must not get to choose one.
    return passwordGiven ? enter('setup', { step: 'choose' }) : ports.wipe('noPasscode');
  }

  async function enrol(): Promise<boolean> {
    const current = thisScene();
    prompting = true;
    const biometricProof = await ports.biometrics.enrol().catch(() => undefined);
    prompting = false;
    const stored = record.get();
    if (biometricProof && stored && current() && (await record.commit({ ...stored, biometricProof }))) {
      update({ biometricsChanged: false });
      return true;
    }
    await ports.biometrics.forget().catch(() => undefined);
    return false;
  }

  async function checkCurrent(passcode: string, stored: LockRecord): Promise<void> {
    if (attemptsLeft() <= 0) return ports.wipe('lockedOut');
    const current = thisScene();
    // Saved before it is checked, so that killing the app gives no free guess.
    const counted = await record.commit({ ...stored, failedAttempts: stored.failedAttempts + 1 });
    if (!current()) return;
    if (!counted) return refuse('storage');
    if (!ports.matches(passcode, stored.passcodeHash))
      return attemptsLeft() > 0 ? refuse('wrong') : ports.wipe('lockedOut');
    if (state.phase === 'locked') return admit();
    void record.amend({ failedAttempts: 0 });
    if (state.task === 'changePasscode') return ask('choose');
    const enrolled = await enrol();
    if (current()) finishTask(enrolled ? 'done' : 'failed');
  }

  function choose(passcode: string): void {
    const stored = record.get();
    const weakness = weaknessOf(passcode);
    if (weakness) return refuse(weakness);
    if (stored && ports.matches(passcode, stored.passcodeHash)) return refuse('unchanged');
    chosen = passcode;
    ask('repeat');
  }

  async function confirm(passcode: string): Promise<void> {
    if (passcode !== chosen) return refuse('mismatch', 'choose');
    const current = thisScene();
    const passcodeHash = await ports.hash(passcode).catch(() => undefined);
    if (!current()) return;
    const saved =
      passcodeHash !== undefined &&
      (await record.commit({ delay: LONGEST_DELAY, ...record.get(), passcodeHash, failedAttempts: 0 }));
    if (!current()) return;
    if (!saved) refuse('storage');
    else if (state.phase !== 'setup') finishTask('done');
    else if (state.biometricKind) enter('offer');
    else open();
  }

  async function dropBiometrics(): Promise<void> {
    const dropped = record.amend({ biometricProof: undefined });
    update();
    await Promise.allSettled([dropped, ports.biometrics.forget()]);
  }

  async function promptBiometrics(): Promise<void> {
    const proof = record.get()?.biometricProof;
    const ready = state.phase === 'locked' && state.presence === 'active' && state.biometricKind;
    if (!ready || prompting || proof === undefined) return;
    const current = thisScene();
    mayAutoPrompt = false;
    prompting = true;
    // A cancel, a mismatch and a lockout all throw. They leave the pad, and use no attempt.
    const released = await ports.biometrics.release().catch(() => undefined);
    if (!current()) return;
    prompting = false;
    if (released === proof) return admit();
    if (released === undefined) return;
    update({ biometricsChanged: true });
    await dropBiometrics();
  }

  /** Does whatever waits for the phone's storage. */
  const resume = () => (state.phase === 'unavailable' ? load() : record.catchUp());

  return {
    resume,
    promptBiometrics,

    /** Call on every change of the sign-in: with how it was made, or with nothing when there is none. */
    async follow(signIn?: { byPassword: boolean }): Promise<void> {
      passwordGiven = signIn?.byPassword ?? false;
      prompting = false;
      record.adopt(undefined);
      absence.restart();
      state = { ...INITIAL_LOCK, presence: state.presence };
      enter('idle');
      if (signIn) await load();
    },

    async setPresence(presence: Presence): Promise<void> {
      const overdue = absence.overdue(presence, state.delay);
      if (overdue) passwordGiven = false;
      // Digits left on the pad would give a part of the passcode to whoever comes next.
      if (presence === 'background' && digits.length < PASSCODE_LENGTH) digits = '';
      let closing: Promise<void> | undefined;
      // The privacy cover lifts only after this, so that no frame shows what the lock is about to hide.
      if (overdue && state.phase === 'setup') closing = ports.wipe('noPasscode');
      else if (overdue && ['open', 'offer', 'locked'].includes(state.phase)) closing = lock(true);
      update({ presence });
      await Promise.all([closing, resume(), presence === 'active' && checkBiometrics()]);
    },

    /** No prompt follows, since a glance at the phone would undo the lock at once. */
    async lockNow(): Promise<void> {
      if (state.phase === 'open') await lock(false);
    },

    async press(digit: string): Promise<void> {
      if (!state.step || digits.length >= PASSCODE_LENGTH || !/^\d$/.test(digit)) return;
      digits += digit;
      update();
      if (digits.length < PASSCODE_LENGTH) return;
      const stored = record.get();
      if (state.step === 'choose') choose(digits);
      else if (state.step === 'repeat') await confirm(digits);
      else if (stored) await checkCurrent(digits, stored);
    },

    erase(): void {
      if (digits.length >= PASSCODE_LENGTH) return;
      digits = digits.slice(0, -1);
      update();
    },

    /** From repeating a new passcode back to choosing it. */
    startOver(): void {
      if (state.step === 'repeat' && digits.length < PASSCODE_LENGTH) ask('choose');
    },

    /** For the Unlock screen to call whenever it could prompt. It does so once for each lock. */
    async autoPrompt(): Promise<void> {
      if (mayAutoPrompt) await promptBiometrics();
    },

    async answerOffer(accepted: boolean): Promise<void> {
      if (state.phase !== 'offer' || (accepted && prompting)) return;
      const current = thisScene();
      const settled = !accepted || (await enrol());
      if (!current()) return;
      if (settled) open();
      else update({ outcome: 'failed' });
    },

    startTask(task: Task): void {
      if (state.phase === 'open') enter('open', { task, step: 'current' });
    },

    async leaveTask(): Promise<void> {
      if (state.phase !== 'open') return update({ task: undefined });
      finishTask(undefined);
      // Leaving while the last try is being saved is no way round it.
      if (attemptsLeft() <= 0) await ports.wipe('lockedOut');
    },

    async disableBiometrics(): Promise<void> {
      if (state.phase === 'open') await dropBiometrics();
    },

    /** False if the choice could not be saved. */
    async setDelay(delay: LockDelay): Promise<boolean> {
      const stored = record.get();
      const saved =
        state.phase === 'open' && stored !== undefined && (await record.commit({ ...stored, delay }));
      update();
      return saved;
    },
  };
}
