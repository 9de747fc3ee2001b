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

/** What the user is asked to approve with the passcode or biometrics. */
export interface Confirmation {
  /** Such as "Pay $25.00 to Ada". The system's prompt shows it too. */
  action: string;
  why: string;
}

export type Problem = Weakness | 'mismatch' | 'unchanged' | 'wrong' | 'storage';

export interface LockState {
  /** Account data shows only in `open`. `idle` is signed out, or not decided yet. */
  phase: 'idle' | 'unavailable' | 'setup' | 'offer' | 'locked' | 'open';
  presence: Presence;
  /** The app stays covered while the bank is asked how long the phone slept. */
  inDoubt: boolean;
  /** Which passcode the pad is taking. */
  step?: 'current' | 'choose' | 'repeat';
  /** How many digits are in. The digits themselves stay inside the machine. */
  typed: number;
  problem?: Problem;
  /** Goes up with each refused code, for the shake. */
  refusals: number;
  attemptsLeft: number;
  task?: Task;
  confirming?: Confirmation;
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
  /** Undefined when the bank does not answer soon. */
  askBankTime: () => Promise<number | undefined>;
  /** The last touch or key by the steady clock, and whether the user is at something that needs none. */
  use: () => { lastAt: number; absorbed: boolean };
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
    release: (prompt?: string) => Promise<string | null>;
    forget: () => Promise<void>;
  };
  wipe: (reason: 'lockedOut' | 'noPasscode') => Promise<void>;
  publish: (state: LockState) => void;
}

export const INITIAL_LOCK: LockState = {
  phase: 'idle',
  presence: 'active',
  inDoubt: false,
  typed: 0,
  refusals: 0,
  attemptsLeft: 0,
  delay: 5,
  biometricsOn: false,
  biometricsChanged: false,
};
