import { byTagName } from '@bank/contract/tags';
import { nameKey } from '@bank/contract/text';
import type { TagLabel } from '@bank/contract/wire/transactions';

/** A change to one transaction's tags. A tag that the bank has not created yet has a made-up id. */
export interface TagEdit {
  tag: TagLabel;
  action: 'add' | 'remove';
}

/** Tags are matched by name, which a new tag has before it has its id. */
export function applyEdits(tags: readonly TagLabel[], edits: readonly TagEdit[]): TagLabel[] {
  const byName = new Map(tags.map((tag) => [nameKey(tag.name), tag]));
  const isRenamed = ({ id, name }: TagLabel) => tags.some((tag) => tag.id === id && tag.name !== name);
  for (const { tag, action } of edits) {
    const key = nameKey(tag.name);
    if (action === 'remove') byName.delete(key);
    else if (!byName.has(key) && !isRenamed(tag)) byName.set(key, tag);
  }
  return [...byName.values()].sort(byTagName);
}
