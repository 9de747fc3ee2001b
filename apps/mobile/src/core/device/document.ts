import type { FileTransfer } from '../api/api-client';

export interface Document {
  /** With its extension, and no slash. */
  name: string;
  type: string;
  bytes: Uint8Array;
}

export type SaveOutcome = 'saved' | 'cancelled';

/** A document that may be too large to hold in memory. */
export interface DownloadFile {
  fill: FileTransfer;
  save: () => Promise<SaveOutcome>;
  share: () => Promise<void>;
  /** Removes the app's own copy. */
  discard: () => void;
}
