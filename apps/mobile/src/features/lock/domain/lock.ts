import type { LockDelay, Moment, Presence } from './absence';
import type { Weakness } from './passcode';

export type BiometricKind = 'faceId' | 'touchId' | 'fingerprint' | 'face' | 'other';

/** One item in the secure store, so that the count and the hash can never be out of step. */
export interface LockRecord {
  passcodeHash: string;
  failedAttempts: number;
  delay: LockDelay;
  /** The digest of the secret that biometrics release. They are on while it is here. */
  biometricProof?: string;
}

/** What the current passcode is asked for while the app is open. */
export type Task = 'changePasscode' | 'enableBiometrics';

export type Problem = Weakness | 'mismatch' | 'unchanged' | 'wrong' | 'storage';

export interface LockState {
  /** Account data shows only in `open`. `idle` is signed out, or not decided yet. */
  phase: 'idle' | 'unavailable' | 'setup' | 'offer' | 'locked' | 'open';
  presence: Presence;
  /** Which passcode the pad is taking. */
  step?: 'current' | 'choose' | 'repeat';
  /** How many digits are in. The digits themselves stay inside the machine. */
  typed: number;
  problem?: Problem;
  /** Goes up with each refused code, for the shake. */
  refusals: number;
  attemptsLeft: number;
  task?: Task;
  outcome?: 'done' | 'failed';
  delay: LockDelay;
  /** The strong biometrics that the phone can use right now. */
  biometricKind?: BiometricKind;
  biometricsOn: boolean;
  /** Set when a newly enrolled finger or face turned biometrics off. */
  biometricsChanged: boolean;
}

export interface LockPorts {
  now: () => Moment;
  leavesViaInactive: boolean;
  /** Throws when the store cannot be read for now. */
  readRecord: () => Promise<LockRecord | undefined>;
  /** Writes land in the order asked, and never after the wipe. */
  writeRecord: (record: LockRecord) => Promise<void>;
  hash: (passcode: string) => Promise<string>;
  matches: (passcode: string, hash: string) => boolean;
  biometrics: {
    kind: () => Promise<BiometricKind | undefined>;
    /** Prompts, binds a new secret to the enrolled biometrics, and gives its proof. Throws on any failure. */
    enrol: () => Promise<string>;
    /** Prompts, and gives the secret's proof, or null if the enrolment has changed. Throws on any failure. */
    release: () => Promise<string | null>;
    forget: () => Promise<void>;
  };
  wipe: (reason: 'lockedOut' | 'noPasscode') => Promise<void>;
  publish: (state: LockState) => void;
}

export const INITIAL_LOCK: LockState = {
  phase: 'idle',
  presence: 'active',
  typed: 0,
  refusals: 0,
  attemptsLeft: 0,
  delay: 5,
  biometricsOn: false,
  biometricsChanged: false,
};
