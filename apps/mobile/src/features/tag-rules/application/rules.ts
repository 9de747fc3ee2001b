import type { SavedRule, TagRuleFields } from '@bank/contract/wire/tag-rules';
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
): Promise<SavedRule['change']> {
  const { change, ...saved } = await (id
    ? api.call('PATCH /tag-rules/:id', { params: { id }, body })
    : api.call('POST /tag-rules', { body, idempotencyKey }));
  updateCachedList(ruleList, (rules) => withRow(rules, saved));
  return change;
}

/** Takes off the tags that a change added, and deletes the rule if the change made it. */
export const undoTagging = (undoId: string) => api.call('POST /undo/:undoId', { params: { undoId } });

export async function deleteRule(id: string): Promise<void> {
  await api.call('DELETE /tag-rules/:id', { params: { id } }).catch(unlessAlreadyGone);
  updateCachedList(ruleList, (rules) => rules.filter((rule) => rule.id !== id));
}
