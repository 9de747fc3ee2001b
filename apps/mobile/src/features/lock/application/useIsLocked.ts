import type { LockState } from '../domain/lock';
import { useLock } from './lock';

const hidesData = ({ phase }: LockState) => phase !== 'open';

export const useIsLocked = (): boolean => useLock(hidesData);

export const isLocked = (): boolean => hidesData(useLock.getState());
