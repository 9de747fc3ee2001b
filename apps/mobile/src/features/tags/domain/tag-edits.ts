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
  for (const { tag, action } of edits) {
    const key = nameKey(tag.name);
    if (action === 'remove') byName.delete(key);
    else if (!byName.has(key)) byName.set(key, tag);
  }
  return [...byName.values()].sort(byTagName);
}

/** Puts a renamed tag, or the one it was merged into, in the place of `id`. With no successor it just goes. */
export function replaceTag<Tag extends TagLabel>(tags: readonly Tag[], id: string, successor?: Tag): Tag[] {
  const others = tags.filter((tag) => tag.id !== id && tag.id !== successor?.id);
  return successor ? [...others, successor].sort(byTagName) : others;
}
