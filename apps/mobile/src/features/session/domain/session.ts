import type { Tokens } from '@bank/contract/wire/session';

/** Why Sign-in is showing. */
export type EndReason =
  | 'signedOut'
  | 'expired'
  | 'revoked'
  | 'credentialsChanged'
  | 'lockedOut'
  | 'forgotPasscode'
  | 'noPasscode'
  | 'damaged'
  | 'notSaved';

/** What only this phone knows of: notes and photos, or a payment or deposit whose outcome is unknown. */
export type UnsentWork = 'drafts' | 'submission';

/** What Sign-in tells the user. */
export interface Ending {
  reason?: EndReason;
  unsent?: UnsentWork[];
  /** The unsent work waits for the same user. Otherwise it was erased. */
  kept?: true;
}

export type Session =
  | { status: 'starting' }
  /** The phone's storage cannot be read for now, so nothing is known about the user. */
  | { status: 'unavailable' }
  | ({ status: 'signedOut' } & Ending)
  /** `byPassword` is false for a sign-in that was found on the phone at launch. */
  | { status: 'signedIn'; userId: string; byPassword: boolean };

/** Kept outside the keychain, which outlives an uninstall on iOS. So its absence means a new install. */
export type InstallMarker = { wiping: boolean } & Ending;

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
  findUnsent: () => Promise<UnsentWork[]>;
  /** Removes all that belongs to the user, the storage key first. */
  erase: () => Promise<void>;
  /** Closes the storage as `erase` does, but leaves the unsent work, its key and whose it is. */
  eraseAllButUnsent: () => Promise<void>;
  cancelCalls: () => void;
  endOnServer: (refreshToken: string) => void;
  publish: (session: Session) => void;
}
