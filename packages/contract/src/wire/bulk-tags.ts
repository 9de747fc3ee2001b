import { z } from 'zod';
import { MAX_BULK_TAGS, MAX_PICKED_ROWS } from '../bulk-tags';
import { id, text } from './common';
import type { EndpointTable } from './endpoint';
import { transactionFilter } from './transactions';

const rowIds = z.array(id).max(MAX_PICKED_ROWS);

const bulkTagRequest = z.object({
  transactionIds: rowIds.optional(),
  // Strict, because a misspelled key that was ignored would change the whole history.
  filter: z.strictObject(transactionFilter.shape).optional(),
  exceptIds: rowIds.optional().describe('Transactions to leave alone'),
  maxSeq: z.int().optional().describe('Leaves alone the transactions with a higher `seq`, which came later'),
  add: z.array(text).max(MAX_BULK_TAGS).optional().describe('Tag names. New ones are created'),
  remove: z.array(id).max(MAX_BULK_TAGS).optional().describe('Tag ids'),
  undoId: id
    .optional()
    .describe('Choose it to repeat safely: a repeat changes nothing and gets the first answer'),
});
export type BulkTagRequest = z.output<typeof bulkTagRequest>;

export const tagChange = z.object({
  changed: z.number().describe('How many transactions changed'),
  undoId: id,
});
export type TagChange = z.output<typeof tagChange>;

export const bulkTagEndpoints = {
  'POST /transactions/bulk-tags': {
    summary: 'Add and remove tags on the given transactions, or on all that pass a filter, in one step',
    body: bulkTagRequest,
    response: tagChange,
  },
  'POST /undo/:undoId': {
    summary: 'Reverse just what a bulk change did. Undoing the answer redoes it',
    response: tagChange,
  },
} as const satisfies EndpointTable;
