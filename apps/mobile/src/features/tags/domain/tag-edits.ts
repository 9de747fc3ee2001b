import { byTagName, tagKey } from '@bank/contract/tags';
import type { RowTag } from '@bank/contract/wire/transactions';

/** A change to one transaction's tags. A tag that the bank has not created yet has a made-up id. */
export interface TagEdit {
  tag: RowTag;
  action: 'add' | 'remove';
}

/** Tags are matched by name, which a new tag has before it has its id. */
export function applyEdits(tags: readonly RowTag[], edits: readonly TagEdit[]): RowTag[] {
  const byName = new Map(tags.map((tag) => [tagKey(tag.name), tag]));
  const isRenamed = ({ id, name }: RowTag) => tags.some((tag) => tag.id === id && tag.name !== name);
  for (const { tag, action } of edits) {
    const key = tagKey(tag.name);
    if (action === 'remove') byName.delete(key);
    else if (!byName.has(key) && !isRenamed(tag)) byName.set(key, tag);
  }
  return [...byName.values()].sort(byTagName);
}
