import type { TagChange } from '@bank/contract/wire/bulk-tags';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { api } from '../../../core/api/api';
import { haptics } from '../../../core/device/haptics';
import { newId } from '../../../core/ids';
import { useBackButton } from '../../../core/useBackButton';
import { refreshTags } from '../../tags/application/tags';
import { refreshTransactions } from '../../transactions/application/row-cache';
import { toggled } from '../domain/choices';
import { bulkTarget, NONE_SELECTED, type Selection } from '../domain/selection';

export type TagEdit = { add: string[] } | { remove: string[] };

export interface LastChange extends TagChange {
  kind: 'added' | 'removed';
  undone: boolean;
}

/** A request whose answer was lost may still have changed rows, so this follows every attempt. */
function showChanges(): void {
  void refreshTransactions();
  void refreshTags();
}

/** Selecting rows of a list, changing their tags, and undoing that. */
export function useBulkTagging(filter: TransactionFilter) {
  const [selection, select] = useState<Selection>();
  const [last, setLast] = useState<LastChange>();
  const unanswered = useRef<{ request: string; undoId: string }>(undefined);

  // Rows that a new search hides must not stay selected, and "all" must not come to mean other rows.
  const filterKey = JSON.stringify(filter);
  const [selectedUnder, setSelectedUnder] = useState(filterKey);
  if (selectedUnder !== filterKey) {
    setSelectedUnder(filterKey);
    if (selection) select(NONE_SELECTED);
  }

  useBackButton(() => select(undefined), useIsFocused() && selection !== undefined);

  const toggle = useCallback(({ id }: Transaction) => {
    haptics.tap();
    select((held = NONE_SELECTED) => ({ ...held, ids: toggled(held.ids, id) }));
  }, []);

  async function apply(edit: TagEdit): Promise<void> {
    const body = { ...bulkTarget(selection ?? NONE_SELECTED, filter), ...edit };
    const request = JSON.stringify(body);
    // A retry keeps its id, so that Undo still reverses an attempt whose answer was lost.
    if (unanswered.current?.request !== request) unanswered.current = { request, undoId: newId() };
    const { undoId } = unanswered.current;
    const change = await api
      .call('POST /transactions/bulk-tags', { body: { ...body, undoId } })
      .finally(showChanges);
    unanswered.current = undefined;
    haptics.success();
    setLast({ ...change, kind: 'add' in edit ? 'added' : 'removed', undone: false });
    select(undefined);
  }

  /** Undoes the last change, or redoes it if it was undone. */
  async function reverse(): Promise<void> {
    if (!last) return;
    const change = await api
      .call('POST /undo/:undoId', { params: { undoId: last.undoId } })
      .finally(showChanges);
    setLast({ ...last, ...change, undone: !last.undone });
  }

  return { selection, select, toggle, apply, last, reverse, dismiss: () => setLast(undefined) };
}

export type BulkTagging = ReturnType<typeof useBulkTagging>;
