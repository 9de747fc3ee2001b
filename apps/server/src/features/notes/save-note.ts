import { checkNote, checkNoteVersion, storedNote } from '@bank/contract/notes';
import type { Transaction } from '@bank/contract/wire/transactions';
import type { Database } from '../../core/database/connection';
import { PREPARED } from '../../core/database/prepared';
import { enforce, HttpError } from '../../core/errors';
import { readTransaction, rowColumns } from '../transactions/rows';

interface NoteChange {
  note: string | null;
  baseVersion?: number;
}

/** One statement compares the version and writes, so of two devices that save at once only one wins. */
export async function saveNote(
  db: Database,
  userId: string,
  id: string,
  change: NoteChange,
): Promise<Transaction> {
  const { note, baseVersion } = change;
  enforce(checkNote(note));
  const saved = await db
    .updateTable('transactions')
    .set({ note: storedNote(note) })
    .where((eb) => eb.and({ id, userId, noteVersion: baseVersion }))
    .returning(rowColumns)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  if (saved) return saved;

  const current = await readTransaction(db, userId, id);
  const stale = checkNoteVersion(current, baseVersion);
  if (stale) throw new HttpError(409, stale, { note: current.note, noteVersion: current.noteVersion });
  // The row reached that version between the two statements.
  return saveNote(db, userId, id, change);
}
