export interface Document {
  /** With its extension, and no slash. */
  name: string;
  type: string;
  bytes: Uint8Array;
}

export type SaveOutcome = 'saved' | 'cancelled';
