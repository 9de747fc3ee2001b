import { getRandomBytesAsync } from 'expo-crypto';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { bankNow } from '../../../core/bank-day';
import { latestUse } from '../../../core/in-use';
import { signOut } from '../../session/application/session';
import { INITIAL_LOCK } from '../domain/lock';
import { createLockMachine } from '../domain/lock-machine';
import { askBankTime } from '../infrastructure/bank-time';
import { biometrics } from '../infrastructure/biometrics';
import { hashPasscode, matchesHash } from '../infrastructure/passcode-hash';
import { readRecord, writeRecord } from '../infrastructure/stored-record';

export const useLock = create(() => INITIAL_LOCK);

export const lock = createLockMachine({
  now: () => ({ wall: Date.now(), steady: performance.now(), bank: bankNow() }),
  askBankTime,
  use: latestUse,
  leavesViaInactive: Platform.OS === 'ios',
  readRecord,
  writeRecord,
  hash: async (passcode) => hashPasscode(passcode, await getRandomBytesAsync(16)),
  matches: matchesHash,
  biometrics,
  wipe: signOut,
  publish: (state) => useLock.setState(state, true),
});
