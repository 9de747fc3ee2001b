import type { Tokens } from '@bank/contract/wire/session';

/** Why Sign-in is showing. */
export type EndReason =
  | 'signedOut'
  | 'expired'
  | 'revoked'
  | 'lockedOut'
  | 'forgotPasscode'
  | 'noPasscode'
  | 'damaged'
  | 'notSaved';

export type Session =
  | { status: 'starting' }
  /** The phone's storage cannot be read for now, so nothing is known about the user. */
  | { status: 'unavailable' }
  | { status: 'signedOut'; reason?: EndReason }
  /** `byPassword` is false for a sign-in that was found on the phone at launch. */
  | { status: 'signedIn'; userId: string; byPassword: boolean };

/** Kept outside the keychain, which outlives an uninstall on iOS. So its absence means a new install. */
export type InstallMarker = { wiping: false } | { wiping: true; reason?: EndReason };

export type TokenName = keyof Tokens;

/** Any of the storage calls may throw, which means "not now", never "not there". */
export interface SessionPorts {
  readMarker: () => Promise<InstallMarker | undefined>;
  writeMarker: (marker: InstallMarker) => Promise<void>;
  readToken: (name: TokenName) => Promise<string | null>;
  /** Null removes it. Writes land in the order asked, and never after `erase`. */
  writeToken: (name: TokenName, value: string | null) => Promise<void>;
  /** False if there is no storage key. */
  openStorage: () => Promise<boolean>;
  createStorage: () => Promise<void>;
  /** Removes all that belongs to the user, the storage key first. */
  erase: () => Promise<void>;
  cancelCalls: () => void;
  endOnServer: (refreshToken: string) => void;
  publish: (session: Session) => void;
}
