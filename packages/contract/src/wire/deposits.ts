import { z } from 'zod';
import { CHECK_SIDES, DEPOSIT_STATUSES } from '../deposits';
import { day, id, instant, listOf, money } from './common';
import type { EndpointTable } from './endpoint';
import { submissionQuery, voidingKeyOf } from './submissions';

const deposit = z.object({
  id,
  userId: id,
  accountId: id,
  amount: money,
  status: z.enum(DEPOSIT_STATUSES),
  rejectReason: z.string().nullable(),
  rejectionSeen: z.boolean(),
  confirmationCode: z.string(),
  submittedAt: instant,
  submittedOn: day.describe("The bank's day, whose limit it counts against"),
});
export type Deposit = z.output<typeof deposit>;

const depositRequest = z.object({ accountId: id, amount: money });
export type DepositRequest = z.output<typeof depositRequest>;

export const depositEndpoints = {
  'GET /deposits': {
    summary: 'Check deposits, newest first',
    query: submissionQuery,
    response: listOf(deposit),
  },
  'POST /deposits': {
    summary: 'Deposit a check, with images of its front and back',
    body: depositRequest,
    files: CHECK_SIDES,
    response: deposit,
    creates: { key: 'optional', permanent: true },
  },
  'POST /deposits/void-key': voidingKeyOf(deposit),
  'POST /deposits/:id/seen': {
    summary: 'Record that the user has seen why a check was rejected',
    response: deposit,
  },
} as const satisfies EndpointTable;
