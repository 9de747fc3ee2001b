import type { Transaction } from '@bank/contract/wire/transactions';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { catchUp } from '../../../core/store/catch-up';
import { bankStore } from '../../../core/store/store';
import { draftStore, dropDraft } from './drafts';

/** Waits for the user's own delete, whose rows take their drafts along. A delete made elsewhere leaves them. */
export async function deleteWithDrafts(
  deletion: Promise<void>,
  goes: (row: Transaction) => boolean,
): Promise<void> {
  const { rows } = bankStore().getState();
  const drafts = Object.values(draftStore().getState().drafts).filter(({ subject }) => {
    const row = subject && rows.get(subject.id);
    return row && goes(row);
  });
  await deletion.catch(unlessAlreadyGone);
  await Promise.all([...drafts.map(dropDraft), catchUp()]);
}
