import type { TagRuleFields } from '@bank/contract/wire/tag-rules';
import { api } from '../../../core/api/api';
import { unlessAlreadyGone } from '../../../core/api/api-error';
import { updateCachedList, useCachedList, withRow, wholeCachedList } from '../../../core/query/cached-list';

const ruleList = wholeCachedList('tag-rules');

export const useRules = () => useCachedList(ruleList);

/** Edits the rule with this id, or without one creates a rule. */
export async function saveRule(
  id: string | undefined,
  body: TagRuleFields,
  idempotencyKey: string,
): Promise<void> {
  const saved = await (id
    ? api.call('PATCH /tag-rules/:id', { params: { id }, body })
    : api.call('POST /tag-rules', { body, idempotencyKey }));
  updateCachedList(ruleList, (rules) => withRow(rules, saved));
}

export async function deleteRule(id: string): Promise<void> {
  await api.call('DELETE /tag-rules/:id', { params: { id } }).catch(unlessAlreadyGone);
  updateCachedList(ruleList, (rules) => rules.filter((rule) => rule.id !== id));
}
