import { z } from 'zod';
import { FILERS } from '../attachments';
import { RECEIPT_STATES } from '../receipts';
import { chosenId, fileDownload } from './attachments';
import { day, id, instant, listOf, money, pageQuery } from './common';
import type { EndpointTable } from './endpoint';

const charge = z.object({ id, accountId: id, postedAt: day, amount: money, merchant: z.string() });
export type ReceiptCharge = z.output<typeof charge>;

const state = z.enum(RECEIPT_STATES, `must be one of: ${RECEIPT_STATES.join(', ')}`);

const receipt = z.object({
  id: id.describe('Once it is filed, also the id of its attachment'),
  state,
  merchant: z.string().nullable(),
  date: day.nullable(),
  total: money.nullable().describe('Without a sign'),
  candidates: z.array(id).describe('Transactions that it may belong to, best first'),
  transactionId: id.nullable(),
  charges: z.array(charge).describe('The transaction that it is filed on, or else the candidates'),
  pageCount: z.number().nullable().describe('Null unless it is a PDF'),
  filedBy: z.enum(FILERS).nullable(),
  filedAt: instant.nullable(),
  createdAt: instant,
});
export type Receipt = z.output<typeof receipt>;

const receiptQuery = pageQuery.extend({
  state: z
    .preprocess((states) => (typeof states === 'string' ? [states] : states), z.array(state).min(1).max(3))
    .optional(),
});
export type ReceiptQuery = z.output<typeof receiptQuery>;

export const receiptEndpoints = {
  'POST /receipts': {
    summary: 'Add a photo or PDF of a receipt, for the bank to read and file on its charge',
    files: ['file'],
    body: z.object({ id: chosenId }),
    response: receipt,
    creates: { key: 'optional' },
  },
  'GET /receipts': {
    summary: 'Receipts, the last added first. With only `state=filed`, the last filed first',
    query: receiptQuery,
    response: listOf(receipt),
  },
  'GET /receipts/:id': { summary: 'One receipt', response: receipt },
  'GET /receipts/:id/file': { summary: "A receipt's photo or PDF, or its thumbnail", ...fileDownload },
  'PATCH /receipts/:id': {
    summary: 'File a receipt on a transaction, or take it back',
    body: z.object({ transactionId: id.nullable().optional().describe('Null takes it back') }),
    response: receipt,
  },
  'DELETE /receipts/:id': { summary: 'Delete a receipt, its files and its text, also from its transaction' },
} as const satisfies EndpointTable;
