export const LOCK_DELAYS = [1, 5] as const;
/** Minutes in the background. */
export type LockDelay = (typeof LOCK_DELAYS)[number];
export const LONGEST_DELAY: LockDelay = 5;

/** In milliseconds. `wall` counts sleep but can be set back; `steady` cannot be set, but stops in sleep. */
export interface Moment {
  wall: number;
  steady: number;
}

export type Presence = 'active' | 'inactive' | 'background';

/** The phone's own corrections to its clock stay under this. */
const DRIFT_MS = 2000;

/**
 * Times the app's stays in the background.
 * With `leavesViaInactive` (iOS), an `active` that ends in `background` directly is the stray one that a
 * locked always-on screen sends. The user never came back, so the earlier absence goes on.
 */
export function createAbsenceTimer(now: () => Moment, leavesViaInactive: boolean) {
  let leftAt: Moment | undefined;
  let lastLeftAt: Moment | undefined;
  return {
    /** True when this change ends an absence that was too long, or whose length cannot be trusted. */
    overdue(presence: Presence, delay: LockDelay): boolean {
      if (presence === 'background') leftAt ??= lastLeftAt ?? now();
      if (presence === 'inactive') lastLeftAt = undefined;
      if (presence !== 'active' || !leftAt) return false;
      const back = now();
      const [wall, steady] = [back.wall - leftAt.wall, back.steady - leftAt.steady];
      lastLeftAt = leavesViaInactive ? leftAt : undefined;
      leftAt = undefined;
      return Math.max(wall, steady) >= delay * 60_000 || wall < steady - DRIFT_MS;
    },
    /** The user has just proved who they are. */
    restart(): void {
      leftAt &&= now();
      lastLeftAt = undefined;
    },
  };
}
