import { ruleMatches } from '@bank/contract/tag-rules';
import { tagNamed } from '@bank/contract/tags';
import type { TagLabel, Transaction } from '@bank/contract/wire/transactions';
import { useState } from 'react';
import { useTags } from '../../tags/application/tags';
import { useRules } from './rules';

/** A tag that was put on the row since its screen opened, and that no rule would have added. */
export function useRuleOffer({ tags, description }: Transaction): TagLabel | undefined {
  const [tagsAtFirst] = useState(tags);
  const known = useTags().items ?? [];
  const rules = useRules().items;
  if (!rules) return undefined;
  // By name, because a new tag shows on the row before the bank has given it an id.
  return tags
    .filter(({ name }) => !tagNamed(tagsAtFirst, name))
    .flatMap(({ name }) => tagNamed(known, name) ?? [])
    .find(({ id }) => !rules.some((rule) => rule.tagId === id && ruleMatches(rule.contains, description)));
}
