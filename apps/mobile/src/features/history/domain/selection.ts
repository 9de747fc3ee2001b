import { MAX_PICKED_ROWS } from '@bank/contract/bulk-tags';
import type { BulkTagRequest } from '@bank/contract/wire/bulk-tags';
import type { Transaction, TransactionFilter } from '@bank/contract/wire/transactions';

export interface Selection {
  /** Selects every match up to this `seq`, loaded or not, and makes `ids` the exceptions. Later arrivals stay out. */
  allUpTo?: number;
  ids: ReadonlySet<string>;
}

export const NONE_SELECTED: Selection = { ids: new Set() };

/** A list that is `whole` is selected by id, which leaves no doubt about what was meant. */
export const allOf = (rows: Transaction[], whole: boolean, lastSeq: number): Selection =>
  whole && rows.length <= MAX_PICKED_ROWS
    ? { ids: new Set(rows.map(({ id }) => id)) }
    : { ...NONE_SELECTED, allUpTo: rows.reduce((last, { seq }) => Math.max(last, seq), lastSeq) };

export const isSelected = ({ allUpTo, ids }: Selection, { id, seq }: Transaction): boolean =>
  allUpTo === undefined ? ids.has(id) : seq <= allUpTo && !ids.has(id);

/** Undefined when it depends on a number of matches that is not known yet. */
export function selectedCount(
  selection: Selection,
  rows: Transaction[],
  matches: number | undefined,
): number | undefined {
  const ticked = rows.filter((row) => isSelected(selection, row)).length;
  if (selection.allUpTo === undefined) return ticked;
  return matches === undefined ? undefined : ticked + Math.max(0, matches - rows.length);
}

/** A row that has left the list is no longer selected. */
export function bulkTarget(
  { allUpTo, ids }: Selection,
  rows: Transaction[],
  filter: TransactionFilter,
): BulkTagRequest {
  if (allUpTo !== undefined) return { filter, maxSeq: allUpTo, exceptIds: [...ids] };
  return { transactionIds: rows.map(({ id }) => id).filter((id) => ids.has(id)) };
}
