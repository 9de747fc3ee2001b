import { z } from 'zod';
import { tagChange } from './bulk-tags';
import { id, listOf, text } from './common';
import type { EndpointTable } from './endpoint';
import { flag, tagLabel, transaction } from './transactions';

const tagRule = z.object({ id, contains: z.string(), byMerchant: z.boolean(), tagId: id, tag: tagLabel });
export type TagRule = z.output<typeof tagRule>;

const savedRule = tagRule.extend({
  change: tagChange.nullable().describe('What saving it tagged, for Undo'),
});
export type SavedRule = z.output<typeof savedRule>;

const ruleFields = z.object({
  contains: text.describe('A merchant, or a phrase in the description. Case and accents are ignored'),
  byMerchant: z.boolean().optional().describe('Match only the merchant of that name'),
  tagId: id,
  applyToPast: z.boolean().optional().describe('Also tag the transactions that match already'),
});
export type TagRuleFields = z.output<typeof ruleFields>;

const previewQuery = z.object({ contains: text, byMerchant: flag.optional(), tagId: id.optional() });
export type PreviewQuery = z.output<typeof previewQuery>;

const rulePreview = z.object({
  count: z.number().describe('Past transactions that match'),
  withoutTag: z.number().describe('Those of them that lack the tag, and would get it'),
  latest: z.array(transaction).describe('The latest few'),
});
export type RulePreview = z.output<typeof rulePreview>;

export const tagRuleEndpoints = {
  'GET /tag-rules': { summary: 'The rules that tag new transactions', response: listOf(tagRule) },
  'GET /tag-rules/preview': {
    summary: 'How many past transactions a rule would match',
    query: previewQuery,
    response: rulePreview,
  },
  'POST /tag-rules': {
    summary: 'Create a rule. The same text and tag again get 409 rule_exists. Undoing its change deletes it',
    body: ruleFields,
    response: savedRule,
    creates: { key: 'optional' },
  },
  'PATCH /tag-rules/:id': { summary: 'Edit a rule', body: ruleFields.partial(), response: savedRule },
  'DELETE /tag-rules/:id': { summary: 'Delete a rule. The tags that it added stay' },
} as const satisfies EndpointTable;
