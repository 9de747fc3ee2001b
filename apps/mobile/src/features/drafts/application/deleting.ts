import { unlessAlreadyGone } from '../../../core/api/api-error';
import { catchUp } from '../../../core/store/catch-up';
import { bankStore } from '../../../core/store/store';
import type { Subject } from '../domain/draft';
import { draftStore, dropDraft } from './drafts';

/** Waits for the user's own delete, whose rows take their drafts along. A delete made elsewhere leaves them. */
export async function deleteWithDrafts(
  deletion: Promise<void>,
  goes: (row: Subject) => boolean,
): Promise<void> {
  const { rows } = bankStore().getState();
  const drafts = Object.values(draftStore().getState().drafts).filter(
    ({ subject }) => subject && goes(rows.get(subject.id) ?? subject),
  );
  await deletion.catch(unlessAlreadyGone);
  await Promise.all([...drafts.map(dropDraft), catchUp()]);
}
