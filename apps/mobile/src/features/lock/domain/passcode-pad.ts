import { LONGEST_DELAY } from './absence';
import type { LockPorts, LockRecord, LockState, Problem } from './lock';
import { PASSCODE_LENGTH, weaknessOf } from './passcode';
import type { Scene } from './scene';

interface Outcomes {
  /** The current passcode was given. */
  proved: () => Promise<void>;
  /** A new one is stored. */
  saved: () => void;
}

/** Takes digits: checks the current passcode on the count of five, or chooses a new one. */
export function createPasscodePad(ports: LockPorts, scene: Scene, on: Outcomes) {
  const { record } = scene;
  let digits = '';
  let chosen = '';

  const isChecking = () => scene.state.typed === PASSCODE_LENGTH;

  const ask = (step: LockState['step']) => scene.update({ step, typed: 0, problem: undefined });

  function refuse(problem: Problem, step = scene.state.step): void {
    const refusals = scene.state.refusals + 1;
    scene.update({ step, problem, refusals, typed: 0, attemptsLeft: scene.attemptsLeft() });
  }

  async function checkCurrent(passcode: string, stored: LockRecord): Promise<void> {
    if (scene.attemptsLeft() <= 0) return ports.wipe('lockedOut');
    const current = scene.mark();
    // Saved before it is checked, so that killing the app gives no free guess.
    const counted = await record.commit({ ...stored, failedAttempts: stored.failedAttempts + 1 });
    if (!current()) return;
    if (!counted) return refuse('storage');
    if (ports.matches(passcode, stored.passcodeHash)) return on.proved();
    return scene.attemptsLeft() > 0 ? refuse('wrong') : ports.wipe('lockedOut');
  }

  function choose(passcode: string): void {
    const stored = record.get();
    const weakness = weaknessOf(passcode);
    if (weakness) return refuse(weakness);
    if (stored && ports.matches(passcode, stored.passcodeHash)) return refuse('unchanged');
    chosen = passcode;
    ask('repeat');
  }

  async function repeat(passcode: string): Promise<void> {
    if (passcode !== chosen) return refuse('mismatch', 'choose');
    const current = scene.mark();
    const passcodeHash = await ports.hash(passcode).catch(() => undefined);
    if (!current()) return;
    const saved =
      passcodeHash !== undefined &&
      (await record.commit({ delay: LONGEST_DELAY, ...record.get(), passcodeHash, failedAttempts: 0 }));
    if (!current()) return;
    if (!saved) return refuse('storage');
    chosen = '';
    on.saved();
  }

  return {
    askForNew: () => ask('choose'),

    /** Digits left on the pad would give a part of the passcode to whoever comes next. */
    clear: (): void => {
      if (!isChecking()) scene.update({ typed: 0 });
    },

    press: async (digit: string): Promise<void> => {
      const { step, typed } = scene.state;
      if (!step || isChecking() || !/^\d$/.test(digit)) return;
      const passcode = digits.slice(0, typed) + digit;
      const isWhole = passcode.length === PASSCODE_LENGTH;
      digits = isWhole ? '' : passcode;
      scene.update({ typed: passcode.length });
      if (!isWhole) return;
      const stored = record.get();
      if (step === 'choose') choose(passcode);
      else if (step === 'repeat') await repeat(passcode);
      else if (stored) await checkCurrent(passcode, stored);
    },

    erase: (): void => {
      if (!isChecking()) scene.update({ typed: Math.max(scene.state.typed - 1, 0) });
    },

    /** From repeating a new passcode back to choosing it. */
    startOver: (): void => {
      if (scene.state.step === 'repeat' && !isChecking()) ask('choose');
    },
  };
}

export type PasscodePad = ReturnType<typeof createPasscodePad>;
