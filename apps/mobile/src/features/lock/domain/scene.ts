import { LONGEST_DELAY } from './absence';
import { INITIAL_LOCK, type LockPorts, type LockState } from './lock';
import { MAX_ATTEMPTS } from './passcode';
import { createRecordKeeper } from './record-keeper';

/** What the lock's parts share: the state that the screens show, and the stored record behind it. */
export function createScene({ publish, writeRecord }: LockPorts) {
  const record = createRecordKeeper(writeRecord);
  let state = INITIAL_LOCK;
  let changes = 0;

  const attemptsLeft = () => MAX_ATTEMPTS - (record.get()?.failedAttempts ?? 0);

  function update(change: Partial<LockState> = {}): void {
    const stored = record.get();
    state = {
      ...state,
      ...change,
      delay: stored?.delay ?? LONGEST_DELAY,
      biometricsOn: stored?.biometricProof !== undefined,
    };
    publish(state);
  }

  return {
    record,
    attemptsLeft,
    update,
    isOpen: () => state.phase === 'open',

    get state(): LockState {
      return state;
    },

    /** Changes the scene, with an empty pad. */
    enter(phase: LockState['phase'], change: Partial<LockState> = {}): void {
      changes++;
      const cleared = { typed: 0, step: undefined, problem: undefined, outcome: undefined };
      update({ ...cleared, attemptsLeft: attemptsLeft(), ...change, phase });
    },

    /** Returns a check of whether the scene is still this one, so that an answer that was on its way is dropped. */
    mark(): () => boolean {
      const marked = changes;
      return () => changes === marked;
    },
  };
}

export type Scene = ReturnType<typeof createScene>;
