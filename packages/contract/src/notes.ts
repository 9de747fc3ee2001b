import { refusal, type Refusal } from './refusal';
import { fitsLength, isStorable } from './text';

export const MAX_NOTE_LENGTH = 500;

/** A blank note is no note. Any other is kept exactly as typed. */
export const storedNote = (text: string | null): string | null => (text?.trim() ? text : null);

export function checkNote(text: string | null): Refusal | undefined {
  const note = storedNote(text) ?? '';
  if (!isStorable(note)) {
    return refusal('note_unstorable', 'The note holds a character that cannot be stored', 'note');
  }
  if (fitsLength(note, MAX_NOTE_LENGTH)) return undefined;
  return refusal('note_too_long', `A note can have at most ${MAX_NOTE_LENGTH} characters`, 'note');
}

/** What the bank holds now. A `note_conflict` answer carries these fields. */
export interface CurrentNote {
  note: string | null;
  noteVersion: number;
}

/** A save that names no version overwrites whatever is there. */
export function checkNoteVersion(current: CurrentNote, baseVersion: number | undefined): Refusal | undefined {
  if (baseVersion === undefined || baseVersion === current.noteVersion) return undefined;
  return refusal('note_conflict', 'This note was changed on another device');
}
