import { z } from 'zod';
import { tagChange } from './bulk-tags';
import { id, listOf, pageQuery, text } from './common';
import type { EndpointTable } from './endpoint';
import { total } from './totals';
import { transactionFilter } from './transactions';

const scope = transactionFilter.pick({ accountId: true, from: true, to: true });
const untaggedQuery = scope.extend({ limit: pageQuery.shape.limit });
export type UntaggedQuery = z.output<typeof untaggedQuery>;

const untaggedMerchant = z.object({
  merchant: z.string(),
  count: z.number(),
  spent: total,
  suggestedTag: z.string().nullable().describe('A tag name, which the user may not have yet'),
});
export type UntaggedMerchant = z.output<typeof untaggedMerchant>;

// Strict, because a misspelled date that was ignored would tag every year.
const merchantTagging = z.strictObject({
  ...scope.shape,
  merchant: transactionFilter.shape.merchant.unwrap(),
  tag: text.describe('A tag name. A new one is created'),
  undoId: id.optional().describe('Choose it to repeat safely'),
});
export type MerchantTagging = z.output<typeof merchantTagging>;

export const merchantEndpoints = {
  'GET /merchants/untagged': {
    summary: 'The merchants with the most untagged spending, largest first',
    query: untaggedQuery,
    response: listOf(untaggedMerchant),
  },
  'POST /merchants/tag': {
    summary: "Tag a merchant's untagged spending and make its rule. Undoing the answer takes back both",
    body: merchantTagging,
    response: tagChange,
  },
} as const satisfies EndpointTable;
