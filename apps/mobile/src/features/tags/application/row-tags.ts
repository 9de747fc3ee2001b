import { defaultTagColor, tagNamed } from '@bank/contract/tags';
import { tidy } from '@bank/contract/text';
import type { TagLabel, Transaction } from '@bank/contract/wire/transactions';
import { notifyManager } from '@tanstack/react-query';
import { createStore, useStore } from 'zustand';
import { api } from '../../../core/api/api';
import { ApiError, cancelledError } from '../../../core/api/api-error';
import { newId } from '../../../core/ids';
import { listKey } from '../../../core/query/cached-list';
import { queryClient } from '../../../core/query/query-client';
import { perSignIn } from '../../../core/sign-in';
import { changeRow, refreshTotals, transactionKeys } from '../../transactions/application/row-cache';
import { applyEdits, type TagEdit } from '../domain/tag-edits';
import { refreshTags, tagList } from './tags';

/**
 * Edits that the bank has not answered, by transaction. They are laid over a row as it is drawn and never written
 * to a cache, so a refresh cannot undo one, and rolling one back is just dropping it.
 */
const pendingEdits = perSignIn(() => createStore<Record<string, TagEdit[] | undefined>>(() => ({})));

/** Each row's edits go out one at a time, in order. A turn ends with the row's tags as the bank has them. */
const turns = perSignIn(() => new Map<string, Promise<TagLabel[]>>());

export function useShownTags(row: Transaction): TagLabel[] {
  const edits = useStore(pendingEdits(), (pending) => pending[row.id]);
  return edits ? applyEdits(row.tags, edits) : row.tags;
}

async function send(id: string, { tag, action }: TagEdit, before: TagLabel[]): Promise<TagLabel[]> {
  if (action === 'add') {
    const request = { params: { id }, body: { name: tag.name }, idempotencyKey: newId() };
    return (await api.call('POST /transactions/:id/tags', request)).tags;
  }
  const tagId = tagNamed(before, tag.name)?.id;
  if (tagId) await api.call('DELETE /transactions/:id/tags/:tagId', { params: { id, tagId } });
  return before.filter((other) => other.id !== tagId);
}

function dropEdit(id: string, edit: TagEdit): void {
  pendingEdits().setState(({ [id]: edits = [], ...others }) => {
    const left = edits.filter((other) => other !== edit);
    return left.length > 0 ? { ...others, [id]: left } : others;
  }, true);
}

async function editTags({ id, tags }: Transaction, edit: TagEdit): Promise<void> {
  pendingEdits().setState((pending) => ({ [id]: [...(pending[id] ?? []), edit] }));
  const previous = turns().get(id) ?? Promise.resolve(tags);
  const sent = previous.then((before) => {
    // Signing out empties the queue.
    if (!pendingEdits().getState()[id]?.includes(edit)) throw cancelledError();
    return send(id, edit, before);
  });
  const turn = sent.catch(() => previous);
  turns().set(id, turn);
  try {
    changeRow(id, { tags: await sent });
    void refreshTags();
    void refreshTotals();
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.kind === 'cancelled') return;
    // The bank may have made the change after all.
    if (error.outcomeUnknown) void queryClient.invalidateQueries({ queryKey: transactionKeys.detail(id) });
    throw error;
  } finally {
    // In step with the caches telling their screens, or the chip would blink.
    notifyManager.schedule(() => {
      if (turns().get(id) === turn) turns().delete(id);
      dropEdit(id, edit);
    });
  }
}

/** Shows at once. If it rejects, the row is back as it was. */
export function addTag(row: Transaction, typed: string): Promise<void> {
  const name = tidy(typed);
  const known = tagNamed(queryClient.getQueryData<TagLabel[]>(listKey(tagList)) ?? [], name);
  return editTags(row, { action: 'add', tag: known ?? { id: newId(), name, color: defaultTagColor(name) } });
}

export const removeTag = (row: Transaction, tag: TagLabel): Promise<void> =>
  editTags(row, { action: 'remove', tag });
