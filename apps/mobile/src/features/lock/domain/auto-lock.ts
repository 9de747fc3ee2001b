import {
  createAbsenceTimer,
  isInDoubt,
  isOverdue,
  MINUTE_MS,
  type Absence,
  type LockDelay,
  type Presence,
} from './absence';
import type { LockPorts } from './lock';
import type { Scene } from './scene';

/** Use that needs no touch, such as reading, holds the lock off for this long at most. */
const ABSORBED_MINUTES = 15;

/** Decides when the app has been left for too long, in the background or on screen. */
export function createAutoLock(
  ports: LockPorts,
  scene: Scene,
  onLeft: (how: 'away' | 'untouched') => Promise<void>,
) {
  const timer = createAbsenceTimer(ports.now, ports.leavesViaInactive);
  let attendedAt = ports.now().steady;
  /** Absences that the bank has yet to time. */
  const untimed = new Set<Absence>();

  const showDoubt = () => scene.update({ inDoubt: [...untimed].some(isInDoubt) });

  async function timeAtBank(absence: Absence): Promise<void> {
    untimed.add(absence);
    showDoubt();
    const bankTime = await ports.askBankTime();
    if (!untimed.delete(absence)) return;
    const waited = ports.now().steady - absence.back.steady;
    const overdue =
      bankTime === undefined
        ? isInDoubt(absence)
        : bankTime - waited - absence.left.bank >= scene.state.delay * MINUTE_MS;
    const closing = overdue && onLeft('away');
    showDoubt();
    await closing;
  }

  return {
    /** It locks, or raises the doubt, before it first waits. */
    async follow(presence: Presence, isAtStake: boolean): Promise<void> {
      const absence = timer.follow(presence);
      if (!absence) return;
      attendedAt = absence.back.steady;
      if (isOverdue(absence, scene.state.delay)) await onLeft('away');
      else if (isAtStake) await timeAtBank(absence);
    },

    /** Call about every second. A phone does not sleep while the app is on screen, so the steady clock is enough. */
    checkIdle: async (): Promise<void> => {
      const { presence, delay } = scene.state;
      const { lastAt, absorbed } = ports.use();
      const { steady } = ports.now();
      const limit = (absorbed ? ABSORBED_MINUTES : delay) * MINUTE_MS;
      if (presence === 'background' || steady - Math.max(lastAt, attendedAt) < limit) return;
      attendedAt = steady;
      await onLeft('untouched');
    },

    /** False if the choice could not be saved. */
    setDelay: async (delay: LockDelay): Promise<boolean> => {
      const stored = scene.record.get();
      if (!stored || !scene.isOpen()) return false;
      const kept = await scene.record.commit({ ...stored, delay });
      scene.update();
      return kept;
    },

    /** The user has just proved who they are. */
    restart(): void {
      timer.restart();
      attendedAt = ports.now().steady;
      untimed.clear();
      showDoubt();
    },
  };
}
