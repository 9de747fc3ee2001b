import { foldForSearch } from '@bank/contract/search';
import { tagKey, tagNamed } from '@bank/contract/tags';
import { tidy } from '@bank/contract/text';
import type { TagLabel } from '@bank/contract/wire/transactions';

const MAX_OFFERS = 6;

/** Fewer tags than this are seen at a glance, and need no find field. */
export const FINDABLE_FROM = 10;

const folded = (name: string) => foldForSearch(tagKey(name));

/** The tags whose names hold the text: that very name first, then those that start with it. */
export function tagsHolding<Tag extends { name: string }>(tags: readonly Tag[], typed: string): Tag[] {
  const text = folded(typed);
  const same = tagNamed(tags, typed);
  const closeness = (tag: Tag) => (tag === same ? 2 : Number(folded(tag.name).startsWith(text)));
  return tags.filter(({ name }) => folded(name).includes(text)).sort((a, b) => closeness(b) - closeness(a));
}

interface Known {
  /** The bank's suggestions, best first. */
  suggested: readonly TagLabel[];
  all: readonly TagLabel[];
  applied: readonly TagLabel[];
}

/** What the tag field offers for the text so far: existing tags, and the name to create if it is new. */
export function tagOffers(typed: string, { suggested, all, applied }: Known) {
  const name = tidy(typed);
  // One may have been renamed or deleted since it was suggested, and its old name would make it again.
  const current = suggested.flatMap(({ id }) => all.find((tag) => tag.id === id) ?? []);
  const known = [...new Set([...current, ...(name ? all : [])])];
  const tags = tagsHolding(known, name)
    .filter((tag) => !tagNamed(applied, tag.name))
    .slice(0, MAX_OFFERS);
  return { tags, newName: name && !tagNamed([...applied, ...known], name) ? name : undefined };
}
