import { refusal, type Refusal } from './refusal';
import type { BulkTagRequest } from './wire/bulk-tags';

/** More ids than this would not fit in a request. A filter has no such limit. */
export const MAX_PICKED_ROWS = 20_000;
export const MAX_BULK_TAGS = 20;

export function checkBulkTags({
  transactionIds,
  filter,
  add = [],
  remove = [],
}: BulkTagRequest): Refusal | undefined {
  if (Boolean(transactionIds) === Boolean(filter)) {
    return refusal('bulk_target', 'Give either transactionIds or filter', 'transactionIds');
  }
  if (add.length + remove.length > 0) return undefined;
  return refusal('bulk_nothing', 'Choose a tag to add or remove', 'add');
}

export function checkAddedNotRemoved(
  added: { id: string; name: string }[],
  removedIds: string[],
): Refusal | undefined {
  const both = added.find(({ id }) => removedIds.includes(id));
  return both && refusal('bulk_contradiction', `“${both.name}” cannot be both added and removed`, 'remove');
}
