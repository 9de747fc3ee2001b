import { isBlocked, useVerdict } from '../../update-gate/application/watch';
import type { LockState } from '../domain/lock';
import { useLock } from './lock';

export const isLocked = ({ phase, inDoubt }: LockState) => phase !== 'open' || inDoubt;

/** True while the lock or the update block is in front of the app, which stays mounted and must keep still. */
export function useAppHidden(): boolean {
  const blocked = useVerdict() === 'blocked';
  return useLock(isLocked) || blocked;
}

export const isAppHidden = (): boolean => isLocked(useLock.getState()) || isBlocked();
