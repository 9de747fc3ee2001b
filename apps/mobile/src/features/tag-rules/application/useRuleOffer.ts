import { ruleMatches } from '@bank/contract/tag-rules';
import { tagNamed } from '@bank/contract/tags';
import type { Transaction } from '@bank/contract/wire/transactions';
import { useState } from 'react';
import { useShownTags } from '../../tags/application/row-tags';
import { useRules } from './rules';

/**
 * A tag put on the whole row since its screen opened, and that no rule would have added. It is offered at once, so
 * that nothing moves when the bank answers, and has an id only from then.
 */
export function useRuleOffer(row: Transaction): { name: string; id: string | undefined } | undefined {
  const [tagsAtFirst] = useState(row.tags);
  const rules = useRules().items ?? [];
  const tag = useShownTags(row)
    .filter(({ name, amount }) => !amount && !tagNamed(tagsAtFirst, name))
    .find(({ id }) => !rules.some((rule) => rule.tagId === id && ruleMatches(rule, row)));
  return tag && { name: tag.name, id: tagNamed(row.tags, tag.name)?.id };
}
