import { z } from 'zod';
import { ATTACHMENT_KINDS, FILERS } from '../attachments';
import { MAX_QUERY_LENGTH } from '../search';
import { TAG_COLORS } from '../tags';
import { day, id, instant, listOf, money, pageQuery, text } from './common';
import type { EndpointTable } from './endpoint';

const MAX_FILTER_TAGS = 20;

export const tagLabel = z.object({ id, name: z.string(), color: z.enum(TAG_COLORS) });
export type TagLabel = z.output<typeof tagLabel>;

const rowTag = tagLabel.extend({
  amount: money.nullish().describe('The part of the row that it covers, without a sign. Null is the whole'),
});
export type RowTag = z.output<typeof rowTag>;

export const attachment = z.object({
  id,
  transactionId: id,
  kind: z.enum(ATTACHMENT_KINDS),
  pageCount: z.number().nullable().describe('Null unless it is a PDF'),
  filedBy: z.enum(FILERS).nullable().describe('Null unless it came through `/receipts`'),
  createdAt: instant,
});
export type Attachment = z.output<typeof attachment>;

export const transaction = z.object({
  id,
  accountId: id,
  postedAt: day,
  seq: z.number().describe('Higher for a row that was added later. It orders the rows of one day'),
  amount: money,
  description: z.string(),
  merchant: z
    .string()
    .optional()
    .describe('The description without what banks and card processors add, in ordinary case'),
  status: z.enum(['pending', 'posted']),
  note: z.string().nullable(),
  noteVersion: z.number(),
  receiptText: z.string().nullish().describe('What search reads of its receipts'),
  isManual: z.boolean().describe("An outside account's row, typed or imported"),
  isImported: z.boolean().optional(),
  alreadyCounted: z
    .boolean()
    .describe('Part of the balance that was stated, which it therefore leaves alone'),
  isUpcoming: z.boolean().optional().describe('Left out of the balance until its day'),
  isTransfer: z.boolean(),
  isOpening: z.boolean().optional().describe('An opening balance, which is not money in or out'),
  isReversed: z.boolean(),
  reversalOf: id.nullable(),
  tags: z.array(rowTag),
  partsShrunk: z
    .boolean()
    .optional()
    .describe('The parts as typed no longer fit, so they shrank in proportion'),
  attachments: z.array(attachment),
  attachmentCount: z.number(),
});
export type Transaction = z.output<typeof transaction>;

/** A boolean in JSON, `true` or `false` in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()], 'must be true or false');

const unsignedMoney = money.refine((amount) => !amount.startsWith('-'), 'must have no sign');

export const transactionFilter = z.object({
  accountId: id.optional(),
  q: text.max(MAX_QUERY_LENGTH).optional(),
  tagId: z
    .preprocess((ids) => (typeof ids === 'string' ? [ids] : ids), z.array(id).max(MAX_FILTER_TAGS))
    .optional(),
  untagged: flag.optional(),
  hasNote: flag.optional(),
  hasPhoto: flag.optional(),
  noPhoto: flag.optional(),
  merchant: text.min(1).max(MAX_QUERY_LENGTH).optional().describe('Case, spaces and marks are ignored'),
  minAmount: unsignedMoney.optional(),
  maxAmount: unsignedMoney.optional(),
  spending: flag.optional().describe('The rows that spending by tag adds up'),
  from: day.optional(),
  to: day.optional(),
});
export type TransactionFilter = z.output<typeof transactionFilter>;

const listQuery = transactionFilter.extend(pageQuery.shape);

const manualTransaction = z.object({
  postedAt: day,
  amount: money.describe('Negative for money out'),
  description: text,
  alreadyCounted: z.boolean().optional().describe('True leaves the balance alone'),
});
export type ManualTransactionFields = z.output<typeof manualTransaction>;

export const transactionEndpoints = {
  'GET /transactions': {
    summary: 'Transactions of all accounts, newest first',
    query: listQuery,
    response: listOf(transaction),
  },
  'GET /accounts/:id/transactions': {
    summary: 'Transactions of one account, newest first',
    query: listQuery.omit({ accountId: true }),
    response: listOf(transaction),
  },
  'GET /transactions/:id': { summary: 'One transaction', response: transaction },
  'POST /accounts/:id/transactions': {
    summary: 'Add a manual transaction to an outside account',
    body: manualTransaction,
    response: transaction,
    creates: { key: 'optional' },
  },
  'PATCH /transactions/:id': {
    summary: 'Edit a manual transaction',
    body: manualTransaction.partial(),
    response: transaction,
  },
  'DELETE /transactions/:id': { summary: 'Delete a manual transaction' },
} as const satisfies EndpointTable;
