import { foldForSearch } from '@bank/contract/search';
import { tagNamed } from '@bank/contract/tags';
import { tidy } from '@bank/contract/text';
import type { TagLabel } from '@bank/contract/wire/transactions';

const MAX_OFFERS = 6;

interface Known {
  /** The bank's suggestions, best first. */
  suggested: readonly TagLabel[];
  all: readonly TagLabel[];
  applied: readonly TagLabel[];
}

/** What the tag field offers for the text so far: existing tags, and the name to create if it is new. */
export function tagOffers(typed: string, { suggested, all, applied }: Known) {
  const name = tidy(typed);
  const folded = foldForSearch(name);
  const known = [...new Map([...suggested, ...(name ? all : [])].map((tag) => [tag.id, tag])).values()];
  const same = tagNamed([...applied, ...known], name);
  const closeness = (tag: TagLabel) =>
    tag === same ? 2 : Number(foldForSearch(tag.name).startsWith(folded));
  const tags = known
    .filter(
      (tag) => (tag === same || foldForSearch(tag.name).includes(folded)) && !tagNamed(applied, tag.name),
    )
    .sort((a, b) => closeness(b) - closeness(a))
    .slice(0, MAX_OFFERS);
  return { tags, newName: name && !same ? name : undefined };
}
