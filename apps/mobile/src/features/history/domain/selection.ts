import type { BulkTagRequest } from '@bank/contract/wire/bulk-tags';
import type { TransactionFilter } from '@bank/contract/wire/transactions';

/** With `all`, every match is selected, loaded or not, and `ids` are the exceptions. */
export interface Selection {
  all: boolean;
  ids: string[];
}

export const NONE_SELECTED: Selection = { all: false, ids: [] };

export const isSelected = ({ all, ids }: Selection, id: string): boolean => all !== ids.includes(id);

/** Undefined when it depends on a number of matches that is not known yet. */
export function selectedCount({ all, ids }: Selection, matches: number | undefined): number | undefined {
  if (!all) return ids.length;
  return matches === undefined ? undefined : Math.max(0, matches - ids.length);
}

export const bulkTarget = ({ all, ids }: Selection, filter: TransactionFilter): BulkTagRequest =>
  all ? { filter, exceptIds: ids } : { transactionIds: ids };
