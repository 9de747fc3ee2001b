import type { BulkTagRequest, TagChange } from '@bank/contract/wire/bulk-tags';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { api } from '../../../core/api/api';
import { ApiError } from '../../../core/api/api-error';
import { haptics } from '../../../core/device/haptics';
import { newId } from '../../../core/ids';
import { bankStore } from '../../../core/store/store';
import { useBackButton } from '../../../core/useBackButton';
import type { TransactionsState } from '../../transactions/application/useTransactions';
import { toggled } from '../domain/choices';
import { allOf, bulkTarget, NONE_SELECTED, selectedCount, type Selection } from '../domain/selection';

export type TagEdit = { add: string[] } | { remove: string[] };

export interface LastChange extends TagChange {
  kind: 'added' | 'removed';
  undone: boolean;
  /** A later change did nothing, so this one can still be undone. */
  repeated?: boolean;
}

/** Selecting rows of a list, changing their tags, and undoing that. `matches` counts those not loaded too. */
export function useBulkTagging(
  filter: TransactionFilter,
  { rows = [], whole }: TransactionsState,
  matches: number | undefined,
) {
  const [selection, select] = useState<Selection>();
  const [last, setLast] = useState<LastChange>();
  const unanswered = useRef<{ wish: string; selection?: Selection; body: BulkTagRequest }>(undefined);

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
    select((held = NONE_SELECTED) => ({ ...held, ids: new Set(toggled([...held.ids], id)) }));
  }, []);

  async function apply(edit: TagEdit): Promise<void> {
    const wish = JSON.stringify(edit);
    // A retry is the same request, so that Undo still reverses an attempt whose answer was lost.
    if (unanswered.current?.wish !== wish || unanswered.current.selection !== selection) {
      const target = bulkTarget(selection ?? NONE_SELECTED, rows, filter);
      unanswered.current = { wish, selection, body: { ...target, ...edit, undoId: newId() } };
    }
    const { body } = unanswered.current;
    const change = await api.call('POST /transactions/bulk-tags', { body }).catch((error: unknown) => {
      if (error instanceof ApiError && !error.outcomeUnknown) unanswered.current = undefined;
      throw error;
    });
    unanswered.current = undefined;
    haptics.success();
    const keepsUndo = change.changed === 0 && last !== undefined && last.changed > 0 && !last.undone;
    const kind = 'add' in edit ? 'added' : 'removed';
    setLast(keepsUndo ? { ...last, repeated: true } : { ...change, kind, undone: false });
    select(undefined);
  }

  /** Undoes the last change, or redoes it if it was undone. */
  async function reverse(): Promise<void> {
    if (!last) return;
    const change = await api.call('POST /undo/:undoId', { params: { undoId: last.undoId } });
    setLast({ ...change, kind: last.kind, undone: !last.undone });
  }

  const count = selection && selectedCount(selection, rows, matches);
  const hasAll = selection?.allUpTo !== undefined || (whole && count === rows.length);
  const toggleAll = () => select(hasAll ? NONE_SELECTED : allOf(rows, whole, bankStore().getState().lastSeq));
  return {
    selection,
    count,
    hasAll,
    toggleAll,
    select,
    toggle,
    apply,
    last,
    reverse,
    dismiss: () => setLast(undefined),
  };
}

export type BulkTagging = ReturnType<typeof useBulkTagging>;
