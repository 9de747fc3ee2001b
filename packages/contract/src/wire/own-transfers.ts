import { z } from 'zod';
import { id, listOf } from './common';
import type { EndpointTable } from './endpoint';
import { transaction } from './transactions';

const pair = z.object({ fromId: id.describe('The row of the money leaving'), toId: id });
export type TransferPair = z.output<typeof pair>;

const suggestion = pair.extend({ from: transaction, to: transaction });
export type TransferSuggestion = z.output<typeof suggestion>;

export const ownTransferEndpoints = {
  'GET /transactions/:id/transfer': {
    summary: 'Whether the transfer mark can change, and the row that may be the other side',
    response: z.object({ isFixed: z.boolean(), otherSide: transaction.nullable() }),
  },
  'PATCH /transactions/:id/transfer': {
    summary: "Mark a transaction as the user's own money moving, which is not spending",
    body: z.object({ isTransfer: z.boolean() }),
    response: transaction,
  },
  'GET /transfer-suggestions': {
    summary: 'The latest 100 unmarked pairs that look like transfers, oldest first',
    response: listOf(suggestion),
  },
  'PATCH /transfer-suggestions': {
    summary: 'Mark both rows of a pair as a transfer, or stop suggesting it',
    body: pair.extend({ isTransfer: z.boolean() }),
  },
} as const satisfies EndpointTable;
