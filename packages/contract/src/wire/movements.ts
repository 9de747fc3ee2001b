import { z } from 'zod';
import { MOVEMENT_KINDS, MOVEMENT_STATUSES } from '../movements';
import { day, id, instant, listOf, money } from './common';
import type { EndpointTable } from './endpoint';
import { payeeDetails } from './payees';
import { submissionQuery, voidingKeyOf } from './submissions';

const movement = z.object({
  id,
  userId: id,
  kind: z.enum(MOVEMENT_KINDS),
  fromAccountId: id,
  toAccountId: id.nullable(),
  payeeId: id.nullable().describe('Null for a transfer, and once the payee is deleted'),
  payee: payeeDetails.nullable().describe('The payee as it was at Confirm. The bank pays from this copy'),
  amount: money,
  scheduledFor: day,
  status: z.enum(MOVEMENT_STATUSES),
  failureReason: z.string().nullable(),
  failureSeen: z.boolean(),
  confirmationCode: z.string(),
  createdAt: instant,
});
export type Movement = z.output<typeof movement>;

const movementRequest = z.object({
  kind: z.enum(MOVEMENT_KINDS),
  fromAccountId: id,
  toAccountId: id.nullish().describe('For a transfer'),
  payeeId: id.nullish().describe('For a payment'),
  expectedPayee: payeeDetails
    .nullish()
    .describe('The payee as reviewed. The payment is refused if it has changed since'),
  amount: money,
  scheduledFor: day.nullish().describe("Default: the bank's today"),
});
export type MovementRequest = z.output<typeof movementRequest>;

const movementQuery = submissionQuery.extend({
  status: z.enum(MOVEMENT_STATUSES).optional(),
  failureSeen: z.stringbool().optional(),
});
export type MovementQuery = z.output<typeof movementQuery>;

export const movementEndpoints = {
  'GET /movements': {
    summary: 'Transfers and payments, the most recently made first',
    query: movementQuery,
    response: listOf(movement),
  },
  'GET /movements/:id': { summary: 'One transfer or payment', response: movement },
  'POST /movements': {
    summary: 'Transfer or pay, now or on a later day',
    body: movementRequest,
    response: movement,
    creates: { key: 'required', permanent: true },
  },
  'POST /movements/void-key': voidingKeyOf(movement),
  'POST /movements/:id/cancel': { summary: 'Cancel a scheduled item', response: movement },
  'POST /movements/:id/seen': {
    summary: 'Record that the user has seen why an item failed',
    response: movement,
  },
} as const satisfies EndpointTable;
