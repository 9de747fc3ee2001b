import { z } from 'zod';
import { id, listOf, text } from './common';
import type { EndpointTable } from './endpoint';
import { tagLabel } from './transactions';

const tagRule = z.object({ id, contains: z.string(), tagId: id, tag: tagLabel });
export type TagRule = z.output<typeof tagRule>;

const ruleFields = z.object({
  contains: text.describe('A phrase in the description. Case and accents are ignored'),
  tagId: id,
  applyToPast: z.boolean().optional().describe('Also tag the transactions that match already'),
});
export type TagRuleFields = z.output<typeof ruleFields>;

const rulePreview = z.object({
  count: z.number().describe('Past transactions that match'),
  withoutTag: z.number().describe('Those of them that lack the tag'),
});
export type RulePreview = z.output<typeof rulePreview>;

export const tagRuleEndpoints = {
  'GET /tag-rules': { summary: 'The rules that tag new transactions', response: listOf(tagRule) },
  'GET /tag-rules/preview': {
    summary: 'How many past transactions a rule would match',
    query: z.object({ contains: text, tagId: id.optional() }),
    response: rulePreview,
  },
  'POST /tag-rules': {
    summary: 'Create a rule. The same text and tag again get 409 rule_exists',
    body: ruleFields,
    response: tagRule,
    creates: { key: 'optional' },
  },
  'PATCH /tag-rules/:id': { summary: 'Edit a rule', body: ruleFields.partial(), response: tagRule },
  'DELETE /tag-rules/:id': { summary: 'Delete a rule. The tags that it added stay' },
} as const satisfies EndpointTable;
