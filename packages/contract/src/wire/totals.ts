import { z } from 'zod';
import { day, id, listOf, money, pageQuery } from './common';
import type { EndpointTable } from './endpoint';
import { attachment, tagLabel, transactionFilter } from './transactions';

/** A sum can have more digits than one amount. */
export const total = z.string().regex(/^-?\d+\.\d\d$/);
const spent = total.describe('Money out less money in, without transfers');

const figures = z.object({
  count: z.number().describe('Every row that the list shows'),
  moneyIn: total,
  moneyOut: total.describe('Without a sign'),
});

const tagTotal = z.object({
  tagId: id.nullable().describe('Null for untagged debits, and for what a split leaves over'),
  tag: tagLabel.nullable(),
  count: z.number(),
  spent,
});
export type TagTotal = z.output<typeof tagTotal>;

const monthTotal = figures.extend({ month: z.string().describe('YYYY-MM'), spent });
export type MonthTotal = z.output<typeof monthTotal>;

const summary = figures.extend({
  spentBeforeRefunds: total.describe('Money out, without transfers'),
  byTag: z
    .array(tagTotal)
    .describe('Most spent first. A row with two tags counts under both, or with its part under each'),
  byMonth: z.array(monthTotal).describe('Oldest first'),
});
export type Summary = z.output<typeof summary>;

const listedPhoto = attachment
  .omit({ pageCount: true, filedBy: true })
  .extend({ postedAt: day, description: z.string(), amount: money });
export type ListedPhoto = z.output<typeof listedPhoto>;

export const totalEndpoints = {
  'GET /transactions/summary': {
    summary:
      'Totals of the transactions that pass a filter. Sums leave out reversed pairs and opening balances, and under a filter of one tag they take its parts',
    query: transactionFilter.extend({
      breakdown: z.stringbool().optional().describe('False leaves byTag and byMonth empty, which is quicker'),
    }),
    response: summary,
  },
  'GET /transactions/photos': {
    summary: 'Photos of the transactions that pass a filter, newest transaction first',
    query: transactionFilter.extend(pageQuery.shape),
    response: listOf(listedPhoto),
  },
} as const satisfies EndpointTable;
