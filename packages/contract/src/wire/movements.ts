import { z } from 'zod';
import { MOVEMENT_KINDS, MOVEMENT_STATUSES } from '../movements';
import { REPEAT_PERIODS } from '../repeats';
import { day, id, instant, listOf, money, text } from './common';
import type { EndpointTable } from './endpoint';
import { payeeDetails } from './payees';
import { submissionQuery, voidingKeyOf } from './submissions';

const repeat = z.object({
  every: z.enum(REPEAT_PERIODS),
  count: z.int().nullish().describe('How many times in all, with the first and any that are skipped or fail'),
  until: day.nullish().describe('The last day that one may fall on'),
});
export type Repeat = z.output<typeof repeat>;

const memo = text.nullish().describe('Up to 80 characters. It becomes the first note of the ledger row');

const movement = z.object({
  id,
  userId: id,
  kind: z.enum(MOVEMENT_KINDS),
  fromAccountId: id,
  toAccountId: id.nullable(),
  payeeId: id.nullable().describe('Null for a transfer, and once the payee is deleted'),
  payee: payeeDetails.nullable().describe('The payee as it was at Confirm. The bank pays from this copy'),
  amount: money,
  memo: z.string().nullable(),
  scheduledFor: day,
  seriesId: id.nullable(),
  repeat: repeat
    .extend({
      occurrence: z.int().describe('Which one this is, from 1'),
      nextOn: day.nullable().describe('The date of the one after it, unless the series has ended by then'),
      nextAmount: money.describe('What the later ones pay, since this one can be changed alone'),
    })
    .nullable(),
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
  memo,
  repeat: repeat.nullish(),
});
export type MovementRequest = z.output<typeof movementRequest>;

const movementEdits = z.object({
  amount: money.optional(),
  scheduledFor: day.optional(),
  memo,
  andLater: z
    .boolean()
    .optional()
    .describe("The rest of its series takes the same changes, and this one's memo"),
});
export type MovementEdits = z.output<typeof movementEdits>;

const movementQuery = submissionQuery.extend({
  status: z.enum(MOVEMENT_STATUSES).optional(),
  failureSeen: z.stringbool().optional(),
  unfinishedOrSince: day
    .optional()
    .describe('Only items that are scheduled, processing, or dated from this day'),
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
  'PATCH /movements/:id': { summary: 'Change a scheduled item', body: movementEdits, response: movement },
  'POST /movements/:id/cancel': {
    summary: 'Cancel a scheduled item. In a series, that skips it',
    body: z
      .object({
        endSeries: z.boolean().optional().describe('Stop its series, even if this item has been sent'),
      })
      .nullish(),
    response: movement,
  },
  'POST /movements/:id/seen': {
    summary: 'Record that the user has seen why an item failed',
    response: movement,
  },
} as const satisfies EndpointTable;
