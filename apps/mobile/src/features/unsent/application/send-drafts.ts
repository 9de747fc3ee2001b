import { saveNote } from '../../notes/application/note-saving';
import { sendPhoto } from '../../photos/application/uploads';
import { draftStore, findDraft, waitingDrafts } from '../../drafts/application/drafts';

/** Sends what waits, of one transaction or of all. Resolves to how many drafts are still unsent. */
export async function sendDrafts(transactionId?: string): Promise<number> {
  const waiting = waitingDrafts(draftStore().getState(), transactionId);
  await Promise.all(waiting.map(({ id, type }) => (type === 'note' ? saveNote(id) : sendPhoto(id))));
  return waiting.filter(({ id }) => findDraft(id)).length;
}
