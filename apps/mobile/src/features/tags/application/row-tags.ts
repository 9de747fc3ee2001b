import { defaultTagColor, tagNamed } from '@bank/contract/tags';
import { tidy } from '@bank/contract/text';
import type { RowTag, Transaction } from '@bank/contract/wire/transactions';
import { createStore, useStore } from 'zustand';
import { api } from '../../../core/api/api';
import { hasCode } from '../../../core/api/api-error';
import { newId } from '../../../core/ids';
import { oneAtATime } from '../../../core/one-at-a-time';
import { perSignIn } from '../../../core/sign-in';
import { writeRow } from '../../../core/store/catch-up';
import { bankStore } from '../../../core/store/store';
import { applyEdits, type TagEdit } from '../domain/tag-edits';

/**
 * Edits that the bank has not answered, by transaction. They are laid over a row as it is drawn and never stored,
 * so a refresh cannot undo one, and rolling one back is just dropping it. They go out one at a time, in order.
 */
const pending = perSignIn(() => ({
  edits: createStore<Record<string, TagEdit[] | undefined>>(() => ({})),
  inTurn: oneAtATime(),
}));

export function shownTags(row: Transaction): RowTag[] {
  const edits = pending().edits.getState()[row.id];
  return edits?.length ? applyEdits(row.tags, edits) : row.tags;
}

export function useShownTags(row: Transaction): RowTag[] {
  useStore(pending().edits, (edits) => edits[row.id]);
  return shownTags(row);
}

async function editTags(id: string, edit: TagEdit, send: () => Promise<unknown>): Promise<void> {
  const { edits, inTurn } = pending();
  edits.setState((all) => ({ [id]: [...(all[id] ?? []), edit] }));
  try {
    await inTurn(send);
  } catch (error) {
    if (!hasCode(error, 'cancelled')) throw error;
  } finally {
    edits.setState((all) => ({ [id]: all[id]?.filter((other) => other !== edit) }));
  }
}

/** Shows at once. If it rejects, the row is back as it was. */
export function addTag({ id }: Transaction, typed: string, amount?: RowTag['amount']): Promise<void> {
  const name = tidy(typed);
  const known = tagNamed(bankStore().getState().tags ?? [], name);
  const tag = known ?? { id: newId(), name, color: defaultTagColor(name) };
  // By id where there is one, so that a tag which another phone has just renamed is not made again.
  const request = { params: { id }, body: { name, tagId: known?.id, amount } };
  return editTags(id, { action: 'add', tag: { ...tag, amount } }, () =>
    writeRow(id, api.call('POST /transactions/:id/tags', request), (row) => row),
  );
}

export const removeTag = ({ id }: Transaction, tag: RowTag): Promise<void> =>
  editTags(id, { action: 'remove', tag }, () => {
    // A tag that was new when its chip was tapped has its real id by now.
    const tagId = tagNamed(bankStore().getState().rows.get(id)?.tags ?? [], tag.name)?.id ?? tag.id;
    const removal = api.call('DELETE /transactions/:id/tags/:tagId', { params: { id, tagId } });
    return writeRow(id, removal, (_, row) => ({
      ...row,
      tags: row.tags.filter((other) => other.id !== tagId),
    }));
  });
