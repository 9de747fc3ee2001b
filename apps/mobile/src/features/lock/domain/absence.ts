export const LOCK_DELAYS = [1, 5] as const;
/** Minutes untouched or in the background. */
export type LockDelay = (typeof LOCK_DELAYS)[number];
export const LONGEST_DELAY: LockDelay = 5;

export const MINUTE_MS = 60_000;

/** In milliseconds. */
export interface Moment {
  /** Counts sleep, but can be set back. */
  wall: number;
  /** Cannot be set, but stops in sleep. */
  steady: number;
  /** The bank's clock, reckoned from its last answer. */
  bank: number;
}

export type Presence = 'active' | 'inactive' | 'background';

export interface Absence {
  left: Moment;
  back: Moment;
}

/** The phone's own corrections to its clock stay under this. */
const DRIFT_MS = 2000;

const lengthsOf = ({ left, back }: Absence) => ({
  wall: back.wall - left.wall,
  steady: back.steady - left.steady,
});

/** By the phone's own clocks: too long, or the clock went back. */
export function isOverdue(absence: Absence, delay: LockDelay): boolean {
  const { wall, steady } = lengthsOf(absence);
  return Math.max(wall, steady) >= delay * MINUTE_MS || wall < steady - DRIFT_MS;
}

/** The phone slept, so only a clock that anyone can set says for how long. */
export function isInDoubt(absence: Absence): boolean {
  const { wall, steady } = lengthsOf(absence);
  return wall > steady + DRIFT_MS;
}

/**
 * Times the app's stays in the background.
 * With `leavesViaInactive` (iOS), an `active` that ends in `background` directly is the stray one that a
 * locked always-on screen sends. The user never came back, so the earlier absence goes on.
 */
export function createAbsenceTimer(now: () => Moment, leavesViaInactive: boolean) {
  let leftAt: Moment | undefined;
  let lastLeftAt: Moment | undefined;
  return {
    /** Gives the absence that this change ends. */
    follow(presence: Presence): Absence | undefined {
      if (presence === 'background') leftAt ??= lastLeftAt ?? now();
      if (presence === 'inactive') lastLeftAt = undefined;
      if (presence !== 'active' || !leftAt) return undefined;
      const left = leftAt;
      lastLeftAt = leavesViaInactive ? left : undefined;
      leftAt = undefined;
      return { left, back: now() };
    },
    /** The user has just proved who they are. */
    restart(): void {
      leftAt &&= now();
      lastLeftAt = undefined;
    },
  };
}
